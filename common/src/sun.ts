import { getTimes } from "suncalc";
import type { Position } from "./position";

/** First and last light are civil twilight. An event that does not occur that day is null. */
export interface SunTimes {
  firstLight: Date | null;
  sunrise: Date | null;
  sunset: Date | null;
  lastLight: Date | null;
  polar: "day" | "night" | null;
}

/** Sun times for the solar day at `position` that contains `localNoon`. */
export function getSunTimes({ lat, lon }: Position, localNoon: Date): SunTimes {
  const { dawn, sunrise, sunset, dusk, alwaysUp, alwaysDown } = getTimes(localNoon, lat, lon);
  const events = { firstLight: dawn, sunrise, sunset, lastLight: dusk };
  if (alwaysUp) return { ...events, polar: "day" };
  return { ...events, polar: alwaysDown ? "night" : null };
}

/** Sun times for the calendar day that contains `instant` in the device's time zone. */
export function getSunTimesForDay(position: Position, instant: Date): SunTimes {
  // Solar midnight can be hours after 00:00, so an early `instant` is in the previous solar day.
  const localNoon = new Date(instant.getFullYear(), instant.getMonth(), instant.getDate(), 12);
  return getSunTimes(position, localNoon);
}
