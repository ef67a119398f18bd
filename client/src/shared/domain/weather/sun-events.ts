import { MINUTE_MS } from "@spoorlight/common/durations";
import { getSunTimesForDay, type SunTimes } from "@spoorlight/common/sun";
import { addDays } from "date-fns/addDays";
import type { Position } from "@/shared/interfaces/geo";
import type { ShootingHours } from "@/shared/interfaces/preferences";

export const SUN_EVENT_LABELS = {
  firstLight: "First light",
  sunrise: "Sunrise",
  sunset: "Sunset",
  lastLight: "Last light",
} as const;
export type SunEventName = keyof typeof SUN_EVENT_LABELS;
export const SUN_EVENT_NAMES = Object.keys(SUN_EVENT_LABELS) as SunEventName[];

export interface SunEvent {
  name: SunEventName;
  timeMs: number;
}

export interface Period {
  startMs: number;
  endMs: number;
}

/** Starts with yesterday, whose sunset falls after midnight at high latitudes. */
function getSurroundingDays(position: Position, nowMs: number): SunTimes[] {
  return [-1, 0, 1].map((dayOffset) => getSunTimesForDay(position, addDays(nowMs, dayOffset)));
}

/** Undefined in polar day and polar night. */
export function findNextSunEvent(
  position: Position,
  nowMs: number,
  names: readonly SunEventName[] = SUN_EVENT_NAMES,
): SunEvent | undefined {
  return getSurroundingDays(position, nowMs)
    .flatMap((day) => names.map((name) => ({ name, timeMs: day[name]?.getTime() ?? -Infinity })))
    .find((event) => event.timeMs > nowMs);
}

/** The shooting period that is running now or, failing that, the next one. */
export function findShootingPeriod(
  position: Position,
  offsets: ShootingHours,
  nowMs: number,
): Period | undefined {
  for (const { sunrise, sunset } of getSurroundingDays(position, nowMs)) {
    if (!sunrise || !sunset) continue;
    const startMs = sunrise.getTime() - offsets.minutesBeforeSunrise * MINUTE_MS;
    const endMs = sunset.getTime() + offsets.minutesAfterSunset * MINUTE_MS;
    if (endMs > Math.max(nowMs, startMs)) return { startMs, endMs };
  }
  return undefined;
}

interface OffsetText {
  amount: string;
  relation: string;
}

/** The start and the end in words, such as "30 min" and "before sunrise". */
export function describeShootingOffsets(offsets: ShootingHours): [OffsetText, OffsetText] {
  const { minutesBeforeSunrise, minutesAfterSunset } = offsets;
  return [
    {
      amount: `${Math.abs(minutesBeforeSunrise)} min`,
      relation: minutesBeforeSunrise >= 0 ? "before sunrise" : "after sunrise",
    },
    {
      amount: `${Math.abs(minutesAfterSunset)} min`,
      relation: minutesAfterSunset >= 0 ? "after sunset" : "before sunset",
    },
  ];
}
