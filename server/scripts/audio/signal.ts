export interface MonoAudio {
  samples: Float32Array;
  sampleRate: number;
}

export function getDurationSec({ samples, sampleRate }: MonoAudio): number {
  return samples.length / sampleRate;
}

export function convertDbToGain(decibels: number): number {
  return 10 ** (decibels / 20);
}

export function measureRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

export function measurePeak(samples: Float32Array): number {
  return samples.map(Math.abs).reduce((peak, level) => (level > peak ? level : peak), 0);
}

export function applyGain(samples: Float32Array, gain: number): Float32Array {
  return samples.map((sample) => sample * gain);
}

/** Ramps both ends to zero over `fadeLength` samples, which prevents clicks. */
export function fadeEdges(samples: Float32Array, fadeLength: number): Float32Array {
  const faded = samples.slice();
  for (let index = 0; index < fadeLength; index++) {
    faded[index]! *= index / fadeLength;
    faded[faded.length - 1 - index]! *= index / fadeLength;
  }
  return faded;
}

/** Adds `source` to `target` in place, from `offset` to the end of either. */
export function mixInto(
  target: Float32Array,
  source: Float32Array,
  gain: number,
  offset = 0,
): void {
  const length = Math.min(source.length, target.length - offset);
  for (let index = 0; index < length; index++) target[offset + index]! += source[index]! * gain;
}
