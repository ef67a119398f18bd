import { SECOND_MS } from "@spoorlight/common/durations";
import type { Position } from "@/shared/interfaces/geo";
import type { GpsFix } from "@/shared/interfaces/services/location";
import type { SearchSegment } from "@/shared/interfaces/trail";
import { getDistanceM } from "../geo/geodesy";
import { createId } from "../ids";

/** Width of the shaded strip: about as far as blood can be seen to both sides. */
export const SEARCH_WIDTH_M = 8;
const MAX_ACCURACY_M = 20;
const MAX_GAP_MS = 10 * SECOND_MS;
/** A longer step between two fixes is a GPS jump, not ground that was walked. */
const MAX_STEP_M = 60;
const MIN_STEP_M = 6;
/** Share of each fix in the running average that keeps scatter from shading unwalked ground. */
const SMOOTHING_WEIGHT = 0.25;
/** Bounds the cost of rewriting and redrawing the open segment. */
export const MAX_SEGMENT_POSITIONS = 60;

export interface SearchCursor {
  segment: SearchSegment;
  smoothed: Position;
  lastFix: GpsFix;
}

function createSegment(trailId: string, fix: GpsFix, positions: Position[]): SearchSegment {
  return { id: createId(), trailId, startedAt: new Date(fix.timestampMs).toISOString(), positions };
}

function isContinuous(previous: GpsFix, fix: GpsFix): boolean {
  const crossesAntimeridian = Math.abs(fix.lon - previous.lon) > 180;
  return (
    Math.abs(fix.timestampMs - previous.timestampMs) <= MAX_GAP_MS &&
    getDistanceM(previous, fix) <= MAX_STEP_M &&
    !crossesAntimeridian
  );
}

/** Adds one fix. `segment` keeps its identity unless the fix extended it or started another. */
export function advanceSearchCursor(
  cursor: SearchCursor | null,
  fix: GpsFix,
  trailId: string,
): SearchCursor | null {
  if (fix.accuracyM > MAX_ACCURACY_M) return cursor;
  if (!cursor || !isContinuous(cursor.lastFix, fix)) {
    const position = { lat: fix.lat, lon: fix.lon };
    return { segment: createSegment(trailId, fix, [position]), smoothed: position, lastFix: fix };
  }

  const smoothed = {
    lat: cursor.smoothed.lat + (fix.lat - cursor.smoothed.lat) * SMOOTHING_WEIGHT,
    lon: cursor.smoothed.lon + (fix.lon - cursor.smoothed.lon) * SMOOTHING_WEIGHT,
  };
  const { positions } = cursor.segment;
  const lastPosition = positions.at(-1) as Position;
  if (getDistanceM(lastPosition, smoothed) < Math.max(MIN_STEP_M, fix.accuracyM)) {
    return { segment: cursor.segment, smoothed, lastFix: fix };
  }
  const segment =
    positions.length < MAX_SEGMENT_POSITIONS
      ? { ...cursor.segment, positions: [...positions, smoothed] }
      : createSegment(trailId, fix, [lastPosition, smoothed]);
  return { segment, smoothed, lastFix: fix };
}
