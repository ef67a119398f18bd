import { randomLcg, randomUniform } from "d3-random";
import type { Note } from "./score";

interface SeriesOptions {
  startSec?: number;
  count: number;
  intervalSec: number;
  durationSec: number;
  /** Random variation of each note's start, gain and transposition, from 0 to 1. */
  irregularity: number;
}

// Deviations at irregularity 1. The start deviation is a fraction of the interval.
const MAX_START_DEVIATION = 0.5;
const MAX_GAIN_DEVIATION = 0.5;
const MAX_TRANSPOSE_DEVIATION = 0.25;

export function createNoteSeries(options: SeriesOptions): Note[] {
  const { startSec = 0, count, intervalSec, durationSec, irregularity } = options;
  const seed = (startSec + intervalSec) % 1;
  const getDeviation = randomUniform.source(randomLcg(seed))(-irregularity, irregularity);
  return Array.from({ length: count }, (_, index) => [
    startSec + intervalSec * Math.max(0, index + MAX_START_DEVIATION * getDeviation()),
    durationSec,
    1 + MAX_GAIN_DEVIATION * getDeviation(),
    1 + MAX_TRANSPOSE_DEVIATION * getDeviation(),
  ]);
}
