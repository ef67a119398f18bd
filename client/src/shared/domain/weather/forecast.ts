import { HOUR_MS } from "@spoorlight/common/durations";
import { getPressureTrend } from "@spoorlight/common/pressure-trend";
import type {
  PressureTrend,
  WeatherConditions,
  WeatherHour,
  WeatherSnapshot,
} from "@spoorlight/common/weather-snapshot";
import { isOlderThan, STALE_AGE_MS } from "./snapshots";

const STRIP_HOUR_COUNT = 12;
const MIN_RAIN_MM = 0.1;

export interface CurrentWeather extends WeatherConditions {
  pressureTrend: PressureTrend | null;
}

export function isRainHour({ precipitationMm }: WeatherHour): boolean {
  return precipitationMm !== null && precipitationMm >= MIN_RAIN_MM;
}

/** The hours that overlap the period from `startMs` to `endMs`. */
export function getHoursBetween(
  hourly: readonly WeatherHour[],
  startMs: number,
  endMs: number,
): WeatherHour[] {
  return hourly.filter(({ time }) => {
    const hourStartMs = Date.parse(time);
    return Math.max(hourStartMs, startMs) < Math.min(hourStartMs + HOUR_MS, endMs);
  });
}

/** Up to 12 hours, starting with the one that holds `nowMs`. */
export function getUpcomingHours(snapshot: WeatherSnapshot, nowMs: number): WeatherHour[] {
  return getHoursBetween(snapshot.hourly, nowMs, Infinity).slice(0, STRIP_HOUR_COUNT);
}

/** The fetched conditions while they are fresh, then the forecast for the present hour. */
export function getCurrentWeather(snapshot: WeatherSnapshot, nowMs: number): CurrentWeather {
  const [hour] = getHoursBetween(snapshot.hourly, nowMs, nowMs + 1);
  if (!hour || !isOlderThan(snapshot, STALE_AGE_MS, nowMs)) return snapshot;
  const pressureTrend = getPressureTrend(snapshot.hourly, hour.pressureHpa, Date.parse(hour.time));
  return { ...hour, pressureTrend };
}
