import { clamp } from "@/shared/domain/math";

/** Wind, pressure and rain, under the source's variable names. */
export interface ModelValues {
  wind_speed_10m: number;
  wind_direction_10m: number;
  wind_gusts_10m: number;
  pressure_msl: number;
  /** Total for the preceding hour. */
  precipitation: number;
}

/** `hourOffset` counts from the start of the current hour and may be negative or fractional. */
export type WeatherModel = (hourOffset: number) => ModelValues;

const WIND_SHIFT_HOUR = 3;
const FIRST_RAIN_HOUR = 7;
const RAIN_MM = [0.4, 1.6, 2.8, 1.2, 0.3];

/** Rises linearly from 0 at `startHour` to 1 at `endHour`. */
function getProgress(hourOffset: number, startHour: number, endHour: number): number {
  return clamp((hourOffset - startHour) / (endHour - startHour), 0, 1);
}

export function simulateFront(hourOffset: number): ModelValues {
  const intensity = getProgress(hourOffset, 2, 8) - getProgress(hourOffset, 9, 16);
  const speedKph = 15 + 9 * intensity + 1.5 * Math.sin(hourOffset * 0.9);
  const meanDirectionDeg = hourOffset < WIND_SHIFT_HOUR ? 315 : 225;
  return {
    wind_speed_10m: speedKph,
    wind_direction_10m: Math.round(meanDirectionDeg + 6 * Math.sin(hourOffset * 0.7)),
    wind_gusts_10m: speedKph * 1.6,
    pressure_msl: 1013 - 8 * Math.sin((hourOffset * Math.PI) / 36),
    precipitation: RAIN_MM[Math.floor(hourOffset) - FIRST_RAIN_HOUR] ?? 0,
  };
}

/** 1016 hPa throughout the current hour, and 1018 hPa throughout the hour 3 hours earlier. */
export function simulateFallingPressure(hourOffset: number): ModelValues {
  return {
    wind_speed_10m: 12,
    wind_direction_10m: 270,
    wind_gusts_10m: 18,
    pressure_msl: 1018 - 2 * getProgress(hourOffset, -2, 0) - 8 * getProgress(hourOffset, 1, 17),
    precipitation: 0,
  };
}

export function simulateCalm(hourOffset: number): ModelValues {
  return {
    wind_speed_10m: 0,
    wind_direction_10m: 360,
    wind_gusts_10m: 1,
    pressure_msl: 1026 + 0.3 * Math.sin((hourOffset * Math.PI) / 6),
    precipitation: 0,
  };
}
