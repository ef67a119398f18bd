import { markStopped } from "@/shared/domain/offline/area-status";
import { downloadWithRetries } from "@/shared/domain/offline/pack-download";
import type { OfflineArea, OfflineStopReason } from "@/shared/interfaces/offline-area";
import type { OfflineMapEngine, PackProgress } from "@/shared/interfaces/services/offline-maps";
import type { AreaRecords } from "./area-records";

export interface AreaDownload {
  areaId: string;
  /** Resolves when the area is ready, partial or failed. Never rejects. */
  completion: Promise<void>;
  /** Returns `completion`. */
  stopDownload(reason: OfflineStopReason): Promise<void>;
}

/** Moves `queuedArea` through "downloading" to its final status. */
export function startAreaDownload(
  queuedArea: OfflineArea,
  engine: OfflineMapEngine,
  records: AreaRecords,
): AreaDownload {
  const controller = new AbortController();
  let area: OfflineArea = { ...queuedArea, status: "downloading" };
  let abortReason: OfflineStopReason = "cancelled";

  // A full disk fails this write too. The status must still show, and `load` corrects the record.
  function saveStatus(updatedArea: OfflineArea): Promise<void> {
    return records.saveAreas([updatedArea]).catch(() => records.publishArea(updatedArea));
  }

  // Each attempt counts the saved tiles again from zero, which must not move the bar backward.
  function publishProgress({ progress, bytes }: PackProgress): void {
    area = {
      ...area,
      progress: Math.max(area.progress, progress),
      bytes: Math.max(area.bytes, bytes),
    };
    records.publishArea(area);
  }

  async function runDownload(): Promise<void> {
    await saveStatus(area);
    const options = { signal: controller.signal, onProgress: publishProgress };
    const result = await downloadWithRetries(engine, area, options);
    await saveStatus(
      result === "complete"
        ? { ...area, status: "ready" }
        : markStopped(area, result === "aborted" ? abortReason : result),
    );
  }

  const completion = runDownload();
  return {
    areaId: area.id,
    completion,
    stopDownload(reason) {
      abortReason = reason;
      controller.abort();
      return completion;
    },
  };
}
