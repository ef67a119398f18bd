import {
  createGpx,
  createKml,
  createPlacemark,
  createWpt,
  getNoticeTexts,
  importFile,
  importWaypoint,
} from "../../../../test/gpx/documents";
import { NO_RECORDS, RECORDS, createTrail, createWaypoint } from "../../../../test/gpx/records";
import { writeGpx } from "./write-gpx";

const OAK = createWpt("<name>Oak</name>");

function importRecords(records, existing = {}) {
  return importFile(writeGpx({ ...NO_RECORDS, ...records }), {
    existing: { ...NO_RECORDS, ...existing },
  });
}

describe("importing after an earlier import", () => {
  const existing = importFile(createGpx(OAK)).records;

  test.each([
    ["the same file", createGpx(OAK)],
    [
      "a later export with a new time",
      createGpx(createWpt("<time>2027-01-01T00:00:00Z</time><name>Oak</name>")),
    ],
    ["the same waypoint as KML", createKml(createPlacemark("<name>Oak</name>"))],
  ])("adds nothing from %s", (_description, content) => {
    expect(importFile(content, { existing, fallbackKind: "vehicle", now: new Date(0) })).toEqual({
      records: NO_RECORDS,
      relinkedWaypoints: [],
      unmappedCount: 0,
      notices: [{ kind: "skipped", text: "1 waypoint is already on this phone" }],
    });
  });

  test("adds nothing when the stored waypoint has been edited", () => {
    const waypoints = [{ ...existing.waypoints[0], note: "Renamed", kind: "stand" }];

    expect(importFile(createGpx(OAK), { existing: { ...existing, waypoints } }).records).toEqual(
      NO_RECORDS,
    );
  });

  test.each([
    ["name", createWpt("<name>Elm</name>")],
    ["position", createWpt("<name>Oak</name>", 'lat="45.50001" lon="-93.25"')],
  ])("adds a waypoint that differs only in its %s", (_field, wpt) => {
    expect(importFile(createGpx(OAK + wpt), { existing }).records.waypoints).toHaveLength(1);
  });
});

describe("identical waypoints in one file", () => {
  test("get different ids", () => {
    const { waypoints } = importFile(createGpx(OAK + OAK)).records;

    expect(new Set(waypoints.map(({ id }) => id)).size).toBe(2);
  });

  test("are not added by a second import", () => {
    const existing = importFile(createGpx(OAK + OAK)).records;

    expect(importFile(createGpx(OAK + OAK), { existing }).records).toEqual(NO_RECORDS);
  });
});

test("only waypoints without a known symbol take the fallback kind", () => {
  const plan = importFile(createGpx(OAK + createWpt("<sym>Truck</sym>")), {
    fallbackKind: "game_crossing",
  });

  expect(plan.records.waypoints).toMatchObject([{ kind: "game_crossing" }, { kind: "vehicle" }]);
  expect(plan.unmappedCount).toBe(1);
});

describe("long text", () => {
  const createNamedWpt = (name) => createWpt(`<name>${name}</name>`);

  test("in notes is truncated and reported once", () => {
    const plan = importFile(
      createGpx([200, 201, 900].map((length) => createNamedWpt("a".repeat(length))).join("")),
    );

    expect(plan.records.waypoints.map(({ note }) => note.length)).toEqual([200, 200, 200]);
    expect(plan.notices).toEqual([
      { kind: "shortened", text: "2 notes are cut to 200 characters" },
    ]);
  });

  test("is not truncated inside a surrogate pair", () => {
    expect(importWaypoint(createGpx(createNamedWpt(`${"a".repeat(199)}🦌`))).note).toBe(
      "a".repeat(199),
    );
  });

  test("in a trail name is truncated and reported", () => {
    const plan = importRecords({ trails: [{ ...createTrail("trail"), name: "a".repeat(41) }] });

    expect(plan.records.trails[0].name).toBe("a".repeat(40));
    expect(getNoticeTexts(plan)).toEqual(["1 trail name is cut to 40 characters"]);
  });
});

describe("importing an export", () => {
  test("restores a deleted point to its existing trail", () => {
    const { records } = importRecords(RECORDS, {
      ...RECORDS,
      waypoints: RECORDS.waypoints.slice(0, 2),
    });

    expect(records).toEqual({ ...NO_RECORDS, waypoints: [RECORDS.waypoints[2]] });
  });

  test.each([
    ["an unknown trail", { kind: "last_blood", trailId: "unknown" }],
    ["a trail from a stand", { kind: "stand", trailId: "trail" }],
  ])("removes a reference to %s", (_description, overrides) => {
    const { records } = importRecords({
      trails: RECORDS.trails,
      waypoints: [createWaypoint("id", overrides)],
    });

    expect(records.waypoints[0].trailId).toBeNull();
  });

  test("keeps both waypoints that share an id", () => {
    const { records } = importRecords({
      waypoints: [createWaypoint("id"), createWaypoint("id", { lat: 1 })],
    });

    expect(new Set(records.waypoints.map(({ id }) => id)).size).toBe(2);
  });

  test("pauses its running recovery when another is running", () => {
    const plan = importRecords(
      { trails: [createTrail("new", "tracking")] },
      { trails: [createTrail("stored", "tracking")] },
    );

    expect(plan.records.trails).toEqual([createTrail("new", "paused")]);
    expect(getNoticeTexts(plan)).toEqual([
      "1 trail is paused: only one recovery can run at a time",
    ]);
  });

  test("adds nothing when another app has removed the extensions", () => {
    const gpx = writeGpx(RECORDS).replace(/<extensions>[\s\S]*?<\/extensions>/g, "");

    expect(importFile(gpx, { existing: RECORDS }).records).toEqual(NO_RECORDS);
  });
});
