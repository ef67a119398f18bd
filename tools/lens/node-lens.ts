import type { SkImage, SkSurface } from "@shopify/react-native-skia";
import {
  AlphaType,
  ColorType,
  getSkiaExports,
} from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import { compileLens, type LensProgram, type SkiaApi } from "@/shared/domain/lens/compile-lens";
import { drawLens } from "@/shared/domain/lens/draw-lens";
import type { LensSettings } from "@/shared/interfaces/lens-settings";

export const RGBA_CHANNEL_COUNT = 4;

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface NodeLens {
  skia: SkiaApi;
  program: LensProgram;
  filterImage(image: RgbaImage, settings: LensSettings): RgbaImage;
}

/** Calls `draw` with `image` as a Skia frame and a surface of its size, and returns the result. */
export function renderImage(
  skia: SkiaApi,
  image: RgbaImage,
  draw: (frame: SkImage, surface: SkSurface) => void,
): RgbaImage {
  const { width, height } = image;
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const bytes = skia.Data.fromBytes(image.data);
  const frame = skia.Image.MakeImage(info, bytes, width * RGBA_CHANNEL_COUNT);
  const surface = skia.Surface.Make(width, height);
  try {
    if (!frame || !surface) throw new Error(`Skia failed to allocate ${width} x ${height} pixels.`);
    draw(frame, surface);
    return { width, height, data: surface.getCanvas().readPixels(0, 0, info) as Uint8Array };
  } finally {
    frame?.dispose();
    surface?.dispose();
  }
}

/** Loads headless Skia, which runs the shipped shaders on the CPU. */
export async function loadNodeLens(): Promise<NodeLens> {
  await LoadSkiaWeb();
  const skia = getSkiaExports().Skia;
  const program = compileLens(skia);
  return {
    skia,
    program,
    filterImage: (image, settings) =>
      renderImage(skia, image, (frame, surface) =>
        drawLens(skia, {
          program,
          frame,
          settings,
          canvas: surface.getCanvas(),
          scratchSurface: surface,
        }),
      ),
  };
}
