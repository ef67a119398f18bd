// Expo's TextDecoder supports only UTF-8, and older GPS software writes Latin-1 or UTF-16.
import { isomorphicDecode, legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { WaypointFileError } from "./waypoint-file";

const MAX_DECLARATION_BYTES = 200;
// Excludes UTF-*: a declaration that is readable as ASCII is not UTF-16, whatever it states.
const LEGACY_ENCODING_PATTERN = /<\?xml[^>]*encoding\s*=\s*["'](?!utf)([\w.-]+)["']/i;

/** Decodes by the byte-order mark, else by the declared encoding, else as UTF-8. */
export function decodeXml(bytes: Uint8Array): string {
  const declaration = isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES));
  const encoding = LEGACY_ENCODING_PATTERN.exec(declaration)?.[1];
  try {
    return legacyHookDecode(bytes, encoding);
  } catch (cause) {
    throw new WaypointFileError(
      `This file's text is stored as ${encoding}, which can't be read. Export it again as UTF-8.`,
      { cause },
    );
  }
}
