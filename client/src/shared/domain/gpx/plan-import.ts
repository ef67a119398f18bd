import type { FieldRecords } from "@/shared/interfaces/field-records";
import { MAX_TRAIL_NAME_LENGTH, type SearchSegment, type Trail } from "@/shared/interfaces/trail";
import { MAX_NOTE_LENGTH, type Waypoint, type WaypointKind } from "@/shared/interfaces/waypoint";
import { findTrackedTrail } from "../trails/trails";
import { isTrailKind } from "../waypoints/kinds";
import { getNoteWithoutExtension } from "./gpx-extension";
import { createIdAllocator, getContentKey } from "./import-ids";
import { createNotices, type ImportIssue, type ImportNotice } from "./import-notices";
import { truncateText } from "../format/text";
import type { WaypointFile } from "./waypoint-file";

export interface ImportOptions {
  existing: Pick<FieldRecords, "waypoints" | "trails">;
  /** The kind of a waypoint whose symbol is missing or unknown. */
  fallbackKind: WaypointKind;
  /** The creation time of a waypoint that has none. */
  now: Date;
}

export interface ImportPlan {
  /** New records only. Each trailId refers to a new or an existing trail. */
  records: FieldRecords;
  /** Stored points that outlived their trail, back on it now that the file restores it. */
  relinkedWaypoints: Waypoint[];
  /** The number of new waypoints that took `fallbackKind`. */
  unmappedCount: number;
  notices: ImportNotice[];
}

function collectIds(records: readonly { id: string }[]): Set<string> {
  return new Set(records.map(({ id }) => id));
}

function planTrails(
  fileTrails: Trail[],
  existingTrails: Trail[],
): { trails: Trail[]; issues: ImportIssue[] } {
  const existingIds = collectIds(existingTrails);
  const { claimId } = createIdAllocator();
  const trails: Trail[] = [];
  const issues: ImportIssue[] = [];
  let hasTrackedTrail = findTrackedTrail(existingTrails) !== undefined;

  for (const fileTrail of fileTrails) {
    const name = truncateText(fileTrail.name, MAX_TRAIL_NAME_LENGTH);
    const trail = { ...fileTrail, id: claimId(fileTrail.id), name };
    if (existingIds.has(trail.id)) {
      issues.push({ type: "existing_trail" });
      continue;
    }
    if (name !== fileTrail.name) issues.push({ type: "long_trail_name" });
    if (trail.recovery?.status === "tracking" && hasTrackedTrail) {
      trail.recovery = { ...trail.recovery, status: "paused" };
      issues.push({ type: "paused_recovery" });
    }
    hasTrackedTrail ||= trail.recovery?.status === "tracking";
    trails.push(trail);
  }
  return { trails, issues };
}

function planSearchSegments(fileSegments: SearchSegment[], newTrails: Trail[]): SearchSegment[] {
  const newTrailIds = collectIds(newTrails);
  const { claimId } = createIdAllocator();
  return fileSegments
    .filter(({ trailId }) => newTrailIds.has(trailId))
    .map((segment) => ({ ...segment, id: claimId(segment.id) }));
}

/** Recognizes a stored waypoint in an export that another app rewrote without the extension. */
function getExportedContentKey(waypoint: Waypoint): string {
  return getContentKey(waypoint, truncateText(getNoteWithoutExtension(waypoint), MAX_NOTE_LENGTH));
}

function planWaypoints(
  file: WaypointFile,
  { existing, fallbackKind, now }: ImportOptions,
): { waypoints: Waypoint[]; unmappedCount: number; issues: ImportIssue[] } {
  const existingIds = collectIds(existing.waypoints);
  const existingContentKeys = new Set(existing.waypoints.map(getExportedContentKey));
  const trailIds = collectIds([...existing.trails, ...file.trails]);
  const { claimId, deriveId } = createIdAllocator();
  const waypoints: Waypoint[] = [];
  const issues: ImportIssue[] = [];
  let unmappedCount = 0;

  for (const point of file.waypoints) {
    const note = truncateText(point.note, MAX_NOTE_LENGTH);
    const contentKey = getContentKey(point, note);
    const id = point.id ? claimId(point.id) : deriveId(contentKey);
    if (existingIds.has(id) || (!point.id && existingContentKeys.has(contentKey))) {
      issues.push({ type: "existing_waypoint" });
      continue;
    }
    if (note !== point.note) issues.push({ type: "long_note" });
    if (!point.kind) unmappedCount += 1;

    const { kind = fallbackKind, createdAt = now.toISOString(), updatedAt = createdAt } = point;
    const hasTrail = isTrailKind(kind) && point.trailId !== null && trailIds.has(point.trailId);
    const trailId = hasTrail ? point.trailId : null;
    waypoints.push({ ...point, id, kind, createdAt, updatedAt, note, trailId });
  }
  return { waypoints, unmappedCount, issues };
}

function planRelinks(file: WaypointFile, existing: Waypoint[], newTrails: Trail[]): Waypoint[] {
  const newTrailIds = collectIds(newTrails);
  const trailIdsByWaypointId = new Map(file.waypoints.map(({ id, trailId }) => [id, trailId]));
  return existing.flatMap((waypoint) => {
    const trailId = trailIdsByWaypointId.get(waypoint.id);
    const isUnlinked = waypoint.trailId === null && isTrailKind(waypoint.kind);
    return isUnlinked && trailId && newTrailIds.has(trailId) ? { ...waypoint, trailId } : [];
  });
}

/** Decides what importing `file` adds. No stored value is overwritten. */
export function planImport(file: WaypointFile, options: ImportOptions): ImportPlan {
  const { trails, issues: trailIssues } = planTrails(file.trails, options.existing.trails);
  const { waypoints, unmappedCount, issues: waypointIssues } = planWaypoints(file, options);
  return {
    records: { waypoints, trails, searchSegments: planSearchSegments(file.searchSegments, trails) },
    relinkedWaypoints: planRelinks(file, options.existing.waypoints, trails),
    unmappedCount,
    notices: createNotices([...file.issues, ...trailIssues, ...waypointIssues]),
  };
}
