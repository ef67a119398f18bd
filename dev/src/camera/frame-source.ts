export const FRAME_WIDTH = 480;
export const FRAME_HEIGHT = 960;

export interface FrameConditions {
  isTorchOn: boolean;
  isDrifting: boolean;
}

export interface FrameSource {
  /** Fills `context` with the next frame. Returns false if there is no new frame. */
  drawFrame(context: CanvasRenderingContext2D, conditions: FrameConditions): boolean;
  close?(): void;
}
