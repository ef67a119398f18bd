import { type Extent, type Grid, LANDSCAPE_SIZE_M, wrapValue } from "./grid";

type Quadruple = [number, number, number, number];

/** The grid indices that contribute to one sample along one axis, and their weights. */
interface Taps {
  indices: Quadruple;
  weights: Quadruple;
}

function getInnerWeight(distance: number): number {
  return 2 / 3 - distance ** 2 + distance ** 3 / 2;
}

function listTaps(grid: Grid, startM: number, sizeM: number, resolution: number): Taps[] {
  return Array.from({ length: resolution }, (_, sample) => {
    const positionM = startM + ((sample + 0.5) * sizeM) / resolution;
    const position = (positionM / LANDSCAPE_SIZE_M) * grid.size;
    const cell = Math.floor(position);
    const before = position - cell;
    const after = 1 - before;
    return {
      indices: [-1, 0, 1, 2].map((offset) => wrapValue(cell + offset, grid.size)) as Quadruple,
      weights: [after ** 3 / 6, getInnerWeight(before), getInnerWeight(after), before ** 3 / 6],
    };
  });
}

function applyTaps(
  { indices, weights }: Taps,
  values: Float32Array,
  offset: number,
  stride: number,
): number {
  return (
    values[offset + indices[0] * stride]! * weights[0] +
    values[offset + indices[1] * stride]! * weights[1] +
    values[offset + indices[2] * stride]! * weights[2] +
    values[offset + indices[3] * stride]! * weights[3]
  );
}

/** Samples `grid` with a cubic B-spline at the pixel centres of `extent`, in row order. */
export function resampleGrid(grid: Grid, extent: Extent, resolution: number): Float32Array {
  const columnTaps = listTaps(grid, extent.leftM, extent.sizeM, resolution);
  const rowTaps = listTaps(grid, extent.topM, extent.sizeM, resolution);

  const resampledRows = new Float32Array(grid.size * resolution);
  for (const row of new Set(rowTaps.flatMap((taps) => taps.indices))) {
    for (let column = 0; column < resolution; column++) {
      const value = applyTaps(columnTaps[column]!, grid.values, row * grid.size, 1);
      resampledRows[row * resolution + column] = value;
    }
  }

  const samples = new Float32Array(resolution * resolution);
  for (let row = 0; row < resolution; row++) {
    for (let column = 0; column < resolution; column++) {
      samples[row * resolution + column] = applyTaps(
        rowTaps[row]!,
        resampledRows,
        column,
        resolution,
      );
    }
  }
  return samples;
}

export function padExtent({ leftM, topM, sizeM }: Extent, paddingM: number): Extent {
  return { leftM: leftM - paddingM, topM: topM - paddingM, sizeM: sizeM + 2 * paddingM };
}
