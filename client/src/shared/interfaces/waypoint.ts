import type { CompassPoint, Position } from "./geo";

export const WAYPOINT_KINDS = [
  "stand",
  "vehicle",
  "shot",
  "first_blood",
  "last_blood",
  "last_sign",
  "game_crossing",
] as const;
export type WaypointKind = (typeof WAYPOINT_KINDS)[number];

/** In UTF-16 code units, which is what TextInput's maxLength counts. */
export const MAX_NOTE_LENGTH = 200;

export interface MeasuredPosition extends Position {
  /** 0 for a point that was placed on the map or imported. */
  accuracyM: number;
  altitudeM: number | null;
}

export interface Waypoint extends MeasuredPosition {
  id: string;
  kind: WaypointKind;
  /** Timestamps are in Date.toISOString() format, so they sort as text. */
  createdAt: string;
  updatedAt: string;
  note: string;
  /** Set only on blood and sign kinds. */
  trailId: string | null;
  /** Directions that the wind may come from for a stand to be worth sitting. */
  goodWinds: CompassPoint[];
}
