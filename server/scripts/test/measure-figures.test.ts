import { createTone } from "./fixtures";
import { measureFigures } from "./measure-figures";

test("measures a known series of tones", () => {
  const note = createTone({ frequencyHz: 440, durationSec: 0.2 });
  const audio = createTone({ amplitude: 0, durationSec: 1.5 });
  for (const startSec of [0.1, 0.6, 1.1])
    audio.samples.set(note.samples, startSec * audio.sampleRate);

  expect(measureFigures(audio, 0.04)).toEqual({
    pitchHz: expect.closeTo(440, 0),
    rmsFrequencyHz: expect.closeTo(440, 0),
    noteSec: expect.closeTo(0.2),
    intervalSec: expect.closeTo(0.5),
    phraseSec: expect.closeTo(1.2),
    noteCount: 3,
  });
});
