import { createBlurSksl, TILES_PER_SIDE } from "./shaders/common.sksl";
import { ADJUSTMENTS_SKSL, COMPOSITE_SKSL } from "./shaders/composite.sksl";
import { BLOCK_PEAKS_SKSL, CLUTTER_SKSL, CUES_SKSL } from "./shaders/evidence.sksl";
import { FRAME_FILTER_SKSL, LOG_COLOR_SKSL, TILE_FILTERS_SKSL } from "./shaders/ground-model.sksl";
import { GROUND_PEAK_SKSL, THRESHOLDS_SKSL, TILE_PEAKS_SKSL } from "./shaders/threshold.sksl";

export interface LensPass {
  name: string;
  sksl: string;
  /** "frame" or the names of earlier passes, in the order in which `sksl` declares its inputs. */
  inputs: string[];
}

export type PassResolution = { cellsPerPixel: number } | { pixelsPerSide: number };

export interface AnalysisPass extends LensPass {
  resolution: PassResolution;
  /** Later passes read the nearest pixel of this one instead of interpolating. */
  isDiscrete?: boolean;
}

const PER_CELL = { resolution: { cellsPerPixel: 1 } };
const PER_BLOCK = { resolution: { cellsPerPixel: 4 } };
const PER_NEIGHBORHOOD = { resolution: { cellsPerPixel: 8 } };
const PER_TILE = { resolution: { pixelsPerSide: TILES_PER_SIDE }, isDiscrete: true };
const PER_FRAME = { resolution: { pixelsPerSide: 1 }, isDiscrete: true };

/** The low-resolution passes that weigh how blood-like each cell is, in drawing order. */
export const ANALYSIS_PASSES: AnalysisPass[] = [
  { name: "logColor", sksl: LOG_COLOR_SKSL, inputs: ["frame"], ...PER_CELL },
  { name: "blockColor", sksl: createBlurSksl(1, 1), inputs: ["logColor"], ...PER_BLOCK },
  { name: "surround", sksl: createBlurSksl(4, 4), inputs: ["blockColor"], ...PER_NEIGHBORHOOD },
  { name: "tileFilters", sksl: TILE_FILTERS_SKSL, inputs: ["logColor", "surround"], ...PER_TILE },
  { name: "frameFilter", sksl: FRAME_FILTER_SKSL, inputs: ["tileFilters"], ...PER_FRAME },

  { name: "cues", sksl: CUES_SKSL, inputs: ["logColor", "surround", "frameFilter"], ...PER_CELL },
  { name: "blockClutter", sksl: CLUTTER_SKSL, inputs: ["cues"], ...PER_BLOCK },
  {
    name: "clutter",
    sksl: createBlurSksl(3.2, 3.2),
    inputs: ["blockClutter"],
    ...PER_NEIGHBORHOOD,
  },
  {
    name: "blockPeaks",
    sksl: BLOCK_PEAKS_SKSL,
    inputs: ["cues", "clutter"],
    ...PER_BLOCK,
    isDiscrete: true,
  },

  { name: "tilePeaks", sksl: TILE_PEAKS_SKSL, inputs: ["blockPeaks"], ...PER_TILE },
  { name: "groundPeak", sksl: GROUND_PEAK_SKSL, inputs: ["tilePeaks"], ...PER_FRAME },
  { name: "thresholds", sksl: THRESHOLDS_SKSL, inputs: ["blockPeaks", "groundPeak"], ...PER_BLOCK },
  {
    name: "cellAdjustments",
    sksl: ADJUSTMENTS_SKSL,
    inputs: ["cues", "thresholds", "surround"],
    ...PER_CELL,
  },
  // Samples off the diagonals make marks round instead of square.
  { name: "adjustments", sksl: createBlurSksl(1, 0.4), inputs: ["cellAdjustments"], ...PER_CELL },
];

export const COMPOSITE_PASS: LensPass = {
  name: "composite",
  sksl: COMPOSITE_SKSL,
  inputs: ["frame", "adjustments"],
};
