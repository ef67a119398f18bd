import { createTaskQueue, type TaskQueue } from "@/shared/domain/task-queue";
import type { OfflineMapEngine } from "@/shared/interfaces/services/offline-maps";
import type { DeviceStatusStore } from "../device-status.store";
import { type AreaDownload, startAreaDownload } from "./area-download";
import type { AreaRecords } from "./area-records";

export interface DownloadQueue {
  /** Runs commands one at a time. The next download can start after a command, never during it. */
  runCommand: TaskQueue;
  getActiveDownload(): AreaDownload | null;
}

/** Downloads queued areas one at a time, oldest first, while the device is online. */
export function createDownloadQueue(
  engine: OfflineMapEngine | null,
  records: AreaRecords,
  deviceStatus: DeviceStatusStore,
): DownloadQueue {
  const enqueue = createTaskQueue();
  let activeDownload: AreaDownload | null = null;

  function scheduleNextDownload(): void {
    void enqueue(async () => {
      const area = records.listAreas().find(({ status }) => status === "queued");
      if (!engine || !area || activeDownload || !deviceStatus.getState().isOnline) return;
      activeDownload = startAreaDownload(area, engine, records);
      void activeDownload.completion.then(() => {
        activeDownload = null;
        scheduleNextDownload();
      });
    });
  }

  deviceStatus.subscribe(({ isOnline }) => {
    if (isOnline) scheduleNextDownload();
    else void activeDownload?.stopDownload("offline");
  });

  return {
    runCommand: (command) => enqueue(command).finally(scheduleNextDownload),
    getActiveDownload: () => activeDownload,
  };
}
