import type { MapCamera } from "@/shared/interfaces/services/map";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { fromWorldPoint, getWorldSize, toWorldPoint } from "../geo/mercator";

/** Up to this many pins are drawn one by one. */
export const MAX_UNGROUPED_PINS = 200;
/** Above this zoom nothing is grouped, so that zooming in always reaches a single pin. */
const MAX_GROUPED_ZOOM = 16;
const WINDOW_STEP = 256;
/** Covers a rotated phone screen wherever the camera is inside one step. */
const WINDOW_RADIUS = 768;
const GROUP_CELL_SIZE = 72;

/** The camera rounded to whole zooms and steps, so that small moves don't rebuild the pins. */
export interface PinWindow {
  zoom: number;
  column: number;
  row: number;
}

export type PinGroup = [Waypoint, ...Waypoint[]];

export function getPinWindow(camera: MapCamera): PinWindow {
  const zoom = Math.floor(camera.zoom);
  const stepCount = getWorldSize(zoom) / WINDOW_STEP;
  const { x, y } = toWorldPoint(camera.center);
  return { zoom, column: Math.round(x * stepCount), row: Math.round(y * stepCount) };
}

function selectInWindow(waypoints: readonly Waypoint[], window: PinWindow): Waypoint[] {
  const worldSize = getWorldSize(window.zoom);
  const x = (window.column * WINDOW_STEP) / worldSize;
  const y = (window.row * WINDOW_STEP) / worldSize;
  const radius = WINDOW_RADIUS / worldSize;
  const northEdge = fromWorldPoint({ x, y: y - radius });
  const southEdge = fromWorldPoint({ x, y: y + radius });
  return waypoints.filter(({ lat, lon }) => {
    if (lat > northEdge.lat || lat < southEdge.lat) return false;
    const lonOffset = Math.abs(lon - northEdge.lon);
    return Math.min(lonOffset, 360 - lonOffset) <= radius * 360;
  });
}

/**
 * The waypoints near the screen. When there are too many, those that share a grid cell form one
 * group, except the points of `ungroupedTrailId`. The map's work is then bounded by the screen.
 */
export function groupPins(
  waypoints: readonly Waypoint[],
  window: PinWindow,
  ungroupedTrailId: string | undefined,
): PinGroup[] {
  const nearby = selectInWindow(waypoints, window);
  if (nearby.length <= MAX_UNGROUPED_PINS || window.zoom > MAX_GROUPED_ZOOM)
    return nearby.map((waypoint) => [waypoint]);

  const cellCount = getWorldSize(window.zoom) / GROUP_CELL_SIZE;
  const groups = new Map<number | string, PinGroup>();
  for (const waypoint of nearby) {
    const { x, y } = toWorldPoint(waypoint);
    const cellIndex = Math.floor(y * cellCount) * Math.ceil(cellCount) + Math.floor(x * cellCount);
    const key = waypoint.trailId === ungroupedTrailId ? waypoint.id : cellIndex;
    const group = groups.get(key);
    if (group) group.push(waypoint);
    else groups.set(key, [waypoint]);
  }
  return [...groups.values()];
}
