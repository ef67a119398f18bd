/** The landscape covers one tile at this zoom and repeats in both directions. */
export const LANDSCAPE_ZOOM = 11;
/** The side of that tile at latitude 44°. */
export const LANDSCAPE_SIZE_M = 14_000;

/** Metres east and south of the landscape's north-west corner. */
export type Point = [x: number, y: number];

/** A seeded source of numbers in [0, 1). */
export type Random = () => number;

/** A square of the landscape. It may extend past the edges, where the landscape repeats. */
export interface Extent {
  leftM: number;
  topM: number;
  sizeM: number;
}

/** `size` × `size` values in row order that cover the landscape and wrap at its edges. */
export interface Grid {
  size: number;
  values: Float32Array;
}

export const NEIGHBOR_OFFSETS = [-1, 0, 1]
  .flatMap((y) => [-1, 0, 1].map((x): Point => [x, y]))
  .filter(([x, y]) => x !== 0 || y !== 0);

export function wrapValue(value: number, period: number): number {
  return value >= 0 && value < period ? value : ((value % period) + period) % period;
}

export function getCellIndex(size: number, column: number, row: number): number {
  return wrapValue(row, size) * size + wrapValue(column, size);
}

/** The column and row of each cell of a `size` × `size` lattice, in row order. */
export function listCells(size: number): Point[] {
  return Array.from({ length: size * size }, (_, index) => [
    index % size,
    Math.floor(index / size),
  ]);
}

export function getCellValue(grid: Grid, column: number, row: number): number {
  return grid.values[getCellIndex(grid.size, column, row)]!;
}

export function createGrid(size: number, getValue: (column: number, row: number) => number): Grid {
  const values = new Float32Array(size * size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      values[row * size + column] = getValue(column, row);
    }
  }
  return { size, values };
}

export function mapGrid(grid: Grid, getValue: (value: number, index: number) => number): Grid {
  return { size: grid.size, values: grid.values.map(getValue) };
}

export function blurGrid(grid: Grid): Grid {
  return createGrid(grid.size, (column, row) => {
    const rowTotal = getCellValue(grid, column - 1, row) + getCellValue(grid, column + 1, row);
    const columnTotal = getCellValue(grid, column, row - 1) + getCellValue(grid, column, row + 1);
    return (getCellValue(grid, column, row) + rowTotal + columnTotal) / 5;
  });
}

/** Derives a grid from the change of `grid` per metre, eastward and southward. */
export function mapGradient(
  grid: Grid,
  getValue: (eastward: number, southward: number) => number,
): Grid {
  const spanM = (2 * LANDSCAPE_SIZE_M) / grid.size;
  return createGrid(grid.size, (column, row) =>
    getValue(
      (getCellValue(grid, column + 1, row) - getCellValue(grid, column - 1, row)) / spanM,
      (getCellValue(grid, column, row + 1) - getCellValue(grid, column, row - 1)) / spanM,
    ),
  );
}
