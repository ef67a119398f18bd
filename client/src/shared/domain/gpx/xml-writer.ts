/** Control characters, unpaired surrogates, U+FFFE and U+FFFF. */
export const ILLEGAL_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export function removeIllegalCharacters(text: string): string {
  return text.replace(ILLEGAL_XML_CHARACTERS, "");
}

export function formatTextElement(name: string, text: string): string {
  const escapedText = removeIllegalCharacters(text)
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
  return `<${name}>${escapedText}</${name}>`;
}

/** Returns the element's lines. `attributes` are not escaped, so they must not hold user text. */
export function formatElement(
  name: string,
  attributes: Record<string, string>,
  childLines: string[],
): string[] {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join("");
  return [`<${name}${attributeText}>`, ...childLines.map((line) => `  ${line}`), `</${name}>`];
}
