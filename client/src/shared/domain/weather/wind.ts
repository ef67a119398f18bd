import type { WeatherConditions, WeatherHour } from "@spoorlight/common/weather-snapshot";
import { formatTime } from "../format/time";
import { getCompassPoint, getShortestTurnDeg, normalizeDegrees } from "../geo/angles";
import type { Sector } from "../geo/shapes";
import { clamp } from "../math";

/** Beaufort force 0: smoke rises straight up. */
const CALM_BELOW_KPH = 2;
const MIN_SHIFT_DEG = 45;

export function isCalm({ windSpeedKph }: WeatherConditions): boolean {
  return windSpeedKph !== null && windSpeedKph < CALM_BELOW_KPH;
}

/** Where the wind comes from, or null when it is calm or unknown. */
export function getWindFromDeg(conditions: WeatherConditions): number | null {
  return isCalm(conditions) ? null : conditions.windDirDeg;
}

/** Where the wind blows to, or null when it is calm or unknown. */
export function getDownwindDeg(conditions: WeatherConditions): number | null {
  const fromDeg = getWindFromDeg(conditions);
  return fromDeg === null ? null : normalizeDegrees(fromDeg + 180);
}

export function describeWind(conditions: WeatherConditions): string {
  if (isCalm(conditions)) return "Calm";
  if (conditions.windDirDeg === null) return "Direction unknown";
  return `Wind from ${getCompassPoint(conditions.windDirDeg)}`;
}

/** One line on the next shift of 45° or more that holds for two hours. `hours[0]` is now. */
export function describeNextShift(
  current: WeatherConditions,
  hours: readonly WeatherHour[],
): string {
  const currentDeg = getWindFromDeg(current);
  const directions = hours.map(getWindFromDeg);
  const isShifted = (degrees: number | null | undefined): degrees is number =>
    typeof degrees === "number" &&
    (currentDeg === null || Math.abs(getShortestTurnDeg(currentDeg, degrees)) >= MIN_SHIFT_DEG);

  for (const [index, hour] of hours.entries()) {
    const [degrees, nextDegrees] = directions.slice(index, index + 2);
    if (index === 0 || !isShifted(degrees) || !isShifted(nextDegrees)) continue;
    const isHeld = Math.abs(getShortestTurnDeg(degrees, nextDegrees)) < MIN_SHIFT_DEG;
    if (!isHeld) continue;
    const verb = currentDeg === null ? "Picks up from" : "Swings to";
    return `${verb} ${getCompassPoint(degrees)} around ${formatTime(hour.time)}`;
  }
  return "No real shift ahead";
}

/** A rule of thumb, not a dispersion model: light or gusty air spreads scent more widely. */
export function getScentCone(conditions: WeatherConditions): Sector | null {
  const bearingDeg = getDownwindDeg(conditions);
  const { windSpeedKph, windGustKph } = conditions;
  if (bearingDeg === null || windSpeedKph === null) return null;
  const lightAirSpreadDeg = 90 / windSpeedKph;
  const gustSpreadDeg = 0.5 * Math.max(0, (windGustKph ?? windSpeedKph) - windSpeedKph);
  return {
    bearingDeg,
    halfAngleDeg: clamp(10 + lightAirSpreadDeg + gustSpreadDeg, 12, 60),
    radiusM: clamp(80 + 8 * windSpeedKph, 100, 350),
  };
}
