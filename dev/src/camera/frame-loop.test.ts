import { startFrameLoop } from "./frame-loop";

/** Counts the frames drawn in `idleMs` of idle time, when each frame blocks for `frameCostMs`. */
function countFrames(frameCostMs: number, idleMs: number) {
  let frameCount = 0;
  jest.spyOn(performance, "now").mockImplementation(() => frameCount * frameCostMs);
  const stopLoop = startFrameLoop(() => frameCount++);
  jest.advanceTimersByTime(idleMs);
  stopLoop();
  return frameCount;
}

jest.useFakeTimers();

it("draws cheap frames about 30 times a second", () => {
  expect(countFrames(0, 980)).toBe(30);
});

it("idles for twice the cost of a slow frame", () => {
  expect(countFrames(100, 980)).toBe(5);
});
