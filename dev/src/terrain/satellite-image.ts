import { type Extent, getCellValue, LANDSCAPE_SIZE_M } from "./grid";
import type { Landscape } from "./landscape";
import { padExtent, resampleGrid } from "./resample";
import { blendPixel, type Color, createImage, type RgbImage } from "./rgb-image";

const { abs, ceil, floor, max, min, sqrt } = Math;

const RESOLUTION = 512;
const SECTIONS_PER_AXIS = 40;
const SECTION_SIZE_M = LANDSCAPE_SIZE_M / SECTIONS_PER_AXIS;
const TREE_SPACING_M = LANDSCAPE_SIZE_M / 2048;
/** Below zoom 14 a tree is smaller than a pixel, so one crown stands for several. */
const MAX_TREES_PER_AXIS = 256;
const TREE_PADDING = 3;

const UNDERGROWTH_COLOR: Color = [40, 50, 34];
const GRASS_COLOR: Color = [96, 104, 68];
const SHADOW_COLOR: Color = [15, 23, 21];
const CROP_COLORS: Color[] = [
  [143, 126, 92],
  [98, 112, 70],
  [156, 140, 104],
  [112, 118, 78],
  [122, 104, 80],
  [84, 102, 62],
  [134, 128, 90],
];
const CROWN_COLORS: Color[] = [
  [40, 62, 44],
  [48, 70, 45],
  [56, 78, 48],
  [63, 84, 50],
  [72, 90, 53],
  [86, 94, 54],
  [104, 94, 56],
];

interface Disc {
  x: number;
  y: number;
  radius: number;
  color: Color;
  brightness: number;
  opacity: number;
}

function clampFraction(value: number): number {
  return min(1, max(0, value));
}

/** Maps `noise` in [-1, 1] onto `colors`. */
function selectColor(colors: Color[], noise: number): Color {
  return colors[floor(clampFraction((noise + 1) / 2) * (colors.length - 0.01))]!;
}

/** Smooth noise whose features are `frequency` times smaller than a grid cell. */
function sampleNoise(
  landscape: Landscape,
  { leftM, topM, sizeM }: Extent,
  frequency: number,
  resolution: number,
): Float32Array {
  const extent = { leftM: leftM * frequency, topM: topM * frequency, sizeM: sizeM * frequency };
  return resampleGrid(landscape.whiteNoise, extent, resolution);
}

/** Square sections, each split into two fields. Some are cropped in strips along the contours. */
function paintFields(image: RgbImage, landscape: Landscape, extent: Extent): void {
  const elevation = resampleGrid(landscape.elevation, extent, RESOLUTION);
  const hillshade = resampleGrid(landscape.hillshade, extent, RESOLUTION);
  const woods = resampleGrid(landscape.woods, extent, RESOLUTION);
  const soilNoise = sampleNoise(landscape, extent, 1, RESOLUTION);
  const grainNoise = sampleNoise(landscape, extent, 13, RESOLUTION);
  const pixelSizeM = extent.sizeM / RESOLUTION;

  for (let index = 0; index < RESOLUTION ** 2; index++) {
    const x =
      ((extent.leftM + (index % RESOLUTION) * pixelSizeM) % LANDSCAPE_SIZE_M) / SECTION_SIZE_M;
    const y =
      ((extent.topM + floor(index / RESOLUTION) * pixelSizeM) % LANDSCAPE_SIZE_M) / SECTION_SIZE_M;
    const column = floor(x);
    const row = floor(y);
    const sectionNoise = getCellValue(landscape.whiteNoise, column, row);
    const across = sectionNoise > 0 ? x - column : y - row;
    const split = 0.25 + abs(sectionNoise) / 2;
    const fieldNoise = getCellValue(
      landscape.whiteNoise,
      column + (across < split ? 100 : 200),
      row,
    );
    const borderDistanceM =
      min(abs(across - split), 0.5 - abs(x - column - 0.5), 0.5 - abs(y - row - 0.5)) *
      SECTION_SIZE_M;

    const furrow = pixelSizeM < 2 ? getTriangleWave(across * 64) * 0.025 : 0;
    const brightness =
      1 + hillshade[index]! * 0.5 + soilNoise[index]! * 0.09 + grainNoise[index]! * 0.07;
    blendPixel(image, index, selectColor(CROP_COLORS, fieldNoise), brightness + furrow, 1);

    if (abs(sectionNoise) < 0.4) {
      const stripOpacity = clampFraction(0.5 + 5 * getTriangleWave(elevation[index]! / 5));
      blendPixel(
        image,
        index,
        selectColor(CROP_COLORS, sectionNoise * 2.5),
        brightness,
        stripOpacity,
      );
    }
    const woodsDensity = woods[index]! + soilNoise[index]! * 0.08;
    const grassOpacity = max(
      (3 - borderDistanceM) / pixelSizeM / 3 + 0.3,
      (woodsDensity + 0.2) * 25,
    );
    if (grassOpacity <= 0) continue;
    const grassBrightness = brightness + grainNoise[index]! * 0.2;
    blendPixel(image, index, GRASS_COLOR, grassBrightness, clampFraction(grassOpacity));
    blendPixel(image, index, UNDERGROWTH_COLOR, grassBrightness, clampFraction(woodsDensity * 7));
  }
}

