import { toWorldPoint } from "@/shared/domain/geo/mercator";
import { LANDSCAPE_SIZE_M, LANDSCAPE_ZOOM } from "./grid";
import { createLandscape, LANDSCAPE_SEED } from "./landscape";
import { getWrappedDistanceM } from "./polyline";
import { resampleGrid } from "./resample";

const landscape = createLandscape(LANDSCAPE_SEED);

function sampleAround(grid, [x, y], radiusM, resolution = 9) {
  const extent = { leftM: x - radiusM, topM: y - radiusM, sizeM: 2 * radiusM };
  return [...resampleGrid(grid, extent, resolution)];
}

const sampleAt = (grid, point) => sampleAround(grid, point, 1, 1)[0];

test("every creek lies lower than most of the ground around it", () => {
  expect(landscape.lines.creeks.length).toBeGreaterThan(10);
  for (const creek of landscape.lines.creeks) {
    const midpoint = creek[Math.floor(creek.length / 2)];
    const creekElevationM = sampleAt(landscape.elevation, midpoint);
    const elevationsM = sampleAround(landscape.elevation, midpoint, 300);
    const higherCount = elevationsM.filter((elevationM) => elevationM > creekElevationM).length;
    expect(higherCount / elevationsM.length).toBeGreaterThan(0.5);
  }
});

describe("the site of the sample hunt", () => {
  const { x, y } = toWorldPoint({ lat: 44.1205, lon: -91.451 });
  const site = [x, y].map((value) => ((value * 2 ** LANDSCAPE_ZOOM) % 1) * LANDSCAPE_SIZE_M);

  test("is a wooded slope", () => {
    const elevationsM = sampleAround(landscape.elevation, site, 50);
    expect(sampleAt(landscape.woods, site)).toBeGreaterThan(0);
    expect(Math.max(...elevationsM) - Math.min(...elevationsM)).toBeGreaterThan(15);
  });

  test.each(["creeks", "roads"])("has one of the %s within 400 m", (lineKind) => {
    const points = landscape.lines[lineKind].flat();
    expect(points.some((point) => getWrappedDistanceM(point, site) < 400)).toBe(true);
  });

  test("has a field within 400 m", () => {
    expect(Math.min(...sampleAround(landscape.woods, site, 280))).toBeLessThan(-0.5);
  });
});
