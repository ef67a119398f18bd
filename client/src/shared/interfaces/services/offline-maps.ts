import type { OfflineAreaRequest } from "../offline-area";
import type { MapType } from "./map";

export interface ZoomRange {
  minZoom: number;
  maxZoom: number;
}

/** The tiles that an engine saves for one offline area. `id` is the area's id. */
export interface PackDefinition extends Omit<OfflineAreaRequest, "name"> {
  id: string;
}

export interface PackProgress {
  /** Fraction of the pack's resources that are saved, from 0 to 1. */
  progress: number;
  bytes: number;
}

export interface PackStatus extends PackProgress {
  id: string;
  isComplete: boolean;
}

export type PackDownloadResult =
  "complete" | "aborted" | "tile_errors" | "low_storage" | "pack_limit";

export interface PackDownloadOptions {
  signal: AbortSignal;
  onProgress(progress: PackProgress): void;
}

export interface OfflineMapEngine {
  /** Zoom ranges that the engine downloads whole when a pack includes any zoom in them. */
  zoomBands: readonly ZoomRange[];
  averageTileBytes: Record<MapType, number>;
  /** Makes one attempt to fetch what the pack lacks. Saved tiles stay, whatever the result. */
  downloadPack(pack: PackDefinition, options: PackDownloadOptions): Promise<PackDownloadResult>;
  /** Reads what storage holds. Must not be called during a download. */
  listPacks(): Promise<PackStatus[]>;
  /** Leaves overlapping packs whole. Does nothing when no pack has this `id`. */
  deletePack(id: string): Promise<void>;
  /** Removes every pack and every cached tile. */
  clearData(): Promise<void>;
  getFreeBytes(): Promise<number>;
}
