import type { Position } from "./geo";

export const MAX_TRAIL_NAME_LENGTH = 40;

export const RECOVERY_STATUSES = ["tracking", "paused", "found"] as const;
export type RecoveryStatus = (typeof RECOVERY_STATUSES)[number];

export const WAIT_SIGNS = ["bright", "dark", "gut", "custom"] as const;
export type WaitSign = (typeof WAIT_SIGNS)[number];

export interface RecoveryWait {
  sign: WaitSign;
  /** Counted from `Recovery.shotAt`. */
  minutes: number;
}

export interface FoundSpot extends Position {
  accuracyM: number;
  foundAt: string;
}

export interface Recovery {
  status: RecoveryStatus;
  /** The waypoint may have been deleted since; `shotAt` outlives it. */
  shotWaypointId: string;
  shotAt: string;
  /** True bearing in which the animal ran. */
  flightBearingDeg: number | null;
  wait: RecoveryWait | null;
  found: FoundSpot | null;
}

export interface Trail {
  id: string;
  name: string;
  createdAt: string;
  /** #RRGGBB */
  color: string;
  recovery: Recovery | null;
}

export type RecoveryTrail = Trail & { recovery: Recovery };

/** A stretch of ground walked without a gap in GPS fixes. */
export interface SearchSegment {
  id: string;
  trailId: string;
  startedAt: string;
  positions: Position[];
}
