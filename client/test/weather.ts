import { HOUR_MS } from "@spoorlight/common/durations";
import { HOME, START_MS } from "./test-services";

export const CONDITIONS = {
  tempC: 4,
  windSpeedKph: 12,
  windGustKph: 18,
  windDirDeg: 315,
  pressureHpa: 1016,
};

/** One hour for each entry of `overrides`, from `startMs`. */
export function createHours(overrides, startMs = START_MS) {
  return overrides.map((fields, index) => ({
    ...CONDITIONS,
    precipitationMm: 0,
    time: new Date(startMs + index * HOUR_MS).toISOString(),
    ...fields,
  }));
}

export function createSnapshot(fields = {}) {
  return {
    ...HOME,
    ...CONDITIONS,
    fetchedAt: new Date(START_MS).toISOString(),
    pressureTrend: "steady",
    sunrise: null,
    sunset: null,
    moonPhase: 0.5,
    hourly: createHours(Array(48).fill({})),
    credit: { text: "Test data", url: null },
    ...fields,
  };
}