/** A triangle wave in [-1, 1] with a period of 1. */
function getTriangleWave(phase: number): number {
  return 4 * abs(phase - floor(phase) - 0.5) - 1;
}

/** Paints a disc with a soft edge, shaded as a dome that is lit from the north-west. */
function paintDisc(image: RgbImage, leafNoise: Float32Array, disc: Disc): void {
  const { x, y, radius, color, brightness, opacity } = disc;
  const reach = radius * 1.3;
  for (let row = max(0, floor(y - reach)); row <= min(RESOLUTION - 1, ceil(y + reach)); row++) {
    const lastColumn = min(RESOLUTION - 1, ceil(x + reach));
    for (let column = max(0, floor(x - reach)); column <= lastColumn; column++) {
      const index = row * RESOLUTION + column;
      const east = column - x;
      const south = row - y;
      const coverage =
        radius * (1 + leafNoise[index]! * 0.45) + 0.5 - sqrt(east * east + south * south);
      if (coverage <= 0) continue;
      const shading = 1 - (0.27 * (east + south)) / radius + leafNoise[index]! * 0.35;
      blendPixel(image, index, color, brightness * shading, min(1, coverage) * opacity);
    }
  }
}

/** One tree at most in each cell of a lattice that is padded so crowns cross tile edges. */
function listCrowns(landscape: Landscape, extent: Extent): Disc[] {
  const treesPerAxis = min(MAX_TREES_PER_AXIS, Math.round(extent.sizeM / TREE_SPACING_M));
  const spacingM = extent.sizeM / treesPerAxis;
  const spacing = RESOLUTION / treesPerAxis;
  const latticeSize = treesPerAxis + 2 * TREE_PADDING;
  const paddedExtent = padExtent(extent, TREE_PADDING * spacingM);
  const woods = resampleGrid(landscape.woods, paddedExtent, latticeSize);
  const hillshade = resampleGrid(landscape.hillshade, paddedExtent, latticeSize);
  const standNoise = sampleNoise(landscape, paddedExtent, 1, latticeSize);
  const firstColumn = Math.round(paddedExtent.leftM / spacingM);
  const firstRow = Math.round(paddedExtent.topM / spacingM);

  const crowns: Disc[] = [];
  woods.forEach((woodsDensity, index) => {
    const column = index % latticeSize;
    const row = floor(index / latticeSize);
    const getNoise = (channel: number): number =>
      getCellValue(
        landscape.whiteNoise,
        firstColumn + column + 71 * channel,
        firstRow + row + 37 * channel,
      );

    const treeProbability = min(0.92, 0.45 + woodsDensity * 3);
    if (abs(getNoise(0)) > treeProbability) return;
    crowns.push({
      x: (column - TREE_PADDING + 0.5 + getNoise(1) * 0.5) * spacing,
      y: (row - TREE_PADDING + 0.5 + getNoise(2) * 0.5) * spacing,
      radius: (0.62 + getNoise(3) * 0.22 + standNoise[index]! * 0.2) * spacing,
      color: selectColor(CROWN_COLORS, getNoise(4) * 0.5 + standNoise[index]! * 0.8),
      brightness: 1 + hillshade[index]! * 0.65 + getNoise(5) * 0.1,
      opacity: 1,
    });
  });
  return crowns;
}

function createShadow({ x, y, radius }: Disc): Disc {
  const offset = radius * 0.75;
  return { x: x + offset, y: y + offset, radius, color: SHADOW_COLOR, brightness: 1, opacity: 0.6 };
}

export function paintSatelliteImage(landscape: Landscape, extent: Extent): RgbImage {
  const image = createImage(RESOLUTION);
  paintFields(image, landscape, extent);
  const crowns = listCrowns(landscape, extent);
  const leafNoise = sampleNoise(landscape, extent, 19, RESOLUTION);
  for (const crown of crowns) paintDisc(image, leafNoise, createShadow(crown));
  for (const crown of crowns) paintDisc(image, leafNoise, crown);
  return image;
}
