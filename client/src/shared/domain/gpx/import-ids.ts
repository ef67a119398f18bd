import uuid from "react-native-uuid";
import type { Position } from "@/shared/interfaces/geo";

// Changing this or the content key changes the ids, so edited waypoints would import again.
const UUID_NAMESPACE = "6f1d3c52-8a47-4e0b-9c35-d2b7a41e58f9";

/** Omits the time, because some apps write the time of the export on every waypoint. */
export function getContentKey({ lat, lon }: Position, note: string): string {
  return JSON.stringify([lat.toFixed(6), lon.toFixed(6), note]);
}

export interface IdAllocator {
  /** Returns `id`, or a derived id when the file has already used it. */
  claimId(id: string): string;
  /** Returns a different id for each occurrence of `key` in the file. */
  deriveId(key: string): string;
}

/** Ids are unique within one file, and the same each time that the file is imported. */
export function createIdAllocator(): IdAllocator {
  const claimedIds = new Set<string>();
  const occurrenceCounts = new Map<string, number>();

  function deriveId(key: string): string {
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    return claimId(uuid.v5(`${occurrence}:${key}`, UUID_NAMESPACE) as string);
  }

  function claimId(id: string): string {
    if (claimedIds.has(id)) return deriveId(id);
    claimedIds.add(id);
    return id;
  }

  return { claimId, deriveId };
}
