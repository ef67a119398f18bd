import type { Bounds, Position } from "@/shared/interfaces/geo";
import type { MapCamera } from "@/shared/interfaces/services/map";
import { clamp } from "../math";
import { fromWorldPoint, getWorldSize, toWorldPoint, type WorldPoint } from "./mercator";

export interface Size {
  width: number;
  height: number;
}

/** Edges in screen points, measured from the viewport's top-left corner. */
export interface ScreenRect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const MAX_FIT_ZOOM = 17.5;

/** World points whose x continues past the antimeridian instead of wrapping. */
export function projectPath(positions: readonly Position[]): WorldPoint[] {
  const points = positions.map(toWorldPoint);
  const originX = points[0]?.x ?? 0;
  return points.map(({ x, y }) => ({ x: x - Math.round(x - originX), y }));
}

export function getExtent(points: readonly WorldPoint[]): Size & { center: WorldPoint } {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    [minX, maxX] = [Math.min(minX, x), Math.max(maxX, x)];
    [minY, maxY] = [Math.min(minY, y), Math.max(maxY, y)];
  }
  const center = { x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
  return { center, width: maxX - minX, height: maxY - minY };
}

/** The north-up camera that shows all of `positions` inside `target`. */
export function fitCamera(
  positions: readonly Position[],
  viewport: Size,
  target: ScreenRect,
): MapCamera {
  const extent = getExtent(projectPath(positions));
  const fittingWorldSize = Math.min(
    Math.max(1, target.right - target.left) / extent.width,
    Math.max(1, target.bottom - target.top) / extent.height,
  );
  const zoom = clamp(Math.log2(fittingWorldSize / getWorldSize(0)), 1, MAX_FIT_ZOOM);
  const offsetX = (viewport.width - target.left - target.right) / 2 / getWorldSize(zoom);
  const offsetY = (viewport.height - target.top - target.bottom) / 2 / getWorldSize(zoom);
  const center = fromWorldPoint({ x: extent.center.x + offsetX, y: extent.center.y + offsetY });
  return { center, zoom, bearingDeg: 0 };
}

/** The ground under `rect` on a north-up map. */
export function unprojectRect(rect: ScreenRect, camera: MapCamera, viewport: Size): Bounds {
  const center = toWorldPoint(camera.center);
  const unprojectPoint = (screenX: number, screenY: number): Position =>
    fromWorldPoint({
      x: center.x + (screenX - viewport.width / 2) / getWorldSize(camera.zoom),
      y: clamp(center.y + (screenY - viewport.height / 2) / getWorldSize(camera.zoom), 0, 1),
    });
  const northWest = unprojectPoint(rect.left, rect.top);
  const southEast = unprojectPoint(rect.right, rect.bottom);
  return { north: northWest.lat, west: northWest.lon, south: southEast.lat, east: southEast.lon };
}

export function getBoundsCorners({ north, south, east, west }: Bounds): Position[] {
  return [
    { lat: north, lon: west },
    { lat: north, lon: east },
    { lat: south, lon: east },
    { lat: south, lon: west },
  ];
}
