import { Skia, type SkCanvas, type SkImage } from "@shopify/react-native-skia";
import type { SkiaCameraProps } from "react-native-vision-camera-skia";
import { createSynchronizable, scheduleOnRN, type Synchronizable } from "react-native-worklets";
import { getGridSize } from "@/shared/domain/lens/analysis-grid";
import type { LensProgram } from "@/shared/domain/lens/compile-lens";
import { drawLens } from "@/shared/domain/lens/draw-lens";
import type { LensSettings } from "@/shared/interfaces/lens-settings";

export type FrameWorklet = SkiaCameraProps["onFrame"];

/** `not_drawn`: VisionCamera failed to make a texture of the frame, which it only logs. */
type FrameResult = "drawn" | "draw_error" | "not_drawn";

interface FrameWorkletOptions {
  program: LensProgram | null;
  /** Holds null for true color. */
  filterSettings: Synchronizable<LensSettings | null>;
  onDrawn(): void;
  onDrawError(): void;
}

function drawFiltered(
  canvas: SkCanvas,
  frame: SkImage,
  program: LensProgram | null,
  settings: LensSettings,
): void {
  "worklet";
  if (!program) throw new Error("The lens program is not compiled.");
  // A GPU surface must be disposed of on its own thread, and the frame thread has no teardown hook.
  const { width, height } = getGridSize(frame.width(), frame.height());
  const scratchSurface = Skia.Surface.MakeOffscreen(width, height);
  if (!scratchSurface) throw new Error(`Skia failed to allocate a ${width} x ${height} surface.`);
  try {
    // Skia skips a draw whose shader the GPU driver rejects, which would freeze the last frame.
    canvas.clear(Skia.Color("black"));
    drawLens(Skia, { program, frame, settings, canvas, scratchSurface });
  } finally {
    scratchSurface.dispose();
  }
}

/** The returned worklet runs on the camera's frame thread. The callbacks run on the JS thread. */
export function createFrameWorklet(options: FrameWorkletOptions): FrameWorklet {
  const { program, filterSettings, onDrawn, onDrawError } = options;
  // VisionCamera queues each rendered frame (3.7 MB) on the JS thread without limit.
  const isFrameQueued = createSynchronizable(false);

  function finishFrame(result: FrameResult): void {
    isFrameQueued.setBlocking(false);
    if (result === "drawn") onDrawn();
    if (result === "draw_error") onDrawError();
  }

  return (frame, render) => {
    "worklet";
    try {
      if (isFrameQueued.getBlocking()) return;
      const settings = filterSettings.getBlocking();
      let result: FrameResult = "not_drawn";
      render(({ canvas, frameTexture }) => {
        // `render` would only log an error, and would leave its canvas transformed.
        try {
          if (settings) drawFiltered(canvas, frameTexture, program, settings);
          else canvas.drawImage(frameTexture, 0, 0);
          result = "drawn";
        } catch (error) {
          console.error(`The lens failed to draw a frame: ${error}`);
          result = "draw_error";
        }
      });
      isFrameQueued.setBlocking(true);
      scheduleOnRN(finishFrame, result);
    } finally {
      frame.dispose();
    }
  };
}
