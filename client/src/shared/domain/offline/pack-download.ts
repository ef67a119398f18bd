import { MINUTE_MS, SECOND_MS } from "@spoorlight/common/durations";
import type {
  OfflineMapEngine,
  PackDefinition,
  PackDownloadOptions,
  PackDownloadResult,
  PackProgress,
} from "@/shared/interfaces/services/offline-maps";

/** Downloads leave this much free, so that waypoints can still be saved. */
export const STORAGE_RESERVE_BYTES = 100_000_000;
export const RETRY_DELAYS_MS = [SECOND_MS, 2 * SECOND_MS, 4 * SECOND_MS];
export const STALL_TIMEOUT_MS = MINUTE_MS;
export const MONITOR_INTERVAL_MS = 500;

export type DownloadResult = PackDownloadResult | "stalled";

export async function hasFreeStorage(engine: OfflineMapEngine, bytes: number): Promise<boolean> {
  return (await engine.getFreeBytes()) >= bytes + STORAGE_RESERVE_BYTES;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = setTimeout(resolve, delayMs);
    signal.addEventListener("abort", () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Runs one attempt, and aborts it on a stall or low storage. Progress is reported on a timer. */
async function runAttempt(
  engine: OfflineMapEngine,
  pack: PackDefinition,
  { signal, onProgress }: PackDownloadOptions,
): Promise<DownloadResult> {
  if (!(await hasFreeStorage(engine, 0))) return "low_storage";
  if (signal.aborted) return "aborted";

  const attempt = new AbortController();
  let abortResult: DownloadResult | null = null;
  let latestProgress: PackProgress = { progress: 0, bytes: 0 };
  // Counts timer ticks, not wall-clock time, so time suspended in the background is no stall.
  let idleDurationMs = 0;

  function abortAttempt(result: DownloadResult): void {
    abortResult ??= result;
    attempt.abort();
  }

  function handleProgress(current: PackProgress): void {
    const hasChanged =
      current.progress !== latestProgress.progress || current.bytes !== latestProgress.bytes;
    if (hasChanged) idleDurationMs = 0;
    latestProgress = current;
  }

  async function monitorAttempt(): Promise<void> {
    if (idleDurationMs === 0) onProgress(latestProgress);
    idleDurationMs += MONITOR_INTERVAL_MS;
    if (idleDurationMs >= STALL_TIMEOUT_MS) abortAttempt("stalled");
    if (!(await hasFreeStorage(engine, 0))) abortAttempt("low_storage");
  }

  signal.addEventListener("abort", () => abortAttempt("aborted"));
  const timer = setInterval(monitorAttempt, MONITOR_INTERVAL_MS);
  try {
    const options = { signal: attempt.signal, onProgress: handleProgress };
    const result = await engine.downloadPack(pack, options);
    return result === "aborted" ? (abortResult ?? result) : result;
  } finally {
    clearInterval(timer);
    onProgress(latestProgress);
  }
}

/** Downloads `pack`, with one retry for each of `RETRY_DELAYS_MS`. Never rejects. */
export async function downloadWithRetries(
  engine: OfflineMapEngine,
  pack: PackDefinition,
  options: PackDownloadOptions,
): Promise<DownloadResult> {
  const attemptDownload = (): Promise<DownloadResult> =>
    runAttempt(engine, pack, options).catch(() => "tile_errors");

  let result = await attemptDownload();
  for (const delayMs of RETRY_DELAYS_MS) {
    if (result !== "tile_errors" && result !== "stalled") break;
    await waitForDelay(delayMs, options.signal);
    result = await attemptDownload();
  }
  return result;
}
