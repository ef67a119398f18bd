import type { Waypoint } from "@/shared/interfaces/waypoint";
import { isBloodKind } from "../waypoints/kinds";

type TrailIndex = Map<string, Waypoint[]>;

const NO_POINTS: readonly Waypoint[] = [];
// Waypoint arrays are immutable, so each is indexed once however many trails are read.
const indexCache = new WeakMap<readonly Waypoint[], TrailIndex>();

export function compareByCreatedAt(
  left: { createdAt: string },
  right: { createdAt: string },
): number {
  if (left.createdAt === right.createdAt) return 0;
  return left.createdAt < right.createdAt ? -1 : 1;
}

function buildTrailIndex(waypoints: readonly Waypoint[]): TrailIndex {
  const index: TrailIndex = new Map();
  for (const waypoint of waypoints) {
    if (waypoint.trailId === null) continue;
    const points = index.get(waypoint.trailId) ?? [];
    points.push(waypoint);
    index.set(waypoint.trailId, points);
  }
  index.forEach((points) => points.sort(compareByCreatedAt));
  return index;
}

/** A trail's points, oldest first. Returns the same array for the same arguments. */
export function getTrailPoints(
  waypoints: readonly Waypoint[],
  trailId: string | null | undefined,
): readonly Waypoint[] {
  if (!trailId) return NO_POINTS;
  const index = indexCache.get(waypoints) ?? buildTrailIndex(waypoints);
  indexCache.set(waypoints, index);
  return index.get(trailId) ?? NO_POINTS;
}

export function findLastBlood(points: readonly Waypoint[]): Waypoint | undefined {
  return points.findLast((point) => isBloodKind(point.kind));
}

/** Blood between the trail's first point and its newest blood is drawn as a dot. */
export function isMiddleDot(waypoint: Waypoint, points: readonly Waypoint[]): boolean {
  return (
    points.length > 0 &&
    isBloodKind(waypoint.kind) &&
    waypoint !== points[0] &&
    waypoint !== findLastBlood(points)
  );
}

/**
 * The point to give up for new blood: the oldest after the trail's first. Blood goes before sign,
 * and a point with a note goes last.
 */
export function findReplaceableDot(points: readonly Waypoint[]): Waypoint | undefined {
  const plainPoints = points.slice(1).filter((point) => point.note === "");
  return plainPoints.find((point) => isBloodKind(point.kind)) ?? plainPoints[0] ?? points[1];
}
