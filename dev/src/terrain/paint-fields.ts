import { type Extent, getCellValue, type Grid, LANDSCAPE_SIZE_M } from "./grid";
import type { Landscape } from "./landscape";
import { sampleNoise } from "./noise";
import { resampleGrid } from "./resample";
import { blendPixel, type Color, type RgbImage, selectColor } from "./rgb-image";

const SECTIONS_PER_AXIS = 40;
const SECTION_SIZE_M = LANDSCAPE_SIZE_M / SECTIONS_PER_AXIS;
const FURROWS_PER_SECTION = 64;
const STRIP_PAIR_HEIGHT_M = 6;
const HEDGE_HALF_WIDTH_M = 3;

const UNDERGROWTH_COLOR: Color = [40, 54, 38];
const GRASS_COLOR: Color = [96, 104, 68];
const CROP_COLORS: Color[] = [
  [138, 124, 92],
  [100, 112, 72],
  [148, 134, 102],
  [112, 118, 78],
  [122, 110, 82],
  [88, 104, 66],
  [130, 125, 88],
];

/** A square of farmland that is split into two fields. */
interface Section {
  isSplitEastWest: boolean;
  splitFraction: number;
  fieldColors: [Color, Color];
  /** The second crop, where the section is cropped in strips along the contours. */
  stripColor: Color | null;
}

function createSection(whiteNoise: Grid, column: number, row: number): Section {
  const getNoise = (channel: number): number =>
    getCellValue(whiteNoise, column + channel * SECTIONS_PER_AXIS, row);
  return {
    isSplitEastWest: getNoise(0) > 0,
    splitFraction: 0.5 + getNoise(1) / 4,
    fieldColors: [selectColor(CROP_COLORS, getNoise(2)), selectColor(CROP_COLORS, getNoise(3))],
    stripColor: getNoise(4) > 0.3 ? selectColor(CROP_COLORS, getNoise(5)) : null,
  };
}

/** A triangle wave in [-1, 1] with a period of 1. */
function getTriangleWave(phase: number): number {
  return 4 * Math.abs(phase - Math.floor(phase) - 0.5) - 1;
}

/** Paints crops, the grass between and around fields, and the undergrowth of the woods. */
export function paintFields(image: RgbImage, landscape: Landscape, extent: Extent): void {
  const { size } = image;
  const elevation = resampleGrid(landscape.elevation, extent, size);
  const hillshade = resampleGrid(landscape.hillshade, extent, size);
  const woods = resampleGrid(landscape.woods, extent, size);
  const soilNoise = sampleNoise(landscape.whiteNoise, extent, 1, size);
  const grainNoise = sampleNoise(landscape.whiteNoise, extent, 13, size);
  const pixelSizeM = extent.sizeM / size;
  const furrowContrast = pixelSizeM < 2 ? 0.025 : 0;

  /** `east` and `south` are the pixel's position in `section`, from 0 to 1. */
  function paintPixel(index: number, section: Section, east: number, south: number): void {
    const across = section.isSplitEastWest ? east : south;
    const grain = grainNoise[index]!;
    const brightness = 1 + hillshade[index]! * 0.5 + soilNoise[index]! * 0.11 + grain * 0.07;
    const fieldColor = section.fieldColors[across < section.splitFraction ? 0 : 1];
    const furrow = getTriangleWave(across * FURROWS_PER_SECTION) * furrowContrast;
    blendPixel(image, index, fieldColor, brightness + furrow, 1);

    if (section.stripColor) {
      const stripOpacity = 0.5 + 5 * getTriangleWave(elevation[index]! / STRIP_PAIR_HEIGHT_M);
      blendPixel(image, index, section.stripColor, brightness, stripOpacity);
    }

    const hedgeDistanceM =
      SECTION_SIZE_M *
      Math.min(Math.abs(across - section.splitFraction), east, south, 1 - east, 1 - south);
    const hedgeOpacity = 0.3 + (HEDGE_HALF_WIDTH_M - hedgeDistanceM) / (3 * pixelSizeM);
    const grassOpacity = Math.max(hedgeOpacity, (woods[index]! + 0.25) * 25);
    if (grassOpacity <= 0) return;
    blendPixel(image, index, GRASS_COLOR, brightness + grain * 0.2, grassOpacity);
    blendPixel(image, index, UNDERGROWTH_COLOR, brightness + grain * 0.2, woods[index]! * 7);
  }

  const toSectionUnits = (startM: number): number[] =>
    Array.from(
      { length: size },
      (_, pixel) => ((startM + pixel * pixelSizeM) % LANDSCAPE_SIZE_M) / SECTION_SIZE_M,
    );
  const columnPositions = toSectionUnits(extent.leftM);
  const sections = new Array<Section | undefined>(SECTIONS_PER_AXIS ** 2);

  toSectionUnits(extent.topM).forEach((y, pixelRow) => {
    const row = Math.floor(y);
    for (let pixelColumn = 0; pixelColumn < size; pixelColumn++) {
      const x = columnPositions[pixelColumn]!;
      const column = Math.floor(x);
      const sectionIndex = row * SECTIONS_PER_AXIS + column;
      const section = (sections[sectionIndex] ??= createSection(landscape.whiteNoise, column, row));
      paintPixel(pixelRow * size + pixelColumn, section, x - column, y - row);
    }
  });
}
