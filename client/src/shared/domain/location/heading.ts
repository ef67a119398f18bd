import { magvar } from "magvar";
import type { Position } from "@/shared/interfaces/geo";
import type { MotionReading, Vector3 } from "@/shared/interfaces/services/compass";
import { normalizeDegrees, toDegrees } from "../geo/angles";

export interface Heading {
  /** Clockwise from true north. */
  degrees: number;
  isReliable: boolean;
}

export const MIN_RELIABLE_ACCURACY_GRADE = 2;

// Earth's field is 22–67 µT. Outside that range, metal or a magnet is near the phone.
const MIN_EARTH_FIELD_MICROTESLA = 20;
const MAX_EARTH_FIELD_MICROTESLA = 70;

function getCrossProduct(left: Vector3, right: Vector3): Vector3 {
  return {
    x: left.y * right.z - left.z * right.y,
    y: left.z * right.x - left.x * right.z,
    z: left.x * right.y - left.y * right.x,
  };
}

function getMagnitude({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}

/** Tilt-compensated true heading from the raw sensors and the declination at `position`. */
export function computeHeading(
  { up, magneticField }: MotionReading,
  position: Position,
  date: Date,
): Heading {
  const east = getCrossProduct(magneticField, up);
  const north = getCrossProduct(up, east);
  // The x axis stays level at any pitch, so this holds from flat to upright.
  const magneticDeg = toDegrees(Math.atan2(-north.x / getMagnitude(up), east.x));
  const fieldStrength = getMagnitude(magneticField);
  return {
    degrees: normalizeDegrees(magneticDeg + magvar(position.lat, position.lon, 0, date)),
    isReliable:
      fieldStrength >= MIN_EARTH_FIELD_MICROTESLA && fieldStrength <= MAX_EARTH_FIELD_MICROTESLA,
  };
}
