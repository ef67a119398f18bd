import { createFakeTileBackend, listTileKeys, TILE_BYTES } from "./fake-tile-backend";
import { AREA_REQUEST, LAST_TILE_KEY, TILE_KEYS } from "./fixtures";

const PACK = { ...AREA_REQUEST, id: "first" };
const OVERLAPPING_PACK = { ...AREA_REQUEST, id: "second", east: -91.4 };

/** `createEngine(backend)` returns an engine with no packs, on that network and disk. */
export function describeEngineContract(createEngine) {
  describe("OfflineMapEngine contract", () => {
    let backend;
    let engine;

    beforeEach(async () => {
      jest.useFakeTimers();
      backend = createFakeTileBackend();
      engine = await createEngine(backend);
    });

    async function downloadPack(pack, options = {}) {
      const defaults = { signal: new AbortController().signal, onProgress: jest.fn() };
      const result = engine.downloadPack(pack, { ...defaults, ...options });
      await jest.advanceTimersByTimeAsync(5000);
      return result;
    }

    test("saves every tile of a pack", async () => {
      expect(await downloadPack(PACK)).toBe("complete");
      expect(await engine.listPacks()).toEqual([
        { id: PACK.id, isComplete: true, progress: 1, bytes: TILE_KEYS.length * TILE_BYTES },
      ]);
    });

    test("reports progress that rises to 1", async () => {
      const fractions = [];
      await downloadPack(PACK, { onProgress: ({ progress }) => fractions.push(progress) });
      expect(fractions.length).toBeGreaterThanOrEqual(TILE_KEYS.length);
      expect(fractions).toEqual([...fractions].sort());
      expect(fractions.at(-1)).toBe(1);
    });

    test("saves both sides of a pack across the antimeridian, and nothing between", async () => {
      const pack = { ...PACK, west: 179.99, east: -179.99 };
      await downloadPack(pack);
      expect(backend.requestedTiles.sort()).toEqual(listTileKeys(pack).sort());
      expect(await engine.listPacks()).toMatchObject([{ id: pack.id, isComplete: true }]);
    });

    test("reports a failed tile and keeps the others", async () => {
      backend.remainingFailures.set(TILE_KEYS[0], 1);
      expect(await downloadPack(PACK)).toBe("tile_errors");
      expect(await engine.listPacks()).toMatchObject([
        { isComplete: false, bytes: (TILE_KEYS.length - 1) * TILE_BYTES },
      ]);
    });

    test("requests only the missing tile on the next attempt", async () => {
      backend.remainingFailures.set(LAST_TILE_KEY, 1);
      await downloadPack(PACK);
      backend.requestedTiles = [];
      expect(await downloadPack(PACK)).toBe("complete");
      expect(backend.requestedTiles).toEqual([LAST_TILE_KEY]);
    });

    test("stops requesting tiles when aborted", async () => {
      TILE_KEYS.forEach((tileKey) => backend.stalledTiles.add(tileKey));
      const controller = new AbortController();
      setTimeout(() => controller.abort(), 1000);
      expect(await downloadPack(PACK, { signal: controller.signal })).toBe("aborted");
      expect(backend.requestedTiles).not.toContain(LAST_TILE_KEY);
    });

    test("reports a full disk", async () => {
      backend.isDiskFull = true;
      expect(await downloadPack(PACK)).toBe("low_storage");
    });

    test("leaves an overlapping pack whole when a pack is deleted", async () => {
      await downloadPack(PACK);
      await downloadPack(OVERLAPPING_PACK);
      await engine.deletePack(PACK.id);
      expect(await engine.listPacks()).toMatchObject([
        { id: OVERLAPPING_PACK.id, isComplete: true },
      ]);
    });

    test("ignores the deletion of an unknown pack", async () => {
      await expect(engine.deletePack("unknown")).resolves.toBeUndefined();
    });

    test("holds no pack after clearData", async () => {
      await downloadPack(PACK);
      await engine.clearData();
      expect(await engine.listPacks()).toEqual([]);
    });
  });
}
