import { useMemo } from "react";
import { fitLineOfTravel } from "@/shared/domain/recovery/line-of-travel";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useTrackedTrail, useTrailPoints } from "@/shared/hooks/use-records";
import type { Waypoint } from "@/shared/interfaces/waypoint";

interface LostBlood {
  center: Waypoint;
  travelBearingDeg: number | null;
}

/** The lost-blood search, while it is on. Marking new blood or sign ends it. */
export function useLostBlood(): LostBlood | null {
  const points = useTrailPoints(useTrackedTrail()?.id);
  const waypointId = useAppStore("mapView", (state) => state.lostBloodWaypointId);

  return useMemo(() => {
    const center = points.at(-1);
    return center?.id === waypointId ? { center, travelBearingDeg: fitLineOfTravel(points) } : null;
  }, [points, waypointId]);
}
