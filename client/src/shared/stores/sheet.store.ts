import { createStore, type StoreApi } from "zustand/vanilla";
import type { WaypointFile } from "@/shared/domain/gpx/read-waypoint-file";
import type { MeasuredPosition, WaypointKind } from "@/shared/interfaces/waypoint";

/** What was captured when Drop was pressed. */
export interface DropDraft {
  position: MeasuredPosition;
  capturedAtMs: number;
  likelyKind: WaypointKind;
}

export type SheetRequest =
  | { name: "drop"; draft: DropDraft }
  | { name: "waypoint" | "editWaypoint" | "startRecovery"; waypointId: string }
  | { name: "trail" | "renameTrail" | "recovery" | "flight" | "wait" | "found"; trailId: string }
  | { name: "import"; fileName: string; file: WaypointFile }
  | { name: "weatherPlace" | "shootingHours" };

/** At most one sheet is open. Opening another replaces it. */
export interface SheetState {
  sheet: SheetRequest | null;
  openSheet(sheet: SheetRequest): void;
  closeSheet(): void;
}

export function createSheetStore(): StoreApi<SheetState> {
  return createStore<SheetState>()((set) => ({
    sheet: null,
    openSheet: (sheet) => set({ sheet }),
    closeSheet: () => set({ sheet: null }),
  }));
}
