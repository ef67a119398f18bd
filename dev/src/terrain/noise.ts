import { createGrid, type Extent, type Grid, LANDSCAPE_SIZE_M, type Random } from "./grid";
import { resampleGrid } from "./resample";

const LANDSCAPE_EXTENT: Extent = { leftM: 0, topM: 0, sizeM: LANDSCAPE_SIZE_M };

/** Uncorrelated values in [-1, 1]. */
export function createWhiteNoiseGrid(size: number, random: Random): Grid {
  return createGrid(size, () => random() * 2 - 1);
}

/** Fractal value noise in about [-1, 1]. Each octave has half the amplitude of the one before. */
export function createNoiseGrid(size: number, wavelengthsM: number[], random: Random): Grid {
  const values = new Float32Array(size * size);
  wavelengthsM.forEach((wavelengthM, octave) => {
    const lattice = createWhiteNoiseGrid(Math.round((2 * LANDSCAPE_SIZE_M) / wavelengthM), random);
    const samples = resampleGrid(lattice, LANDSCAPE_EXTENT, size);
    const amplitude = 1.2 / 2 ** octave;
    for (let index = 0; index < values.length; index++)
      values[index]! += amplitude * samples[index]!;
  });
  return { size, values };
}

/** Smooth noise over `extent`, with features `frequency` times smaller than a grid cell. */
export function sampleNoise(
  whiteNoise: Grid,
  { leftM, topM, sizeM }: Extent,
  frequency: number,
  resolution: number,
): Float32Array {
  const extent = { leftM: leftM * frequency, topM: topM * frequency, sizeM: sizeM * frequency };
  return resampleGrid(whiteNoise, extent, resolution);
}
