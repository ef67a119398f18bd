import { DAY_MS } from "@spoorlight/common/durations";
import type { Trail } from "@/shared/interfaces/trail";
import type { Waypoint, WaypointKind } from "@/shared/interfaces/waypoint";
import { findLastBlood, getTrailPoints } from "../trails/trail-points";
import { isTrailKind } from "./kinds";

/** The first blood of a running recovery is first blood; any other is last blood. */
export function getNextBloodKind(
  waypoints: readonly Waypoint[],
  activeTrail: Trail | undefined,
): WaypointKind {
  const isTracking = activeTrail?.recovery?.status === "tracking";
  const hasBlood = findLastBlood(getTrailPoints(waypoints, activeTrail?.id)) !== undefined;
  return isTracking && !hasBlood ? "first_blood" : "last_blood";
}

/** The kind that the Drop sheet preselects, from what was marked last. */
export function getLikelyKind(
  waypoints: readonly Waypoint[],
  activeTrail: Trail | undefined,
  nowMs: number,
): WaypointKind {
  if (activeTrail?.recovery?.status === "tracking") return getNextBloodKind(waypoints, activeTrail);
  const latest = waypoints.at(-1);
  if (!latest || nowMs - Date.parse(latest.createdAt) > DAY_MS) return "stand";
  if (latest.kind === "shot") return "first_blood";
  return activeTrail && isTrailKind(latest.kind) ? "last_blood" : "stand";
}
