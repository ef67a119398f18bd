import { HOUR_MS, SECOND_MS } from "@spoorlight/common/durations";
import type { Position } from "@spoorlight/common/position";
import { TREND_PERIOD_HOURS } from "@spoorlight/common/pressure-trend";
import type { WeatherHour } from "@spoorlight/common/weather-snapshot";
import { ZodError } from "zod";
import type { Config } from "../config/config";
import {
  FORECAST_HOURS,
  ForecastSourceError,
  ForecastTimeoutError,
  type Forecast,
  type ForecastSource,
} from "../domain/forecast";
import {
  OPEN_METEO_VARIABLES,
  openMeteoResponseSchema,
  type OpenMeteoResponse,
} from "./open-meteo.schema";

type SourceConfig = Config["weatherSource"];

const CREDIT = {
  text: "Weather data by Open-Meteo.com, CC BY 4.0",
  url: "https://open-meteo.com/",
};

function createForecastUrl({ baseUrl, apiKey }: SourceConfig, { lat, lon }: Position): URL {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/$/, "")}/v1/forecast`;
  url.search = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    current: OPEN_METEO_VARIABLES.join(","),
    hourly: OPEN_METEO_VARIABLES.join(","),
    past_hours: String(TREND_PERIOD_HOURS),
    // The count includes the current hour, and one extra for the last hour's precipitation.
    forecast_hours: String(FORECAST_HOURS + 2),
    timeformat: "unixtime",
    wind_speed_unit: "kmh",
  }).toString();
  if (apiKey) url.searchParams.set("apikey", apiKey);
  return url;
}

/** The source reports north as 0 or 360. */
function normalizeDirection(directionDeg: number | null): number | null {
  return directionDeg === 360 ? 0 : directionDeg;
}

function convertHours({ current, hourly }: OpenMeteoResponse): WeatherHour[] {
  const endMs = current.time * SECOND_MS + FORECAST_HOURS * HOUR_MS;
  return hourly.time
    .map((seconds, index) => ({
      time: new Date(seconds * SECOND_MS).toISOString(),
      tempC: hourly.temperature_2m[index] ?? null,
      windSpeedKph: hourly.wind_speed_10m[index] ?? null,
      windGustKph: hourly.wind_gusts_10m[index] ?? null,
      windDirDeg: normalizeDirection(hourly.wind_direction_10m[index] ?? null),
      pressureHpa: hourly.pressure_msl[index] ?? null,
      // The source totals the hour that ends at each time; WeatherHour totals the one that starts.
      precipitationMm: hourly.precipitation[index + 1] ?? null,
    }))
    .filter(({ time }) => Date.parse(time) <= endMs);
}

function convertResponse(response: OpenMeteoResponse): Forecast {
  const { current } = response;
  return {
    current: {
      tempC: current.temperature_2m,
      windSpeedKph: current.wind_speed_10m,
      windGustKph: current.wind_gusts_10m,
      windDirDeg: normalizeDirection(current.wind_direction_10m),
      pressureHpa: current.pressure_msl,
    },
    currentTimeMs: current.time * SECOND_MS,
    hourly: convertHours(response),
    credit: CREDIT,
  };
}

/** Omits `error.message` and the response body, which can quote the coordinates or the API key. */
function describeFailure(error: unknown): string {
  if (error instanceof SyntaxError) return "sent invalid JSON";
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return `sent an invalid forecast (${issue?.path.join(".")}: ${issue?.message})`;
  }
  const { cause } = error as { cause?: { code?: string } };
  return `could not be reached (${cause?.code ?? "network error"})`;
}

export function createOpenMeteoSource(config: SourceConfig): ForecastSource {
  return {
    async fetchForecast(position) {
      const signal = AbortSignal.timeout(config.timeoutMs);
      try {
        const response = await fetch(createForecastUrl(config, position), { signal });
        // Reading the body of an error response too releases the connection.
        const body = await response.text();
        if (!response.ok) {
          throw new ForecastSourceError(`The weather source returned HTTP ${response.status}`);
        }
        return convertResponse(openMeteoResponseSchema.parse(JSON.parse(body)));
      } catch (error) {
        if (error instanceof ForecastSourceError) throw error;
        if (signal.aborted) {
          throw new ForecastTimeoutError(
            `The weather source timed out after ${config.timeoutMs} ms`,
          );
        }
        throw new ForecastSourceError(`The weather source ${describeFailure(error)}`);
      }
    },
  };
}
