import type { Bounds } from "./geo";
import type { MapType } from "./services/map";

export const MAX_AREA_NAME_LENGTH = 40;

export type OfflineAreaStatus = "queued" | "downloading" | "ready" | "failed" | "partial";

/** Why a download ended before the area was complete. */
export type OfflineStopReason =
  | "tile_errors"
  | "stalled"
  | "offline"
  | "low_storage"
  | "pack_limit"
  | "cancelled"
  | "interrupted"
  | "tiles_missing";

export interface OfflineAreaRequest extends Bounds {
  name: string;
  minZoom: number;
  maxZoom: number;
  mapType: MapType;
}

export interface OfflineArea extends OfflineAreaRequest {
  id: string;
  tileCount: number;
  bytes: number;
  status: OfflineAreaStatus;
  progress: number;
  createdAt: string;
  /** Set only while `status` is "partial" or "failed". */
  stopReason: OfflineStopReason | null;
}
