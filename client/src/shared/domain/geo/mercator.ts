import type { Position } from "@/shared/interfaces/geo";
import { clamp } from "../math";
import { normalizeLongitude, toDegrees, toRadians } from "./angles";

export const MAX_MERCATOR_LAT = 85.051129;
const EQUATOR_LENGTH_M = 40_075_016.686;
const TILE_SIZE = 512;

/** Web Mercator coordinates in [0, 1], from the north-west corner of the world. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function toWorldPoint({ lat, lon }: Position): WorldPoint {
  const latRadians = toRadians(clamp(lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT));
  return { x: (lon + 180) / 360, y: (1 - Math.asinh(Math.tan(latRadians)) / Math.PI) / 2 };
}

export function fromWorldPoint({ x, y }: WorldPoint): Position {
  return {
    lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))),
    lon: normalizeLongitude(x * 360 - 180),
  };
}

/** Width of the whole world, in screen points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / getWorldSize(zoom);
}
