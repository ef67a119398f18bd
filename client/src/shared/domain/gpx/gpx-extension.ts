import type { z } from "zod";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { getWaypointTitle } from "../waypoints/kinds";
import { composeNote } from "./note-text";
import { findChildren, type XmlElement } from "./xml-element";
import { ILLEGAL_XML_CHARACTERS, formatTextElement, removeIllegalCharacters } from "./xml-writer";

export const EXTENSION_PREFIX = "spoorlight";
export const EXTENSION_NAMESPACE = "urn:spoorlight:gpx:1";

type RecordName = "waypoint" | "trail" | "searchSegment";

function escapeJsonCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
}

/** A record is stored as JSON, which can represent the characters that XML 1.0 cannot. */
export function formatRecordElement(name: RecordName, record: object): string {
  const json = JSON.stringify(record).replace(ILLEGAL_XML_CHARACTERS, escapeJsonCharacter);
  return formatTextElement(`${EXTENSION_PREFIX}:${name}`, json);
}

export function findRecordElements(parent: XmlElement, name: RecordName): XmlElement[] {
  return findChildren(parent, "extensions")
    .flatMap((extensions) => findChildren(extensions, name))
    .filter(({ namespace }) => namespace === EXTENSION_NAMESPACE);
}

/** Null when `element` does not contain JSON that matches `schema`. */
export function parseRecordElement<Value>(
  element: XmlElement,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    return schema.parse(JSON.parse(element.text));
  } catch {
    return null;
  }
}

/** The note that an export of `waypoint` yields when it is read without the extension. */
export function getNoteWithoutExtension(waypoint: Waypoint): string {
  return composeNote(removeIllegalCharacters(getWaypointTitle(waypoint)), [
    removeIllegalCharacters(waypoint.note),
  ]);
}
