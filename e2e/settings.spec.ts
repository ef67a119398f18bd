import { readFile } from "node:fs/promises";
import { expect, recordRequests, test } from "./support/fixtures";
import { createGpx, pickFile } from "./support/import";

const DAY_MS = 24 * 3_600_000;

async function openSettings(app, options) {
  await app.open(options);
  await app.openTab("Settings");
}

test("units and coordinate format change every figure at once", async ({ app, page }) => {
  await openSettings(app, { scenario: "sample-hunt" });
  await app.tap("Imperial", "radio");
  await app.tap("Deg, min, sec", "radio");
  await app.openTab("Weather");
  await expect(app.getText(/^\d\d\.\d\d inHg$/)).toBeVisible();
  await app.checkScreen("weather-imperial");
  await app.openTab("Map");
  await expect(page.getByTestId("weather-card")).toContainText(/mph.*°F/);
  await expect(page.getByTestId("trail-bar")).toContainText("yd");
  await app.openList("Waypoints");
  await app.tap(/^First blood Evening buck/);
  await expect(app.getSheet()).toContainText(/44°07'\d\d\.\d"N 91°27'\d\d\.\d"W.*1024 ft/);
  await app.checkScreen("waypoint-imperial");
});

test("without the store, a trial passes through grace and then lapses", async ({ app }) => {
  const subscription = { plan: "weekly", inTrial: true, expiresAtMs: Date.now() + DAY_MS };
  await openSettings(app, { account: { subscription } });
  await expect(app.getText(/^Trial$/)).toBeVisible();
  await app.simulate("phone", { hasSignal: false, clockOffsetMs: 3.9 * DAY_MS });
  await expect(app.getText(/^Grace$/)).toBeVisible();
  await app.checkScreen("settings-grace");
  await app.simulate("phone", { clockOffsetMs: 4.1 * DAY_MS });
  await expect(app.getText(/^Lapsed$/)).toBeVisible();
  await app.checkScreen("settings-lapsed");
});

test("a saved GPX file brings everything back after Clear all data", async ({ app, page }) => {
  await openSettings(app, { scenario: "sample-hunt" });
  const download = page.waitForEvent("download");
  await app.tap(/^Save a GPX file/);
  const gpx = await readFile(await (await download).path(), "utf8");

  await app.tap("Clear all data");
  await expect(
    app.getText("This deletes 17 waypoints, 2 trails, saved weather and your settings"),
  ).toBeVisible();
  await app.checkScreen("dialog-clear-all");
  await app.tap("Clear everything");
  await expect(app.getText("0 waypoints and 0 trails")).toBeVisible();
  await app.checkScreen("settings-data");

  await pickFile(app, gpx);
  await expect(app.getSheet()).toContainText("Adds 17 waypoints and 2 trails");
  await app.tap("Import");
  await app.openTab("Map");
  await expect(page.getByTestId("trail-bar")).toContainText("Evening buck6 points");
});

test("the import preview names what is skipped, and unmapped points take the chosen kind", async ({
  app,
}) => {
  await openSettings(app);
  await app.checkScreen("settings-free");
  await pickFile(app, createGpx(3));
  await expect(app.getSheet()).toContainText(/Adds 3 waypoints.*coordinates/);
  await app.tap("Game crossing", "radio");
  await app.checkScreen("import-preview");
  await app.tap("Import");
  await app.openTab("Map");
  await app.openList("Waypoints");
  await expect(app.getButton(/^Pin \d Game crossing/)).toHaveCount(3);
});

test("a file that would pass the free limit adds nothing", async ({ app }) => {
  await openSettings(app);
  await pickFile(app, createGpx(11));
  await expect(app.getText("would pass the free limit")).toBeVisible();
  await expect(app.getButton("Import")).toBeHidden();
  await app.checkScreen("import-over-limit");
});

test("a truncated file gets a message", async ({ app, page }) => {
  await openSettings(app);
  await pickFile(app, createGpx(3).slice(0, 90));
  await expect(page.getByRole("alertdialog")).toContainText(/cut (off|short)/);
  await app.checkScreen("import-refused");
});

test("no request carries a note, a waypoint id or a coordinate finer than 0.01°", async ({
  app,
  page,
}) => {
  const requests = recordRequests(page, /^http(?!.*\/(tiles|_expo|assets)\/)/);
  await app.openWithMap({ scenario: "sample-hunt", camera: { access: "granted" } });
  await app.dropWaypoint("Stand", "Secret hollow");
  await app.openList("Waypoints");
  await app.tap(/^Secret hollow/);
  await app.tap("Navigate");
  await app.tap("Done");
  await app.openList("Trails");
  await app.tap("Back");
  await app.tap("Offline areas");
  await app.tap("New area");
  await app.tap("Back");
  await app.tap("Back");
  await app.openTab("Lens");
  await app.tap("Mark here");
  await app.openTab("Weather");
  await app.tap("Change place");
  await app.tap(/^Secret hollow/);
  await app.tap("Refresh");
  await app.openTab("Calls");
  await app.tap("Download Whitetail Contact grunt");
  await app.openTab("Settings");
  await app.tap(/^About/);
  await app.checkScreen("about");

  const urls = requests.map((request) => new URL(request.url()));
  expect(urls.map(({ search }) => search)).toContain("?lat=44.12&lon=-91.45");
  for (const request of requests) {
    const content = decodeURIComponent(request.url()) + JSON.stringify(await request.allHeaders());
    expect(content).not.toMatch(/secret|[\da-f]{8}-[\da-f]{4}-4|\b(44|91)\.\d{3}/i);
    expect(request.postData()).toBeNull();
  }
});
