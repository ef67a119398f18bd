import { AREA_REQUEST, LAST_TILE_KEY } from "./fixtures";
import { createStoreHarness } from "./store-harness";

const DISTANT_BOUNDS = { north: 45.01, south: 45 };

export function describeStoreLifecycle(createEngine) {
  describe("offline areas store: queue, restart and deletion", () => {
    let app;
    beforeEach(async () => {
      app = await createStoreHarness(createEngine);
    });

    async function expectNothingStored() {
      expect(app.getState().areas).toEqual([]);
      expect(await app.readRecords()).toEqual([]);
      expect(await app.engine.listPacks()).toEqual([]);
    }

    describe("with a second area behind a running download", () => {
      beforeEach(async () => {
        await app.addStalledArea();
        await app.addArea(DISTANT_BOUNDS);
      });

      test("downloads one area at a time", () => {
        expect(app.listStatuses()).toEqual(["downloading", "queued"]);
      });

      test("starts the second area when the first stops", async () => {
        await app.runAction("cancelArea");
        expect(app.listStatuses()).toEqual(["partial", "ready"]);
      });

      test("cancels the queued area without stopping the running one", async () => {
        await app.runAction("cancelArea", 1);
        expect(app.listStatuses()).toEqual(["downloading", "failed"]);
      });

      test("downloads the queued area after a restart", async () => {
        await app.restartApp();
        expect(app.listStatuses()).toEqual(["partial", "ready"]);
      });

      test("stores nothing after clearData", async () => {
        await app.getState().clearData();
        await app.advanceTime();
        await expectNothingStored();
      });
    });

    test("ignores Resume on an area that is downloading", async () => {
      await app.addStalledArea();
      await app.runAction("resumeArea");
      expect(app.listStatuses()).toEqual(["downloading"]);
    });

    test("stores nothing after a downloading area is deleted", async () => {
      await app.addStalledArea();
      await app.runAction("deleteArea");
      await expectNothingStored();
    });

    test("stores nothing when clearData immediately follows addArea", async () => {
      await Promise.all([app.getState().addArea(AREA_REQUEST), app.getState().clearData()]);
      await app.advanceTime();
      await expectNothingStored();
    });

    test("adds no area when its record cannot be written", async () => {
      await app.rejectWrites();
      await expect(app.addArea()).rejects.toThrow("readonly");
      await expectNothingStored();
    });

    test("keeps a ready area unchanged across a restart", async () => {
      await app.addArea();
      const expectedArea = app.getFirstArea();
      await app.restartApp();
      expect(app.getFirstArea()).toEqual(expectedArea);
    });

    test("is partial, with its progress, after a restart during the download", async () => {
      await app.addStalledArea();
      const expectedArea = { ...app.getFirstArea(), status: "partial", stopReason: "interrupted" };
      await app.restartApp();
      expect(await app.readRecords()).toEqual([expectedArea]);
    });

    test("fetches only the missing tile on Resume after a restart", async () => {
      await app.addStalledArea();
      await app.restartApp();
      app.backend.stalledTiles.clear();
      app.backend.requestedTiles = [];
      await app.runAction("resumeArea");
      expect(app.listStatuses()).toEqual(["ready"]);
      expect(app.backend.requestedTiles).toEqual([LAST_TILE_KEY]);
    });

    test("demotes a ready area whose pack is gone", async () => {
      await app.addArea();
      await app.engine.deletePack(app.getFirstArea().id);
      await app.restartApp();
      expect(app.getFirstArea()).toMatchObject({
        status: "failed",
        stopReason: "tiles_missing",
        bytes: 0,
      });
    });

    test("removes a pack that a failed deletion left behind", async () => {
      await app.addArea();
      jest.spyOn(app.engine, "deletePack").mockRejectedValueOnce(new Error("Storage error"));
      await expect(app.runAction("deleteArea")).rejects.toThrow("Storage error");
      await app.restartApp();
      await expectNothingStored();
    });
  });
}
