import type { SceneLight } from "./camera-simulation";
import { FRAME_HEIGHT, FRAME_WIDTH, type FrameSource } from "./frame-source";
import { createForestFloor } from "./scene/forest-floor";
import { createLightMap, createNoiseImage } from "./scene/lighting";

const WALK_PIXELS_PER_MS = 0.045;
const STRIDE_PERIOD_MS = 3200;
const SWAY_PIXELS = 14;
const SURGE_PIXELS = 6;

let cachedFloor: HTMLCanvasElement | undefined;

/** The generated forest floor under `light`, seen by someone who walks slowly along the trail. */
export function createSceneSource(light: SceneLight): FrameSource {
  const floor = (cachedFloor ??= createForestFloor());
  const noise = createNoiseImage(FRAME_WIDTH, FRAME_HEIGHT);
  const torchOffLight = createLightMap(FRAME_WIDTH, FRAME_HEIGHT, light, false);
  const torchOnLight = createLightMap(FRAME_WIDTH, FRAME_HEIGHT, light, true);
  let walkedMs = 0;
  let lastFrameMs = performance.now();

  return {
    drawFrame(context, { isTorchOn, isDrifting }) {
      const nowMs = performance.now();
      if (isDrifting) walkedMs += nowMs - lastFrameMs;
      lastFrameMs = nowMs;

      const stridePhase = (2 * Math.PI * walkedMs) / STRIDE_PERIOD_MS;
      const distance = WALK_PIXELS_PER_MS * walkedMs + SURGE_PIXELS * Math.sin(2 * stridePhase);
      const x = Math.round((FRAME_WIDTH - floor.width) / 2 + SWAY_PIXELS * Math.sin(stridePhase));
      const y = Math.round(distance) % floor.height;

      context.save();
      context.drawImage(floor, x, y);
      context.drawImage(floor, x, y - floor.height);
      context.globalCompositeOperation = "multiply";
      context.drawImage(isTorchOn ? torchOnLight : torchOffLight, 0, 0);
      context.globalCompositeOperation = "lighter";
      context.drawImage(noise, 0, 0);
      context.restore();
      return true;
    },
  };
}
