import { fromWorldPoint } from "../geo/mercator";
import { estimateArea } from "./area-estimate";

const ENGINE = { zoomBands: [], averageTileBytes: { standard: 1, satellite: 50, terrain: 10 } };

/** A request whose bounds cover exactly `columnCount` × `rowCount` tiles at zoom 16. */
function createRequest(columnCount, rowCount, minZoom = 16) {
  const getTileCenter = (column, row) =>
    fromWorldPoint({ x: 0.25 + (column + 0.5) / 2 ** 16, y: 0.25 + (row + 0.5) / 2 ** 16 });
  const { lat: north, lon: west } = getTileCenter(0, 0);
  const { lat: south, lon: east } = getTileCenter(columnCount - 1, rowCount - 1);
  return { north, south, east, west, minZoom, maxZoom: 16, mapType: "satellite" };
}

test("sizes an area by its map type", () => {
  expect(estimateArea(createRequest(4, 3), ENGINE)).toMatchObject({ tileCount: 12, bytes: 600 });
});

test("allows exactly 20,000 tiles", () => {
  expect(estimateArea(createRequest(200, 100), ENGINE).isWithinLimit).toBe(true);
});

test("refuses 20,001 tiles", () => {
  expect(estimateArea(createRequest(177, 113), ENGINE).isWithinLimit).toBe(false);
});

test("offers the highest zoom that fits", () => {
  expect(estimateArea(createRequest(200, 200, 10), ENGINE).highestFittingZoom).toBe(15);
});

test("offers no zoom whose band does not fit", () => {
  const engine = { ...ENGINE, zoomBands: [{ minZoom: 15, maxZoom: 16 }] };
  expect(estimateArea(createRequest(200, 200, 10), engine).highestFittingZoom).toBe(14);
});

test("offers no zoom when minZoom alone exceeds the limit", () => {
  expect(estimateArea(createRequest(400, 400, 15), ENGINE).highestFittingZoom).toBeNull();
});
