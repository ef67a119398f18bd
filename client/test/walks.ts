import { randomLcg, randomNormal } from "d3-random";
import { getDestination } from "@/shared/domain/geo/geodesy";

/** `stepCount` positions in a straight line, starting one step from `origin`. */
export function createWalk(origin, bearingDeg, stepCount, stepM) {
  return Array.from({ length: stepCount }, (_, index) =>
    getDestination(origin, (index + 1) * stepM, bearingDeg),
  );
}

/** Seeded GPS scatter of ±8 m as a 68% radius: σ is 5.3 m on each axis. */
export function createScatter() {
  const sampleOffsetM = randomNormal.source(randomLcg(0.5))(0, 5.3);
  return (position) =>
    getDestination(getDestination(position, sampleOffsetM(), 0), sampleOffsetM(), 90);
}
