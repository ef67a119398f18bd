import { formatCountdown, formatTime } from "@/shared/domain/format/time";
import { getWaitEndMs } from "@/shared/domain/recovery/wait";
import { useClockSelector } from "@/shared/hooks/use-clock";
import type { Recovery } from "@/shared/interfaces/trail";

/** The wait's end and its countdown in words, or null when no wait is set. */
export function useWait(recovery: Recovery): { endMs: number; text: string } | null {
  const endMs = getWaitEndMs(recovery);
  const text = useClockSelector((nowMs) =>
    endMs !== null && endMs > nowMs
      ? `Wait ${formatCountdown(endMs - nowMs)}, until ${formatTime(endMs)}`
      : "The wait is over",
  );
  return endMs === null ? null : { endMs, text };
}
