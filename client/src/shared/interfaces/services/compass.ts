import type { Unsubscribe } from "./system";

export interface HeadingReading {
  /** Null until the platform has a position to derive declination from. */
  trueHeadingDeg: number | null;
  /** Calibration, from 0 (none) to 3 (high). */
  accuracyGrade: number;
}

/** Device axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export interface MotionReading {
  /** Points away from the ground. */
  up: Vector3;
  /** In microtesla. */
  magneticField: Vector3;
}

/** Either watch rejects when the phone lacks the sensor or the permission. */
export interface CompassService {
  watchHeading(onReading: (reading: HeadingReading) => void): Promise<Unsubscribe>;
  watchMotion(onReading: (reading: MotionReading) => void): Promise<Unsubscribe>;
}
