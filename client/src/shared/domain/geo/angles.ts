import { COMPASS_POINTS, type CompassPoint } from "@/shared/interfaces/geo";

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Maps any angle to [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** Maps any longitude to [-180, 180], leaving values in that range exactly as they are. */
export function normalizeLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : normalizeDegrees(lon + 180) - 180;
}

/** Signed shortest rotation from `fromDeg` to `toDeg`; positive is clockwise. */
export function getShortestTurnDeg(fromDeg: number, toDeg: number): number {
  return normalizeLongitude(toDeg - fromDeg);
}

export function getCompassPoint(bearingDeg: number): CompassPoint {
  const index = Math.round(normalizeDegrees(bearingDeg) / 45) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] as CompassPoint;
}
