import { SECOND_MS } from "@spoorlight/common/durations";
import type { GpsFix, LocationReading } from "@/shared/interfaces/services/location";

export const GOOD_ACCURACY_M = 30;
export const MAX_FIX_AGE_MS = 10 * SECOND_MS;
export const FIX_WAIT_SECONDS = 15;

const MIN_LIVE_INTERVAL_MS = 500;
const MAX_INTERVAL_MISMATCH_MS = 2 * SECOND_MS;

export interface ReceivedReading {
  reading: LocationReading;
  receivedAtMs: number;
}

/** True when the timestamps advanced as much as the clock did, which a cached reading's can't. */
function isLiveStream(current: ReceivedReading, previous: ReceivedReading): boolean {
  const measuredIntervalMs = current.reading.timestampMs - previous.reading.timestampMs;
  const receivedIntervalMs = current.receivedAtMs - previous.receivedAtMs;
  return (
    Math.min(measuredIntervalMs, receivedIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
    Math.abs(measuredIntervalMs - receivedIntervalMs) <= MAX_INTERVAL_MISMATCH_MS
  );
}

/**
 * Returns null for a reading without accuracy. Readings of a live stream take the time of receipt:
 * they can carry satellite time, and a wrong phone clock would then make every fix look old.
 */
export function toFix(current: ReceivedReading, previous: ReceivedReading | null): GpsFix | null {
  const { accuracyM, timestampMs } = current.reading;
  if (accuracyM === null || !(accuracyM > 0)) return null;
  const isLive = previous !== null && isLiveStream(current, previous);
  return {
    ...current.reading,
    accuracyM,
    timestampMs: isLive ? current.receivedAtMs : timestampMs,
  };
}

/** A timestamp in the future is as unusable as an old one: the clock was set back since. */
export function isFreshFix(fix: GpsFix, nowMs: number): boolean {
  return Math.abs(nowMs - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

export function isGoodFix(fix: GpsFix): boolean {
  return fix.accuracyM <= GOOD_ACCURACY_M;
}

/** The newest fresh fix that is good or, when none is, the most accurate fresh fix. */
export function selectBestFix(fixes: readonly GpsFix[], nowMs: number): GpsFix | null {
  const newestFirst = fixes.filter((fix) => isFreshFix(fix, nowMs)).reverse();
  const goodFix = newestFirst.find(isGoodFix);
  return goodFix ?? newestFirst.sort((left, right) => left.accuracyM - right.accuracyM)[0] ?? null;
}
