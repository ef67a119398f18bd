import type { SearchSegment, Trail } from "@/shared/interfaces/trail";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import type { ImportIssue } from "./import-notices";

type OptionalField = "id" | "kind" | "createdAt" | "updatedAt";

/** `note` may exceed the length limit. A field that the file does not provide is undefined. */
export type FileWaypoint = Omit<Waypoint, OptionalField> & Partial<Pick<Waypoint, OptionalField>>;

/** The valid content of a GPX or KML file, before it is compared with the stored records. */
export interface WaypointFile {
  waypoints: FileWaypoint[];
  trails: Trail[];
  searchSegments: SearchSegment[];
  issues: ImportIssue[];
}

/** `message` is shown to the user. */
export class WaypointFileError extends Error {}
