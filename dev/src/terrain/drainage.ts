import TinyQueue from "tinyqueue";
import {
  getCellIndex,
  LANDSCAPE_SIZE_M,
  listCells,
  NEIGHBOR_OFFSETS,
  type Point,
  type Random,
} from "./grid";
import { createNoiseGrid } from "./noise";
import { getWrappedDistanceM } from "./polyline";

const LATTICE_SIZE = 100;
const NODE_SPACING_M = LANDSCAPE_SIZE_M / LATTICE_SIZE;
const EROSION_PASS_COUNT = 6;
const RIVER_ELEVATION_M = 200;
/** The gradient of a channel that drains one node. It falls as the catchment grows. */
const HEADWATER_GRADIENT = 0.2;

export interface DrainageNode {
  point: Point;
  neighbors: { node: DrainageNode; distanceM: number }[];
  /** The next node downstream. Null on the river, where all water ends. */
  receiver: DrainageNode | null;
  /** The number of nodes that drain through this one, itself included. */
  catchmentSize: number;
  elevationM: number;
}

export interface Drainage {
  nodes: DrainageNode[];
  /** West to east across the whole landscape. */
  riverNodes: DrainageNode[];
}

function createLattice(random: Random): DrainageNode[] {
  const toJitteredM = (cell: number): number => (cell + (random() - 0.5) * 0.7) * NODE_SPACING_M;
  const cells = listCells(LATTICE_SIZE);
  const nodes = cells.map(([column, row]): DrainageNode => ({
    point: [toJitteredM(column), toJitteredM(row)],
    neighbors: [],
    receiver: null,
    catchmentSize: 1,
    elevationM: RIVER_ELEVATION_M,
  }));
  cells.forEach(([column, row], index) => {
    const { point, neighbors } = nodes[index]!;
    for (const [x, y] of NEIGHBOR_OFFSETS) {
      const node = nodes[getCellIndex(LATTICE_SIZE, column + x, row + y)]!;
      neighbors.push({ node, distanceM: getWrappedDistanceM(point, node.point) });
    }
  });
  return nodes;
}

function selectRiverNodes(nodes: DrainageNode[], random: Random): DrainageNode[] {
  const phase = random() * 2 * Math.PI;
  const meanRow = random() * LATTICE_SIZE;
  return Array.from({ length: LATTICE_SIZE }, (_, column) => {
    const angle = (2 * Math.PI * column) / LATTICE_SIZE;
    const row = Math.round(meanRow + 7 * Math.sin(angle + phase) + 2.2 * Math.sin(4 * angle));
    return nodes[getCellIndex(LATTICE_SIZE, column, row)]!;
  });
}

/** Priority flood: drains every node to the river along the low ground of a noise surface. */
function assignInitialReceivers({ nodes, riverNodes }: Drainage, random: Random): void {
  const surface = createNoiseGrid(LATTICE_SIZE, [3000, 1000, 300], random);
  const heights = new Map(nodes.map((node, index) => [node, surface.values[index]!]));
  const queue = new TinyQueue(
    riverNodes.map((node) => ({ node, stepCount: 0, priority: 0 })),
    (first, second) => first.priority - second.priority,
  );
  const visitedNodes = new Set(riverNodes);

  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    for (const { node } of entry.node.neighbors) {
      if (visitedNodes.has(node)) continue;
      visitedNodes.add(node);
      node.receiver = entry.node;
      const stepCount = entry.stepCount + 1;
      node.elevationM = RIVER_ELEVATION_M + stepCount;
      queue.push({ node, stepCount, priority: heights.get(node)! + stepCount * 0.04 });
    }
  }
}

/** Sets each node to the steady-state elevation of the stream power law. */
function updateElevations(nodes: DrainageNode[]): void {
  const upstreamFirst = [...nodes].sort((first, second) => second.elevationM - first.elevationM);
  for (const node of nodes) node.catchmentSize = 1;
  for (const { receiver, catchmentSize } of upstreamFirst) {
    if (receiver) receiver.catchmentSize += catchmentSize;
  }
  for (const node of upstreamFirst.reverse()) {
    if (!node.receiver) continue;
    const gradient = HEADWATER_GRADIENT / node.catchmentSize ** 0.6;
    const distanceM = getWrappedDistanceM(node.point, node.receiver.point);
    node.elevationM = node.receiver.elevationM + gradient * distanceM;
  }
}

function routeToSteepestNeighbor(node: DrainageNode): void {
  let steepestGradient = 0;
  for (const neighbor of node.neighbors) {
    const gradient = (node.elevationM - neighbor.node.elevationM) / neighbor.distanceM;
    if (gradient <= steepestGradient) continue;
    steepestGradient = gradient;
    node.receiver = neighbor.node;
  }
}

/** A branching network in which every node drains downhill to one river. */
export function createDrainage(random: Random): Drainage {
  const nodes = createLattice(random);
  const drainage = { nodes, riverNodes: selectRiverNodes(nodes, random) };
  assignInitialReceivers(drainage, random);
  updateElevations(nodes);
  for (let pass = 0; pass < EROSION_PASS_COUNT; pass++) {
    nodes.forEach(routeToSteepestNeighbor);
    updateElevations(nodes);
  }
  return drainage;
}
