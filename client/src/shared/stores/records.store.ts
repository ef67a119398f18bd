import { createStore, type StoreApi } from "zustand/vanilla";
import type { Database } from "@/shared/db/database";
import { searchSegmentRepository } from "@/shared/db/search-segment.repository";
import { trailRepository } from "@/shared/db/trail.repository";
import { waypointRepository } from "@/shared/db/waypoint.repository";
import { applyChange, type Records } from "@/shared/domain/records/records";
import { exceedsFreeLimit } from "@/shared/domain/subscription/entitlement";
import { createTaskQueue } from "@/shared/domain/task-queue";
import type { RecordChange } from "@/shared/interfaces/field-records";
import type { SqlConnection } from "@/shared/interfaces/services/database";

export class WaypointLimitError extends Error {}

/** An in-memory mirror of the committed waypoints and trails. */
export interface RecordsState extends Records {
  load(): Promise<void>;
  /**
   * The only way to write records. `plan` runs after all earlier commits, so it sees their result.
   * Rejects with WaypointLimitError or the database's error, and then changes nothing.
   */
  commit<Change extends RecordChange>(plan: (records: Records) => Change): Promise<Change>;
}

export type RecordsStore = StoreApi<RecordsState>;

// The order satisfies the foreign keys at every step.
async function writeChange(connection: SqlConnection, change: RecordChange): Promise<void> {
  await trailRepository.upsert(connection, change.trails ?? []);
  await waypointRepository.upsert(connection, change.waypoints ?? []);
  await searchSegmentRepository.upsert(connection, change.searchSegments ?? []);
  await waypointRepository.delete(connection, change.deletedWaypointIds ?? []);
  await trailRepository.delete(connection, change.deletedTrailIds ?? []);
}

export function createRecordsStore(database: Database, isPremium: () => boolean): RecordsStore {
  const enqueue = createTaskQueue();

  return createStore<RecordsState>()((set, get) => ({
    waypoints: [],
    trails: [],

    load: () =>
      enqueue(async () => {
        const [waypoints, trails] = await database.read((connection) =>
          Promise.all([waypointRepository.list(connection), trailRepository.list(connection)]),
        );
        set({ waypoints, trails });
      }),

    commit: (plan) =>
      enqueue(async () => {
        const current = get();
        const change = plan(current);
        const next = applyChange(current, change);
        const addedCount = next.waypoints.length - current.waypoints.length;
        if (!isPremium() && exceedsFreeLimit(current.waypoints.length, addedCount)) {
          throw new WaypointLimitError(`Waypoint count ${next.waypoints.length} exceeds the limit`);
        }
        await database.write((connection) => writeChange(connection, change));
        set(next);
        return change;
      }),
  }));
}
