import {
  createStatusPayload,
  emitError,
  emitStatus,
  installFakeOfflineModule,
} from "../../../test/offline/fake-mapbox-native";
import { offlineManager } from "@rnmapbox/maps";
import { Paths } from "expo-file-system";
import { NativeModules } from "react-native";
import { AREA_REQUEST, TILE_KEYS } from "../../../test/offline/fixtures";
import { describeOfflineSuites } from "../../../test/offline/offline-suites";
import { createStoreHarness } from "../../../test/offline/store-harness";
import { createMapboxServices } from "./mapbox.service";

let regions;

async function createEngine(backend) {
  regions = installFakeOfflineModule(backend);
  await offlineManager.resetDatabase();
  jest.spyOn(Paths, "availableDiskSpace", "get").mockImplementation(() => backend.freeBytes);
  return createMapboxServices("pk.test").offlineMaps;
}

describeOfflineSuites(createEngine);

describe("Mapbox payloads during a download", () => {
  let app;
  let region;
  let firstAttemptSignal;

  beforeEach(async () => {
    app = await createStoreHarness(createEngine);
    await app.addStalledArea();
    [region] = regions.values();
    firstAttemptSignal = region.controller.signal;
  });

  test("packs the style of the area's map type", () => {
    expect(region.styleURL).toBe("mapbox://styles/mapbox/outdoors-v12");
  });

  test("counts the whole zoom band for one zoom inside it", () => {
    const estimate = app.getState().estimateArea({ ...AREA_REQUEST, minZoom: 12, maxZoom: 12 });
    expect(estimate.tileCount).toBe(TILE_KEYS.length);
  });

  test("stops with no retry at Mapbox's limit on tile packs", async () => {
    emitError(
      region.name,
      "The tile region can't be loaded because it would increase the number of Maps tiles to " +
        "812, which is beyond the maximum allowed 750 tiles.",
    );
    await app.advanceTime();
    expect(app.getFirstArea().stopReason).toBe("pack_limit");
  });

  test("is not ready when the style fails just after the tiles complete", async () => {
    emitStatus(createStatusPayload(region.name, 9, 9));
    await app.advanceTime(500);
    emitError(region.name, "Failed to load style");
    await app.advanceTime();
    expect(app.listStatuses()).toEqual(["downloading"]);
  });

  test('retries when the state is "complete" but resources are missing', async () => {
    emitStatus(createStatusPayload(region.name, 8, 9, "complete"));
    await app.advanceTime();
    expect(region.controller.signal).not.toBe(firstAttemptSignal);
    expect(app.listStatuses()).toEqual(["downloading"]);
  });

  test("ignores the late error from an earlier pause", async () => {
    emitError(region.name, "Load was canceled");
    await app.advanceTime();
    expect(firstAttemptSignal.aborted).toBe(false);
  });

  test("cancels the native download of a deleted area", async () => {
    await app.runAction("deleteArea");
    expect(firstAttemptSignal.aborted).toBe(true);
  });

  test("clears Mapbox's cache of viewed tiles with the areas", async () => {
    NativeModules.RNMBXModule.clearData.mockClear();
    await app.getState().clearData();
    expect(NativeModules.RNMBXModule.clearData).toHaveBeenCalledTimes(1);
  });
});
