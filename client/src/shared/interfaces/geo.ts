export type { Position } from "@spoorlight/common/position";

/** `west` is greater than `east` when the bounds cross the antimeridian. */
export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

export const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];
