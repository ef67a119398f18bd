import {
  createGpx,
  createKml,
  createPlacemark,
  createWpt,
  importFile,
  importWaypoint,
} from "../../../../test/gpx/documents";
import {
  MAX_IMPORT_BYTES,
  WaypointFileError,
  assertImportSize,
  readWaypointFile,
} from "./read-waypoint-file";

const GPX = createGpx(createWpt("<name>Forêt</name><desc>Près\ndu pré</desc>"));
const KML = createKml(createPlacemark("<name>Oak</name>"));

const declareEncoding = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>\n${GPX}`;

describe("a readable file", () => {
  test.each([
    ["a byte-order mark", `\uFEFF${declareEncoding("UTF-8")}`],
    ["CRLF line ends", GPX.replaceAll("\n", "\r\n")],
    ["CR line ends", GPX.replaceAll("\n", "\r")],
    ["blank lines before the declaration", `\n\n${declareEncoding("UTF-8")}`],
    ["a comment before the root", `<!-- from <someone> -->${GPX}`],
    ["trailing NUL bytes", `${GPX}\0\0\0`],
    ["CDATA", GPX.replace("Forêt", "<![CDATA[Forêt]]>")],
    ["character references", GPX.replace("ê", "&#234;")],
    ["a namespace prefix", GPX.replace(/<(\/?)/g, "<$1g:").replace("xmlns", "xmlns:g")],

    ["UTF-8 text that is declared as UTF-16", declareEncoding("UTF-16")],
  ])("may have %s", (_description, content) => {
    expect(importWaypoint(content)).toMatchObject({
      lat: 45.5,
      lon: -93.25,
      note: "Forêt\nPrès\ndu pré",
    });
  });
});

describe("an unreadable file", () => {
  test.each([
    ["no bytes", "", "empty"],
    ["only whitespace", "\uFEFF \n", "empty"],
    ["a KMZ archive", "PK\x03\x04\x14\0doc.kml", "KMZ"],
    ["CSV", "name,lat,lon\nOak,45,-93", "not a GPX or KML"],
    ["a JPEG image", [0xff, 0xd8, 0xff, 0xe0], "not a GPX or KML"],
    ["a web page", "<!doctype html><html><body>Sign in<br></body></html>", "not a GPX or KML"],
    ["other XML", '<?xml version="1.0"?><TrainingCenterDatabase/>', "not a GPX or KML"],
    ["a mismatched tag", createGpx(createWpt("<name>Oak</desc>")), "damaged near line 2"],
    ["excessive nesting", createKml("<Folder>".repeat(200) + "</Folder>".repeat(200)), "damaged"],
    ["a DTD entity", `<!DOCTYPE gpx [<!ENTITY a "b">]>${createGpx(createWpt("&a;"))}`, "damaged"],
    ["Latin-1 accents", Buffer.from(declareEncoding("ISO-8859-1"), "latin1"), "UTF-8"],
    ["UTF-16 text", Buffer.from(`\uFEFF${GPX}`, "utf16le"), "UTF-8"],
    ["no waypoints", createGpx(""), "no waypoints"],
    ["an empty root", "<gpx/>", "no waypoints"],
  ])("that contains %s gets a message naming the cause", (_description, content, expectedText) => {
    expect(() => importFile(content)).toThrow(WaypointFileError);
    expect(() => importFile(content)).toThrow(expectedText);
  });

  test.each([
    ["GPX", declareEncoding("UTF-8")],
    ["KML", KML],
  ])("in %s is reported as incomplete wherever it is truncated", (_format, text) => {
    const bytes = Buffer.from(text);

    for (let length = 1; length < bytes.length; length++) {
      expect(() => importFile(bytes.subarray(0, length))).toThrow("incomplete");
    }
  });
});

describe("the size limit", () => {
  test("accepts exactly 20 MB", () => {
    expect(() => assertImportSize(20 * 1024 * 1024)).not.toThrow();
  });

  test("rejects one more byte", () => {
    expect(() => readWaypointFile(new Uint8Array(MAX_IMPORT_BYTES + 1))).toThrow("over 20 MB");
  });
});
