import type { Unsubscribe } from "@/shared/interfaces/services/system";

const MIN_FRAME_INTERVAL_MS = 33;
const MAX_FRAME_DELAY_MS = 400;
const IDLE_TO_BUSY_RATIO = 2;

/** Slow frames, as on software WebGL, are spaced out to leave the main thread mostly idle. */
function getFrameDelayMs(frameCostMs: number): number {
  const idleMs = Math.min(IDLE_TO_BUSY_RATIO * frameCostMs, MAX_FRAME_DELAY_MS);
  return Math.max(MIN_FRAME_INTERVAL_MS - frameCostMs, idleMs);
}

export function startFrameLoop(drawFrame: () => void): Unsubscribe {
  let timer = setTimeout(runFrame);
  function runFrame(): void {
    const startMs = performance.now();
    drawFrame();
    timer = setTimeout(runFrame, getFrameDelayMs(performance.now() - startMs));
  }
  return () => clearTimeout(timer);
}
