import { clamp } from "@/shared/domain/math";

export type Color = readonly [red: number, green: number, blue: number];

/** `size` × `size` pixels in row order, three bytes each. */
export interface RgbImage {
  size: number;
  pixels: Uint8ClampedArray;
}

export function createImage(size: number): RgbImage {
  return { size, pixels: new Uint8ClampedArray(size * size * 3) };
}

/** `opacity` is clamped to [0, 1]. */
export function blendPixel(
  { pixels }: RgbImage,
  pixelIndex: number,
  color: Color,
  brightness: number,
  opacity: number,
): void {
  if (opacity <= 0) return;
  const alpha = Math.min(1, opacity);
  const offset = pixelIndex * 3;
  pixels[offset]! += (color[0] * brightness - pixels[offset]!) * alpha;
  pixels[offset + 1]! += (color[1] * brightness - pixels[offset + 1]!) * alpha;
  pixels[offset + 2]! += (color[2] * brightness - pixels[offset + 2]!) * alpha;
}

/** Maps `noise` in [-1, 1] onto `colors`. */
export function selectColor(colors: Color[], noise: number): Color {
  return colors[clamp(Math.floor(((noise + 1) / 2) * colors.length), 0, colors.length - 1)]!;
}
