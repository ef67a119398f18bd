import { convertHtmlToText } from "./html-text";
import type { ImportIssueType } from "./import-notices";
import { parsePoint, type PointFields } from "./parse-point";
import type { WaypointFile } from "./waypoint-file";
import { findDescendants, getText, type XmlElement } from "./xml-element";

type CoordinateFields = Pick<PointFields, "lat" | "lon" | "altitude">;

const SKIPPED_ELEMENTS: Record<string, ImportIssueType> = {
  LineString: "line",
  LinearRing: "area",
  Polygon: "area",
  Track: "track",
  MultiTrack: "track",
  Model: "layer",
  GroundOverlay: "layer",
  PhotoOverlay: "layer",
  NetworkLink: "layer",
};
const SKIPPED_NAMES = Object.keys(SKIPPED_ELEMENTS);

const NOTE_FIELD_NAMES = ["notes", "note", "description", "desc", "comment", "cmt"];
const SYMBOL_FIELD_NAMES = ["icon", "type", "sym", "symbol"];

/** ExtendedData values: onX writes Data elements, and Avenza writes SimpleData elements. */
function getDataValues(placemark: XmlElement, fieldNames: string[]): string[] {
  return findDescendants(placemark, "Data", "SimpleData")
    .filter(({ attributes }) => fieldNames.includes(attributes.name?.toLowerCase() ?? ""))
    .map((field) => (field.name === "Data" ? getText(field, "value") : getText(field)));
}

function getPlacemarkFields(placemark: XmlElement): Omit<PointFields, keyof CoordinateFields> {
  return {
    time: getText(placemark, "TimeStamp", "when"),
    name: getText(placemark, "name"),
    descriptions: [
      convertHtmlToText(getText(placemark, "description")),
      ...getDataValues(placemark, NOTE_FIELD_NAMES),
    ],
    symbols: getDataValues(placemark, SYMBOL_FIELD_NAMES),
  };
}

function getCoordinateFields(point: XmlElement): CoordinateFields {
  const values = getText(point, "coordinates").split(",");
  // More than three values means decimal commas or several positions, which are both invalid.
  const [lon = "", lat = "", altitude = ""] = values.length <= 3 ? values : [];
  // Writers use an altitude of 0 for a point on the ground, whatever its elevation.
  return { lat, lon, altitude: Number(altitude) === 0 ? "" : altitude };
}

function addPlacemark(file: WaypointFile, placemark: XmlElement): void {
  const fields = getPlacemarkFields(placemark);
  const points = findDescendants(placemark, "Point");
  const hasGeometry = points.length > 0 || findDescendants(placemark, ...SKIPPED_NAMES).length > 0;
  if (!hasGeometry) file.issues.push({ type: "invalid_position", name: fields.name });

  for (const point of points) {
    const waypoint = parsePoint({ ...fields, ...getCoordinateFields(point) });
    if (waypoint) file.waypoints.push(waypoint);
    else file.issues.push({ type: "invalid_position", name: fields.name });
  }
}

export function readKml(root: XmlElement): WaypointFile {
  const issues = findDescendants(root, ...SKIPPED_NAMES).map(({ name }) => ({
    type: SKIPPED_ELEMENTS[name] as ImportIssueType,
  }));
  const file: WaypointFile = { waypoints: [], trails: [], searchSegments: [], issues };
  for (const placemark of findDescendants(root, "Placemark")) addPlacemark(file, placemark);
  return file;
}
