import { WAYPOINT_KINDS, type WaypointKind } from "@/shared/interfaces/waypoint";
import { KIND_LABELS } from "../waypoints/kinds";

/** The Garmin symbol that is written for each kind. */
export const EXPORT_SYMBOLS: Record<WaypointKind, string> = {
  stand: "Tree Stand",
  vehicle: "Truck",
  shot: "Big Game",
  first_blood: "Blood Trail",
  last_blood: "Blood Trail",
  last_sign: "Animal Tracks",
  game_crossing: "Crossing",
};

/** Garmin and onX symbols with one clear meaning. The user chooses the kind for the rest. */
const IMPORT_SYMBOLS: Record<WaypointKind, string[]> = {
  stand: ["Tree Stand", "Ladder Stand", "Blind", "Ground Blind", "Box Blind"],
  vehicle: ["Truck", "Car", "ATV", "4x4", "SUV", "RV", "Parking", "Parking Area"],
  shot: ["Shot"],
  first_blood: [],
  last_blood: ["Blood Trail", "Blood"],
  last_sign: ["Animal Tracks", "Tracks"],
  game_crossing: ["Crossing", "Pinch Point"],
};

function normalizeSymbol(symbol: string): string {
  return symbol.toLowerCase().replace(/[\s_-]/g, "");
}

const KINDS_BY_SYMBOL = new Map(
  WAYPOINT_KINDS.flatMap((kind) =>
    [KIND_LABELS[kind], ...IMPORT_SYMBOLS[kind]].map((symbol) => [normalizeSymbol(symbol), kind]),
  ),
);

/** The kind of the first recognized entry in `symbols`. */
export function findKindForSymbols(symbols: string[]): WaypointKind | undefined {
  return symbols.map((symbol) => KINDS_BY_SYMBOL.get(normalizeSymbol(symbol))).find(Boolean);
}
