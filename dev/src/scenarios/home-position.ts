import { normalizeLongitude } from "@/shared/domain/geo/angles";
import type { Position } from "@/shared/interfaces/geo";
import { LANDSCAPE_ZOOM } from "../terrain/grid";

/** A spot with a wooded slope, a creek, a road and a field, in US Central time. */
export const CENTRAL_TIME_HOME: Position = { lat: 44.1205, lon: -91.451 };

const CENTRAL_TIME_OFFSET_MINUTES = 360;
const DEGREES_PER_MINUTE = 360 / (24 * 60);
const LANDSCAPE_WIDTH_DEG = 360 / 2 ** LANDSCAPE_ZOOM;

/** The practice terrain repeats, so this is the same spot where the sun agrees with the local clock. */
function findLocalHome(): Position {
  const offsetMinutes = CENTRAL_TIME_OFFSET_MINUTES - new Date(2026, 0, 1).getTimezoneOffset();
  const repeatCount = Math.round((offsetMinutes * DEGREES_PER_MINUTE) / LANDSCAPE_WIDTH_DEG);
  const lon = normalizeLongitude(CENTRAL_TIME_HOME.lon + repeatCount * LANDSCAPE_WIDTH_DEG);
  return { ...CENTRAL_TIME_HOME, lon };
}

export const HOME_POSITION = findLocalHome();
