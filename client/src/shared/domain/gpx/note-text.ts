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
