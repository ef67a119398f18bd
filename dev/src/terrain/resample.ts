import { type Extent, type Grid, LANDSCAPE_SIZE_M, wrapValue } from "./grid";

const TAP_COUNT = 4;

/** For each sample along one axis, `TAP_COUNT` grid indices and their weights. */
interface AxisTaps {
  indices: Int32Array;
  weights: Float32Array;
}

function getSplineWeights(t: number): number[] {
  const getInnerWeight = (distance: number): number => 2 / 3 - distance ** 2 + distance ** 3 / 2;
  return [(1 - t) ** 3 / 6, getInnerWeight(t), getInnerWeight(1 - t), t ** 3 / 6];
}

function getAxisTaps(grid: Grid, startM: number, sizeM: number, resolution: number): AxisTaps {
  const indices = new Int32Array(resolution * TAP_COUNT);
  const weights = new Float32Array(resolution * TAP_COUNT);
  for (let sample = 0; sample < resolution; sample++) {
    const positionM = startM + ((sample + 0.5) * sizeM) / resolution;
    const position = (positionM / LANDSCAPE_SIZE_M) * grid.size;
    const cell = Math.floor(position);
    const cells = [-1, 0, 1, 2].map((offset) => wrapValue(cell + offset, grid.size));
    indices.set(cells, sample * TAP_COUNT);
    weights.set(getSplineWeights(position - cell), sample * TAP_COUNT);
  }
  return { indices, weights };
}

/** Samples `grid` with a cubic B-spline at the pixel centres of `extent`, in row order. */
export function resampleGrid(grid: Grid, extent: Extent, resolution: number): Float32Array {
  const columnTaps = getAxisTaps(grid, extent.leftM, extent.sizeM, resolution);
  const rowTaps = getAxisTaps(grid, extent.topM, extent.sizeM, resolution);

  function resampleRow(gridRow: number): Float32Array {
    const samples = new Float32Array(resolution);
    for (let column = 0; column < resolution; column++) {
      for (let tap = column * TAP_COUNT; tap < (column + 1) * TAP_COUNT; tap++) {
        const value = grid.values[gridRow * grid.size + columnTaps.indices[tap]!]!;
        samples[column]! += value * columnTaps.weights[tap]!;
      }
    }
    return samples;
  }

  const resampledRows: Float32Array[] = [];
  const samples = new Float32Array(resolution * resolution);
  for (let row = 0; row < resolution; row++) {
    for (let tap = row * TAP_COUNT; tap < (row + 1) * TAP_COUNT; tap++) {
      const gridRow = rowTaps.indices[tap]!;
      const weight = rowTaps.weights[tap]!;
      const rowSamples = (resampledRows[gridRow] ??= resampleRow(gridRow));
      for (let column = 0; column < resolution; column++) {
        samples[row * resolution + column]! += rowSamples[column]! * weight;
      }
    }
  }
  return samples;
}

export function padExtent({ leftM, topM, sizeM }: Extent, paddingM: number): Extent {
  return { leftM: leftM - paddingM, topM: topM - paddingM, sizeM: sizeM + 2 * paddingM };
}
