import { HOUR_MS } from "./durations";
import type { PressureTrend, WeatherHour } from "./weather-snapshot";

export const TREND_PERIOD_HOURS = 3;
const STEADY_LIMIT_HPA = 1;

/** Linear interpolation. Null when `timeMs` is outside `hourly` or an adjacent value is null. */
export function interpolatePressure(hourly: readonly WeatherHour[], timeMs: number): number | null {
  const nextIndex = hourly.findIndex(({ time }) => Date.parse(time) >= timeMs);
  const next = hourly[nextIndex];
  if (!next) return null;
  const nextMs = Date.parse(next.time);
  if (nextMs === timeMs) return next.pressureHpa;

  const previous = hourly[nextIndex - 1];
  if (!previous || previous.pressureHpa === null || next.pressureHpa === null) return null;
  const previousMs = Date.parse(previous.time);
  const fraction = (timeMs - previousMs) / (nextMs - previousMs);
  return previous.pressureHpa + (next.pressureHpa - previous.pressureHpa) * fraction;
}

/**
 * Compares `pressureHpa`, the value at `timeMs`, with the value exactly 3 hours earlier.
 * Null when either value is unknown.
 */
export function getPressureTrend(
  hourly: readonly WeatherHour[],
  pressureHpa: number | null,
  timeMs: number,
): PressureTrend | null {
  const earlierHpa = interpolatePressure(hourly, timeMs - TREND_PERIOD_HOURS * HOUR_MS);
  if (pressureHpa === null || earlierHpa === null) return null;

  // Rounded to the data's 0.1 hPa resolution: in floating point, 1024.4 - 1023.4 exceeds 1.
  const changeHpa = Math.round(Math.abs(pressureHpa - earlierHpa) * 10) / 10;
  if (changeHpa <= STEADY_LIMIT_HPA) return "steady";
  return pressureHpa > earlierHpa ? "rising" : "falling";
}
