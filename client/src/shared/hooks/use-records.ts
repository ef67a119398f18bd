import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { findById } from "@/shared/domain/records/records";
import { getTrailPoints } from "@/shared/domain/trails/trail-points";
import { findActiveTrail, findTrackedTrail } from "@/shared/domain/trails/trails";
import type { RecoveryTrail, Trail } from "@/shared/interfaces/trail";
import type { Waypoint, WaypointKind } from "@/shared/interfaces/waypoint";
import { useAppStore } from "./use-app-store";

export function useWaypoint(waypointId: string | null | undefined): Waypoint | undefined {
  const waypoints = useAppStore("records", (state) => state.waypoints);
  return useMemo(() => findById(waypoints, waypointId), [waypoints, waypointId]);
}

export function useWaypointsOfKind(kind: WaypointKind): Waypoint[] {
  const waypoints = useAppStore("records", (state) => state.waypoints);
  return useMemo(() => waypoints.filter((waypoint) => waypoint.kind === kind), [waypoints, kind]);
}

export function useTrail(trailId: string | null): Trail | undefined {
  return useAppStore("records", (state) => findById(state.trails, trailId));
}

export function useActiveTrail(): Trail | undefined {
  const activeTrailId = useAppStore("preferences", (state) => state.activeTrailId);
  return useAppStore("records", (state) => findActiveTrail(state.trails, activeTrailId));
}

export function useTrackedTrail(): RecoveryTrail | undefined {
  return useAppStore("records", (state) => findTrackedTrail(state.trails));
}

export function useTrailPoints(trailId: string | undefined): readonly Waypoint[] {
  return useAppStore(
    "records",
    useShallow((state) => getTrailPoints(state.waypoints, trailId)),
  );
}
