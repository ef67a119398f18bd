import type { WaypointKind } from "@/shared/interfaces/waypoint";
import { colors } from "@/shared/theme";

export interface MarkerStyle {
  color: string;
  /** Stroke path on a 24 × 24 grid. `npm run icons:render` draws the map pins from it. */
  path: string;
}

export const KIND_STYLES: Record<WaypointKind, MarkerStyle> = {
  stand: {
    color: colors.good,
    path: "M12 2 7.5 8h2L5 14h14l-4.5-6h2zM9.5 14v8M14.5 14v8M9.5 18.5h5",
  },
  vehicle: {
    color: colors.wind,
    path: "M4.5 16.5H2V11h9V5.5h5l2.5 5.5 3.5 1v4.5h-2.5M9.5 16.5h5M11 11h7.5M4.5 16.5a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0M14.5 16.5a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0",
  },
  shot: {
    color: colors.accent,
    path: "M4.5 12a7.5 7.5 0 1 0 15 0 7.5 7.5 0 1 0-15 0M12 2v5.5M12 16.5V22M2 12h5.5M16.5 12H22M12 12h.01",
  },
  first_blood: {
    color: colors.rose,
    path: "M12 2.5c3.5 4.2 7 7.8 7 12a7 7 0 0 1-14 0c0-4.2 3.5-7.8 7-12zM10.4 12.6l2.1-1.4v6.3",
  },
  last_blood: {
    color: colors.danger,
    path: "M15.5 2.5c3 3.7 6 6.7 6 10.3a6 6 0 0 1-12 0c0-3.6 3-6.6 6-10.3zM5 14.5c1.3 1.6 2.6 2.9 2.6 4.4a2.6 2.6 0 0 1-5.2 0c0-1.5 1.3-2.8 2.6-4.4z",
  },
  last_sign: {
    color: colors.warning,
    path: "M9.3 2.5C6.2 5 4 9.7 4 14c0 2 1.3 3.2 2.9 3.2S9.8 16 9.8 14c0-3.7 0-7.8-.5-11.5zM14.7 2.5C17.8 5 20 9.7 20 14c0 2-1.3 3.2-2.9 3.2S14.2 16 14.2 14c0-3.7 0-7.8.5-11.5zM6.8 20.7v.8M17.2 20.7v.8",
  },
  game_crossing: {
    color: colors.violet,
    path: "M7 3v5M7 16v5M13.5 3v5M13.5 16v5M2.5 12h19M18 8.5l3.5 3.5-3.5 3.5",
  },
};

export const FOUND_STYLE: MarkerStyle = {
  color: colors.good,
  path: "M6 21.5v-19M6 3.5h13l-3.5 5 3.5 5H6",
};
