import type { SkSize } from "@shopify/react-native-skia";
import type { PassResolution } from "./passes";

/** Cells along the frame's short side. A fixed count gives one result at any camera resolution. */
const SHORT_SIDE_CELL_COUNT = 240;

/** The size of an image in pixels, and the size of one of its pixels in grid cells. */
export interface ImageLayout extends SkSize {
  pixelSize: SkSize;
}

export function getFrameLayout(width: number, height: number): ImageLayout {
  "worklet";
  const cellsPerPixel = Math.min(1, SHORT_SIDE_CELL_COUNT / Math.min(width, height));
  return { width, height, pixelSize: { width: cellsPerPixel, height: cellsPerPixel } };
}

/** The size in cells of the grid on which a frame of `width` x `height` pixels is analyzed. */
export function getGridSize(width: number, height: number): SkSize {
  "worklet";
  const { pixelSize } = getFrameLayout(width, height);
  return {
    width: Math.round(width * pixelSize.width),
    height: Math.round(height * pixelSize.height),
  };
}

export function getPassLayout(grid: SkSize, resolution: PassResolution): ImageLayout {
  "worklet";
  const pixelSize =
    "cellsPerPixel" in resolution
      ? { width: resolution.cellsPerPixel, height: resolution.cellsPerPixel }
      : {
          width: grid.width / resolution.pixelsPerSide,
          height: grid.height / resolution.pixelsPerSide,
        };
  return {
    width: Math.ceil(grid.width / pixelSize.width),
    height: Math.ceil(grid.height / pixelSize.height),
    pixelSize,
  };
}
