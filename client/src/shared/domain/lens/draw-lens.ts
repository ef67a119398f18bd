import type {
  BlendMode,
  FilterMode,
  MipmapMode,
  SkCanvas,
  SkImage,
  SkShader,
  SkSurface,
  TileMode,
} from "@shopify/react-native-skia";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import { getFrameLayout, getGridSize, getPassLayout, type ImageLayout } from "./analysis-grid";
import type { CompiledPass, LensProgram, SkiaApi } from "./compile-lens";
import { getUniformValues } from "./uniforms";

// Importing Skia's enums as values would load its native module in Node. tsc checks each number.
const TILE_CLAMP: TileMode.Clamp = 0;
const FILTER_NEAREST: FilterMode.Nearest = 0;
const FILTER_LINEAR: FilterMode.Linear = 1;
const MIPMAP_NONE: MipmapMode.None = 0;
const BLEND_SOURCE: BlendMode.Src = 1;

export interface DrawLensOptions {
  program: LensProgram;
  frame: SkImage;
  settings: LensSettings;
  /** Receives the filtered frame at the frame's size, under its current transform. */
  canvas: SkCanvas;
  /**
   * Overwritten by the analysis passes. It must cover `getGridSize` and share the GPU context of
   * `canvas`, whose own surface will do.
   */
  scratchSurface: SkSurface;
}

/** Makes `image` readable at positions in grid cells. */
function createImageShader(
  skia: SkiaApi,
  image: SkImage,
  { pixelSize }: ImageLayout,
  filter: FilterMode,
): SkShader {
  "worklet";
  const pixelsToCells = skia.Matrix().scale(pixelSize.width, pixelSize.height);
  return image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, filter, MIPMAP_NONE, pixelsToCells);
}

/** Draws one filtered frame. It keeps no state, and disposes of every Skia object that it creates. */
export function drawLens(skia: SkiaApi, options: DrawLensOptions): void {
  "worklet";
  const { program, frame, settings, canvas, scratchSurface } = options;
  const frameLayout = getFrameLayout(frame.width(), frame.height());
  const grid = getGridSize(frame.width(), frame.height());
  const uniforms = getUniformValues(grid, settings);
  const paint = skia.Paint();
  const outputs = new Map<string, SkShader>();

  function getOutput(name: string): SkShader {
    const output = outputs.get(name);
    if (!output) throw new Error(`Lens pass "${name}" is read before it is drawn.`);
    return output;
  }

  function drawPass(target: SkCanvas, pass: CompiledPass, layout: ImageLayout): void {
    const cellsToPixels = skia
      .Matrix()
      .scale(1 / layout.pixelSize.width, 1 / layout.pixelSize.height);
    const shader = pass.effect.makeShaderWithChildren(
      uniforms,
      pass.inputs.map(getOutput),
      cellsToPixels,
    );
    // Skia counts references: the paint holds this shader, as each output holds its image.
    paint.setShader(shader);
    shader.dispose();
    target.drawRect({ x: 0, y: 0, width: layout.width, height: layout.height }, paint);
  }

  try {
    paint.setBlendMode(BLEND_SOURCE);
    paint.setAntiAlias(false);
    outputs.set("frame", createImageShader(skia, frame, frameLayout, FILTER_LINEAR));

    const scratchCanvas = scratchSurface.getCanvas();
    for (const pass of program.analysisPasses) {
      const layout = getPassLayout(grid, pass.resolution);
      drawPass(scratchCanvas, pass, layout);
      const image = scratchSurface.makeImageSnapshot({
        x: 0,
        y: 0,
        width: layout.width,
        height: layout.height,
      });
      const filter = pass.isDiscrete ? FILTER_NEAREST : FILTER_LINEAR;
      outputs.set(pass.name, createImageShader(skia, image, layout, filter));
      image.dispose();
    }

    drawPass(canvas, program.compositePass, frameLayout);
  } finally {
    outputs.forEach((output) => output.dispose());
    paint.dispose();
  }
}
