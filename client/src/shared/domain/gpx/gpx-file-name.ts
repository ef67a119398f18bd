import { format } from "date-fns/format";
import { truncateText } from "../format/text";

const MAX_TITLE_LENGTH = 40;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** "Ridge buck" gives "spoorlight-ridge-buck-2026-11-07.gpx", with the date in the device's zone. */
export function createGpxFileName(title: string, date: Date): string {
  const words = truncateText(title, MAX_TITLE_LENGTH).toLowerCase().match(WORD_PATTERN) ?? [];
  return `${["spoorlight", ...words, format(date, "yyyy-MM-dd")].join("-")}.gpx`;
}
