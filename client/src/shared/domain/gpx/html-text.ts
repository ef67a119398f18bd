import { Parser } from "htmlparser2";

const BLOCK_TAGS = ["br", "div", "p", "li", "tr", "hr", "h1", "h2", "h3", "h4", "h5", "h6"];
const CELL_TAGS = ["td", "th"];
const HIDDEN_TAGS = ["script", "style", "title"];
const INLINE_TAGS = ["a", "b", "i", "u", "em", "strong", "span", "font", "img", "center", "pre"];

// Plain text may contain angle brackets too, as in "use the <north> gate".
const KNOWN_TAG_PATTERN = new RegExp(
  `<(${[...BLOCK_TAGS, ...CELL_TAGS, ...HIDDEN_TAGS, ...INLINE_TAGS].join("|")})[\\s/>]`,
  "i",
);

/** The visible text of `html`. Text without a known HTML tag is returned unchanged. */
export function convertHtmlToText(html: string): string {
  if (!KNOWN_TAG_PATTERN.test(html)) return html;

  let text = "";
  let isHidden = false;

  function handleTag(name: string, isOpening: boolean): void {
    if (HIDDEN_TAGS.includes(name)) isHidden = isOpening;
    if (BLOCK_TAGS.includes(name)) text += "\n";
    if (CELL_TAGS.includes(name)) text += " ";
  }

  new Parser({
    onopentag: (name) => handleTag(name, true),
    onclosetag: (name) => handleTag(name, false),
    ontext(chunk) {
      if (!isHidden) text += chunk.replaceAll("\n", " ");
    },
  }).end(html);

  return text
    .split("\n")
    .map((line) => line.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .join("\n");
}
