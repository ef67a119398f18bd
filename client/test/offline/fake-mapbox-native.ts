import "@rnmapbox/maps/setup-jest";
import { DeviceEventEmitter, NativeModules } from "react-native";
import { listTileKeys, TILE_BYTES } from "./fake-tile-backend";

// Import this module before @rnmapbox/maps, which reads the native modules as it loads.
const { RNMBXModule, RNMBXOfflineModule } = NativeModules;
RNMBXModule.OfflinePackDownloadState = {
  Inactive: "inactive",
  Active: "active",
  Complete: "complete",
};

/** As RNMBXOfflineModule builds it: zero of zero is "complete", with a NaN percentage. */
export function createStatusPayload(name, completedCount, requiredCount, state = "active") {
  return {
    name,
    state: completedCount === requiredCount ? "complete" : state,
    percentage: (100 * completedCount) / requiredCount,
    completedResourceCount: completedCount,
    completedResourceSize: completedCount * TILE_BYTES,
    loadedResourceCount: completedCount,
    loadedResourceSize: completedCount * TILE_BYTES,
    requiredResourceCount: requiredCount,
    erroredResourceCount: 0,
  };
}

export function emitStatus(payload) {
  DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName.Progress, { payload });
}

export function emitError(name, message) {
  DeviceEventEmitter.emit(RNMBXModule.OfflineCallbackName.Error, { payload: { name, message } });
}

/** Replaces RNMBXOfflineModule with a model of its Kotlin and Swift source. */
export function installFakeOfflineModule(backend) {
  const regions = new Map();

  const getStatus = ({ name, savedTiles, tileKeys }, state?) =>
    createStatusPayload(name, savedTiles.size, tileKeys.length, state);

  async function loadRegion(region, signal) {
    const { name, savedTiles, tileKeys } = region;
    emitStatus(createStatusPayload(name, 0, 0));
    await new Promise((resolve) => setTimeout(resolve, 1));
    emitStatus(getStatus(region));

    for (const tileKey of tileKeys.filter((key) => !savedTiles.has(key))) {
      const response = await backend.requestTile(tileKey, signal);
      if (response === "aborted") return emitError(name, "Load was canceled");
      if (response === "failed") continue;
      if (backend.isDiskFull) return emitError(name, "No space left on device");
      savedTiles.add(tileKey);
      emitStatus(getStatus(region));
    }
    if (savedTiles.size < tileKeys.length) emitError(name, "Some tiles failed to load");
  }

  function startLoading(region) {
    region.controller = new AbortController();
    const { signal } = region.controller;
    setTimeout(() => loadRegion(region, signal), 1);
  }

  Object.assign(RNMBXOfflineModule, {
    async createPack({ name, bounds, metadata, minZoom, maxZoom, styleURL }) {
      const corners = JSON.parse(bounds).features.map(({ geometry }) => geometry.coordinates);
      const [west, east] = corners.map(([lon]) => lon).sort((first, second) => first - second);
      const [north, south] = corners.map(([, lat]) => lat);
      const tileKeys = listTileKeys({ north, south, east, west, minZoom, maxZoom });
      const pack = { bounds, metadata };
      regions.set(name, { name, pack, styleURL, tileKeys, savedTiles: new Set() });
      startLoading(regions.get(name));
      return pack;
    },
    getPacks: async () => [...regions.values()].map((region) => region.pack),
    getPackStatus: async (name) => getStatus(regions.get(name), "unkown"),
    resumePackDownload: async (name) => startLoading(regions.get(name)),
    pausePackDownload: async (name) => regions.get(name).controller.abort(),
    deletePack: async (name) => regions.delete(name),
    resetDatabase: async () => regions.clear(),
  });
  return regions;
}
