import type { FieldRecords } from "@/shared/interfaces/field-records";
import type { Trail } from "@/shared/interfaces/trail";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { getTrailPoints } from "../trails/trail-points";
import { KIND_LABELS, getWaypointTitle } from "../waypoints/kinds";
import { EXTENSION_NAMESPACE, EXTENSION_PREFIX, formatRecordElement } from "./gpx-extension";
import { EXPORT_SYMBOLS } from "./symbols";
import { formatElement, formatTextElement } from "./xml-writer";

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const GPX_NAMESPACE = "http://www.topografix.com/GPX/1/1";
const ROOT_ATTRIBUTES = {
  version: "1.1",
  creator: "Spoorlight",
  xmlns: GPX_NAMESPACE,
  [`xmlns:${EXTENSION_PREFIX}`]: EXTENSION_NAMESPACE,
  "xmlns:xsi": "http://www.w3.org/2001/XMLSchema-instance",
  "xsi:schemaLocation": `${GPX_NAMESPACE} ${GPX_NAMESPACE}/gpx.xsd`,
};

/** The GPX schema allows no exponent, and longitudes only in [-180, 180). */
function formatDegrees(degrees: number): string {
  return degrees.toFixed(9).replace(/^180\./, "-180.");
}

// The GPX schema fixes the order of child elements in each of the functions below.

function formatPoint(name: "wpt" | "trkpt", waypoint: Waypoint, extraLines: string[]): string[] {
  const { lat, lon, altitudeM, createdAt } = waypoint;
  return formatElement(name, { lat: formatDegrees(lat), lon: formatDegrees(lon) }, [
    ...(altitudeM === null ? [] : [formatTextElement("ele", altitudeM.toFixed(2))]),
    formatTextElement("time", createdAt),
    ...extraLines,
  ]);
}

function formatWaypoint(waypoint: Waypoint): string[] {
  return formatPoint("wpt", waypoint, [
    formatTextElement("name", getWaypointTitle(waypoint)),
    ...(waypoint.note === "" ? [] : [formatTextElement("desc", waypoint.note)]),
    formatTextElement("sym", EXPORT_SYMBOLS[waypoint.kind]),
    formatTextElement("type", KIND_LABELS[waypoint.kind]),
    ...formatElement("extensions", {}, [formatRecordElement("waypoint", waypoint)]),
  ]);
}

function formatTrail(trail: Trail, { waypoints, searchSegments }: FieldRecords): string[] {
  const segmentLines = searchSegments
    .filter(({ trailId }) => trailId === trail.id)
    .map((segment) => formatRecordElement("searchSegment", segment));
  const pointLines = getTrailPoints(waypoints, trail.id).flatMap((point) =>
    formatPoint("trkpt", point, []),
  );
  return formatElement("trk", {}, [
    formatTextElement("name", trail.name),
    ...formatElement("extensions", {}, [formatRecordElement("trail", trail), ...segmentLines]),
    ...formatElement("trkseg", {}, pointLines),
  ]);
}

/** Returns a GPX 1.1 document, to be saved as UTF-8. */
export function writeGpx(records: FieldRecords): string {
  const lines = formatElement("gpx", ROOT_ATTRIBUTES, [
    ...records.waypoints.flatMap(formatWaypoint),
    ...records.trails.flatMap((trail) => formatTrail(trail, records)),
  ]);
  return `${XML_DECLARATION}\n${lines.join("\n")}\n`;
}
