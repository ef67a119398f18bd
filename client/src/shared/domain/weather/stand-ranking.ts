import { HOUR_MS } from "@spoorlight/common/durations";
import type { WeatherHour, WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import type { Position } from "@/shared/interfaces/geo";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { formatTime } from "../format/time";
import { getCompassPoint } from "../geo/angles";
import { getHoursBetween } from "./forecast";
import { findSnapshot } from "./snapshots";
import { findNextSunEvent, type Period } from "./sun-events";
import { getWindFromDeg } from "./wind";

const SIT_HALF_LENGTH_MS = 2 * HOUR_MS;

export interface Sit extends Period {
  label: string;
}

/** "unsure" is calm air or a missing direction. */
export type HourRating = "good" | "bad" | "unsure";

export interface StandOutlook {
  stand: Waypoint;
  /** Empty when the stand has no good winds, or no forecast covers it. */
  hours: { time: string; rating: HourRating }[];
}

/** Two hours either side of the next sunrise or sunset; in polar day or night, starting now. */
export function findNextSit(position: Position, nowMs: number): Sit {
  const event = findNextSunEvent(position, nowMs, ["sunrise", "sunset"]);
  if (!event) return { label: "Next sit", startMs: nowMs, endMs: nowMs + 2 * SIT_HALF_LENGTH_MS };
  return {
    label: event.name === "sunrise" ? "Morning sit" : "Evening sit",
    startMs: event.timeMs - SIT_HALF_LENGTH_MS,
    endMs: event.timeMs + SIT_HALF_LENGTH_MS,
  };
}

function rateHour(stand: Waypoint, hour: WeatherHour): HourRating {
  const fromDeg = getWindFromDeg(hour);
  if (fromDeg === null) return "unsure";
  return stand.goodWinds.includes(getCompassPoint(fromDeg)) ? "good" : "bad";
}

function countHours({ hours }: StandOutlook, rating: HourRating): number {
  return hours.filter((hour) => hour.rating === rating).length;
}

function getScore(outlook: StandOutlook): number {
  return outlook.hours.length === 0 ? -1 : countHours(outlook, "good");
}

/** Most good hours first, unrated stands last. Ties keep the order of `stands`. */
export function rankStands(
  stands: readonly Waypoint[],
  snapshots: readonly WeatherSnapshot[],
  period: Period,
): StandOutlook[] {
  return stands
    .map((stand) => {
      const snapshot = stand.goodWinds.length > 0 ? findSnapshot(snapshots, stand) : undefined;
      const hours = getHoursBetween(snapshot?.hourly ?? [], period.startMs, period.endMs);
      return {
        stand,
        hours: hours.map((hour) => ({ time: hour.time, rating: rateHour(stand, hour) })),
      };
    })
    .sort((left, right) => getScore(right) - getScore(left));
}

export function describeOutlook(outlook: StandOutlook): string {
  const { stand, hours } = outlook;
  if (stand.goodWinds.length === 0) return "Tap to set its good winds";
  if (hours.length === 0) return "No forecast for this spot yet";
  const goodCount = countHours(outlook, "good");
  if (goodCount === hours.length) return "Good wind all sit";
  if (goodCount === 0) return countHours(outlook, "bad") > 0 ? "Wrong wind" : "No steady wind";

  const firstGoodIndex = hours.findIndex((hour) => hour.rating === "good");
  const lastGoodIndex = hours.findLastIndex((hour) => hour.rating === "good");
  if (lastGoodIndex - firstGoodIndex + 1 > goodCount) return "Good on and off";
  const start = firstGoodIndex > 0 ? hours[firstGoodIndex] : undefined;
  const end = hours[lastGoodIndex + 1];
  const fromText = start ? ` from ${formatTime(start.time)}` : "";
  const untilText = end ? ` until ${formatTime(end.time)}` : "";
  return `Good wind${fromText}${untilText}`;
}
