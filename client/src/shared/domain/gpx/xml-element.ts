export interface XmlElement {
  /** The local name, without a prefix. */
  name: string;
  namespace: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** Text and CDATA directly inside this element. */
  text: string;
}

export function findChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

/** Matches in document order. The content of a match is not searched. */
export function findDescendants(parent: XmlElement, ...names: string[]): XmlElement[] {
  return parent.children.flatMap((child) =>
    names.includes(child.name) ? child : findDescendants(child, ...names),
  );
}

/** The trimmed text of the element at `path`, or "" when there is no such element. */
export function getText(parent: XmlElement, ...path: string[]): string {
  let element: XmlElement | undefined = parent;
  for (const name of path) element = element?.children.find((child) => child.name === name);
  return element?.text.trim() ?? "";
}
