import type { Drainage } from "./drainage";
import {
  blurGrid,
  createGrid,
  createNoiseGrid,
  getCellIndex,
  getCellValue,
  getGradient,
  type Grid,
  LANDSCAPE_SIZE_M,
  type Point,
  type Random,
} from "./grid";
import { interpolatePoint, unwrapPoint } from "./polyline";

const GRID_SIZE = 512;
const CELL_SIZE_M = LANDSCAPE_SIZE_M / GRID_SIZE;
const MIN_VALLEY_CATCHMENT = 4;
const RIVER_FLOOR_RADIUS_M = 230;
const VALLEY_WALL_GRADIENT = 0.36;
const VALLEY_WALL_WIDTH_M = 420;
const PLATEAU_ELEVATION_M = 345;
/** The height over which a valley wall rounds off into the plateau. */
const SHOULDER_HEIGHT_M = 14;

interface ValleySection {
  center: Point;
  floorElevationM: number;
  floorRadiusM: number;
}

/** Lowers `grid` to a cone with a flat floor, wherever it is higher. */
function carveValley(grid: Grid, { center, floorElevationM, floorRadiusM }: ValleySection): void {
  const radius = Math.ceil((floorRadiusM + VALLEY_WALL_WIDTH_M) / CELL_SIZE_M);
  const centerColumn = Math.round(center[0] / CELL_SIZE_M);
  const centerRow = Math.round(center[1] / CELL_SIZE_M);
  const { max, sqrt } = Math;

  for (let row = centerRow - radius; row <= centerRow + radius; row++) {
    for (let column = centerColumn - radius; column <= centerColumn + radius; column++) {
      const eastM = column * CELL_SIZE_M - center[0];
      const southM = row * CELL_SIZE_M - center[1];
      const distanceM = sqrt(eastM * eastM + southM * southM);
      const wallHeightM = max(0, distanceM - floorRadiusM) * VALLEY_WALL_GRADIENT;
      const elevationM = floorElevationM + distanceM * 0.03 + wallHeightM;
      const index = getCellIndex(grid.size, column, row);
      if (elevationM < grid.values[index]!) grid.values[index] = elevationM;
    }
  }
}

function listValleySections({ nodes }: Drainage): ValleySection[] {
  return nodes.flatMap(({ point, receiver, catchmentSize, elevationM }) => {
    if (!receiver) {
      return { center: point, floorElevationM: elevationM, floorRadiusM: RIVER_FLOOR_RADIUS_M };
    }
    if (catchmentSize < MIN_VALLEY_CATCHMENT) return [];
    return [0, 1 / 3, 2 / 3].map((fraction) => ({
      center: interpolatePoint(point, unwrapPoint(receiver.point, point), fraction),
      floorElevationM: elevationM + (receiver.elevationM - elevationM) * fraction,
      floorRadiusM: Math.max(0, 34 * Math.log(catchmentSize / 12)),
    }));
  });
}

/** Elevation in metres: a rolling plateau with a valley cut along each channel of `drainage`. */
export function createElevationGrid(drainage: Drainage, random: Random): Grid {
  const valleys = createGrid(GRID_SIZE, () => PLATEAU_ELEVATION_M + 60);
  for (const section of listValleySections(drainage)) carveValley(valleys, section);

  const plateauNoise = createNoiseGrid(GRID_SIZE, [2400, 800], random);
  const surfaceNoise = createNoiseGrid(GRID_SIZE, [300, 120], random);
  const elevation = createGrid(GRID_SIZE, (column, row) => {
    const plateauM = PLATEAU_ELEVATION_M + 16 * getCellValue(plateauNoise, column, row);
    const depthM = plateauM - getCellValue(valleys, column, row);
    const roundedDepthM = SHOULDER_HEIGHT_M * Math.log1p(Math.exp(depthM / SHOULDER_HEIGHT_M));
    const roughnessM = 16 * Math.min(0.4, Math.hypot(...getGradient(valleys, column, row)));
    return (
      plateauM -
      roundedDepthM +
      roughnessM * Math.min(1, roundedDepthM / 25) * getCellValue(surfaceNoise, column, row)
    );
  });
  return blurGrid(elevation);
}
