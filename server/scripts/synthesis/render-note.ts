import { applyFilter } from "../audio/filter";
import { applyGain, convertDbToGain, fadeEdges, measureRms, mixInto } from "../audio/signal";
import { countSamples, SAMPLE_RATE, sampleContour, sampleDrift, type Random } from "./contour";
import { renderGlottalSource, samplePitch } from "./glottal-source";
import type { Note, Voice } from "./score";

const AMPLITUDE_DRIFT = { rateHz: 24, deviation: 0.1 };
const FADE_SEC = 0.002;

/** Filters `source` through the parallel formants of `voice` and scales the result to unit RMS. */
function applyFormants(source: Float32Array, voice: Voice, transposeRatio: number): Float32Array {
  const input = { samples: source, sampleRate: SAMPLE_RATE };
  const formantRatio = sampleContour(voice.formantRatio ?? 1, source.length);
  const output = new Float32Array(source.length);
  for (const [frequencyHz, bandwidthHz, gainDb] of voice.formants) {
    const bandPass = {
      getFrequencyHz: (index: number) => frequencyHz * transposeRatio * formantRatio[index]!,
      q: frequencyHz / bandwidthHz,
      bandGain: 1,
    };
    // One pass rolls off at only 6 dB per octave, which leaves broadband hiss.
    const resonance = applyFilter(applyFilter(input, bandPass), bandPass);
    mixInto(output, resonance.samples, convertDbToGain(gainDb));
  }
  return applyGain(output, 1 / measureRms(output));
}

function multiplySignals(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((sample, index) => sample * second[index]!);
}

export function renderNote(voice: Voice, note: Note, random: Random): Float32Array {
  const [, durationSec, gain = 1, transposeRatio = 1] = note;
  const length = countSamples(durationSec);

  const noise = new Float32Array(length).map(() => random() - 0.5);
  const filteredNoise = applyFormants(noise, voice, transposeRatio);
  const samples = multiplySignals(filteredNoise, sampleContour(voice.breath, length));

  if (voice.pitchHz) {
    const pitchHz = applyGain(samplePitch(voice.pitchHz, voice, length, random), transposeRatio);
    const source = renderGlottalSource(pitchHz, voice, random);
    mixInto(samples, applyFormants(source, voice, transposeRatio), 1);
  }

  const envelope = multiplySignals(
    applyGain(sampleContour(voice.envelope, length), gain),
    sampleDrift(AMPLITUDE_DRIFT, length, random),
  );
  return fadeEdges(multiplySignals(samples, envelope), countSamples(FADE_SEC));
}
