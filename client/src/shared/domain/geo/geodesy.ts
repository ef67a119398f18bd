import { bearing } from "@turf/bearing";
import { destination } from "@turf/destination";
import { distance } from "@turf/distance";
import type { Position } from "@/shared/interfaces/geo";
import { normalizeDegrees, normalizeLongitude } from "./angles";

// turf's own radius is 6,371,008.8 m, so it is asked for radians.
export const EARTH_RADIUS_M = 6_371_000;

export function toCoordinates({ lat, lon }: Position): [number, number] {
  return [lon, lat];
}

export function getDistanceM(from: Position, to: Position): number {
  const radians = distance(toCoordinates(from), toCoordinates(to), { units: "radians" });
  // Rounding makes turf return NaN for some exactly antipodal pairs.
  return (Number.isNaN(radians) ? Math.PI : radians) * EARTH_RADIUS_M;
}

/** Initial true bearing, in [0, 360). */
export function getBearingDeg(from: Position, to: Position): number {
  return normalizeDegrees(bearing(toCoordinates(from), toCoordinates(to)));
}

export function getDestination(origin: Position, distanceM: number, bearingDeg: number): Position {
  const point = destination(toCoordinates(origin), distanceM / EARTH_RADIUS_M, bearingDeg, {
    units: "radians",
  });
  const [lon, lat] = point.geometry.coordinates as [number, number];
  return { lat, lon: normalizeLongitude(lon) };
}

export function getPathLengthM(path: readonly Position[]): number {
  return path.reduce(
    (totalM, position, index) => totalM + getDistanceM(path[index - 1] ?? position, position),
    0,
  );
}

export function findNearest<Item extends Position>(
  items: readonly Item[],
  origin: Position,
): Item | undefined {
  return sortByDistance(items, origin)[0];
}

export function sortByDistance<Item extends Position>(
  items: readonly Item[],
  origin: Position,
): Item[] {
  // Each key holds centimetres and the item's index, so the native numeric sort needs no comparator.
  const keys = new Float64Array(
    items.map((item, index) => Math.round(getDistanceM(origin, item) * 100) * items.length + index),
  );
  return [...keys.sort()].map((key) => items[key % items.length] as Item);
}
