import type { Waypoint } from "@/shared/interfaces/waypoint";
import { getDistanceM } from "../geo/geodesy";
import { findRecordElements, getNoteWithoutExtension, parseRecordElement } from "./gpx-extension";
import { parsePoint, type PointFields } from "./parse-point";
import { searchSegmentSchema, trailSchema, waypointSchema } from "./record.schemas";
import type { FileWaypoint, WaypointFile } from "./waypoint-file";
import { findChildren, getText, type XmlElement } from "./xml-element";

/** onX on the web writes <desc> as name=, notes=, id=, color= and icon= lines. */
const ONX_DESCRIPTION_PATTERN = /^name=.*\n(?:notes=([\s\S]*)\n)?id=([\s\S]*)/;
const ONX_ICON_PATTERN = /^icon=(.*)/m;
/** Larger than the error of an app that rounds coordinates to five decimal places. */
const MIN_MOVE_DISTANCE_M = 1;

function getPointFields(element: XmlElement): PointFields {
  const description = getText(element, "desc");
  // In our own export, <desc> is the user's note even when it looks like an onX block.
  const isOwnExport = findRecordElements(element, "waypoint").length > 0;
  const onxMatch = isOwnExport ? null : ONX_DESCRIPTION_PATTERN.exec(description);
  const [, onxNotes = "", onxProperties = ""] = onxMatch ?? [];
  return {
    lat: element.attributes.lat ?? "",
    lon: element.attributes.lon ?? "",
    altitude: getText(element, "ele"),
    time: getText(element, "time"),
    name: getText(element, "name"),
    descriptions: [onxMatch ? onxNotes : description, getText(element, "cmt")],
    symbols: [
      getText(element, "extensions", "icon"),
      ONX_ICON_PATTERN.exec(onxProperties)?.[1] ?? "",
      getText(element, "type"),
      getText(element, "sym"),
    ],
  };
}

/** Another app may move or rename a waypoint and copy its extension unchanged. */
function applyExternalEdits(record: Waypoint, point: FileWaypoint): Waypoint {
  const { lat, lon, accuracyM, altitudeM } =
    getDistanceM(record, point) < MIN_MOVE_DISTANCE_M ? record : point;
  const note = point.note === getNoteWithoutExtension(record) ? record.note : point.note;
  return { ...record, lat, lon, accuracyM, altitudeM, note };
}

function addWaypoint(file: WaypointFile, element: XmlElement): void {
  const fields = getPointFields(element);
  const point = parsePoint(fields);
  if (!point) {
    file.issues.push({ type: "invalid_position", name: fields.name });
    return;
  }
  const [recordElement] = findRecordElements(element, "waypoint");
  const record = recordElement && parseRecordElement(recordElement, waypointSchema);
  if (recordElement && !record) file.issues.push({ type: "invalid_extension", name: fields.name });
  file.waypoints.push(record ? applyExternalEdits(record, point) : point);
}

function addTrack(file: WaypointFile, element: XmlElement): void {
  const [trailElement] = findRecordElements(element, "trail");
  if (!trailElement) {
    file.issues.push({ type: "track" });
    return;
  }
  const trail = parseRecordElement(trailElement, trailSchema);
  if (!trail) {
    file.issues.push({ type: "invalid_trail" });
    return;
  }
  file.trails.push(trail);
  for (const segmentElement of findRecordElements(element, "searchSegment")) {
    const segment = parseRecordElement(segmentElement, searchSegmentSchema);
    if (segment?.trailId === trail.id) file.searchSegments.push(segment);
    else file.issues.push({ type: "invalid_search_segment" });
  }
}

export function readGpx(root: XmlElement): WaypointFile {
  const file: WaypointFile = {
    waypoints: [],
    trails: [],
    searchSegments: [],
    issues: findChildren(root, "rte").map(() => ({ type: "route" })),
  };
  for (const element of findChildren(root, "wpt")) addWaypoint(file, element);
  for (const element of findChildren(root, "trk")) addTrack(file, element);
  return file;
}
