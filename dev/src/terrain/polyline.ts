import { LANDSCAPE_SIZE_M, type Point } from "./grid";

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

function unwrapCoordinate(coordinateM: number, referenceM: number): number {
  return coordinateM - LANDSCAPE_SIZE_M * Math.round((coordinateM - referenceM) / LANDSCAPE_SIZE_M);
}

/** The repetition of `point` that lies nearest to `reference`. */
export function unwrapPoint(point: Point, reference: Point): Point {
  return [unwrapCoordinate(point[0], reference[0]), unwrapCoordinate(point[1], reference[1])];
}

export function getWrappedDistanceM(start: Point, end: Point): number {
  const [x, y] = unwrapPoint(end, start);
  return Math.hypot(x - start[0], y - start[1]);
}

/** Removes the jumps that `points` make where they cross an edge of the landscape. */
export function unwrapPolyline(points: Point[]): Point[] {
  const unwrapped: Point[] = [];
  for (const point of points) unwrapped.push(unwrapPoint(point, unwrapped.at(-1) ?? point));
  return unwrapped;
}

/** Chaikin's corner cutting. Both endpoints stay where they are. */
export function smoothPolyline(points: Point[], passCount: number): Point[] {
  if (passCount === 0) return points;
  const innerPoints = points
    .slice(1)
    .flatMap((end, index) =>
      [0.25, 0.75].map((fraction) => interpolatePoint(points[index]!, end, fraction)),
    );
  return smoothPolyline([points[0]!, ...innerPoints, points.at(-1)!], passCount - 1);
}

export function findNearestVertex(points: Point[], target: Point): Point {
  const distancesM = points.map((point) => getWrappedDistanceM(point, target));
  return points[distancesM.indexOf(Math.min(...distancesM))]!;
}
