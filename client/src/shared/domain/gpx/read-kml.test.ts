import {
  createKml,
  createPlacemark,
  getNoticeTexts,
  importFile,
  importWaypoint,
} from "../../../../test/gpx/documents";

const importPlacemark = (content, coordinates) =>
  importWaypoint(createKml(createPlacemark(content, coordinates)));

describe("a KML placemark", () => {
  test.each([
    ["-93.25,45.5", null],
    ["-93.25,45.5,0", null],
    ["\n\t-93.25, 45.5, 280 \n", 280],
  ])("with the coordinates %j has the altitude %j", (coordinates, altitudeM) => {
    expect(importPlacemark("", coordinates)).toMatchObject({ lat: 45.5, lon: -93.25, altitudeM });
  });

  test.each(["", "-93.25", "45.5,-93.25", "12,25,45,5", "1,2 3,4"])(
    "with the coordinates %j is skipped and reported",
    (coordinates) => {
      expect(importFile(createKml(createPlacemark("", coordinates)))).toMatchObject({
        records: { waypoints: [] },
        notices: [{ text: "1 waypoint is skipped for impossible or missing coordinates" }],
      });
    },
  );

  test("is found in nested folders", () => {
    const kml = createKml(
      `<Folder><name>Farm</name><Folder>${createPlacemark("<name>Oak</name>")}</Folder></Folder>`,
    );

    expect(importWaypoint(kml).note).toBe("Oak");
  });

  test("gives a waypoint for each point of a MultiGeometry", () => {
    const points =
      "<Point><coordinates>1,2</coordinates></Point><Point><coordinates>3,4</coordinates></Point>";

    const { records } = importFile(
      createKml(`<Placemark><MultiGeometry>${points}</MultiGeometry></Placemark>`),
    );

    expect(records.waypoints).toMatchObject([{ lat: 2 }, { lat: 4 }]);
  });

  test("takes its time from TimeStamp", () => {
    const { createdAt } = importPlacemark(
      "<TimeStamp><when>2026-11-07T06:30:00-06:00</when></TimeStamp>",
    );

    expect(createdAt).toBe("2026-11-07T12:30:00.000Z");
  });

  test.each([
    ["onX notes", '<Data name="notes"><value>Acorns</value></Data>', { note: "Oak\nAcorns" }],
    [
      "an onX icon",
      '<Data name="icon"><value>Truck</value></Data>',
      { kind: "vehicle", note: "Oak" },
    ],
    [
      "an Avenza description",
      '<SchemaData><SimpleData name="Description">Acorns</SimpleData></SchemaData>',
      { note: "Oak\nAcorns" },
    ],
  ])("takes %s from ExtendedData", (_description, data, expected) => {
    expect(importPlacemark(`<name>Oak</name><ExtendedData>${data}</ExtendedData>`)).toMatchObject(
      expected,
    );
  });

  test.each([
    ["<div>Big <b>rub</b></div><div>Caf&eacute;&nbsp;side</div>", "Big rub\nCafé side"],
    ["One<br>Two<img src='a.jpg'>", "One\nTwo"],
    ["<style>td { color: red }</style><table><tr><td>Wind</td><td>NW</td></tr></table>", "Wind NW"],
    ["Use the <north> gate\nrange < 40", "Use the <north> gate\nrange < 40"],
  ])("converts the description %j to text", (description, expectedNote) => {
    expect(importPlacemark(`<description><![CDATA[${description}]]></description>`).note).toBe(
      expectedNote,
    );
  });

  test("keeps the text of unescaped markup in a description", () => {
    expect(importPlacemark("<description>Big <b>old</b> rub</description>").note).toBe(
      "Big old rub",
    );
  });
});

test.each([
  ["<Placemark><LineString/></Placemark>", "1 line is skipped"],
  ["<Placemark><Polygon><LinearRing/></Polygon></Placemark>", "1 area is skipped"],
  ["<Placemark><gx:Track><gx:coord>1 2 3</gx:coord></gx:Track></Placemark>", "1 track is skipped"],
  ["<NetworkLink/>", "1 map layer is skipped"],
  ["<Placemark/>", "1 waypoint is skipped"],
])("%s is reported", (content, expectedText) => {
  expect(getNoticeTexts(importFile(createKml(content)))).toEqual([
    expect.stringContaining(expectedText),
  ]);
});
