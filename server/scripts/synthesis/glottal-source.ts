import { randomNormal } from "d3-random";
import { convertDbToGain } from "../audio/signal";
import { SAMPLE_RATE, sampleContour, sampleDrift, type Random } from "./contour";
import type { Contour, Voice } from "./score";

const PITCH_DRIFT = { rateHz: 18, deviation: 0.008 };
const VIBRATO_RATE_DRIFT = { rateHz: 6, deviation: 0.08 };
// Standard deviations of the logarithm of a cycle's frequency and amplitude at rasp 1.
const MAX_JITTER = 0.12;
const MAX_SHIMMER = 0.5;
const MAX_HARMONIC_HZ = 14_000;

/** Returns the fundamental frequency at each sample, with drift and vibrato applied. */
export function samplePitch(
  pitchHz: Contour,
  { vibrato = { rateHz: 0, depth: 0 } }: Voice,
  length: number,
  random: Random,
): Float32Array {
  const pitchDrift = sampleDrift(PITCH_DRIFT, length, random);
  const rateDrift = sampleDrift(VIBRATO_RATE_DRIFT, length, random);
  const depth = sampleContour(vibrato.depth, length);
  let phase = 0;
  return sampleContour(pitchHz, length).map((frequencyHz, index) => {
    phase += (2 * Math.PI * vibrato.rateHz * rateDrift[index]!) / SAMPLE_RATE;
    return frequencyHz * pitchDrift[index]! * (1 + depth[index]! * Math.sin(phase));
  });
}

/** Tapers the gains to zero at MAX_HARMONIC_HZ, so that harmonics neither alias nor cut in. */
function getHarmonicGains(pitchHz: number, rolloffDb: number): number[] {
  return Array.from({ length: Math.floor(MAX_HARMONIC_HZ / pitchHz) }, (_, index) => {
    const harmonic = index + 1;
    const taper = 1 - ((harmonic * pitchHz) / MAX_HARMONIC_HZ) ** 4;
    return taper * convertDbToGain(-rolloffDb * Math.log2(harmonic));
  });
}

function sumHarmonics(gains: number[], phase: number): number {
  return gains.reduce((sum, gain, index) => sum + gain * Math.sin((index + 1) * phase), 0);
}

/** Renders one cycle at a time. Every harmonic is zero at phase ±π, so cycles join without a step. */
export function renderGlottalSource(
  pitchHz: Float32Array,
  voice: Voice,
  random: Random,
): Float32Array {
  const getNormal = randomNormal.source(random)();
  const rasp = sampleContour(voice.rasp ?? 0, pitchHz.length);
  const subharmonic = sampleContour(voice.subharmonic ?? 0, pitchHz.length);
  const samples = new Float32Array(pitchHz.length);

  let index = 0;
  let phase = -Math.PI;
  for (let cycle = 0; index < samples.length; cycle++) {
    const harmonicGains = getHarmonicGains(pitchHz[index]!, voice.rolloffDb ?? 0);
    const jitter = Math.exp(MAX_JITTER * rasp[index]! * getNormal());
    const shimmer = Math.exp(MAX_SHIMMER * rasp[index]! * getNormal());
    const cycleGain = cycle % 2 === 0 ? shimmer : shimmer * (1 - subharmonic[index]!);

    for (; phase < Math.PI && index < samples.length; index++) {
      samples[index] = cycleGain * sumHarmonics(harmonicGains, phase);
      phase += (2 * Math.PI * pitchHz[index]! * jitter) / SAMPLE_RATE;
    }
    phase -= 2 * Math.PI;
  }
  return samples;
}
