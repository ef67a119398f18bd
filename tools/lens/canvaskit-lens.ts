import type { AlphaType, ColorType, SkImage, SkSurface } from "@shopify/react-native-skia";
import { compileLens, type SkiaApi } from "@/shared/domain/lens/compile-lens";
import { drawLens } from "@/shared/domain/lens/draw-lens";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import { RGBA_CHANNEL_COUNT, type RgbaImage } from "./rgba-image";

const COLOR_RGBA_8888: ColorType.RGBA_8888 = 4;
const ALPHA_OPAQUE: AlphaType.Opaque = 1;

export interface CanvasKitLens {
  skia: SkiaApi;
  /** Calls `draw` with `image` as a Skia frame and a surface of its size, and reads the surface. */
  renderImage(image: RgbaImage, draw: (frame: SkImage, surface: SkSurface) => void): RgbaImage;
  filterImage(image: RgbaImage, settings: LensSettings): RgbaImage;
}

/** Runs the shipped lens on CanvasKit: on the CPU in Node, and on WebGL in a browser. */
export function createCanvasKitLens(skia: SkiaApi): CanvasKitLens {
  const program = compileLens(skia);
  let cachedSurface: SkSurface | null = null;

  // In a browser each surface has its own WebGL context, and a page may hold only a few.
  function getSurface(width: number, height: number): SkSurface {
    if (cachedSurface?.width() === width && cachedSurface.height() === height) return cachedSurface;
    cachedSurface?.dispose();
    cachedSurface = skia.Surface.MakeOffscreen(width, height);
    if (!cachedSurface) throw new Error(`Skia failed to allocate a ${width} x ${height} surface.`);
    return cachedSurface;
  }

  const renderImage: CanvasKitLens["renderImage"] = ({ width, height, data }, draw) => {
    const surface = getSurface(width, height);
    const info = { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_OPAQUE };
    const frame = skia.Image.MakeImage(info, skia.Data.fromBytes(data), width * RGBA_CHANNEL_COUNT);
    if (!frame) throw new Error(`${data.length} bytes are not a ${width} x ${height} RGBA image.`);
    try {
      draw(frame, surface);
      const pixels = surface.getCanvas().readPixels(0, 0, info);
      if (!pixels) throw new Error("Skia failed to read the surface's pixels.");
      return { width, height, data: pixels as Uint8Array };
    } finally {
      frame.dispose();
    }
  };

  return {
    skia,
    renderImage,
    filterImage: (image, settings) =>
      renderImage(image, (frame, scratchSurface) => {
        const canvas = scratchSurface.getCanvas();
        drawLens(skia, { program, frame, settings, canvas, scratchSurface });
      }),
  };
}
