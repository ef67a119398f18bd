import type { Position } from "@spoorlight/common/position";
import type {
  WeatherConditions,
  WeatherHour,
  WeatherSnapshot,
} from "@spoorlight/common/weather-snapshot";

export const FORECAST_HOURS = 48;

export interface Forecast {
  current: WeatherConditions;
  /** The instant that `current` describes, which precedes the request by up to 15 minutes. */
  currentTimeMs: number;
  hourly: WeatherHour[];
  credit: WeatherSnapshot["credit"];
}

export interface ForecastSource {
  /** Rejects with a ForecastSourceError. */
  fetchForecast(position: Position): Promise<Forecast>;
}

/** `message` is logged and sent to clients, so it must not contain coordinates or the API key. */
export class ForecastSourceError extends Error {}

export class ForecastTimeoutError extends ForecastSourceError {}
