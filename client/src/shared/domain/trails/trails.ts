import { DAY_MS } from "@spoorlight/common/durations";
import { format } from "date-fns/format";
import type { RecordChange } from "@/shared/interfaces/field-records";
import type { Position } from "@/shared/interfaces/geo";
import type { RecoveryTrail, Trail } from "@/shared/interfaces/trail";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { colors } from "@/shared/theme";
import { getDistanceM } from "../geo/geodesy";
import { createId } from "../ids";
import { findById, type Records } from "../records/records";
import { getTrailPoints } from "./trail-points";

const TRAIL_COLORS = [colors.danger, colors.rose, colors.warning, colors.violet];

const MAX_POINT_GAP_MS = 2 * DAY_MS;
const MAX_POINT_GAP_M = 5000;

function getPartOfDay(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < 4 || hour >= 21) return "Night";
  if (hour < 11) return "Morning";
  return hour < 15 ? "Midday" : "Evening";
}

export function createTrail(existingTrails: readonly Trail[], nowMs: number): Trail {
  const baseName = `${getPartOfDay(nowMs)}, ${format(nowMs, "MMM d")}`;
  const takenNames = new Set(existingTrails.map((trail) => trail.name));
  let name = baseName;
  for (let suffix = 2; takenNames.has(name); suffix += 1) name = `${baseName} (${suffix})`;
  return {
    id: createId(),
    name,
    createdAt: new Date(nowMs).toISOString(),
    color: TRAIL_COLORS[existingTrails.length % TRAIL_COLORS.length] as string,
    recovery: null,
  };
}

export function isRecoveryTrail(trail: Trail | undefined): trail is RecoveryTrail {
  return Boolean(trail?.recovery);
}

export function findTrackedTrail(trails: readonly Trail[]): RecoveryTrail | undefined {
  return trails.filter(isRecoveryTrail).find((trail) => trail.recovery.status === "tracking");
}

export function findTrailOfShot(
  trails: readonly Trail[],
  shotWaypointId: string,
): RecoveryTrail | undefined {
  return trails
    .filter(isRecoveryTrail)
    .find((trail) => trail.recovery.shotWaypointId === shotWaypointId);
}

/** A running recovery wins over the preference, so losing the preference can't interrupt it. */
export function findActiveTrail(
  trails: readonly Trail[],
  activeTrailId: string | null,
): Trail | undefined {
  return findTrackedTrail(trails) ?? findById(trails, activeTrailId);
}

/** False when a new point is so late or so far away that it belongs to another animal. */
export function canExtendTrail(
  trail: Trail,
  waypoints: readonly Waypoint[],
  position: Position,
  timeMs: number,
): boolean {
  if (trail.recovery?.status === "tracking") return true;
  const lastPoint = getTrailPoints(waypoints, trail.id).at(-1);
  return (
    timeMs - Date.parse((lastPoint ?? trail).createdAt) <= MAX_POINT_GAP_MS &&
    getDistanceM(lastPoint ?? position, position) <= MAX_POINT_GAP_M
  );
}

/** The running recovery, paused, for a change that makes another trail active. */
export function pauseOtherRecovery(trails: readonly Trail[], activeTrailId: string): Trail[] {
  const tracked = findTrackedTrail(trails);
  if (!tracked || tracked.id === activeTrailId) return [];
  return [{ ...tracked, recovery: { ...tracked.recovery, status: "paused" } }];
}

export type TrailPointsPolicy = "keep_points" | "delete_points";

export function planDeleteTrail(
  records: Records,
  trailId: string,
  policy: TrailPointsPolicy,
): RecordChange {
  const points = getTrailPoints(records.waypoints, trailId);
  return policy === "keep_points"
    ? {
        deletedTrailIds: [trailId],
        waypoints: points.map((point) => ({ ...point, trailId: null })),
      }
    : { deletedTrailIds: [trailId], deletedWaypointIds: points.map((point) => point.id) };
}
