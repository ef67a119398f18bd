import type { CallReference } from "@spoorlight/common/call-reference";
import { SECOND_MS } from "@spoorlight/common/durations";
import { createStore, type StoreApi } from "zustand/vanilla";
import { cachedCallRepository } from "@/shared/db/cached-call.repository";
import type { Database } from "@/shared/db/database";
import { findCachedCall, getClipFileName, isCallLocked } from "@/shared/domain/calls/library";
import type { CachedCall } from "@/shared/interfaces/cached-call";
import type { Services } from "@/shared/interfaces/services/services";

const STALL_TIMEOUT_MS = 20 * SECOND_MS;

export type DownloadOutcome = "saved" | "failed" | "skipped";

export interface CallDownloadsState {
  /** Only whole files are listed. */
  cachedCalls: CachedCall[];
  /** From 0 to 1, for running downloads. */
  progressByCallId: Record<string, number | undefined>;
  /** Drops records without a file, and files without a record. */
  load(): Promise<void>;
  downloadCall(call: CallReference): Promise<DownloadOutcome>;
  removeCall(callId: string): Promise<void>;
  clearData(): Promise<void>;
}

interface RunningDownload {
  controller: AbortController;
  outcome: Promise<DownloadOutcome>;
}

export function createCallDownloadsStore(
  { backend, clipFiles }: Pick<Services, "backend" | "clipFiles">,
  database: Database,
  isPremium: () => boolean,
): StoreApi<CallDownloadsState> {
  return createStore<CallDownloadsState>()((set, get) => {
    const runningDownloads = new Map<string, RunningDownload>();

    function setProgress(callId: string, progress: number | undefined): void {
      set({ progressByCallId: { ...get().progressByCallId, [callId]: progress } });
    }

    async function fetchClip(call: CallReference, controller: AbortController): Promise<void> {
      const abortDownload = (): void => controller.abort();
      let stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
      const byteCount = await clipFiles
        .downloadFile({
          url: backend.getAudioUrl(call),
          fileName: getClipFileName(call),
          signal: controller.signal,
          onProgress(writtenBytes) {
            clearTimeout(stallTimer);
            stallTimer = setTimeout(abortDownload, STALL_TIMEOUT_MS);
            setProgress(call.id, Math.min(1, writtenBytes / call.bytes));
          },
        })
        .finally(() => clearTimeout(stallTimer));
      if (byteCount !== call.bytes) {
        throw new Error(`Clip ${call.id} has ${byteCount} bytes, expected ${call.bytes}`);
      }
    }

    async function saveClip(
      call: CallReference,
      controller: AbortController,
    ): Promise<DownloadOutcome> {
      const localFile = getClipFileName(call);
      const cached = { callId: call.id, localFile, bytes: call.bytes, reference: call };
      try {
        await fetchClip(call, controller);
        await database.write((connection) => cachedCallRepository.upsert(connection, [cached]));
      } catch {
        await clipFiles.deleteFile(localFile);
        return "failed";
      }
      const replaced = findCachedCall(get().cachedCalls, call.id);
      set({ cachedCalls: [...get().cachedCalls.filter((item) => item !== replaced), cached] });
      if (replaced) await clipFiles.deleteFile(replaced.localFile);
      return "saved";
    }

    return {
      cachedCalls: [],
      progressByCallId: {},

      async load() {
        const records = await database.read(cachedCallRepository.list);
        const fileNames = await clipFiles.listFileNames();
        set({ cachedCalls: records.filter((cached) => fileNames.includes(cached.localFile)) });
        const recordedNames = new Set(records.map((cached) => cached.localFile));
        const orphanNames = fileNames.filter((fileName) => !recordedNames.has(fileName));
        await Promise.all(orphanNames.map((fileName) => clipFiles.deleteFile(fileName)));
      },

      async downloadCall(call) {
        const cachedVersion = findCachedCall(get().cachedCalls, call.id)?.reference.version;
        const isRedundant = cachedVersion === call.version || runningDownloads.has(call.id);
        if (isRedundant || isCallLocked(call, isPremium())) return "skipped";

        const controller = new AbortController();
        setProgress(call.id, 0);
        const outcome = saveClip(call, controller).finally(() => {
          runningDownloads.delete(call.id);
          setProgress(call.id, undefined);
        });
        runningDownloads.set(call.id, { controller, outcome });
        return outcome;
      },

      async removeCall(callId) {
        const cached = findCachedCall(get().cachedCalls, callId);
        if (!cached) return;
        await database.write((connection) => cachedCallRepository.delete(connection, [callId]));
        set({ cachedCalls: get().cachedCalls.filter((item) => item !== cached) });
        await clipFiles.deleteFile(cached.localFile);
      },

      async clearData() {
        const downloads = [...runningDownloads.values()];
        downloads.forEach(({ controller }) => controller.abort());
        await Promise.all(downloads.map(({ outcome }) => outcome));
        await database.write(cachedCallRepository.deleteAll);
        await get().load();
      },
    };
  });
}
