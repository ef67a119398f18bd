import type { Position } from "@/shared/interfaces/geo";
import { normalizeDegrees, toDegrees, toRadians } from "../geo/angles";
import { getBearingDeg, getDistanceM } from "../geo/geodesy";
import { sum } from "../math";

/** Long enough to average out ±8 m of scatter, short enough to follow a turn. */
const FIT_SPAN_M = 60;
/** Below this, that scatter swings the line by more than 15° too often. */
const MIN_SPAN_M = 50;

/** True bearing of the trail's last stretch, or null when the trail is too short to tell. */
export function fitLineOfTravel(points: readonly Position[]): number | null {
  const last = points.at(-1);
  if (!last) return null;
  const startIndex = points.findLastIndex((point) => getDistanceM(point, last) >= FIT_SPAN_M);
  const stretch = points.slice(Math.max(0, startIndex));
  const start = stretch[0] as Position;
  if (getDistanceM(start, last) < MIN_SPAN_M) return null;

  // Least squares of the sideways offset on the distance along the chord.
  const chordDeg = getBearingDeg(start, last);
  const offsets = stretch.map((point) => {
    const distanceM = getDistanceM(start, point);
    const angle = toRadians(getBearingDeg(start, point) - chordDeg);
    return { along: distanceM * Math.cos(angle), across: distanceM * Math.sin(angle) };
  });
  const meanAlong = sum(offsets.map(({ along }) => along)) / offsets.length;
  const covariance = sum(offsets.map(({ along, across }) => (along - meanAlong) * across));
  const variance = sum(offsets.map(({ along }) => (along - meanAlong) ** 2));
  return normalizeDegrees(chordDeg + toDegrees(Math.atan(covariance / variance)));
}
