import { getScaleBar } from "./scale-bar";
import { createLines } from "./shapes";
import { fitCamera, unprojectRect } from "./viewport";

const VIEWPORT = { width: 390, height: 780 };
const TARGET = { left: 60, top: 150, right: 330, bottom: 560 };
const ACROSS_ANTIMERIDIAN = [
  { lat: 52, lon: 179.9 },
  { lat: 52, lon: -179.9 },
];

test("a fitted camera puts the outermost positions on the target's edges", () => {
  const camera = fitCamera(
    [
      { lat: 44, lon: -91 },
      { lat: 44.1, lon: -91 },
    ],
    VIEWPORT,
    TARGET,
  );
  expect(unprojectRect(TARGET, camera, VIEWPORT)).toMatchObject({
    north: expect.closeTo(44.1, 6),
    south: expect.closeTo(44, 6),
  });
});

test("a camera is fitted across the antimeridian the short way", () => {
  const camera = fitCamera(ACROSS_ANTIMERIDIAN, VIEWPORT, TARGET);
  expect(unprojectRect(TARGET, camera, VIEWPORT)).toMatchObject({
    west: expect.closeTo(179.9, 6),
    east: expect.closeTo(-179.9, 6),
  });
});

test("a single position is fitted at a finite zoom", () => {
  expect(fitCamera([{ lat: 44, lon: -91 }], VIEWPORT, TARGET).zoom).toBe(17.5);
});

test("a line crosses the antimeridian instead of circling the world", () => {
  expect(createLines(ACROSS_ANTIMERIDIAN)[0].geometry.coordinates[1][0]).toBeCloseTo(180.1, 6);
});

test.each([
  [1, "metric", { label: "50 m", width: 50 }],
  [1, "imperial", { label: "100 yd", width: 91 }],
  [40, "imperial", { label: "2 mi", width: 80 }],
])("at %d m a point the %s scale bar is %j", (metersPerPoint, units, expected) => {
  expect(getScaleBar(metersPerPoint, 96, units)).toEqual(expected);
});
