import type { Feature } from "@maplibre/vt-pbf";
import { type Extent, LANDSCAPE_SIZE_M, type Point } from "./grid";
import type { Landscape } from "./landscape";
import { padExtent } from "./resample";
import { MAX_TILE_ZOOM } from "./tile-address";

export const TILE_UNITS = 8192;
export const LINE_TYPE = 2;
export const POLYGON_TYPE = 3;

/** Longer than any segment of a line at full detail, so clipping by vertex leaves no gap. */
const CLIP_PADDING_M = 30;

const PLACE_NAMES = [
  "Cedar",
  "Burr Oak",
  "Hickory",
  "Trout",
  "Sumac",
  "Pine",
  "Badger",
  "Plum",
  "Quarry",
  "Aspen",
  "Mill",
];

const LINE_LAYERS: { name: keyof Landscape["lines"]; minZoom: number; nameSuffix?: string }[] = [
  { name: "rivers", minZoom: 0 },
  { name: "creeks", minZoom: 0, nameSuffix: "Creek" },
  { name: "intermittentStreams", minZoom: 13 },
  { name: "roads", minZoom: 0, nameSuffix: "Hollow Rd" },
  { name: "tracks", minZoom: 13 },
];

/** The offsets along `axis` at which a repetition of `line` overlaps `startM` to `endM`. */
function listRepetitionOffsets(line: Point[], axis: 0 | 1, startM: number, endM: number): number[] {
  let minM = Infinity;
  let maxM = -Infinity;
  for (const point of line) {
    if (point[axis] < minM) minM = point[axis];
    if (point[axis] > maxM) maxM = point[axis];
  }
  const first = Math.ceil((startM - maxM) / LANDSCAPE_SIZE_M);
  const last = Math.floor((endM - minM) / LANDSCAPE_SIZE_M);
  return Array.from({ length: last - first + 1 }, (_, index) => (first + index) * LANDSCAPE_SIZE_M);
}

/** The runs of consecutive vertices that lie in `extent`, over every repetition of `line`. */
function clipLine(line: Point[], { leftM, topM, sizeM }: Extent): Point[][] {
  const runs: Point[][] = [];
  for (const offsetX of listRepetitionOffsets(line, 0, leftM, leftM + sizeM)) {
    for (const offsetY of listRepetitionOffsets(line, 1, topM, topM + sizeM)) {
      let wasInside = false;
      for (const point of line) {
        const x = point[0] + offsetX;
        const y = point[1] + offsetY;
        const isInside = x >= leftM && x <= leftM + sizeM && y >= topM && y <= topM + sizeM;
        if (isInside && !wasInside) runs.push([]);
        if (isInside) runs.at(-1)!.push([x, y]);
        wasInside = isInside;
      }
    }
  }
  return runs.filter((run) => run.length > 1);
}

/** Streams, roads and tracks in tile units, with half the vertices at each lower zoom. */
export function createLineLayers(
  landscape: Landscape,
  extent: Extent,
  zoom: number,
): Record<string, { features: Feature[] }> {
  const clipExtent = padExtent(extent, CLIP_PADDING_M + extent.sizeM / 64);
  const vertexStride = 2 ** Math.max(0, MAX_TILE_ZOOM - 2 - zoom);

  function toTileGeometry(run: Point[]): Point[] {
    return run
      .filter((_, index) => index % vertexStride === 0 || index === run.length - 1)
      .map(([x, y]) => [
        Math.round(((x - extent.leftM) / extent.sizeM) * TILE_UNITS),
        Math.round(((y - extent.topM) / extent.sizeM) * TILE_UNITS),
      ]);
  }

  const entries = LINE_LAYERS.filter(({ minZoom }) => zoom >= minZoom).map((layer) => {
    const features = landscape.lines[layer.name].flatMap((line, index): Feature[] => {
      const geometry = clipLine(line, clipExtent).map(toTileGeometry);
      const placeName = PLACE_NAMES[index % PLACE_NAMES.length];
      const tags = layer.nameSuffix ? { label: `${placeName} ${layer.nameSuffix}` } : {};
      return geometry.length > 0 ? [{ type: LINE_TYPE, geometry, tags }] : [];
    });
    return [layer.name, { features }];
  });
  return Object.fromEntries(entries);
}
