import { randomLcg } from "d3-random";
import { measurePeak } from "../audio/signal";
import { renderNote } from "./render-note";
import type { Voice } from "./score";

test("a raspy note with a rectangular envelope has no step between samples", () => {
  const voice: Voice = {
    pitchHz: 200,
    envelope: 1,
    rasp: 1,
    subharmonic: 1,
    breath: 0.2,
    formants: [[200, 100, 0]],
  };
  const samples = Float32Array.of(0, ...renderNote(voice, [0, 0.2], randomLcg(1)), 0);

  const steps = samples.subarray(1).map((sample, index) => sample - samples[index]!);
  // A 200 Hz sine moves by at most 3% of its peak per sample.
  expect(measurePeak(steps) / measurePeak(samples)).toBeLessThan(0.06);
});
