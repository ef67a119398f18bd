import TinyQueue from "tinyqueue";
import {
  getCellIndex,
  getCellValue,
  getGradient,
  type Grid,
  LANDSCAPE_SIZE_M,
  listCells,
  NEIGHBOR_OFFSETS,
  type Point,
  type Random,
} from "./grid";
import { findNearestVertex, smoothPolyline, unwrapPolyline } from "./polyline";

const LATTICE_SIZE = 256;
const CELL_SIZE_M = LANDSCAPE_SIZE_M / LATTICE_SIZE;
const JUNCTIONS_PER_AXIS = 4;
const TRACK_COUNT = 130;
const EXISTING_ROUTE_COST = 0.6;
const STREAM_CROSSING_COST = 9;

export interface Roads {
  roads: Point[][];
  tracks: Point[][];
}

interface Cell {
  column: number;
  row: number;
  elevationM: number;
  /** The cost of entering this cell, before the cost of the climb. */
  entryCost: number;
  /** The road or track that passes through this cell. */
  route: Point[] | null;
}

function createCells(elevation: Grid, streams: Point[][]): Cell[] {
  const scale = elevation.size / LATTICE_SIZE;
  const cells = listCells(LATTICE_SIZE).map(([column, row]): Cell => {
    const slope = Math.hypot(...getGradient(elevation, column * scale, row * scale));
    const elevationM = getCellValue(elevation, column * scale, row * scale);
    return { column, row, elevationM, entryCost: 1 + 8 * slope, route: null };
  });
  for (const [x, y] of streams.flat()) {
    getCell(cells, x / CELL_SIZE_M, y / CELL_SIZE_M).entryCost = STREAM_CROSSING_COST;
  }
  return cells;
}

function getCell(cells: Cell[], column: number, row: number): Cell {
  return cells[getCellIndex(LATTICE_SIZE, Math.round(column), Math.round(row))]!;
}

/** Dijkstra's algorithm. The path runs from the cheapest destination back to `start`. */
function findCheapestPath(
  cells: Cell[],
  start: Cell,
  isDestination: (cell: Cell) => boolean,
): Cell[] {
  interface Step {
    cell: Cell;
    cost: number;
    previous?: Step;
  }
  const costs = new Float64Array(cells.length).fill(Infinity);
  const queue = new TinyQueue<Step>([], (first, second) => first.cost - second.cost);
  const moves = NEIGHBOR_OFFSETS.map(([x, y]) => ({ x, y, length: Math.hypot(x, y) }));

  let step: Step = { cell: start, cost: 0 };
  while (!isDestination(step.cell)) {
    for (const { x, y, length } of moves) {
      const index = getCellIndex(LATTICE_SIZE, step.cell.column + x, step.cell.row + y);
      const cell = cells[index]!;
      const grade = (cell.elevationM - step.cell.elevationM) / (length * CELL_SIZE_M);
      const unitCost = cell.route ? EXISTING_ROUTE_COST : cell.entryCost + 300 * grade * grade;
      const cost = step.cost + length * unitCost;
      if (cost >= costs[index]!) continue;
      costs[index] = cost;
      queue.push({ cell, cost, previous: step });
    }
    step = queue.pop()!;
  }

  const path: Cell[] = [];
  for (let entry: Step | undefined = step; entry; entry = entry.previous) path.push(entry.cell);
  return path;
}

/** Builds a route along each stretch of `path` that has none, joined to the routes at its ends. */
function buildRoutes(path: Cell[]): Point[][] {
  const stretches: Cell[][] = [[]];
  for (const cell of path) {
    stretches.at(-1)!.push(cell);
    if (cell.route) stretches.push([cell]);
  }

  return stretches
    .filter((stretch) => stretch.length > 2)
    .map((stretch) => {
      // Every second cell is enough, and leaves out the lattice's stair steps.
      const points = stretch
        .filter((_, index) => index % 2 === 0 || index === stretch.length - 1)
        .map(({ column, row, route }) => {
          const center: Point = [column * CELL_SIZE_M, row * CELL_SIZE_M];
          return route ? findNearestVertex(route, center) : center;
        });
      const route = smoothPolyline(unwrapPolyline(points), 4);
      for (const cell of stretch) cell.route ??= route;
      return route;
    });
}

/** Roads link a grid of junctions by the easiest grades. Tracks lead from the fields to them. */
export function createRoads(elevation: Grid, streams: Point[][], random: Random): Roads {
  const cells = createCells(elevation, streams);
  const junctionSpacing = LATTICE_SIZE / JUNCTIONS_PER_AXIS;

  /** A low, level cell near the middle of one block of the junction grid. */
  function selectJunction(blockColumn: number, blockRow: number): Cell {
    const toCoordinate = (block: number): number => (block + random() * 0.6) * junctionSpacing;
    const getScore = (cell: Cell): number => cell.elevationM + 40 * cell.entryCost;
    return Array.from({ length: 40 }, () =>
      getCell(cells, toCoordinate(blockColumn), toCoordinate(blockRow)),
    ).sort((first, second) => getScore(first) - getScore(second))[0]!;
  }

  const blocks = listCells(JUNCTIONS_PER_AXIS);
  const junctions = blocks.map(([column, row]) => selectJunction(column, row));
  const roads = blocks.flatMap(([column, row], index) => {
    const east = junctions[getCellIndex(JUNCTIONS_PER_AXIS, column + 1, row)];
    const south = junctions[getCellIndex(JUNCTIONS_PER_AXIS, column, row + 1)];
    return [east, south].flatMap((destination) =>
      buildRoutes(findCheapestPath(cells, junctions[index]!, (cell) => cell === destination)),
    );
  });

  const tracks = Array.from({ length: TRACK_COUNT }).flatMap(() => {
    const start = getCell(cells, random() * LATTICE_SIZE, random() * LATTICE_SIZE);
    return buildRoutes(findCheapestPath(cells, start, (cell) => cell.route !== null));
  });
  return { roads, tracks };
}
