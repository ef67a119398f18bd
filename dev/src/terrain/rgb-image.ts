export type Color = readonly [red: number, green: number, blue: number];

/** `size` × `size` pixels in row order, three bytes each. */
export interface RgbImage {
  size: number;
  pixels: Uint8ClampedArray;
}

export function createImage(size: number): RgbImage {
  return { size, pixels: new Uint8ClampedArray(size * size * 3) };
}

export function blendPixel(
  { pixels }: RgbImage,
  pixelIndex: number,
  color: Color,
  brightness: number,
  opacity: number,
): void {
  const offset = pixelIndex * 3;
  pixels[offset]! += (color[0] * brightness - pixels[offset]!) * opacity;
  pixels[offset + 1]! += (color[1] * brightness - pixels[offset + 1]!) * opacity;
  pixels[offset + 2]! += (color[2] * brightness - pixels[offset + 2]!) * opacity;
}
