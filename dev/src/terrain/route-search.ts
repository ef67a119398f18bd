import TinyQueue from "tinyqueue";
import {
  getCellIndex,
  getCellValue,
  type Grid,
  LANDSCAPE_SIZE_M,
  listCells,
  NEIGHBOR_OFFSETS,
  type Point,
} from "./grid";

export const LATTICE_SIZE = 170;
export const CELL_SIZE_M = LANDSCAPE_SIZE_M / LATTICE_SIZE;

// Costs per cell, relative to level ground or an existing route.
const SIDE_SLOPE_COST = 3;
const SQUARED_GRADE_COST = 70;
const STREAM_CROSSING_COST = 5;

const NEIGHBOR_DISTANCES = NEIGHBOR_OFFSETS.map(([x, y]) => Math.hypot(x, y));

export interface Ground {
  elevation: Grid;
  slope: Grid;
  streams: Point[][];
}

export interface Cell {
  index: number;
  column: number;
  row: number;
  elevationM: number;
  /** The cost of entering this cell, before the cost of the climb. */
  entryCost: number;
  /** In the order of `NEIGHBOR_OFFSETS`. */
  neighbors: Cell[];
  /** The road or track that passes through this cell. */
  route: Point[] | null;
}

interface Step {
  cell: Cell;
  cost: number;
  previous: Step | null;
}

export function getCell(cells: Cell[], column: number, row: number): Cell {
  return cells[getCellIndex(LATTICE_SIZE, Math.round(column), Math.round(row))]!;
}

export function createCells({ elevation, slope, streams }: Ground): Cell[] {
  const cells = listCells(LATTICE_SIZE).map(([column, row], index): Cell => {
    const gridColumn = Math.round((column * elevation.size) / LATTICE_SIZE);
    const gridRow = Math.round((row * elevation.size) / LATTICE_SIZE);
    const elevationM = getCellValue(elevation, gridColumn, gridRow);
    const entryCost = 1 + SIDE_SLOPE_COST * getCellValue(slope, gridColumn, gridRow);
    return { index, column, row, elevationM, entryCost, neighbors: [], route: null };
  });
  for (const cell of cells) {
    cell.neighbors = NEIGHBOR_OFFSETS.map(([x, y]) =>
      getCell(cells, cell.column + x, cell.row + y),
    );
  }
  for (const [x, y] of streams.flat()) {
    getCell(cells, x / CELL_SIZE_M, y / CELL_SIZE_M).entryCost = STREAM_CROSSING_COST;
  }
  return cells;
}

function getMoveCost(from: Cell, to: Cell, distance: number): number {
  const grade = (to.elevationM - from.elevationM) / (distance * CELL_SIZE_M);
  return distance * (to.route ? 1 : to.entryCost + SQUARED_GRADE_COST * grade * grade);
}

/** Dijkstra's algorithm. The path runs from the cheapest destination back to `start`. */
export function findCheapestPath(start: Cell, isDestination: (cell: Cell) => boolean): Cell[] {
  const costs = new Float64Array(LATTICE_SIZE ** 2).fill(Infinity);
  const queue = new TinyQueue<Step>([], (first, second) => first.cost - second.cost);

  let step: Step = { cell: start, cost: 0, previous: null };
  while (!isDestination(step.cell)) {
    for (let direction = 0; direction < NEIGHBOR_DISTANCES.length; direction++) {
      const cell = step.cell.neighbors[direction]!;
      const cost = step.cost + getMoveCost(step.cell, cell, NEIGHBOR_DISTANCES[direction]!);
      if (cost >= costs[cell.index]!) continue;
      costs[cell.index] = cost;
      queue.push({ cell, cost, previous: step });
    }
    step = queue.pop()!;
  }

  const path: Cell[] = [];
  for (let entry: Step | null = step; entry; entry = entry.previous) path.push(entry.cell);
  return path;
}
