import { MAX_TRAIL_NAME_LENGTH } from "@/shared/interfaces/trail";
import { MAX_NOTE_LENGTH } from "@/shared/interfaces/waypoint";
import { formatCount } from "../format/numbers";
import { truncateText } from "../format/text";

export interface ImportNotice {
  kind: "skipped" | "shortened";
  text: string;
}

/** Forms the sentence "<count> <noun> is/are <outcome>". */
type NoticeTemplate = [kind: ImportNotice["kind"], noun: string, outcome: string];

const TEMPLATES = {
  existing_waypoint: ["skipped", "waypoint", "already on this phone"],
  existing_trail: ["skipped", "trail", "already on this phone"],
  invalid_position: ["skipped", "waypoint", "skipped for impossible or missing coordinates"],
  invalid_trail: ["skipped", "damaged trail", "skipped; the waypoints are kept"],
  invalid_search_segment: ["skipped", "damaged search path", "skipped"],
  track: ["skipped", "track", "skipped: only waypoints are imported"],
  route: ["skipped", "route", "skipped: only waypoints are imported"],
  line: ["skipped", "line", "skipped: only waypoints are imported"],
  area: ["skipped", "area", "skipped: only waypoints are imported"],
  layer: ["skipped", "map layer", "skipped: only waypoints are imported"],
  long_note: ["shortened", "note", `cut to ${MAX_NOTE_LENGTH} characters`],
  long_trail_name: ["shortened", "trail name", `cut to ${MAX_TRAIL_NAME_LENGTH} characters`],
  invalid_extension: ["shortened", "damaged waypoint", "imported without trail, winds or accuracy"],
  paused_recovery: ["shortened", "trail", "paused: only one recovery can run at a time"],
} satisfies Record<string, NoticeTemplate>;

export type ImportIssueType = keyof typeof TEMPLATES;

/** One item of a file that is skipped or changed. `name` helps the user to find it. */
export interface ImportIssue {
  type: ImportIssueType;
  name?: string;
}

const MAX_LISTED_NAMES = 3;
const MAX_LISTED_NAME_LENGTH = 40;

function formatNames(issues: ImportIssue[]): string {
  const names = issues
    .flatMap(({ name }) => name || [])
    .slice(0, MAX_LISTED_NAMES)
    .map((name) => `“${truncateText(name, MAX_LISTED_NAME_LENGTH)}”`);
  if (names.length === 0) return "";
  const unlistedCount = issues.length - names.length;
  return `: ${names.join(", ")}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ""}`;
}

/** One notice for each type of issue. */
export function createNotices(issues: ImportIssue[]): ImportNotice[] {
  return Object.entries(TEMPLATES).flatMap(([type, [kind, noun, outcome]]) => {
    const group = issues.filter((issue) => issue.type === type);
    if (group.length === 0) return [];
    const verb = group.length === 1 ? "is" : "are";
    const text = `${formatCount(group.length, noun)} ${verb} ${outcome}${formatNames(group)}`;
    return [{ kind, text }];
  });
}
