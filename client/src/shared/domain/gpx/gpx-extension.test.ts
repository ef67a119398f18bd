import { getNoticeTexts, importFile } from "../../../../test/gpx/documents";
import { RECORDS } from "../../../../test/gpx/records";
import { EXTENSION_NAMESPACE } from "./gpx-extension";
import { writeGpx } from "./write-gpx";

const [STAND] = RECORDS.waypoints;

function importEditedExport(original, replacement) {
  return importFile(writeGpx(RECORDS).replaceAll(original, replacement));
}

describe("an invalid extension value", () => {
  test.each([
    ['"kind":"stand"', '"kind":"castle"'],
    ['"id":"stand"', '"id":""'],
    ['"lat":45.123456', '"lat":91'],
    ['["N","NW"]', '["UP"]'],
    ['{"id":"stand"', '{"id"'],
  ])("in a waypoint (%s → %s) leaves its standard fields", (original, replacement) => {
    const plan = importEditedExport(original, replacement);

    expect(plan.records.waypoints[0]).toMatchObject({
      kind: "stand",
      lat: STAND.lat,
      note: STAND.note,
      goodWinds: [],
    });
    expect(getNoticeTexts(plan)).toEqual([
      "1 damaged waypoint is imported without trail, winds or accuracy: “Oak flat”",
    ]);
  });

  test.each([
    ["#FF4D4F", "red"],
    ['"minutes":240', '"minutes":1e99'],
    ['"flightBearingDeg":40', '"flightBearingDeg":400'],
    ['"shotAt":"2026-11', '"shotAt":"2026-13'],
  ])("in a trail (%s → %s) skips the trail and keeps its points", (original, replacement) => {
    expect(importEditedExport(original, replacement)).toMatchObject({
      records: { trails: [], searchSegments: [], waypoints: Array(3).fill({ trailId: null }) },
      notices: [{ text: "1 damaged trail is skipped; the waypoints are kept" }],
    });
  });

  test.each([
    ['"lat":45.1241', '"lat":null'],
    ['"id":"segment","trailId":"trail"', '"id":"segment","trailId":"other"'],
  ])("in a search segment (%s → %s) skips only that segment", (original, replacement) => {
    const plan = importEditedExport(original, replacement);

    expect(plan.records).toEqual({ ...RECORDS, searchSegments: [] });
    expect(getNoticeTexts(plan)).toEqual(["1 damaged search path is skipped"]);
  });
});

describe("an export that another app has edited", () => {
  test("has the moved position", () => {
    const { records } = importEditedExport('lat="45.123456000"', 'lat="45.2"');

    expect(records.waypoints[0]).toEqual({ ...STAND, lat: 45.2, accuracyM: 0 });
  });

  test("keeps the exact position when it was only rounded", () => {
    expect(importEditedExport('lat="45.123456000"', 'lat="45.12346"').records).toEqual(RECORDS);
  });

  test("has the edited text", () => {
    const { records } = importEditedExport("east</desc>", "west</desc>");

    expect(records.waypoints[0]).toEqual({ ...STAND, note: "Oak flat\nWalk in from the west" });
  });

  test("may use another prefix for the namespace", () => {
    expect(importEditedExport(/(?<!urn:)spoorlight/g, "ns2").records).toEqual(RECORDS);
  });
});

test("elements with the same names in another namespace are ignored", () => {
  expect(importEditedExport(EXTENSION_NAMESPACE, "urn:other").records.trails).toEqual([]);
});
