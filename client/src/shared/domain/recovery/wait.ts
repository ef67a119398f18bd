import { MINUTE_MS } from "@spoorlight/common/durations";
import type { WeatherHour } from "@spoorlight/common/weather-snapshot";
import type { Recovery } from "@/shared/interfaces/trail";
import { getHoursBetween, isRainHour } from "../weather/forecast";

/** Rules of thumb. The countdown runs to the start of the range. */
export const USUAL_WAITS = [
  { sign: "bright", label: "Bright or frothy blood", rangeText: "30–60 minutes", minutes: 30 },
  { sign: "dark", label: "Dark red blood", rangeText: "4–6 hours", minutes: 4 * 60 },
  { sign: "gut", label: "Gut matter or odour", rangeText: "12–14 hours", minutes: 12 * 60 },
] as const;

export const MAX_WAIT_MINUTES = 24 * 60;

/** 50 °F, the usual threshold for meat spoiling overnight. */
const WARM_TEMP_C = 10;

export function getWaitEndMs({ shotAt, wait }: Recovery): number | null {
  return wait && Date.parse(shotAt) + wait.minutes * MINUTE_MS;
}

export interface WaitRisks {
  rainAtMs: number | null;
  warmTempC: number | null;
}

export function findWaitRisks(
  hourly: readonly WeatherHour[],
  nowMs: number,
  waitEndMs: number,
): WaitRisks {
  const hours = getHoursBetween(hourly, nowMs, waitEndMs);
  const rainHour = hours.find(isRainHour);
  const highestTempC = Math.max(...hours.map(({ tempC }) => tempC ?? -Infinity));
  return {
    rainAtMs: rainHour ? Math.max(nowMs, Date.parse(rainHour.time)) : null,
    warmTempC: highestTempC >= WARM_TEMP_C ? highestTempC : null,
  };
}
