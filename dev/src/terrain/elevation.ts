import type { Drainage } from "./drainage";
import {
  blurGrid,
  createGrid,
  type Grid,
  LANDSCAPE_SIZE_M,
  mapGradient,
  mapGrid,
  type Point,
  type Random,
} from "./grid";
import { createNoiseGrid } from "./noise";
import { interpolatePoint, unwrapPoint } from "./polyline";

const GRID_SIZE = 512;
const WRAP_MASK = GRID_SIZE - 1;
const CELL_SIZE_M = LANDSCAPE_SIZE_M / GRID_SIZE;
const MIN_VALLEY_CATCHMENT = 5;
const RIVER_FLOOR_RADIUS_M = 260;
const FLOOR_GRADIENT = 0.04;
const WALL_GRADIENT = 0.35;
const PLATEAU_ELEVATION_M = 328;
const MAX_ELEVATION_M = PLATEAU_ELEVATION_M + 45;
/** The height over which a valley wall rounds off into the plateau. */
const SHOULDER_HEIGHT_M = 14;

interface ValleySection {
  center: Point;
  floorElevationM: number;
  floorRadiusM: number;
}

/** Lowers `grid` to a cone with a flat floor, wherever it is higher. */
function carveValley({ values }: Grid, section: ValleySection): void {
  const { floorElevationM, floorRadiusM } = section;
  const [centerX, centerY] = section.center;
  const wallWidthM = (MAX_ELEVATION_M - floorElevationM) / (WALL_GRADIENT + FLOOR_GRADIENT);
  const radius = Math.ceil((floorRadiusM + wallWidthM) / CELL_SIZE_M);
  const centerColumn = Math.round(centerX / CELL_SIZE_M);
  const centerRow = Math.round(centerY / CELL_SIZE_M);
  const { max, sqrt } = Math;

  for (let row = centerRow - radius; row <= centerRow + radius; row++) {
    for (let column = centerColumn - radius; column <= centerColumn + radius; column++) {
      const eastM = column * CELL_SIZE_M - centerX;
      const southM = row * CELL_SIZE_M - centerY;
      const distanceM = sqrt(eastM * eastM + southM * southM);
      const wallHeightM = max(0, distanceM - floorRadiusM) * WALL_GRADIENT;
      const elevationM = floorElevationM + distanceM * FLOOR_GRADIENT + wallHeightM;
      const index = (row & WRAP_MASK) * GRID_SIZE + (column & WRAP_MASK);
      if (elevationM < values[index]!) values[index] = elevationM;
    }
  }
}

function listValleySections({ nodes }: Drainage): ValleySection[] {
  return nodes.flatMap(({ point, receiver, catchmentSize, elevationM }) => {
    if (!receiver) {
      return { center: point, floorElevationM: elevationM, floorRadiusM: RIVER_FLOOR_RADIUS_M };
    }
    if (catchmentSize < MIN_VALLEY_CATCHMENT) return [];
    return [0, 0.25, 0.5, 0.75].map((fraction) => ({
      center: interpolatePoint(point, unwrapPoint(receiver.point, point), fraction),
      floorElevationM: elevationM + (receiver.elevationM - elevationM) * fraction,
      floorRadiusM: Math.max(0, 34 * Math.log(catchmentSize / 12)),
    }));
  });
}

/** Elevation in metres: a rolling plateau with a valley cut along each channel of `drainage`. */
export function createElevationGrid(drainage: Drainage, random: Random): Grid {
  const valleys = createGrid(GRID_SIZE, () => MAX_ELEVATION_M);
  for (const section of listValleySections(drainage)) carveValley(valleys, section);

  const valleySlope = mapGradient(valleys, Math.hypot);
  const plateauNoise = createNoiseGrid(GRID_SIZE, [2400, 800, 300], random);
  const wallNoise = createNoiseGrid(GRID_SIZE, [170, 70], random);
  const elevation = mapGrid(valleys, (valleyM, index) => {
    const plateauM = PLATEAU_ELEVATION_M + 16 * plateauNoise.values[index]!;
    const wallRoughnessM = 70 * valleySlope.values[index]! ** 2 * wallNoise.values[index]!;
    const depthM = plateauM - valleyM + wallRoughnessM;
    return plateauM - SHOULDER_HEIGHT_M * Math.log1p(Math.exp(depthM / SHOULDER_HEIGHT_M));
  });
  return blurGrid(elevation);
}
