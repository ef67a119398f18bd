import { CENTRAL_TIME_HOME } from "../dev/src/scenarios/home-position";
import { expect, test } from "./support/fixtures";
import { moveMap, readPixels, waitForMapIdle } from "./support/map";

const HOME = [CENTRAL_TIME_HOME.lon, CENTRAL_TIME_HOME.lat];
const UNCOVERED_MAP_AREA = { x: 170, y: 100, width: 100, height: 100 };

test.use({ expectsFailedRequests: true });

async function countColors(page) {
  return new Set((await readPixels(page, UNCOVERED_MAP_AREA)).map(String)).size;
}

async function openNewArea(app) {
  await app.openWithMap();
  await waitForMapIdle(app.page);
  await app.tap("Offline areas");
  await app.checkScreen("offline-empty");
  await app.tap("New area");
}

async function downloadSmallArea(app) {
  await moveMap(app.page, { center: HOME, zoom: 14 });
  await app.tap("Next");
  await app.getControl("textbox", "Area name").fill("The home farm and the bottoms beyond it");
  await app.checkScreen("offline-details");
  await app.tap("Download");
}

test("acceptance 6, offline map: tiles inside the area, blank outside, and a banner", async ({
  app,
  page,
  context,
}) => {
  await openNewArea(app);
  await downloadSmallArea(app);
  await expect(app.getText("Ready")).toBeVisible({ timeout: 60_000 });
  await app.checkScreen("offline-ready");

  // The reload empties the map's memory, and routing turns the HTTP cache off.
  await context.route("**/tiles/**", (route) => route.abort("internetdisconnected"));
  await app.reload();
  await context.setOffline(true);
  await expect(app.getText(/^Offline$/)).toBeVisible();
  await moveMap(page, { center: [HOME[0] + 0.001, HOME[1] - 0.001], zoom: 17 });
  await expect.poll(() => countColors(page)).toBeGreaterThan(50);
  await app.checkScreen("map-offline-inside");

  await app.tap("Map layer: Terrain");
  await app.checkScreen("map-offline-other-layer");
  await app.tap(/Switch to saved Terrain/);
  await moveMap(page, { center: [HOME[0] + 2, HOME[1] + 2], zoom: 15 });
  await expect.poll(() => countColors(page)).toBe(1);
  await expect(app.getText(/^Offline$/)).toBeVisible();
});

test("dragging a corner changes the estimate", async ({ app, page }) => {
  await openNewArea(app);
  const readTileCount = async () => parseInt(await page.getByTestId("area-estimate").textContent());
  await waitForMapIdle(page);
  await app.checkScreen("offline-new-area");
  const initialCount = await readTileCount();
  await app.getControl("img", "South-east corner").hover();
  await page.mouse.down();
  await page.mouse.move(180, 260, { steps: 5 });
  await page.mouse.up();
  await expect.poll(readTileCount).toBeLessThan(initialCount / 2);
});

test("an area over 20,000 tiles offers the highest zoom that fits", async ({ app, page }) => {
  await openNewArea(app);
  await moveMap(page, { zoom: 7.5 });
  await expect(app.getText("Over 20,000 tiles")).toBeVisible();
  await app.checkScreen("offline-too-large");
  await app.tap(/^Lower zoom to 1\d$/);
  await expect(app.getButton("Next")).toBeVisible();
});

test("failing tiles leave the area partial until Resume completes it", async ({ app, context }) => {
  await openNewArea(app);
  await context.route("**/tiles/*/16/**", (route) => route.fulfill({ status: 503 }));
  await downloadSmallArea(app);
  await expect(app.getText("Partial")).toBeVisible({ timeout: 60_000 });
  await app.checkScreen("offline-partial");
  await context.unrouteAll();
  await app.tap("Resume");
  await expect(app.getText("Ready")).toBeVisible({ timeout: 60_000 });
});

test("a download that loses its signal finishes when the signal returns", async ({
  app,
  context,
}) => {
  await openNewArea(app);
  await context.route("**/tiles/*/16/**", () => {});
  await downloadSmallArea(app);
  await expect(app.getText(/^Downloading$/)).toBeVisible();
  await app.checkScreen("offline-downloading");
  await app.simulate("phone", { hasSignal: false });
  await expect(app.getText("The map download stopped")).toBeVisible();
  await context.unrouteAll({ behavior: "ignoreErrors" });
  await app.simulate("phone", { hasSignal: true });
  await expect(app.getText("Ready")).toBeVisible({ timeout: 60_000 });
});
