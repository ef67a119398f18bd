import type { Feature, FeatureCollection, GeoJsonProperties } from "geojson";
import type { Position } from "@/shared/interfaces/geo";
import { getShortestTurnDeg } from "./angles";
import { getDestination, toCoordinates } from "./geodesy";

const ARC_STEP_DEG = 6;

/** Longitudes continue past ±180, so a line crosses the antimeridian the short way. */
function toContinuousCoordinates(positions: readonly Position[]): number[][] {
  const originLon = positions[0]?.lon ?? 0;
  return positions.map(({ lat, lon }) => [originLon + getShortestTurnDeg(originLon, lon), lat]);
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: "FeatureCollection", features };
}

export function createPoint(position: Position, properties: GeoJsonProperties = {}): Feature {
  const coordinates = toCoordinates(position);
  return { type: "Feature", properties, geometry: { type: "Point", coordinates } };
}

/** Returns no feature for fewer than two positions, which is not a valid LineString. */
export function createLines(
  positions: readonly Position[],
  properties: GeoJsonProperties = {},
): Feature[] {
  if (positions.length < 2) return [];
  const coordinates = toContinuousCoordinates(positions);
  return [{ type: "Feature", properties, geometry: { type: "LineString", coordinates } }];
}

export function createPolygon(
  vertices: readonly Position[],
  properties: GeoJsonProperties = {},
): Feature {
  const ring = toContinuousCoordinates([...vertices, ...vertices.slice(0, 1)]);
  return { type: "Feature", properties, geometry: { type: "Polygon", coordinates: [ring] } };
}

function getArc(center: Position, radiusM: number, startDeg: number, sweepDeg: number): Position[] {
  const stepCount = Math.ceil(sweepDeg / ARC_STEP_DEG);
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    getDestination(center, radiusM, startDeg + (sweepDeg * index) / stepCount),
  );
}

export function getCircleVertices(center: Position, radiusM: number): Position[] {
  return getArc(center, radiusM, 0, 360);
}

export interface Sector {
  bearingDeg: number;
  halfAngleDeg: number;
  radiusM: number;
}

export function getSectorVertices(apex: Position, sector: Sector): Position[] {
  const startDeg = sector.bearingDeg - sector.halfAngleDeg;
  return [apex, ...getArc(apex, sector.radiusM, startDeg, sector.halfAngleDeg * 2)];
}
