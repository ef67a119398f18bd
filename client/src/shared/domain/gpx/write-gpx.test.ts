import fc from "fast-check";
import { fieldRecordsArbitrary } from "../../../../test/gpx/arbitraries";
import { importFile, importWaypoint } from "../../../../test/gpx/documents";
import { NO_RECORDS, RECORDS, createWaypoint } from "../../../../test/gpx/records";
import { writeGpx } from "./write-gpx";

function sortSegments(records) {
  const searchSegments = records.searchSegments.toSorted((left, right) =>
    left.id.localeCompare(right.id),
  );
  return { ...records, searchSegments };
}

function writeWaypoint(overrides) {
  return writeGpx({ ...NO_RECORDS, waypoints: [createWaypoint("id", overrides)] });
}

describe("importing an export", () => {
  test("restores every field of every record", () => {
    fc.assert(
      fc.property(fieldRecordsArbitrary, (records) => {
        const plan = importFile(writeGpx(records));

        expect(sortSegments(plan.records)).toEqual(sortSegments(records));
        expect(plan.notices).toEqual([]);
      }),
    );
  });

  test("adds nothing to the records that it was written from", () => {
    fc.assert(
      fc.property(fieldRecordsArbitrary, (existing) => {
        expect(importFile(writeGpx(existing), { existing }).records).toEqual(NO_RECORDS);
      }),
    );
  });

  test.each(["name=a\nnotes=b\nid=c", "  indented\r\n", "\0\nsecond line", "a\rb", " ", "Stand"])(
    "restores the note %j",
    (note) => {
      expect(importWaypoint(writeWaypoint({ note })).note).toBe(note);
    },
  );
});

describe("writeGpx", () => {
  test("writes a trail as a track in time order", () => {
    const latitudes = [...writeGpx(RECORDS).matchAll(/<trkpt lat="(.*?)"/g)].map(([, lat]) =>
      Number(lat),
    );

    expect(latitudes).toEqual([45.124, 45.125]);
  });

  test("writes small coordinates without an exponent", () => {
    expect(writeWaypoint({ lat: 1e-7 })).toContain('lat="0.000000100"');
  });

  test("writes longitude 180 as -180", () => {
    expect(writeWaypoint({ lon: 180 })).toContain('lon="-180.000000000"');
  });

  test("names a waypoint without a note after its kind", () => {
    expect(writeWaypoint({ kind: "first_blood" })).toContain("<name>First blood</name>");
  });
});
