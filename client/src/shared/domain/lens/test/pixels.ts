import { sum } from "../../math";
import { RGBA_CHANNEL_COUNT, type RgbaImage } from "../../../../../../tools/lens/rgba-image";
import { getPixelsPerUnit, type Rgb } from "./scenes";

function readPixel({ data }: RgbaImage, index: number): Rgb {
  const offset = index * RGBA_CHANNEL_COUNT;
  return [data[offset]!, data[offset + 1]!, data[offset + 2]!];
}

export function getPixels(image: RgbaImage): Rgb[] {
  return Array.from({ length: image.width * image.height }, (_, index) => readPixel(image, index));
}

/** `x` and `y` are in scene units. */
export function getPixelAt(image: RgbaImage, { x, y }: { x: number; y: number }): Rgb {
  const scale = getPixelsPerUnit(image.height);
  return readPixel(image, Math.floor(y * scale) * image.width + Math.floor(x * scale));
}

export function isRedMark([red, green, blue]: Rgb): boolean {
  return red > 220 && green < 60 && blue < 60;
}

export function getLuma([red, green, blue]: Rgb): number {
  return 0.3 * red + 0.6 * green + 0.1 * blue;
}

export function getMean(values: number[]): number {
  return sum(values) / values.length;
}

export function getMeanLuma(image: RgbaImage): number {
  return getMean(getPixels(image).map(getLuma));
}

/** The mean absolute difference in luma between pixels `distance` apart on a row. */
export function getLumaContrast(image: RgbaImage, distance: number): number {
  const lumas = getPixels(image).map(getLuma);
  return getMean(lumas.slice(distance).map((luma, index) => Math.abs(luma - lumas[index]!)));
}

/** In square scene units. */
export function getMarkedArea(image: RgbaImage): number {
  return getPixels(image).filter(isRedMark).length / getPixelsPerUnit(image.height) ** 2;
}
