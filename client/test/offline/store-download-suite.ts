import { STALL_TIMEOUT_MS, STORAGE_RESERVE_BYTES } from "@/shared/domain/offline/pack-download";
import { TILE_BYTES } from "./fake-tile-backend";
import { AREA_REQUEST, LAST_TILE_KEY, TILE_KEYS } from "./fixtures";
import { createStoreHarness, NOW } from "./store-harness";

export function describeStoreDownloads(createEngine) {
  describe("offline areas store: downloads", () => {
    let app;
    beforeEach(async () => {
      app = await createStoreHarness(createEngine);
    });

    const countLastTileRequests = () =>
      app.backend.requestedTiles.filter((tileKey) => tileKey === LAST_TILE_KEY).length;

    function expectPartial(stopReason) {
      const bytes = (TILE_KEYS.length - 1) * TILE_BYTES;
      expect(app.getFirstArea()).toMatchObject({ status: "partial", stopReason, bytes });
    }

    test("records a completed download as ready", async () => {
      expect(await app.addArea()).toBe("queued");
      expect(await app.readRecords()).toEqual([
        {
          ...AREA_REQUEST,
          id: expect.any(String),
          tileCount: TILE_KEYS.length,
          bytes: TILE_KEYS.length * TILE_BYTES,
          status: "ready",
          progress: 1,
          createdAt: NOW,
          stopReason: null,
        },
      ]);
    });

    test("publishes progress during a download", async () => {
      await app.addStalledArea();
      expect(app.getFirstArea().status).toBe("downloading");
      expect(app.getFirstArea().progress).toBeGreaterThan(0.5);
      expect(app.getFirstArea().progress).toBeLessThan(1);
    });

    test("is ready when a tile fails three times and then loads", async () => {
      app.backend.remainingFailures.set(LAST_TILE_KEY, 3);
      await app.addArea();
      expect(app.listStatuses()).toEqual(["ready"]);
    });

    test("is partial when a tile fails four times", async () => {
      app.backend.remainingFailures.set(LAST_TILE_KEY, 4);
      await app.addArea();
      expectPartial("tile_errors");
      expect(countLastTileRequests()).toBe(4);
    });

    test("is failed when the engine throws before saving a tile", async () => {
      jest.spyOn(app.engine, "downloadPack").mockRejectedValue(new Error("Storage error"));
      await app.addArea();
      expect(app.getFirstArea()).toMatchObject({ status: "failed", stopReason: "tile_errors" });
    });

    test("fetches only the missing tile on Resume", async () => {
      app.backend.remainingFailures.set(LAST_TILE_KEY, 4);
      await app.addArea();
      app.backend.requestedTiles = [];
      await app.runAction("resumeArea");
      expect(app.backend.requestedTiles).toEqual([LAST_TILE_KEY]);
      expect(app.getFirstArea()).toMatchObject({ status: "ready", stopReason: null });
    });

    test("recovers from a single stall", async () => {
      await app.addStalledArea();
      app.backend.stalledTiles.clear();
      await app.advanceTime(STALL_TIMEOUT_MS);
      expect(app.listStatuses()).toEqual(["ready"]);
    });

    test("is partial when every attempt stalls", async () => {
      await app.addStalledArea();
      await app.advanceTime(4 * STALL_TIMEOUT_MS);
      expectPartial("stalled");
    });

    test("is partial when the connection is lost", async () => {
      await app.addStalledArea();
      await app.setOnline(false);
      expectPartial("offline");
    });

    test("holds an area that is added offline until the connection returns", async () => {
      await app.setOnline(false);
      await app.addArea();
      expect(app.listStatuses()).toEqual(["queued"]);
      await app.setOnline(true);
      expect(app.listStatuses()).toEqual(["ready"]);
    });

    test("keeps the saved tiles of a cancelled download", async () => {
      await app.addStalledArea();
      await app.runAction("cancelArea");
      expectPartial("cancelled");
    });

    test("makes no retry after a cancellation during the retry delay", async () => {
      app.backend.remainingFailures.set(LAST_TILE_KEY, 1);
      await app.getState().addArea(AREA_REQUEST);
      await app.advanceTime(500);
      await app.runAction("cancelArea");
      expect(countLastTileRequests()).toBe(1);
    });

    test("refuses an area over the tile limit", async () => {
      expect(await app.addArea({ north: 46, east: -89, maxZoom: 16 })).toBe("too_many_tiles");
      expect(await app.readRecords()).toEqual([]);
    });

    test("rejects a minZoom above maxZoom", async () => {
      await expect(app.addArea({ minZoom: 15, maxZoom: 12 })).rejects.toThrow("minZoom 15");
    });

    test("refuses an area that would use the storage reserve", async () => {
      app.backend.freeBytes = STORAGE_RESERVE_BYTES + 1;
      expect(await app.addArea()).toBe("low_storage");
      expect(app.backend.requestedTiles).toEqual([]);
    });

    test("stops and keeps its tiles when storage runs low during a download", async () => {
      await app.addStalledArea();
      app.backend.freeBytes = STORAGE_RESERVE_BYTES - 1;
      await app.advanceTime();
      expectPartial("low_storage");
    });

    test("shows a full disk even though the record cannot be written", async () => {
      await app.addStalledArea();
      await app.rejectWrites();
      app.backend.isDiskFull = true;
      app.backend.stalledTiles.clear();
      await app.advanceTime(STALL_TIMEOUT_MS);
      expectPartial("low_storage");
    });
  });
}
