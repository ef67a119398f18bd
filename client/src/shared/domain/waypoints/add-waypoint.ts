import type { RecordChange } from "@/shared/interfaces/field-records";
import type { Trail } from "@/shared/interfaces/trail";
import type { MeasuredPosition, Waypoint, WaypointKind } from "@/shared/interfaces/waypoint";
import { createId } from "../ids";
import type { Records } from "../records/records";
import { getTrailPoints } from "../trails/trail-points";
import { createTrail, pauseOtherRecovery } from "../trails/trails";
import { isTrailKind } from "./kinds";

export interface NewWaypoint {
  kind: WaypointKind;
  position: MeasuredPosition;
  note: string;
  /** The trail that a blood or sign kind joins. Without one, it starts a new trail. */
  trail: Trail | undefined;
}

export interface AddWaypointChange extends RecordChange {
  waypoints: [Waypoint];
}

export function planAddWaypoint(
  records: Records,
  input: NewWaypoint,
  nowMs: number,
): AddWaypointChange {
  const trail = isTrailKind(input.kind)
    ? (input.trail ?? createTrail(records.trails, nowMs))
    : null;
  // Trails are ordered by createdAt, so it must rise even when the clock was set back.
  const lastPoint = getTrailPoints(records.waypoints, trail?.id).at(-1);
  const createdAtMs = lastPoint ? Math.max(nowMs, Date.parse(lastPoint.createdAt) + 1) : nowMs;
  const createdAt = new Date(createdAtMs).toISOString();

  const { lat, lon, accuracyM, altitudeM } = input.position;
  const waypoint: Waypoint = {
    id: createId(),
    kind: input.kind,
    lat,
    lon,
    accuracyM,
    altitudeM,
    createdAt,
    updatedAt: createdAt,
    note: input.note.trim(),
    trailId: trail?.id ?? null,
    goodWinds: [],
  };
  if (!trail || trail === input.trail) return { waypoints: [waypoint] };
  return {
    waypoints: [waypoint],
    trails: [trail, ...pauseOtherRecovery(records.trails, trail.id)],
  };
}
