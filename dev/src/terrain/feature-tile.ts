import { type Feature, fromGeojsonVt } from "@maplibre/vt-pbf";
import { contours } from "d3-contour";
import type { MapType } from "@/shared/interfaces/services/map";
import type { Extent, Grid, Point } from "./grid";
import type { Landscape } from "./landscape";
import { createLineLayers, LINE_TYPE, POLYGON_TYPE, TILE_UNITS } from "./line-layers";
import { padExtent, resampleGrid } from "./resample";

const ISOLINE_RESOLUTION = 80;
// An isoline closes along the edge of its samples. The padding keeps that edge outside the tile.
const ISOLINE_PADDING = 3;
const CONTOURS_PER_INDEX_CONTOUR = 5;

interface Isoline {
  value: number;
  rings: Point[][];
}

function traceIsolines(
  grid: Grid,
  extent: Extent,
  getThresholds: (samples: number[]) => number[],
): Isoline[] {
  const resolution = ISOLINE_RESOLUTION + 2 * ISOLINE_PADDING;
  const paddedExtent = padExtent(extent, (extent.sizeM * ISOLINE_PADDING) / ISOLINE_RESOLUTION);
  const samples = Array.from(resampleGrid(grid, paddedExtent, resolution));
  const toTileUnits = (coordinate: number): number =>
    Math.round(((coordinate - ISOLINE_PADDING) / ISOLINE_RESOLUTION) * TILE_UNITS);

  const generator = contours().size([resolution, resolution]).thresholds(getThresholds(samples));
  return generator(samples).map(({ value, coordinates }) => ({
    value,
    rings: coordinates
      .flat()
      .map((ring) => ring.map(([x, y]): Point => [toTileUnits(x!), toTileUnits(y!)])),
  }));
}

function createWoodsFeatures(landscape: Landscape, extent: Extent): Feature[] {
  return traceIsolines(landscape.woods, extent, () => [0])
    .filter(({ rings }) => rings.length > 0)
    .map(({ rings }) => ({ type: POLYGON_TYPE, geometry: rings, tags: {} }));
}

/** The interval is 5 m from zoom 15 up, and doubles with each zoom below. */
function createContourLayers(
  landscape: Landscape,
  extent: Extent,
  zoom: number,
): Record<string, { features: Feature[] }> {
  const intervalM = 5 * 2 ** Math.max(0, 15 - zoom);
  const isolines = traceIsolines(landscape.elevation, extent, (elevationsM) => {
    const firstLevel = Math.ceil(Math.min(...elevationsM) / intervalM);
    const levelCount = Math.floor(Math.max(...elevationsM) / intervalM) - firstLevel + 1;
    return Array.from({ length: levelCount }, (_, index) => (firstLevel + index) * intervalM);
  });
  const isIndex = ({ value }: Isoline): boolean =>
    value % (intervalM * CONTOURS_PER_INDEX_CONTOUR) === 0;
  const toFeature = ({ value, rings }: Isoline): Feature => ({
    type: LINE_TYPE,
    geometry: rings,
    tags: { label: `${value} m` },
  });

  return {
    contours: { features: isolines.filter((isoline) => !isIndex(isoline)).map(toFeature) },
    indexContours: { features: isolines.filter(isIndex).map(toFeature) },
  };
}

/** Encodes the lines and polygons that `mapType` draws in `extent` as a Mapbox Vector Tile. */
export function renderFeatureTile(
  landscape: Landscape,
  mapType: MapType,
  extent: Extent,
  zoom: number,
): Buffer {
  const layers = {
    ...createLineLayers(landscape, extent, zoom),
    ...(mapType !== "satellite" && { woods: { features: createWoodsFeatures(landscape, extent) } }),
    ...(mapType === "terrain" && createContourLayers(landscape, extent, zoom)),
  };
  return Buffer.from(fromGeojsonVt(layers, { version: 2, extent: TILE_UNITS }));
}
