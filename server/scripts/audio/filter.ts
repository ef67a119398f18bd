import type { MonoAudio } from "./signal";

// Reading a global for every sample is slow in Jest's sandbox.
const { PI, tan } = Math;

interface FilterOptions {
  getFrequencyHz: (sampleIndex: number) => number;
  q: number;
  lowGain?: number;
  bandGain?: number;
  highGain?: number;
}

/**
 * Mixes the low-pass, band-pass and high-pass outputs of a trapezoidal state-variable filter.
 * Unlike a biquad, it stays stable while its frequency changes.
 */
export function applyFilter(
  { samples, sampleRate }: MonoAudio,
  { getFrequencyHz, q, lowGain = 0, bandGain = 0, highGain = 0 }: FilterOptions,
): MonoAudio {
  let bandState = 0;
  let lowState = 0;
  const filtered = samples.map((sample, index) => {
    const integratorGain = tan((PI * getFrequencyHz(index)) / sampleRate);
    const feedback = 1 / q + integratorGain;
    const high = (sample - feedback * bandState - lowState) / (1 + integratorGain * feedback);
    const band = bandState + integratorGain * high;
    const low = lowState + integratorGain * band;
    bandState = band + integratorGain * high;
    lowState = low + integratorGain * band;
    return lowGain * low + (bandGain * band) / q + highGain * high;
  });
  return { samples: filtered, sampleRate };
}
