import { expect, test } from "./support/fixtures";
import { getCamera, getDrawnFeatures, getSourceFeatures, waitForMapIdle } from "./support/map";

const LONGEST_NAME = "The wide ten-point from the north ridges";

test("acceptance 4, trail length: two points 120 m apart are linked", async ({ app, page }) => {
  await app.openWithMap();
  await app.dropWaypoint("First blood");
  await app.walk(120, 45);
  await app.tap("Drop");
  await expect(app.getControl("radio", "Last blood")).toBeChecked();
  await app.checkScreen("drop-sheet-trail");
  await app.tap("Save");

  await app.openList("Trails");
  await app.tap(/2 points · 120 m/);
  await expect.poll(() => getDrawnFeatures(page, "trail-line")).not.toEqual([]);
  const [line] = await getSourceFeatures(page, "trails", "trail");
  const pins = await getSourceFeatures(page, "pins", "pin");
  expect(line.geometry.coordinates).toEqual(
    pins.map(({ geometry }) => geometry.coordinates.map((degrees) => expect.closeTo(degrees, 8))),
  );
  await waitForMapIdle(page);
  expect((await getCamera(page)).lon).toBeCloseTo(-91.45047, 5);
  await app.checkScreen("map-trail");
});

test("a trail can be renamed", async ({ app }) => {
  await app.open({ scenario: "sample-hunt" });
  await app.openList("Trails");
  await app.tap("Options for Evening buck");
  await app.checkScreen("trail-sheet");
  await app.tap("Rename");
  await app.getControl("textbox", "Trail name").fill(LONGEST_NAME);
  await app.checkScreen("trail-rename");
  await app.tap("Save");
  await expect(app.getButton(`Options for ${LONGEST_NAME}`)).toBeVisible();
  await app.checkScreen("trail-list");
});

test("deleting a trail can keep its points", async ({ app }) => {
  await app.open();
  await app.dropWaypoint("Last sign");
  await app.openList("Trails");
  await app.tap(/^Options for/);
  await app.tap("Delete trail");
  await app.checkScreen("dialog-delete-trail");
  await app.tap("Keep its points");
  await expect(app.getText("No trails yet")).toBeVisible();
  await app.checkScreen("trail-list-empty");
  await app.tap("Waypoints", "radio");
  await expect(app.getButton(/^Last sign/)).toBeVisible();
});
