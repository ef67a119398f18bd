import { offlineManager } from "@rnmapbox/maps";
import { SECOND_MS } from "@spoorlight/common/durations";
import type {
  PackDownloadOptions,
  PackDownloadResult,
  PackProgress,
} from "@/shared/interfaces/services/offline-maps";

export type RegionOptions = Parameters<typeof offlineManager.createPack>[0];

/** iOS loads the style apart from the tiles, and can report its failure after "complete". */
const STYLE_ERROR_WINDOW_MS = 2 * SECOND_MS;

/** The status that the native modules send. The library's own type for it is wrong. */
interface RegionStatus {
  requiredResourceCount?: number;
  completedResourceCount?: number;
  completedResourceSize?: number;
}

/** Ignores `state` and `percentage`, which are "complete" and NaN for zero of zero resources. */
export function toPackProgress(status: RegionStatus): PackProgress {
  const { requiredResourceCount, completedResourceCount = 0, completedResourceSize = 0 } = status;
  return {
    progress: requiredResourceCount ? completedResourceCount / requiredResourceCount : 0,
    bytes: completedResourceSize,
  };
}

/** Errors carry a message and no code. */
function classifyError(message: string): PackDownloadResult {
  if (/beyond the maximum allowed/i.test(message)) return "pack_limit";
  if (/disk.*full|no space/i.test(message)) return "low_storage";
  return "tile_errors";
}

/** Starts or resumes one native region, and resolves when it has stopped downloading. */
export async function downloadRegion(
  region: RegionOptions,
  { signal, onProgress }: PackDownloadOptions,
): Promise<PackDownloadResult> {
  const existingPack = await offlineManager.getPack(region.name);
  if (signal.aborted) return "aborted";

  let completionTimer: ReturnType<typeof setTimeout> | undefined;
  let settleResult: (result: PackDownloadResult) => void;
  const pendingResult = new Promise<PackDownloadResult>((resolve) => {
    settleResult = resolve;
  });

  function subscribeToRegion(): Promise<void> {
    return offlineManager.subscribe(region.name, handleStatus, handleError);
  }

  function handleStatus(_pack: unknown, status: RegionStatus & { state: unknown }): void {
    const packProgress = toPackProgress(status);
    onProgress(packProgress);
    clearTimeout(completionTimer);
    if (status.state !== "complete") return;

    // The library unsubscribes after any "complete" event, even one before the tiles are counted.
    void Promise.resolve().then(subscribeToRegion);
    if (packProgress.progress === 1) {
      completionTimer = setTimeout(() => settleResult("complete"), STYLE_ERROR_WINDOW_MS);
    } else if (status.requiredResourceCount) {
      settleResult("tile_errors");
    }
  }

  function handleError(_pack: unknown, { message }: { message: string }): void {
    // `pause()` arrives as an error, possibly after the next attempt has subscribed.
    if (!/cancel/i.test(message)) settleResult(classifyError(message));
  }

  signal.addEventListener("abort", () => settleResult("aborted"));
  try {
    if (existingPack) {
      await subscribeToRegion();
      await existingPack.resume();
    } else {
      await offlineManager.createPack(region, handleStatus, handleError);
    }
    const result = await pendingResult;
    if (result !== "complete") await (await offlineManager.getPack(region.name))?.pause();
    return result;
  } finally {
    clearTimeout(completionTimer);
    offlineManager.unsubscribe(region.name);
  }
}
