import { createFakeTileBackend, TILE_BYTES } from "../../../client/test/offline/fake-tile-backend";
import { AREA_REQUEST, LAST_TILE_KEY } from "../../../client/test/offline/fixtures";
import { describeOfflineSuites } from "../../../client/test/offline/offline-suites";
import { createCacheStorageEngine } from "./cache-storage-engine";
import { createFakeCacheStorage, createFakeFetch } from "./test/fake-browser";
import { loadTile } from "./tile-server";

const ONLINE_SERVER = { url: "http://localhost", isReachable: () => true };
const OFFLINE_SERVER = { ...ONLINE_SERVER, isReachable: () => false };

function createEngine(backend) {
  globalThis.caches = createFakeCacheStorage(backend);
  globalThis.fetch = createFakeFetch(backend);
  return createCacheStorageEngine(ONLINE_SERVER, async () => backend.freeBytes);
}

describeOfflineSuites(createEngine);

describe("with a saved pack", () => {
  const { signal } = new AbortController();
  const savedPath = `/tiles/terrain/${LAST_TILE_KEY}.jpg`;
  let backend;
  let engine;

  beforeEach(async () => {
    jest.useRealTimers();
    backend = createFakeTileBackend();
    engine = createEngine(backend);
    await engine.downloadPack({ ...AREA_REQUEST, id: "saved" }, { signal, onProgress: jest.fn() });
    backend.requestedTiles = [];
  });

  test("loads a saved tile while the server is unreachable", async () => {
    expect((await loadTile(OFFLINE_SERVER, savedPath, signal)).byteLength).toBe(TILE_BYTES);
  });

  test("makes no request for an unsaved tile while the server is unreachable", async () => {
    const unsavedPath = "/tiles/terrain/16/0/0.jpg";
    await expect(loadTile(OFFLINE_SERVER, unsavedPath, signal)).rejects.toThrow("unreachable");
    expect(backend.requestedTiles).toEqual([]);
  });

  test("reports the pack as incomplete when one tile has been evicted", async () => {
    const [cacheName] = await caches.keys();
    await (await caches.open(cacheName)).delete(savedPath);
    expect(await engine.listPacks()).toMatchObject([{ isComplete: false }]);
  });
});
