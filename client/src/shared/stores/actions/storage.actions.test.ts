import { CALL, stubClipDownload } from "../../../../test/calls";
import {
  answerPrompt,
  createTestApp,
  dropWaypoint,
  getToast,
  grantPremium,
  restartApp,
} from "../../../../test/test-app";
import { HOME } from "../../../../test/test-services";
import { DEFAULT_PREFERENCES } from "../../interfaces/preferences";
import { clearAllData } from "./storage.actions";
import { deleteWaypoint } from "./waypoint.actions";

let app;
let waypoint;
beforeEach(async () => {
  app = await createTestApp();
  grantPremium(app);
  app.stores.preferences.setState({ units: "imperial" });
  waypoint = await dropWaypoint(app, { kind: "first_blood" });
});

const confirmClearAll = () => answerPrompt(app.stores.dialog, clearAllData(app), "confirm");

function isLatitudeInFile() {
  const latitudeBytes = Buffer.alloc(8);
  latitudeBytes.writeDoubleBE(HOME.lat);
  return Buffer.from(app.services.database.exportFile()).includes(latitudeBytes);
}

test("a stored coordinate can be found in the database file", () => {
  expect(isLatitudeInFile()).toBe(true);
});

test("a deleted coordinate doesn't linger in the database file", async () => {
  await dropWaypoint(app, { lat: 10 });
  await answerPrompt(app.stores.dialog, deleteWaypoint(app, waypoint), "confirm");
  expect(isLatitudeInFile()).toBe(false);
});

test("Clear all data leaves a fresh install with the subscription", async () => {
  await confirmClearAll();
  const { stores, isPremium } = await restartApp(app);
  expect(stores.records.getState()).toMatchObject({ waypoints: [], trails: [] });
  expect(stores.preferences.getState()).toEqual(DEFAULT_PREFERENCES);
  expect(isPremium()).toBe(true);
});

test("Clear all data stops a running clip download and removes its partial file", async () => {
  stubClipDownload(app, { byteCount: 10, isStalled: true });
  void app.stores.callDownloads.getState().downloadCall(CALL);
  await confirmClearAll();
  expect(app.device.clipSizes.size).toBe(0);
});

test("one damaged preference is reset and reported, and the others are kept", async () => {
  const { entries } = app.services.preferences;
  entries["spoorlight.preferences"] = entries["spoorlight.preferences"].replace('"decimal"', "7");
  const restarted = await restartApp(app);
  expect(restarted.stores.preferences.getState()).toMatchObject({
    coordFormat: "decimal",
    units: "imperial",
  });
  expect(getToast(restarted).message).toMatch(/settings were damaged/);
});
