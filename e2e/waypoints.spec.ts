import { CENTRAL_TIME_HOME } from "../dev/src/scenarios/home-position";
import { expect, test } from "./support/fixtures";
import {
  countPinRebuilds,
  getCamera,
  getDrawnFeatures,
  getSourceFeatures,
  longPressMap,
  moveMap,
  tapMapAt,
} from "./support/map";

const LONGEST_NOTE = "Big white oak above the second creek bend, east side\n".padEnd(
  200,
  "Rubs and two scrapes along the bench. ",
);

test("acceptance 1, empty start: no waypoints, 0/10 and a hint", async ({ app, page }) => {
  await app.openWithMap();
  await expect(app.getText("0/10")).toBeVisible();
  await expect(app.getText("Tap Drop to mark where you stand")).toBeVisible();
  await expect.poll(() => getDrawnFeatures(page, "user-circle")).toHaveLength(1);
  expect(await getDrawnFeatures(page, "pin-symbol")).toEqual([]);
  await app.checkScreen("map-empty");
});

test("acceptance 2, dropping a waypoint: a stand appears at the fix with ±8 m", async ({
  app,
  page,
}) => {
  await app.openWithMap();
  await app.tap("Drop");
  await app.tap("Stand", "radio");
  await app.checkScreen("drop-sheet");
  await app.tap("Save");

  await expect.poll(() => getDrawnFeatures(page, "pin-symbol")).toMatchObject([{ kind: "stand" }]);
  await app.waitForTapGuard();
  await tapMapAt(page, CENTRAL_TIME_HOME);
  await expect(app.getSheet()).toContainText("44.12050, -91.45100");
  await expect(app.getSheet()).toContainText("±8 m");
  await app.checkScreen("waypoint-stand");
});

test("a waypoint with the longest note survives a reload", async ({ app }) => {
  await app.open();
  await app.dropWaypoint("Game crossing", LONGEST_NOTE);
  await app.reload();
  await app.openList("Waypoints");
  await app.tap(/^Big white oak/);
  await expect(app.getSheet()).toContainText(LONGEST_NOTE.trim());
  await app.checkScreen("waypoint-longest-note");
  await app.tap("Edit");
  await app.checkScreen("waypoint-edit");
});

test("a double tap on Save stores one waypoint and stays on the Map", async ({ app }) => {
  await app.open();
  await app.tap("Drop");
  await app.waitForTapGuard();
  await app.getButton("Save").dblclick();
  await expect(app.getText("1/10")).toBeVisible();
  await app.expectActivity({ hapticCount: 1 });
});

test("a failed write says so and keeps the note for another try", async ({ app }) => {
  await app.open();
  await app.simulate("phone", { isDiskFull: true });
  await app.tap("Drop");
  await app.getControl("textbox", "Note").fill("Oak flat");
  await app.tap("Save");
  await expect(app.getText("Not saved")).toBeVisible();
  await expect(app.getControl("textbox", "Note")).toHaveValue("Oak flat");
  await app.checkScreen("drop-write-failed");

  await app.simulate("phone", { isDiskFull: false });
  await app.tap("Save");
  await expect(app.getText("1/10")).toBeVisible();
});

test("closing the Drop sheet with a typed note asks first", async ({ app }) => {
  await app.open();
  await app.tap("Drop");
  await app.getControl("textbox", "Note").fill("Oak flat");
  await app.tap("Close");
  await app.tap("Keep editing");
  await expect(app.getControl("textbox", "Note")).toHaveValue("Oak flat");
});

test("a poor fix is offered after the 15 s wait", async ({ app, page }) => {
  await page.clock.install();
  await app.open({ field: { accuracyM: 65 } });
  await app.tap("Drop");
  await expect(app.getSheet()).toContainText("±65 m");
  await app.checkScreen("fix-waiting");
  await page.clock.runFor(15_000);
  await app.checkScreen("fix-best");
  await app.tap("Use best fix (±65 m)");
  await expect(app.getSheet()).toContainText("GPS fix ±65 m");
});

