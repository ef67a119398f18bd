import { parseISO } from "date-fns/parseISO";
import { composeNote } from "./note-text";
import { findKindForSymbols } from "./symbols";
import type { FileWaypoint } from "./waypoint-file";

/** The unparsed text of a GPX waypoint or a KML point. A missing field is "". */
export interface PointFields {
  lat: string;
  lon: string;
  altitude: string;
  time: string;
  name: string;
  descriptions: string[];
  /** In order of precedence. */
  symbols: string[];
}

// Number() would read "" as 0, and parseFloat() would read "46,5" as 46.
const NUMBER_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const ISO_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:[T ]([\d:.]+)(Z|[+-][\d:]+)?)?$/;
/** Excludes sentinels for an unknown altitude, such as Garmin's 1e25. */
const MAX_ALTITUDE_M = 9000;

function parseNumber(text: string, maxMagnitude: number): number | null {
  if (!NUMBER_PATTERN.test(text.trim())) return null;
  const value = Number(text);
  return Math.abs(value) <= maxMagnitude ? value : null;
}

/** A time without an offset is UTC. Times up to the Unix epoch mean that no clock was set. */
function parseTimestamp(text: string): string | undefined {
  const match = ISO_TIME_PATTERN.exec(text);
  if (!match) return undefined;
  const [, day, time = "00:00", offset = "Z"] = match;
  const date = parseISO(`${day}T${time}${offset}`);
  return date.getTime() > 0 ? date.toISOString() : undefined;
}

/** Null when the coordinates are missing or invalid. */
export function parsePoint(fields: PointFields): FileWaypoint | null {
  const lat = parseNumber(fields.lat, 90);
  const lon = parseNumber(fields.lon, 180);
  if (lat === null || lon === null) return null;
  return {
    kind: findKindForSymbols(fields.symbols),
    lat,
    lon,
    accuracyM: 0,
    altitudeM: parseNumber(fields.altitude, MAX_ALTITUDE_M),
    createdAt: parseTimestamp(fields.time),
    note: composeNote(fields.name, fields.descriptions),
    trailId: null,
    goodWinds: [],
  };
}
