import { parseDocument } from "./parse-document";
import { readGpx } from "./read-gpx";
import { readKml } from "./read-kml";
import { WaypointFileError, type WaypointFile } from "./waypoint-file";

export { WaypointFileError, type WaypointFile };

const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

const MESSAGES = {
  tooLarge: `This file is over ${MAX_IMPORT_MEGABYTES} MB. Export your waypoints without tracks, or in smaller groups.`,
  empty: "This file is empty. Export it again.",
  zip: "This is a KMZ or ZIP archive. Unzip it, or export your waypoints as KML or GPX.",
  wrongFormat: "This is not a GPX or KML file. Export your waypoints as GPX and choose that file.",
  notUtf8: "This is not a GPX or KML file in UTF-8 text. Export it again, or save it as UTF-8.",
  truncated: "This file is incomplete: its end is cut off. Export or copy it again.",
  noWaypoints: "This file has no waypoints in it.",
};

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const MAX_PROLOG_LENGTH = 10_000;
/** A start tag. Declarations, comments and DOCTYPEs begin with "<?" or "<!" instead. */
const START_TAG_PATTERN = /<(?:[\w.-]+:)?([\w.-]+)[\s/>]/;
const COMMENT_PATTERN = /<!--[\s\S]*?-->/g;
const ROOT_END_PATTERN = /<\/(?:[\w.-]+:)?(?:gpx|kml)\s*>|<(?:gpx|kml)(?:\s[^<>]*)?\/>/;
/** Illegal in XML, but they must not make a whole file unreadable when a note contains one. */
const CONTROL_CHARACTERS = /[\x00-\x08\x0B\x0C\x0E-\x1F]/g;

/** Call this with the file's size before reading it into memory. */
export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES) throw new WaypointFileError(MESSAGES.tooLarge);
}

function decodeText(bytes: Uint8Array): string {
  try {
    // With `stream`, a file that ends inside a character is reported as cut off instead.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes, { stream: true });
  } catch (cause) {
    throw new WaypointFileError(MESSAGES.notUtf8, { cause });
  }
}

/** Finds the common causes of failure without parsing, which takes seconds for a large file. */
function assertCompleteDocument(text: string): void {
  if (text === "") throw new WaypointFileError(MESSAGES.empty);

  if (!text.startsWith("<")) throw new WaypointFileError(MESSAGES.wrongFormat);

  const prolog = text.slice(0, MAX_PROLOG_LENGTH).replace(COMMENT_PATTERN, "");
  const rootName = START_TAG_PATTERN.exec(prolog)?.[1];
  if (rootName && rootName !== "gpx" && rootName !== "kml") {
    throw new WaypointFileError(MESSAGES.wrongFormat);
  }
  if (!ROOT_END_PATTERN.test(text)) throw new WaypointFileError(MESSAGES.truncated);
}

/** Reads GPX or KML, chosen by content. Throws a WaypointFileError for an unusable file. */
export function readWaypointFile(bytes: Uint8Array): WaypointFile {
  assertImportSize(bytes.length);
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  if (isZip) throw new WaypointFileError(MESSAGES.zip);
  const text = decodeText(bytes).trim();
  assertCompleteDocument(text);

  const root = parseDocument(text.replace(CONTROL_CHARACTERS, " "));
  const file = root.name === "gpx" ? readGpx(root) : readKml(root);
  if (file.waypoints.length + file.trails.length + file.issues.length === 0) {
    throw new WaypointFileError(MESSAGES.noWaypoints);
  }
  return file;
}
