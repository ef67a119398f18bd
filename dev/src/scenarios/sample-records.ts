import { DAY_MS, MINUTE_MS } from "@spoorlight/common/durations";
import { randomLcg } from "d3-random";
import { getDestination } from "@/shared/domain/geo/geodesy";
import { createId } from "@/shared/domain/ids";
import type { Records } from "@/shared/domain/records/records";
import { createTrail } from "@/shared/domain/trails/trails";
import type { Position } from "@/shared/interfaces/geo";
import type { Trail } from "@/shared/interfaces/trail";
import type { Waypoint, WaypointKind } from "@/shared/interfaces/waypoint";
import { HOME_POSITION } from "./home-position";

const POINTS_PER_TRAIL = 8;
/** Sets the density: 10 waypoints span a screen, and 10,000 a hunting district. */
const RADIUS_PER_WAYPOINT_M = 55;
const LOOSE_KINDS: WaypointKind[] = ["stand", "game_crossing", "vehicle", "game_crossing", "shot"];
/** Two for each of LOOSE_KINDS, in the same order. */
const PLACE_NAMES = [
  "Oak flat",
  "Fence gap",
  "North gate",
  "Saddle",
  "Opening day",
  "Creek bend",
  "Ford",
  "Pull-off",
  "Cedar edge",
  "Late doe",
];

export function getOffsetPosition(eastM: number, northM: number): Position {
  return getDestination(getDestination(HOME_POSITION, northM, 0), eastM, 90);
}

export function createSampleWaypoint(
  kind: WaypointKind,
  position: Position,
  createdAtMs: number,
  fields: Partial<Waypoint> = {},
): Waypoint {
  const createdAt = new Date(createdAtMs).toISOString();
  const defaults = { accuracyM: 6, altitudeM: 312, note: "", trailId: null, goodWinds: [] };
  return {
    id: createId(),
    kind,
    createdAt,
    updatedAt: createdAt,
    ...position,
    ...defaults,
    ...fields,
  };
}

/** Blood points five minutes apart, from the trail's start. */
export function createBloodPoints(trail: Trail, positions: Position[]): Waypoint[] {
  return positions.map((position, index) => {
    const createdAtMs = Date.parse(trail.createdAt) + (index + 1) * 5 * MINUTE_MS;
    const kind = index === 0 ? "first_blood" : "last_blood";
    return createSampleWaypoint(kind, position, createdAtMs, { trailId: trail.id });
  });
}

/** `waypointCount` seeded waypoints, which include 8 on each of `trailCount` trails. */
export function createScatteredRecords(
  waypointCount: number,
  trailCount: number,
  nowMs: number,
): Records {
  const random = randomLcg(0.7);
  const radiusM = RADIUS_PER_WAYPOINT_M * Math.sqrt(waypointCount);
  const samplePosition = (): Position =>
    getDestination(HOME_POSITION, radiusM * Math.sqrt(random()), 360 * random());
  const records: Records = { waypoints: [], trails: [] };

  for (let index = 0; index < trailCount; index += 1) {
    const trail = createTrail(records.trails, nowMs - (trailCount - index) * 3 * DAY_MS);
    const [start, bearingDeg] = [samplePosition(), 360 * random()];
    const positions = Array.from({ length: POINTS_PER_TRAIL }, (_, pointIndex) =>
      getDestination(start, 18 * pointIndex, bearingDeg + 30 * random()),
    );
    records.trails.push(trail);
    records.waypoints.push(...createBloodPoints(trail, positions));
  }
  for (let index = records.waypoints.length; index < waypointCount; index += 1) {
    const kind = LOOSE_KINDS[index % LOOSE_KINDS.length] as WaypointKind;
    const note = `${PLACE_NAMES[index % PLACE_NAMES.length]} ${index + 1}`;
    const createdAtMs = nowMs - (2 + 700 * random()) * DAY_MS;
    records.waypoints.push(createSampleWaypoint(kind, samplePosition(), createdAtMs, { note }));
  }
  return records;
}
