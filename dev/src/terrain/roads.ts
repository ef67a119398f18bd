import { getCellIndex, listCells, type Point, type Random } from "./grid";
import { findNearestVertex, smoothPolyline, unwrapPolyline } from "./polyline";
import {
  type Cell,
  CELL_SIZE_M,
  createCells,
  findCheapestPath,
  getCell,
  type Ground,
  LATTICE_SIZE,
} from "./route-search";

const JUNCTIONS_PER_AXIS = 5;
const TRACK_COUNT = 150;

export interface Roads {
  roads: Point[][];
  tracks: Point[][];
}

/** Builds a route along each stretch of `path` that has none, joined to the routes at its ends. */
function buildRoutes(path: Cell[], random: Random): Point[][] {
  const toJitteredM = (cell: number): number => (cell + (random() - 0.5) * 0.6) * CELL_SIZE_M;
  const stretches: Cell[][] = [[]];
  for (const cell of path) {
    stretches.at(-1)!.push(cell);
    if (cell.route) stretches.push([cell]);
  }

  return stretches
    .filter((stretch) => stretch.length > 2)
    .map((stretch) => {
      const points = stretch.map(({ column, row, route }) => {
        const center: Point = [toJitteredM(column), toJitteredM(row)];
        return route ? findNearestVertex(route, center) : center;
      });
      const route = smoothPolyline(unwrapPolyline(points), 4);
      for (const cell of stretch) cell.route ??= route;
      return route;
    });
}

/** Roads link a grid of junctions by the easiest grades. Tracks lead from the fields to them. */
export function createRoads(ground: Ground, random: Random): Roads {
  const cells = createCells(ground);
  const junctionSpacing = LATTICE_SIZE / JUNCTIONS_PER_AXIS;

  /** A low, level cell near the middle of one block of the junction grid. */
  function selectJunction(blockColumn: number, blockRow: number): Cell {
    const toCoordinate = (block: number): number => (block + random() * 0.6) * junctionSpacing;
    const getScore = (cell: Cell): number => cell.elevationM + 40 * cell.entryCost;
    return Array.from({ length: 12 }, () =>
      getCell(cells, toCoordinate(blockColumn), toCoordinate(blockRow)),
    ).sort((first, second) => getScore(first) - getScore(second))[0]!;
  }

  const blocks = listCells(JUNCTIONS_PER_AXIS);
  const junctions = blocks.map(([column, row]) => selectJunction(column, row));
  const roads = blocks.flatMap(([column, row], index) => {
    const east = junctions[getCellIndex(JUNCTIONS_PER_AXIS, column + 1, row)];
    const south = junctions[getCellIndex(JUNCTIONS_PER_AXIS, column, row + 1)];
    return [east, south].flatMap((destination) =>
      buildRoutes(
        findCheapestPath(junctions[index]!, (cell) => cell === destination),
        random,
      ),
    );
  });

  const tracks = Array.from({ length: TRACK_COUNT }).flatMap(() => {
    const start = getCell(cells, random() * LATTICE_SIZE, random() * LATTICE_SIZE);
    return buildRoutes(
      findCheapestPath(start, (cell) => cell.route !== null),
      random,
    );
  });
  return { roads, tracks };
}
