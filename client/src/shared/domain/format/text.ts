/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** `maxLength` counts UTF-16 code units. A surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, "");
}

export function ellipsizeText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${truncateText(text, maxLength)}…`;
}
