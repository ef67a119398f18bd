import type { Bounds } from "@/shared/interfaces/geo";
import type { ZoomRange } from "@/shared/interfaces/services/offline-maps";
import { toWorldPoint } from "../geo/mercator";
import { clamp } from "../math";

export const MIN_AREA_ZOOM = 10;
export const MAX_AREA_ZOOM = 16;
export const MAX_TILES_PER_AREA = 20_000;

/** Columns run east from `firstColumn` and wrap at the antimeridian. */
export interface TileRange {
  firstColumn: number;
  columnCount: number;
  firstRow: number;
  rowCount: number;
}

export function getTileRange(bounds: Bounds, zoom: number): TileRange {
  const tilesPerAxis = 2 ** zoom;
  const toTileIndex = (worldCoordinate: number): number =>
    clamp(Math.floor(worldCoordinate * tilesPerAxis), 0, tilesPerAxis - 1);

  const northWest = toWorldPoint({ lat: bounds.north, lon: bounds.west });
  const southEast = toWorldPoint({ lat: bounds.south, lon: bounds.east });
  const firstColumn = toTileIndex(northWest.x);
  const lastColumn = toTileIndex(southEast.x) + (bounds.west > bounds.east ? tilesPerAxis : 0);
  const firstRow = toTileIndex(northWest.y);

  return {
    firstColumn,
    columnCount: Math.min(lastColumn - firstColumn + 1, tilesPerAxis),
    firstRow,
    rowCount: toTileIndex(southEast.y) - firstRow + 1,
  };
}

export function countTiles(bounds: Bounds, { minZoom, maxZoom }: ZoomRange): number {
  let tileCount = 0;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const { columnCount, rowCount } = getTileRange(bounds, zoom);
    tileCount += columnCount * rowCount;
  }
  return tileCount;
}

/** Widens `range` to the edges of the `bands` that its two ends fall in. */
export function expandToZoomBands(range: ZoomRange, bands: readonly ZoomRange[]): ZoomRange {
  const findBand = (zoom: number): ZoomRange | undefined =>
    bands.find((band) => band.minZoom <= zoom && zoom <= band.maxZoom);
  return {
    minZoom: findBand(range.minZoom)?.minZoom ?? range.minZoom,
    maxZoom: findBand(range.maxZoom)?.maxZoom ?? range.maxZoom,
  };
}

/** Mapbox's iOS module crashes on a range whose `minZoom` exceeds its `maxZoom`. */
export function assertValidZoomRange({ minZoom, maxZoom }: ZoomRange): void {
  if (MIN_AREA_ZOOM <= minZoom && minZoom <= maxZoom && maxZoom <= MAX_AREA_ZOOM) return;
  throw new RangeError(
    `Expected ${MIN_AREA_ZOOM} <= minZoom <= maxZoom <= ${MAX_AREA_ZOOM}, ` +
      `received minZoom ${minZoom} and maxZoom ${maxZoom}`,
  );
}
