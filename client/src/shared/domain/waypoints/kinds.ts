import type { Waypoint, WaypointKind } from "@/shared/interfaces/waypoint";

export const KIND_LABELS: Record<WaypointKind, string> = {
  stand: "Stand",
  vehicle: "Vehicle",
  shot: "Shot location",
  first_blood: "First blood",
  last_blood: "Last blood",
  last_sign: "Last sign",
  game_crossing: "Game crossing",
};

const TRAIL_KINDS: readonly WaypointKind[] = ["first_blood", "last_blood", "last_sign"];

export function isTrailKind(kind: WaypointKind): boolean {
  return TRAIL_KINDS.includes(kind);
}

export function isBloodKind(kind: WaypointKind): boolean {
  return kind === "first_blood" || kind === "last_blood";
}

/** The first line of the note; empty when there is no note. */
export function getPinLabel({ note }: Waypoint): string {
  return note.trim().split("\n", 1).join("").trim();
}

export function getWaypointTitle(waypoint: Waypoint): string {
  return getPinLabel(waypoint) || KIND_LABELS[waypoint.kind];
}