test("each kind of missing location access has its own explanation", async ({ app }) => {
  await app.open({ field: { access: "requestable" } });
  await app.tap("Drop");
  const titles = {
    requestable: "Use your location?",
    denied: "Location is blocked",
    approximate: "Location is approximate",
    disabled: "Location is switched off",
  };
  for (const [access, title] of Object.entries(titles)) {
    await app.simulate("field", { access });
    await expect(app.getText(title)).toBeVisible();
    await app.checkScreen(`location-${access}`);
  }
});

test("a long press places a waypoint without location", async ({ app, page }) => {
  await app.openWithMap({ field: { access: "denied" } });
  await app.waitForTapGuard();
  await longPressMap(page, 150, 140);
  await expect(app.getSheet()).toContainText("Placed on map");
  await app.tap("Save");
  await expect(app.getText("1/10")).toBeVisible();
});

test("the map reopens where it was left, on the same layer", async ({ app, page }) => {
  await app.openWithMap({ scenario: "sample-hunt" });
  await expect.poll(() => getSourceFeatures(page, "scent", "scent")).not.toEqual([]);
  await app.checkScreen("map-terrain");
  await app.tap("Map layer: Terrain");
  await app.checkScreen("map-standard");
  await app.tap("Map layer: Standard");
  await moveMap(page, { center: [-91.452, 44.121], zoom: 15 });
  await page.waitForFunction(() => localStorage["spoorlight.preferences"].includes('"zoom":15,'));

  await app.reload();
  await expect(app.getButton("Map layer: Satellite")).toBeVisible();
  expect(await getCamera(page)).toEqual({
    lat: expect.closeTo(44.121, 5),
    lon: expect.closeTo(-91.452, 5),
    zoom: 15,
  });
  await app.checkScreen("map-satellite");
});

test("the waypoint list is searchable and sorted nearest first", async ({ app, page }) => {
  await app.open({ scenario: "sample-hunt" });
  await app.openList("Waypoints");
  await app.checkScreen("waypoint-list");
  await app.getControl("textbox", "Search waypoints").fill("STAND");
  await expect(page.getByRole("button", { name: /\d+ m/ })).toHaveText([
    /Creek ladder/,
    /Oak ridge/,
    /Field corner blind/,
  ]);
  await app.getControl("textbox", "Search waypoints").fill("moose");
  await expect(app.getText("No match")).toBeVisible();
  await app.checkScreen("waypoint-list-no-match");
});

test("10,000 waypoints are drawn as counted groups when zoomed out", async ({ app, page }) => {
  await app.openWithMap({ scenario: "ten-thousand" });
  await moveMap(page, { center: [CENTRAL_TIME_HOME.lon, CENTRAL_TIME_HOME.lat], zoom: 11 });
  await expect
    .poll(async () => (await getDrawnFeatures(page, "group-circle")).length)
    .toBeGreaterThan(10);
  expect((await getSourceFeatures(page, "pins", "pin")).length).toBeLessThan(200);
  await app.checkScreen("map-ten-thousand");
});

test("GPS and compass updates redraw the position and never the pins", async ({ app, page }) => {
  await app.openWithMap({ scenario: "free-limit" });
  expect(await countPinRebuilds(app, 5)).toBe(0);
  await expect
    .poll(() => getDrawnFeatures(page, "heading-symbol"))
    .toMatchObject([{ headingDeg: 80 }]);
});

test("tapping two pins on one spot asks which to open", async ({ app, page }) => {
  await app.openWithMap();
  await app.dropWaypoint("Stand");
  await app.dropWaypoint("Vehicle");
  await app.waitForTapGuard();
  await tapMapAt(page, CENTRAL_TIME_HOME);
  await app.checkScreen("dialog-stacked-pins");
  await app.tap("Vehicle");
  await expect(app.getControl("heading", "Vehicle")).toBeVisible();
});
