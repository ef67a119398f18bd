import { randomLcg } from "d3-random";
import { createDrainage } from "./drainage";
import { createElevationGrid } from "./elevation";
import {
  blurGrid,
  createGrid,
  getCellIndex,
  type Grid,
  LANDSCAPE_SIZE_M,
  mapGradient,
  mapGrid,
  type Point,
  type Random,
} from "./grid";
import { createNoiseGrid, createWhiteNoiseGrid } from "./noise";
import { createRoads, type Roads } from "./roads";
import { type Streams, traceStreams } from "./streams";

/** Puts the sample hunt on a wooded slope near a creek, a road and a field. */
export const LANDSCAPE_SEED = 89;

const MAX_FIELD_GRADIENT = 0.16;
/** Low enough for noise to open clearings in the thickest woods. */
const MAX_WOODS_DENSITY = 0.38;

export interface Landscape {
  elevation: Grid;
  /** Light from the north-west: 0 on level ground, positive where the ground faces it. */
  hillshade: Grid;
  /** Positive in woods and negative in fields. */
  woods: Grid;
  /** Uncorrelated values in [-1, 1], for the texture of satellite tiles. */
  whiteNoise: Grid;
  lines: Streams & Roads;
}

/** 0 away from `lines`, rising to about 0.7 along them. */
function createProximityGrid(size: number, lines: Point[][]): Grid {
  const grid = createGrid(size, () => 0);
  const cellSizeM = LANDSCAPE_SIZE_M / size;
  for (const [x, y] of lines.flat()) {
    grid.values[getCellIndex(size, Math.round(x / cellSizeM), Math.round(y / cellSizeM))] = 1;
  }
  return blurGrid(grid);
}

/** Stream banks and ground too steep to farm are wooded. Noise adds woodlots and clearings. */
function createWoodsGrid(slope: Grid, { rivers, creeks }: Streams, random: Random): Grid {
  const woodlotNoise = createNoiseGrid(slope.size, [900, 280], random);
  const clearingNoise = createNoiseGrid(slope.size, [65], random);
  const banks = createProximityGrid(slope.size, [...rivers, ...creeks]);
  return mapGrid(blurGrid(slope), (gradient, index) => {
    const steepness = (gradient - MAX_FIELD_GRADIENT) * 7;
    const density = steepness + 1.2 * woodlotNoise.values[index]! + 1.5 * banks.values[index]!;
    return Math.min(density, MAX_WOODS_DENSITY) + clearingNoise.values[index]!;
  });
}

export function createLandscape(seed: number): Landscape {
  const random = randomLcg(seed);
  const drainage = createDrainage(random);
  const streams = traceStreams(drainage, random);
  const elevation = createElevationGrid(drainage, random);
  const slope = mapGradient(elevation, Math.hypot);
  const roads = createRoads({ elevation, slope, streams: Object.values(streams).flat() }, random);

  return {
    elevation,
    hillshade: mapGradient(elevation, (eastward, southward) => eastward + southward),
    woods: createWoodsGrid(slope, streams, random),
    whiteNoise: createWhiteNoiseGrid(elevation.size, random),
    lines: { ...streams, ...roads },
  };
}
