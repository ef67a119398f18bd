import type { FieldRecords, RecordChange } from "@/shared/interfaces/field-records";

/** The records that stay in memory. Search segments are loaded per trail. */
export type Records = Pick<FieldRecords, "waypoints" | "trails">;

function applyToList<Item extends { id: string }>(
  items: Item[],
  upserts: readonly Item[] = [],
  deletedIds: readonly string[] = [],
): Item[] {
  if (upserts.length === 0 && deletedIds.length === 0) return items;
  const deleted = new Set(deletedIds);
  const pendingById = new Map(upserts.map((item) => [item.id, item]));
  const result: Item[] = [];
  for (const item of items) {
    if (!deleted.has(item.id)) result.push(pendingById.get(item.id) ?? item);
    pendingById.delete(item.id);
  }
  return result.concat([...pendingById.values()]);
}

export function applyChange(records: Records, change: RecordChange): Records {
  return {
    waypoints: applyToList(records.waypoints, change.waypoints, change.deletedWaypointIds),
    trails: applyToList(records.trails, change.trails, change.deletedTrailIds),
  };
}

export function findById<Item extends { id: string }>(
  items: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  return id ? items.find((item) => item.id === id) : undefined;
}
