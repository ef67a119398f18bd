import { randomLcg } from "d3-random";
import { createDrainage } from "./drainage";
import { createElevationGrid } from "./elevation";
import {
  blurGrid,
  createGrid,
  createNoiseGrid,
  getCellValue,
  getGradient,
  type Grid,
  type Random,
} from "./grid";
import { createRoads, type Roads } from "./roads";
import { type Streams, traceStreams } from "./streams";

/** Puts the sample hunt on a wooded slope near a creek, a road and a field. */
export const LANDSCAPE_SEED = 1;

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

/** Ground that is too steep to farm is wooded, along with some woodlots on level ground. */
function createWoodsGrid(elevation: Grid, random: Random): Grid {
  const slope = createGrid(elevation.size, (column, row) =>
    Math.hypot(...getGradient(elevation, column, row)),
  );
  const averageSlope = blurGrid(blurGrid(slope));
  const noise = createNoiseGrid(elevation.size, [900, 240, 70], random);
  return createGrid(
    elevation.size,
    (column, row) =>
      (getCellValue(averageSlope, column, row) - 0.16) * 7 + getCellValue(noise, column, row),
  );
}

export function createLandscape(seed: number): Landscape {
  const random = randomLcg(seed);
  const drainage = createDrainage(random);
  const streams = traceStreams(drainage, random);
  const elevation = createElevationGrid(drainage, random);
  const roads = createRoads(elevation, Object.values(streams).flat(), random);

  return {
    elevation,
    hillshade: createGrid(elevation.size, (column, row) => {
      const [eastward, southward] = getGradient(elevation, column, row);
      return eastward + southward;
    }),
    woods: createWoodsGrid(elevation, random),
    whiteNoise: createGrid(elevation.size, () => random() * 2 - 1),
    lines: { ...streams, ...roads },
  };
}
