import fc from "fast-check";
import { countTiles, expandToZoomBands } from "./tile-count";

/** Tests every column and row of the world against `bounds`, by the degrees of its edges. */
function countTilesByBruteForce({ north, south, east, west }, zoom) {
  const { atan, exp, PI } = Math;
  const tilesPerAxis = 2 ** zoom;
  const getWestEdge = (column) => (column / tilesPerAxis) * 360 - 180;
  const getNorthEdge = (row) => (atan(exp(PI * (1 - (2 * row) / tilesPerAxis))) * 360) / PI - 90;

  let columnCount = 0;
  let rowCount = 0;
  for (let index = 0; index < tilesPerAxis; index++) {
    const endsAfterWest = getWestEdge(index + 1) > west;
    const startsBeforeEast = getWestEdge(index) <= east;
    const overlaps =
      west <= east ? endsAfterWest && startsBeforeEast : endsAfterWest || startsBeforeEast;
    if (overlaps) columnCount += 1;
    if (getNorthEdge(index) >= south && getNorthEdge(index + 1) < north) rowCount += 1;
  }
  return columnCount * rowCount;
}

// The third of a step keeps a coordinate off tile edges, where the two formulas may round differently.
const createDegreesPairArbitrary = (limit) =>
  fc
    .uniqueArray(fc.integer({ min: -limit * 1e5, max: limit * 1e5 - 1 }), {
      minLength: 2,
      maxLength: 2,
    })
    .map((steps) =>
      steps.sort((first, second) => first - second).map((step) => (step + 1 / 3) / 1e5),
    );

describe("countTiles", () => {
  test.each([
    ["that do not cross the antimeridian", ([west, east]) => ({ west, east })],
    ["that cross the antimeridian", ([east, west]) => ({ west, east })],
  ])("matches brute force for bounds %s", (_, toLongitudeBounds) => {
    fc.assert(
      fc.property(
        createDegreesPairArbitrary(85),
        createDegreesPairArbitrary(180),
        fc.integer({ min: 0, max: 15 }),
        ([south, north], longitudes, minZoom) => {
          const bounds = { north, south, ...toLongitudeBounds(longitudes) };
          const maxZoom = minZoom + 1;
          expect(countTiles(bounds, { minZoom, maxZoom })).toBe(
            countTilesByBruteForce(bounds, minZoom) + countTilesByBruteForce(bounds, maxZoom),
          );
        },
      ),
    );
  });

  test("counts each tile of the world once, from pole to pole", () => {
    const world = { north: 90, south: -90, east: 180, west: -180 };
    expect(countTiles(world, { minZoom: 16, maxZoom: 16 })).toBe(4 ** 16);
  });
});

describe("expandToZoomBands", () => {
  const bands = [{ minZoom: 11, maxZoom: 14 }];

  test("widens an end that lies in a band", () => {
    expect(expandToZoomBands({ minZoom: 12, maxZoom: 13 }, bands)).toEqual(bands[0]);
  });

  test("keeps an end that lies in no band", () => {
    const range = { minZoom: 10, maxZoom: 16 };
    expect(expandToZoomBands(range, bands)).toEqual(range);
  });
});
