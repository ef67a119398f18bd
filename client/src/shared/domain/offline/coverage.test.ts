import { findSavedMapTypes } from "./coverage";

const AREA = { north: 45, south: 44, east: -91, west: -92, status: "ready", mapType: "terrain" };
const INSIDE = { lat: 44.5, lon: -91.5 };

test("lists each saved map type once", () => {
  const areas = [AREA, AREA, { ...AREA, mapType: "satellite" }];
  expect(findSavedMapTypes(areas, INSIDE)).toEqual(["satellite", "terrain"]);
});

test.each([{ lat: 45.1 }, { lat: 43.9 }, { lon: -90.9 }, { lon: -92.1 }])(
  "finds nothing outside the area at %j",
  (coordinate) => {
    expect(findSavedMapTypes([AREA], { ...INSIDE, ...coordinate })).toEqual([]);
  },
);

test.each(["queued", "downloading", "partial", "failed"])("ignores a %s area", (status) => {
  expect(findSavedMapTypes([{ ...AREA, status }], INSIDE)).toEqual([]);
});

test.each([
  [179.5, ["terrain"]],
  [-179.5, ["terrain"]],
  [0, []],
])("at longitude %d, an area across the antimeridian gives %j", (lon, expectedMapTypes) => {
  const area = { ...AREA, west: 179, east: -179 };
  expect(findSavedMapTypes([area], { ...INSIDE, lon })).toEqual(expectedMapTypes);
});
