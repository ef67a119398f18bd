import { type Extent, getCellValue, LANDSCAPE_SIZE_M } from "./grid";
import type { Landscape } from "./landscape";
import { sampleNoise } from "./noise";
import { padExtent, resampleGrid } from "./resample";
import { blendPixel, type Color, type RgbImage, selectColor } from "./rgb-image";

const TREE_SPACING_M = LANDSCAPE_SIZE_M / 2048;
/** Rows of trees beyond each edge of the tile, whose crowns and shadows reach into it. */
const TREE_PADDING = 3;
const MIN_TREE_SPACING_PX = 4;

const SHADOW_COLOR: Color = [15, 23, 21];
const CROWN_COLORS: Color[] = [
  [40, 60, 44],
  [48, 68, 46],
  [55, 75, 49],
  [62, 81, 52],
  [71, 87, 55],
  [84, 91, 56],
  [98, 91, 58],
];

/** A crown or its shadow, in pixels. */
interface Disc {
  x: number;
  y: number;
  radius: number;
  color: Color;
  brightness: number;
  opacity: number;
}

/** Paints a disc with a ragged edge, shaded as a dome that is lit from the north-west. */
function paintDisc(image: RgbImage, leafNoise: Float32Array, disc: Disc): void {
  const { x, y, radius, color, brightness, opacity } = disc;
  const reach = radius * 1.25;
  const firstColumn = Math.max(0, Math.round(x - reach));
  const lastColumn = Math.min(image.size - 1, Math.round(x + reach));
  const lastRow = Math.min(image.size - 1, Math.round(y + reach));

  for (let row = Math.max(0, Math.round(y - reach)); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const index = row * image.size + column;
      const east = column - x;
      const south = row - y;
      const noise = leafNoise[index]!;
      const coverage = radius * (1 + noise * 0.45) + 0.5 - Math.sqrt(east * east + south * south);
      if (coverage <= 0) continue;
      const shading = 1 - (0.24 * (east + south)) / radius + noise * 0.35;
      blendPixel(image, index, color, brightness * shading, Math.min(1, coverage) * opacity);
    }
  }
}

/** At most one tree stands in each cell of a lattice. */
function listCrowns(landscape: Landscape, extent: Extent, spacingPx: number): Disc[] {
  const paddedExtent = padExtent(extent, TREE_PADDING * TREE_SPACING_M);
  const latticeSize = Math.round(paddedExtent.sizeM / TREE_SPACING_M);
  const woods = resampleGrid(landscape.woods, paddedExtent, latticeSize);
  const hillshade = resampleGrid(landscape.hillshade, paddedExtent, latticeSize);
  const standNoise = sampleNoise(landscape.whiteNoise, paddedExtent, 1, latticeSize);
  const firstColumn = Math.round(paddedExtent.leftM / TREE_SPACING_M);
  const firstRow = Math.round(paddedExtent.topM / TREE_SPACING_M);

  /** Each `channel` gives a cell an independent value, the same in every tile. */
  function getNoise(column: number, row: number, channel: number): number {
    const offset = 71 * channel;
    return getCellValue(
      landscape.whiteNoise,
      firstColumn + column + offset,
      firstRow + row + offset,
    );
  }

  const crowns: Disc[] = [];
  woods.forEach((woodsDensity, index) => {
    const column = index % latticeSize;
    const row = Math.floor(index / latticeSize);
    const treeProbability = Math.min(0.92, 0.45 + woodsDensity * 2.2);
    if (Math.abs(getNoise(column, row, 0)) > treeProbability) return;
    crowns.push({
      x: (column - TREE_PADDING + 0.5 + getNoise(column, row, 1) / 2) * spacingPx,
      y: (row - TREE_PADDING + 0.5 + getNoise(column, row, 2) / 2) * spacingPx,
      radius: (0.62 + getNoise(column, row, 3) * 0.22 + standNoise[index]! * 0.2) * spacingPx,
      color: selectColor(CROWN_COLORS, getNoise(column, row, 4) / 2 + standNoise[index]! * 0.8),
      brightness: 1 + hillshade[index]! * 0.6 + getNoise(column, row, 5) * 0.1,
      opacity: 1,
    });
  });
  return crowns;
}

function createShadow({ x, y, radius }: Disc): Disc {
  const offset = radius * 0.75;
  return { x: x + offset, y: y + offset, radius, color: SHADOW_COLOR, brightness: 1, opacity: 0.6 };
}

/** Woods from too high up to show single trees. */
function paintCanopy(
  image: RgbImage,
  landscape: Landscape,
  extent: Extent,
  spacingPx: number,
): void {
  const woods = resampleGrid(landscape.woods, extent, image.size);
  const hillshade = resampleGrid(landscape.hillshade, extent, image.size);
  const standNoise = sampleNoise(landscape.whiteNoise, extent, 1, image.size);
  const crownNoise = sampleNoise(landscape.whiteNoise, extent, 6, image.size);
  const contrast = 0.5 * Math.sqrt(spacingPx);

  for (let index = 0; index < woods.length; index++) {
    const noise = crownNoise[index]!;
    const color = selectColor(CROWN_COLORS, (standNoise[index]! + noise / 2) * contrast);
    const brightness = 0.84 + hillshade[index]! * 0.5 + noise * contrast;
    blendPixel(image, index, color, brightness, 0.7 + woods[index]! * 9 + noise * 2);
  }
}

export function paintTrees(image: RgbImage, landscape: Landscape, extent: Extent): void {
  const spacingPx = (TREE_SPACING_M / extent.sizeM) * image.size;
  if (spacingPx < MIN_TREE_SPACING_PX) return paintCanopy(image, landscape, extent, spacingPx);

  const crowns = listCrowns(landscape, extent, spacingPx);
  const leafNoise = sampleNoise(landscape.whiteNoise, extent, 19, image.size);
  for (const crown of crowns) paintDisc(image, leafNoise, createShadow(crown));
  for (const crown of crowns) paintDisc(image, leafNoise, crown);
}
