import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@spoorlight/common/durations";
import type { WeatherModel } from "./weather-models";

export interface ForecastQuery {
  latitude: number;
  longitude: number;
  past_hours: number;
  forecast_hours: number;
}

const CURRENT_INTERVAL_MS = 15 * MINUTE_MS;
const WARMEST_SOLAR_HOUR = 15;

const UNITS = {
  time: "unixtime",
  temperature_2m: "°C",
  wind_speed_10m: "km/h",
  wind_direction_10m: "°",
  wind_gusts_10m: "km/h",
  pressure_msl: "hPa",
  precipitation: "mm",
};

function getTemperatureC(timeMs: number, longitude: number): number {
  const solarHour = timeMs / HOUR_MS + longitude / 15;
  return 7 + 5 * Math.cos(((solarHour - WARMEST_SOLAR_HOUR) * Math.PI) / 12);
}

/** Builds an Open-Meteo response with metric units and Unix times. */
export function createForecastResponse(model: WeatherModel, query: ForecastQuery): object {
  const nowMs = Date.now();
  const hourStartMs = nowMs - (nowMs % HOUR_MS);

  function createSample(timeMs: number): Record<string, number> {
    const values = {
      time: timeMs / SECOND_MS,
      temperature_2m: getTemperatureC(timeMs, query.longitude),
      ...model((timeMs - hourStartMs) / HOUR_MS),
    };
    return Object.fromEntries(
      Object.entries(values).map(([name, value]) => [name, Math.round(value * 10) / 10]),
    );
  }

  const samples = Array.from({ length: query.past_hours + query.forecast_hours }, (_, index) =>
    createSample(hourStartMs + (index - query.past_hours) * HOUR_MS),
  );
  return {
    latitude: query.latitude,
    longitude: query.longitude,
    utc_offset_seconds: 0,
    current_units: { ...UNITS, interval: "seconds" },
    current: {
      ...createSample(nowMs - (nowMs % CURRENT_INTERVAL_MS)),
      interval: CURRENT_INTERVAL_MS / SECOND_MS,
    },
    hourly_units: UNITS,
    hourly: Object.fromEntries(
      Object.keys(UNITS).map((name) => [name, samples.map((sample) => sample[name])]),
    ),
  };
}
