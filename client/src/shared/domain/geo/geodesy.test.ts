import fc from "fast-check";
import { getCompassPoint, getShortestTurnDeg } from "./angles";
import {
  getBearingDeg,
  getDestination,
  getDistanceM,
  getPathLengthM,
  sortByDistance,
} from "./geodesy";

const RADIANS_PER_DEGREE = Math.PI / 180;

function computeHaversineM(from, to) {
  const halfChord =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * 6_371_000 * Math.asin(Math.min(1, Math.sqrt(halfChord)));
}

function computeBearingDeg(from, to) {
  const [lat1, lat2, lonDelta] = [from.lat, to.lat, to.lon - from.lon].map(
    (degrees) => degrees * RADIANS_PER_DEGREE,
  );
  const radians = Math.atan2(
    Math.sin(lonDelta) * Math.cos(lat2),
    Math.cos(lat1) * Math.sin(lat2) - Math.sin(lat1) * Math.cos(lat2) * Math.cos(lonDelta),
  );
  return radians / RADIANS_PER_DEGREE;
}

const createDegrees = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((microdegrees) => microdegrees / 1e6);

describe.each([
  ["anywhere", fc.record({ lat: createDegrees(-89, 89), lon: createDegrees(-180, 180) })],
  [
    "across the antimeridian",
    fc.record({
      lat: createDegrees(50, 54),
      lon: fc.oneof(createDegrees(179, 180), createDegrees(-180, -179)),
    }),
  ],
  ["near the north pole", fc.record({ lat: createDegrees(89, 90), lon: createDegrees(-180, 180) })],
  [
    "near the south pole",
    fc.record({ lat: createDegrees(-90, -89), lon: createDegrees(-180, 180) }),
  ],
])("%s", (_region, position) => {
  test("distance equals haversine with R = 6,371,000 m", () => {
    fc.assert(
      fc.property(position, position, (from, to) => {
        expect(getDistanceM(from, to)).toBeCloseTo(computeHaversineM(from, to), 1);
      }),
    );
  });

  test("bearing equals the forward azimuth, normalised to [0, 360)", () => {
    fc.assert(
      fc.property(position, position, (from, to) => {
        fc.pre(computeHaversineM(from, to) > 1);
        const bearingDeg = getBearingDeg(from, to);
        expect(bearingDeg >= 0 && bearingDeg < 360).toBe(true);
        expect(getShortestTurnDeg(bearingDeg, computeBearingDeg(from, to))).toBeCloseTo(0, 4);
      }),
    );
  });

  test("sorting by distance keeps every position, nearest first", () => {
    fc.assert(
      fc.property(position, fc.array(position), (origin, positions) => {
        const measureAll = (items) => items.map((item) => getDistanceM(origin, item));
        const expectedM = measureAll(positions).sort((left, right) => left - right);
        expect(measureAll(sortByDistance(positions, origin))).toEqual(
          expectedM.map((distanceM) => expect.closeTo(distanceM, 1)),
        );
      }),
    );
  });

  test("path length is the sum of its legs", () => {
    fc.assert(
      fc.property(position, position, position, (first, second, third) => {
        const expectedM = computeHaversineM(first, second) + computeHaversineM(second, third);
        expect(getPathLengthM([first, second, third])).toBeCloseTo(expectedM, 1);
      }),
    );
  });
});

test.each([[[]], [[{ lat: 45, lon: -93 }]]])("a path of %j has no length", (path) => {
  expect(getPathLengthM(path)).toBe(0);
});

test("a destination across the antimeridian has a valid longitude", () => {
  expect(getDestination({ lat: 0, lon: 179.9995 }, 111.195, 90).lon).toBeCloseTo(-179.9995, 6);
});

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [725, 10, 5],
])("the shortest turn from %d° to %d° is %d°", (fromDeg, toDeg, expectedDeg) => {
  expect(getShortestTurnDeg(fromDeg, toDeg)).toBe(expectedDeg);
});

test.each([
  [0, "N"],
  [22.4, "N"],
  [22.5, "NE"],
  [318, "NW"],
  [359, "N"],
])("%d° is %s", (bearingDeg, expectedPoint) => {
  expect(getCompassPoint(bearingDeg)).toBe(expectedPoint);
});
