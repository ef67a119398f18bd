import type { SearchSegment, Trail } from "./trail";
import type { Waypoint } from "./waypoint";

/** Everything that a hunter records in the field: the content of a GPX file. */
export interface FieldRecords {
  waypoints: Waypoint[];
  trails: Trail[];
  searchSegments: SearchSegment[];
}

/** Writes that commit in one transaction. Records whose id exists are replaced. */
export interface RecordChange extends Partial<FieldRecords> {
  deletedWaypointIds?: string[];
  deletedTrailIds?: string[];
}
