import { PREMIUM_ACCOUNT } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { getDrawnFeatures, getSourceFeatures } from "./support/map";

const DOUBLE_TAP_WINDOW_MS = 650;

async function markBlood(app) {
  const { hapticCount } = await app.readSimulator("activity");
  await app.tap("Blood");
  await app.expectActivity({ hapticCount: hapticCount + 1 });
  await app.page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
}

async function followBlood(app, pointCount, bearingDeg) {
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex += 1) {
    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await app.walk(5, bearingDeg);
    await markBlood(app);
  }
}

test("the whole recovery works offline, with GPS scatter and a reload", async ({ app, page }) => {
  await app.openWithMap({
    field: { hasScatter: true, headingDeg: 90 },
    phone: { hasSignal: false },
  });
  const trailBar = page.getByTestId("trail-bar");
  await app.dropWaypoint("Vehicle", "Truck");
  await app.walk(300, 0);

  await test.step("the shot and the wait", async () => {
    await app.dropWaypoint("Shot location");
    await expect(app.getSheet()).toContainText("8 free slots left");
    await app.tap("Shot 5 minutes earlier");
    await app.checkScreen("recovery-shot");
    await app.tap("Start recovery");
    await expect(app.getSheet()).toContainText("90° E");
    await app.checkScreen("recovery-flight");
    await app.tap("That way");
    await app.tap(/Dark red blood/, "radio");
    await expect(app.getSheet()).toContainText(/Wait 3 h 5[45] min/);
    await app.tap("Done");
  });

  await test.step("the trail, with a reload in the middle", async () => {
    await followBlood(app, 3, 90);
    await app.checkScreen("recovery-blood-marked");
    await app.reload();
    await expect(trailBar).toContainText("3 points");
    await expect(app.getText(/Wait 3 h 5\d min/)).toBeVisible();
    await expect.poll(() => getSourceFeatures(page, "searched-closed")).not.toEqual([]);
    expect(await getSourceFeatures(page, "trails", "flight")).toHaveLength(1);
    expect(await getSourceFeatures(page, "trails", "link")).toHaveLength(1);
    await followBlood(app, 2, 90);
    expect(await getSourceFeatures(page, "pins", "dot")).toHaveLength(3);
  });

  await test.step("lost blood", async () => {
    await app.tap("Lost blood", "switch");
    await expect(app.getText("It was heading E")).toBeVisible();
    await expect.poll(() => getDrawnFeatures(page, "wedge-fill")).not.toEqual([]);
    const labels = await getSourceFeatures(page, "lost-blood", "ring-label");
    expect(labels.map(({ properties }) => properties.label)).toEqual(["25 m", "50 m", "100 m"]);
    await app.expectActivity({ wakeLockCount: 1 });
  });

  await test.step("stop, resume and find it", async () => {
    await trailBar.click();
    await app.tap("Stop for now");
    await expect(app.getButton("Drop")).toBeVisible();
    await expect(app.getButton("Blood")).toBeHidden();
    await trailBar.click();
    await app.tap("Resume recovery");
    await app.walk(40, 60);
    await trailBar.click();
    await app.tap("Found it");
    await expect(app.getSheet()).toContainText(/1[2-9]\d mstraight from the shot/);
    await app.checkScreen("recovery-found");
    await app.tap("Navigate to my vehicle");
    await expect(app.getControl("heading", "Truck")).toBeVisible();
    await app.tap("Done");
  });

  await app.reload();
  await expect.poll(() => getSourceFeatures(page, "trails", "found")).toHaveLength(1);
  await expect(app.getText("7/10")).toBeVisible();
  await app.openList("Trails");
  await expect(app.getButton(/5 points/)).toContainText("Found");
});

test("at the free limit, Blood can take the oldest middle dot's slot", async ({ app, page }) => {
  await app.open({ scenario: "sample-hunt" });
  await app.simulate("account", { subscription: null });
  await app.reload();
  await app.walk(30, 120);
  await app.tap("Blood");
  await app.checkScreen("paywall-mid-trail");
  await app.tap("Mark this spot for free");
  await expect(page.getByTestId("trail-bar")).toContainText(/6 points.*\D0 m/);
});

test("the wait warns of rain in the cached forecast", async ({ app, page }) => {
  await app.open({ scenario: "sample-hunt", account: PREMIUM_ACCOUNT });
  await expect(page.getByTestId("weather-card")).toContainText("km/h");
  await page.getByTestId("trail-bar").click();
  await app.checkScreen("recovery-sheet");
  await app.tap(/^The wait/);
  await app.tap(/My own time/, "radio");
  await app.checkScreen("recovery-wait-own");
  await app.tap(/Gut matter/, "radio");
  await expect(app.getSheet()).toContainText(/Rain from about \d\d:\d\d/);
  await app.checkScreen("recovery-wait");
});

test("ground walked on another tab is shaded too", async ({ app, page }) => {
  await app.openWithMap({ scenario: "sample-hunt" });
  await app.openTab("Settings");
  for (let bearingDeg = 90; bearingDeg < 330; bearingDeg += 12) await app.walk(8, bearingDeg);
  await app.openTab("Map");
  await app.tap("Lost blood", "switch");
  await expect.poll(() => getDrawnFeatures(page, "searched-open")).not.toEqual([]);
  await app.checkScreen("recovery-lost-blood");
});

test("at the free limit with no dot yet, the Paywall leads to the waypoint list", async ({
  app,
}) => {
  await app.open({ scenario: "free-limit" });
  await app.openList("Waypoints");
  await app.tap(/^Opening day/);
  await app.tap("Start recovery");
  await expect(app.getSheet()).toContainText("0 free slots left");
  await app.tap("Start recovery");
  await app.tap("Skip");
  await app.tap("Skip the wait");
  await app.tap("Blood");
  await app.checkScreen("paywall-short-trail");
  await app.tap("Free a slot");
  await expect(app.getText("10 saved")).toBeVisible();
});
