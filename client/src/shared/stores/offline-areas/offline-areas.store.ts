import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "@/shared/db/database";
import { offlineAreaRepository } from "@/shared/db/offline-area.repository";
import { createId } from "@/shared/domain/ids";
import { type AreaEstimate, estimateArea } from "@/shared/domain/offline/area-estimate";
import {
  markInterruptedIfDownloading,
  markStopped,
  reconcileArea,
} from "@/shared/domain/offline/area-status";
import { hasFreeStorage } from "@/shared/domain/offline/pack-download";
import { assertValidZoomRange } from "@/shared/domain/offline/tile-count";
import type { OfflineArea, OfflineAreaRequest } from "@/shared/interfaces/offline-area";
import type { OfflineMapEngine } from "@/shared/interfaces/services/offline-maps";
import type { Clock } from "@/shared/interfaces/services/system";
import type { DeviceStatusStore } from "../device-status.store";
import { type AreaRecords, createAreaRecords } from "./area-records";
import { createDownloadQueue } from "./download-queue";

export type AddAreaResult = "queued" | "too_many_tiles" | "low_storage";

export interface OfflineAreasState {
  /** Oldest first. */
  areas: OfflineArea[];
  /** Publishes the records, then corrects them to what the engine holds. */
  load(): Promise<void>;
  /** Throws when there is no engine. */
  estimateArea(request: Omit<OfflineAreaRequest, "name">): AreaEstimate;
  /** Rejects when there is no engine. A queued area waits while the device is offline. */
  addArea(request: OfflineAreaRequest): Promise<AddAreaResult>;
  /** Stops a queued or downloading area, and keeps its saved tiles for `resumeArea`. */
  cancelArea(id: string): Promise<void>;
  resumeArea(id: string): Promise<void>;
  deleteArea(id: string): Promise<void>;
  /** Stops the running download and removes every area, pack and cached tile. */
  clearData(): Promise<void>;
}

export type OfflineAreasStore = StoreApi<OfflineAreasState>;

interface OfflineAreasDependencies {
  database: Database;
  engine: OfflineMapEngine | null;
  clock: Clock;
  deviceStatus: DeviceStatusStore;
}

async function reconcileRecords(records: AreaRecords, engine: OfflineMapEngine): Promise<void> {
  const packsById = new Map((await engine.listPacks()).map((pack) => [pack.id, pack]));
  const areas = records.listAreas().map((area) => reconcileArea(area, packsById.get(area.id)));
  // Published before the write, so that a failed write leaves no area falsely ready.
  areas.forEach(records.publishArea);
  for (const id of packsById.keys()) {
    if (!records.findArea(id)) await engine.deletePack(id);
  }
  await records.saveAreas(areas);
}

export function createOfflineAreasStore({
  database,
  engine,
  clock,
  deviceStatus,
}: OfflineAreasDependencies): OfflineAreasStore {
  function requireEngine(): OfflineMapEngine {
    if (!engine) throw new Error("Offline areas need an engine, but engine is null");
    return engine;
  }

  return createStore<OfflineAreasState>()((setState, getState) => {
    const records = createAreaRecords(database, { setState, getState });
    const { runCommand, getActiveDownload } = createDownloadQueue(engine, records, deviceStatus);

    async function stopIfDownloading(id: string): Promise<void> {
      const download = getActiveDownload();
      if (download?.areaId === id) await download.stopDownload("cancelled");
    }

    return {
      areas: [],

      load: () =>
        runCommand(async () => {
          await getActiveDownload()?.stopDownload("interrupted");
          const savedAreas = await database.read(offlineAreaRepository.list);
          setState({ areas: savedAreas.map(markInterruptedIfDownloading) });
          if (engine) await reconcileRecords(records, engine);
        }),

      estimateArea: (request) => estimateArea(request, requireEngine()),

      addArea: (request) =>
        runCommand(async () => {
          assertValidZoomRange(request);
          const { tileCount, bytes, isWithinLimit } = getState().estimateArea(request);
          if (!isWithinLimit) return "too_many_tiles";
          if (!(await hasFreeStorage(requireEngine(), bytes))) return "low_storage";

          const area: OfflineArea = {
            ...request,
            id: createId(),
            tileCount,
            bytes: 0,
            status: "queued",
            progress: 0,
            createdAt: new Date(clock.now()).toISOString(),
            stopReason: null,
          };
          await records.saveAreas([area]);
          return "queued";
        }),

      cancelArea: (id) =>
        runCommand(async () => {
          await stopIfDownloading(id);
          const area = records.findArea(id);
          if (area?.status === "queued") await records.saveAreas([markStopped(area, "cancelled")]);
        }),

      resumeArea: (id) =>
        runCommand(async () => {
          const area = records.findArea(id);
          if (area?.status !== "partial" && area?.status !== "failed") return;
          await records.saveAreas([{ ...area, status: "queued", stopReason: null }]);
        }),

      // The record goes first: `load` removes a pack that has no record.
      deleteArea: (id) =>
        runCommand(async () => {
          await stopIfDownloading(id);
          await records.deleteArea(id);
          await engine?.deletePack(id);
        }),

      clearData: () =>
        runCommand(async () => {
          await getActiveDownload()?.stopDownload("cancelled");
          await records.deleteAllAreas();
          await engine?.clearData();
        }),
    };
  });
}
