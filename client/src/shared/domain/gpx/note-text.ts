const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** `maxLength` counts UTF-16 code units. A surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, "");
}

function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, "\n").trim();
}

/** `name` becomes the first line, which labels the pin. Repeated text is included once. */
export function composeNote(name: string, descriptions: string[]): string {
  const title = normalizeText(name);
  const paragraphs = descriptions
    .map(normalizeText)
    .filter((text) => text !== "" && text !== title);
  const body = [...new Set(paragraphs)].join("\n");
  const bodyStartsWithTitle = `${body}\n`.startsWith(`${title}\n`);
  return bodyStartsWithTitle ? body : `${title}\n${body}`.trim();
}
