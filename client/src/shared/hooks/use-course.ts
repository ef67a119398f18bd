import { getBearingDeg, getDistanceM } from "@/shared/domain/geo/geodesy";
import type { Position } from "@/shared/interfaces/geo";
import { useFixPosition } from "./use-fix-position";

export interface Course {
  distanceM: number;
  bearingDeg: number;
  accuracyM: number;
  /** True when the target is within the fix's accuracy, so the bearing means nothing. */
  hasArrived: boolean;
}

/** The way from the live fix to `target`, or null without either. */
export function useCourse(target: Position | undefined): Course | null {
  const fix = useFixPosition("fix");
  if (!fix || !target) return null;
  const distanceM = getDistanceM(fix, target);
  return {
    distanceM,
    bearingDeg: getBearingDeg(fix, target),
    accuracyM: fix.accuracyM,
    hasArrived: distanceM <= fix.accuracyM,
  };
}
