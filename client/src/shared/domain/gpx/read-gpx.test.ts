import {
  NOW,
  createGpx,
  createWpt,
  getNoticeTexts,
  importFile,
  importWaypoint,
} from "../../../../test/gpx/documents";

const importWpt = (content, rootAttributes) =>
  importWaypoint(createGpx(createWpt(content), rootAttributes));

describe("the kind of a GPX waypoint", () => {
  test.each([
    ["Tree Stand", "stand"],
    ["Blind", "stand"],
    ["tree_stand", "stand"],
    ["Truck", "vehicle"],
    ["Parking Area", "vehicle"],
    ["Blood Trail", "last_blood"],
    ["Animal Tracks", "last_sign"],
    ["Crossing", "game_crossing"],
  ])("with the symbol %s is %s", (symbol, expectedKind) => {
    expect(importWpt(`<sym>${symbol}</sym><type>user</type>`).kind).toBe(expectedKind);
  });

  test.each(['xmlns:onx="https://wwww.onxmaps.com/"', 'xmlns:onx="http://www.onxmaps.com"', ""])(
    "comes from the onX icon with the declaration %j",
    (declaration) => {
      expect(importWpt("<extensions><onx:icon>4x4</onx:icon></extensions>", declaration).kind).toBe(
        "vehicle",
      );
    },
  );

  test.each(["Water Crossing", "Flag, Blue", "constructor", ""])(
    "is unmapped for the symbol %j",
    (symbol) => {
      expect(importFile(createGpx(createWpt(`<sym>${symbol}</sym>`))).unmappedCount).toBe(1);
    },
  );
});

describe("the note of a GPX waypoint", () => {
  test.each([
    ["no text", "", ""],
    ["a repeated comment", "<name>Oak</name><cmt>Acorns</cmt><desc>Acorns</desc>", "Oak\nAcorns"],
    [
      "a separate comment",
      "<name>Oak</name><cmt>Steep</cmt><desc>Acorns</desc>",
      "Oak\nAcorns\nSteep",
    ],
    ["the name as its description", "<name>Oak</name><desc>Oak</desc>", "Oak"],
    ["the name as its comment", "<name>Oak</name><cmt>Oak</cmt><desc>Acorns</desc>", "Oak\nAcorns"],
    ["a description that extends the name", "<name>Oak</name><desc>Oaks</desc>", "Oak\nOaks"],
    ["markup in CDATA", "<desc><![CDATA[<b>8</b> & up]]></desc>", "<b>8</b> & up"],
    ["a control character", "<name>Oak\vflat</name>", "Oak flat"],
    [
      "a name in an extension",
      "<extensions><name>Other</name></extensions><name>Oak</name>",
      "Oak",
    ],
    [
      "an onX block",
      "<name>Oak</name><desc>name=Oak\nnotes=Buck\ncolor=gray\nid=1\ncolor=red\nicon=Rub</desc>",
      "Oak\nBuck\ncolor=gray",
    ],
    ["an onX block with empty notes", "<name>Oak</name><desc>name=Oak\nnotes=\nid=1</desc>", "Oak"],
    ["an onX block without notes", "<name>Oak</name><desc>name=Oak\nid=1\nicon=Rub</desc>", "Oak"],
    [
      "an onX block with an outdated name",
      "<name>Elm</name><desc>name=Oak\nnotes=Buck\nid=1</desc>",
      "Elm\nBuck",
    ],
  ])("is composed from %s", (_description, content, expectedNote) => {
    expect(importWpt(content).note).toBe(expectedNote);
  });
});

test.each([
  ["2026-11-07T06:30:00Z", "2026-11-07T06:30:00.000Z"],
  ["2026-11-07T06:30:00.250-06:00", "2026-11-07T12:30:00.250Z"],
  ["2026-11-07 06:30:00", "2026-11-07T06:30:00.000Z"],
  ["2026-11-07", "2026-11-07T00:00:00.000Z"],
  ["2026-02-30T06:30:00Z", NOW.toISOString()],
  ["0001-01-01T00:00:00Z", NOW.toISOString()],
  ["11/07/2026", NOW.toISOString()],
])("the time %s is imported as %s", (time, expected) => {
  expect(importWpt(`<time>${time}</time>`)).toMatchObject({
    createdAt: expected,
    updatedAt: expected,
  });
});

test.each([
  ["281.5", 281.5],
  ["0", 0],
  ["", null],
  ["1e25", null],
])("the elevation %j is imported as %j", (elevation, expected) => {
  expect(importWpt(`<ele>${elevation}</ele>`).altitudeM).toBe(expected);
});

describe("impossible coordinates", () => {
  test.each([
    'lat="90.1" lon="1"',
    'lat="1" lon="-180.1"',
    'lat="" lon=""',
    'lat="NaN" lon="1"',
    'lat="45,5" lon="1"',
    'lat="45.5N" lon="1"',
    'lon="1"',
  ])("%s are skipped and reported", (position) => {
    const plan = importFile(createGpx(createWpt("<name>Bad</name>", position) + createWpt("")));

    expect(plan.records.waypoints).toMatchObject([{ lat: 45.5 }]);
    expect(getNoticeTexts(plan)).toEqual([
      "1 waypoint is skipped for impossible or missing coordinates: “Bad”",
    ]);
  });

  test("are listed by at most three names", () => {
    const content = [..."ABCDE"].map((name) => createWpt(`<name>${name}</name>`, "")).join("");

    expect(getNoticeTexts(importFile(createGpx(content)))[0]).toContain("“A”, “B”, “C” and 2 more");
  });
});

test("GPX 1.0 is read", () => {
  const gpx = `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">${createWpt("<sym>Car</sym>")}</gpx>`;

  expect(importWaypoint(gpx)).toMatchObject({ kind: "vehicle", lat: 45.5, accuracyM: 0 });
});

test("tracks and routes from other apps are skipped and reported", () => {
  const route = '<rte><rtept lat="1" lon="2"><name>Turn</name></rtept></rte>';
  const track = '<trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk>';

  const plan = importFile(createGpx(route + route + track));

  expect(plan.records.waypoints).toEqual([]);
  expect(getNoticeTexts(plan)).toEqual([
    "1 track is skipped: only waypoints are imported",
    "2 routes are skipped: only waypoints are imported",
  ]);
});
