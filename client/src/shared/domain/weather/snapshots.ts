import { MINUTE_MS } from "@spoorlight/common/durations";
import type { WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import type { Position } from "@/shared/interfaces/geo";
import { findNearest, getDistanceM } from "../geo/geodesy";

export const SCREEN_REFRESH_AGE_MS = 15 * MINUTE_MS;
export const CARD_REFRESH_AGE_MS = 30 * MINUTE_MS;
export const STALE_AGE_MS = 60 * MINUTE_MS;

const FORECAST_RANGE_M = 15_000;
/** Snapshots closer than this are of the same place and replace each other. */
const SAME_PLACE_RANGE_M = 3000;
const MAX_SNAPSHOT_COUNT = 6;

/** The age is absolute, so a snapshot doesn't stay fresh after the clock is set back. */
export function isOlderThan(snapshot: WeatherSnapshot, ageMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - Date.parse(snapshot.fetchedAt)) > ageMs;
}

export function isSamePlace(left: Position, right: Position): boolean {
  return getDistanceM(left, right) <= SAME_PLACE_RANGE_M;
}

/** The nearest snapshot within 15 km, passing over those that are much older than another. */
export function findSnapshot(
  snapshots: readonly WeatherSnapshot[],
  position: Position,
): WeatherSnapshot | undefined {
  const inRange = snapshots.filter((item) => getDistanceM(item, position) <= FORECAST_RANGE_M);
  const newestMs = Math.max(...inRange.map((item) => Date.parse(item.fetchedAt)));
  return findNearest(
    inRange.filter((item) => !isOlderThan(item, STALE_AGE_MS, newestMs)),
    position,
  );
}

export function needsRefresh(
  snapshots: readonly WeatherSnapshot[],
  position: Position,
  maxAgeMs: number,
  nowMs: number,
): boolean {
  return !snapshots.some(
    (snapshot) => isSamePlace(snapshot, position) && !isOlderThan(snapshot, maxAgeMs, nowMs),
  );
}

export function addSnapshot(
  snapshots: readonly WeatherSnapshot[],
  snapshot: WeatherSnapshot,
): WeatherSnapshot[] {
  const otherPlaces = snapshots.filter((item) => !isSamePlace(item, snapshot));
  return [snapshot, ...otherPlaces].slice(0, MAX_SNAPSHOT_COUNT);
}
