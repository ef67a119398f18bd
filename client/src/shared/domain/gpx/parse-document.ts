import { SaxesParser, type SaxesTagNS } from "saxes";
import { WaypointFileError } from "./waypoint-file";
import type { XmlElement } from "./xml-element";

/** These make up most of a large file and are never imported, so they stay out of the tree. */
const DISCARDED_NAMES = ["trkpt", "rtept", "coord"];
/** The text of any markup inside these elements is merged into their own. */
const TEXT_ONLY_NAMES = ["desc", "description"];
/** Bounds the recursion in findDescendants. */
const MAX_DEPTH = 100;

function createElement(tag: SaxesTagNS): XmlElement {
  const attributes: Record<string, string> = {};
  for (const { name, value } of Object.values(tag.attributes)) attributes[name] = value;
  return { name: tag.local, namespace: tag.uri, attributes, children: [], text: "" };
}

/** Returns the root element. Entities from a DTD are never expanded. */
export function parseDocument(xml: string): XmlElement {
  // resolvePrefix accepts prefixes that a writer uses without declaring them.
  const parser = new SaxesParser({ xmlns: true, resolvePrefix: (prefix: string) => prefix });
  const ancestors: XmlElement[] = [];
  let current: XmlElement = { name: "", namespace: "", attributes: {}, children: [], text: "" };

  function throwSyntaxError(cause?: Error): never {
    const message = `This file is damaged near line ${parser.line}. Export it again.`;
    throw new WaypointFileError(message, { cause });
  }

  function appendText(text: string): void {
    current.text += text;
  }

  parser.on("opentag", (tag) => {
    ancestors.push(current);
    if (ancestors.length > MAX_DEPTH) throwSyntaxError();
    if (TEXT_ONLY_NAMES.includes(current.name)) return;
    const element = createElement(tag);
    if (!DISCARDED_NAMES.includes(element.name)) current.children.push(element);
    current = element;
  });
  parser.on("closetag", () => {
    current = ancestors.pop() as XmlElement;
  });
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("error", throwSyntaxError);
  parser.write(xml).close();
  return current.children[0] as XmlElement;
}
