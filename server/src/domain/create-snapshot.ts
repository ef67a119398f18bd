import { getMoon } from "@spoorlight/common/moon";
import type { Position } from "@spoorlight/common/position";
import { getPressureTrend } from "@spoorlight/common/pressure-trend";
import { getSunTimes } from "@spoorlight/common/sun";
import type { WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import type { Forecast } from "./forecast";

export function createSnapshot(position: Position, forecast: Forecast, now: Date): WeatherSnapshot {
  const { current, currentTimeMs, hourly, credit } = forecast;
  // The client's time zone is unknown, so this is the solar day at `position`.
  const { sunrise, sunset } = getSunTimes(position, now);
  return {
    ...position,
    ...current,
    fetchedAt: now.toISOString(),
    pressureTrend: getPressureTrend(hourly, current.pressureHpa, currentTimeMs),
    sunrise: sunrise?.toISOString() ?? null,
    sunset: sunset?.toISOString() ?? null,
    moonPhase: getMoon(now).phase,
    hourly,
    credit,
  };
}
