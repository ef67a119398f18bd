import { PREMIUM_ACCOUNT } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

test("acceptance 3, free limit: Drop opens the Paywall and creates nothing", async ({ app }) => {
  await app.open({ scenario: "free-limit" });
  await app.tap("Drop");
  await expect(app.getSheet()).toContainText("Deleting one frees a slot");
  await expect(app.getSheet()).toContainText("$29.99");
  await app.checkScreen("paywall");
  await app.tap("Close");
  await expect(app.getText("10/10")).toBeVisible();
  await app.checkScreen("map-free-limit");
});

test("acceptance 5, deleting a waypoint: the next drop succeeds", async ({ app }) => {
  await app.open({ scenario: "free-limit" });
  await app.openList("Waypoints");
  await app.tap(/^Fence gap 2/);
  await app.tap("Delete");
  await app.checkScreen("dialog-delete-waypoint");
  await app.tap("Delete");
  await expect(app.getText("9/10")).toBeVisible();
  await app.dropWaypoint("Vehicle");
  await expect(app.getText("10/10")).toBeVisible();
});

test("after a failed and a cancelled purchase, a third continues the drop where it was pressed", async ({
  app,
}) => {
  await app.open({ scenario: "free-limit", account: { nextPurchase: "fails" } });
  await app.tap("Drop");
  await app.walk(200, 90);
  await app.tap("Start free trial");
  await expect(app.getText("didn’t go through")).toBeVisible();
  await app.checkScreen("paywall-failed");
  await app.simulate("account", { nextPurchase: "cancelled" });
  await app.tap("Start free trial");
  await app.simulate("account", { nextPurchase: "succeeds" });
  await app.tap("Start free trial");

  await app.getControl("textbox", "Note").fill("Eleventh");
  await app.tap("Save");
  await app.openList("Waypoints");
  await app.getControl("textbox", "Search waypoints").fill("Eleventh");
  await expect(app.getButton(/^Eleventh/)).toContainText("200 m");
});

test("the Paywall says when the store is unreachable", async ({ app }) => {
  await app.open({ scenario: "free-limit", phone: { hasSignal: false } });
  await app.tap("Drop");
  await expect(app.getText("Can’t reach the store")).toBeVisible();
  await app.checkScreen("paywall-offline");
});

test("acceptance 12, restore: premium returns with the weather card", async ({ app, page }) => {
  await app.open({ account: { ...PREMIUM_ACCOUNT, isOnDevice: false } });
  await expect(app.getText("0/10")).toBeVisible();
  await expect(page.getByTestId("weather-card")).toBeHidden();
  await app.openTab("Settings");
  await app.tap("Restore");
  await expect(app.getText("Restored your yearly plan.")).toBeVisible();
  await expect(app.getText(/^Active$/)).toBeVisible();
  await app.checkScreen("settings-premium");
  await app.openTab("Map");
  await expect(page.getByTestId("weather-card")).toContainText("km/h");
});
