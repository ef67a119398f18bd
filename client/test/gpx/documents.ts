import { planImport } from "@/shared/domain/gpx/plan-import";
import { readWaypointFile } from "@/shared/domain/gpx/read-waypoint-file";
import { NO_RECORDS } from "./records";

export const NOW = new Date("2027-01-08T12:00:00Z");

export function createGpx(content, attributes = "") {
  return `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" ${attributes}>\n${content}\n</gpx>`;
}

export function createWpt(content, position = 'lat="45.5" lon="-93.25"') {
  return `<wpt ${position}>${content}</wpt>`;
}

export function createKml(content) {
  return `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${content}</Document></kml>`;
}

export function createPlacemark(content, coordinates = "-93.25,45.5,0") {
  return `<Placemark>${content}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;
}

/** `content` is bytes, or text to encode as UTF-8. */
export function importFile(content, options = {}) {
  return planImport(readWaypointFile(Uint8Array.from(Buffer.from(content))), {
    existing: NO_RECORDS,
    fallbackKind: "shot",
    now: NOW,
    ...options,
  });
}

export function importWaypoint(content) {
  return importFile(content).records.waypoints[0];
}

export function getNoticeTexts(plan) {
  return plan.notices.map(({ text }) => text);
}
