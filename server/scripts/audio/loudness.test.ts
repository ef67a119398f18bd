import { createTone } from "../test/fixtures";
import { measureLoudness, normalizeLoudness, TARGET_LUFS } from "./loudness";
import { measurePeak } from "./signal";

test("a full-scale 997 Hz sine measures -3.01 LUFS, as BS.1770 specifies", () => {
  const tone = createTone({ frequencyHz: 997, amplitude: 1, sampleRate: 48_000 });
  expect(measureLoudness(tone)).toBeCloseTo(-3.01, 1);
});

test("a long, quiet pause does not count towards loudness", () => {
  const tone = createTone({ durationSec: 2, sampleRate: 8000 });
  const toneWithPause = createTone({ durationSec: 8, sampleRate: 8000, amplitude: 0.005 });
  toneWithPause.samples.set(tone.samples);
  expect(measureLoudness(toneWithPause)).toBeCloseTo(measureLoudness(tone), 0);
});

test.each([0.005, 1])("a tone of amplitude %d is normalized to the target", (amplitude) => {
  expect(measureLoudness(normalizeLoudness(createTone({ amplitude })))).toBeCloseTo(TARGET_LUFS);
});

test("normalizing quiet audio does not clip its transient", () => {
  const audio = createTone({ amplitude: 0.005 });
  audio.samples[1000] = 0.5;
  expect(measurePeak(normalizeLoudness(audio).samples)).toBeLessThan(0.8);
});
