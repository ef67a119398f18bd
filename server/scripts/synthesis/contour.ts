import { randomNormal } from "d3-random";
import type { Contour } from "./score";

export const SAMPLE_RATE = 44_100;

/** A seeded generator of uniform numbers in [0, 1). */
export type Random = () => number;

type Breakpoint = [sampleIndex: number, value: number];

export function countSamples(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE);
}

function interpolateBreakpoints(breakpoints: Breakpoint[], length: number): Float32Array {
  const values = new Float32Array(length);
  for (let segment = 1; segment < breakpoints.length; segment++) {
    const [start, startValue] = breakpoints[segment - 1]!;
    const [end, endValue] = breakpoints[segment]!;
    for (let index = start; index < end && index < length; index++) {
      values[index] = startValue + ((endValue - startValue) * (index - start)) / (end - start);
    }
  }
  return values;
}

/** Returns the value of `contour` at each of `length` samples. */
export function sampleContour(contour: Contour, length: number): Float32Array {
  if (typeof contour === "number") return new Float32Array(length).fill(contour);
  // Object.entries lists integer keys in ascending order.
  const breakpoints = Object.entries(contour).map(([percent, value]): Breakpoint => [
    Math.round((Number(percent) / 100) * length),
    value,
  ]);
  return interpolateBreakpoints(breakpoints, length);
}

/** Returns a factor around 1 that moves to a new random value `rateHz` times per second. */
export function sampleDrift(
  { rateHz, deviation }: { rateHz: number; deviation: number },
  length: number,
  random: Random,
): Float32Array {
  const getFactor = randomNormal.source(random)(1, deviation);
  const stepLength = countSamples(1 / rateHz);
  const breakpoints = Array.from(
    { length: Math.ceil(length / stepLength) + 1 },
    (_, step): Breakpoint => [step * stepLength, getFactor()],
  );
  return interpolateBreakpoints(breakpoints, length);
}
