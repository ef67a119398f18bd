import type { OfflineArea, OfflineStopReason } from "@/shared/interfaces/offline-area";
import type { PackStatus } from "@/shared/interfaces/services/offline-maps";

/** An incomplete area is "partial" when it has saved tiles, and "failed" when it has none. */
export function markStopped(area: OfflineArea, stopReason: OfflineStopReason): OfflineArea {
  return { ...area, status: area.progress > 0 ? "partial" : "failed", stopReason };
}

/** No download survives a restart, whatever its record says. */
export function markInterruptedIfDownloading(area: OfflineArea): OfflineArea {
  return area.status === "downloading" ? markStopped(area, "interrupted") : area;
}

/**
 * Corrects `area` to what its `pack` holds. It never promotes an area to "ready", because Mapbox
 * reports a pack as complete when it has every tile but no style.
 */
export function reconcileArea(area: OfflineArea, pack: PackStatus | undefined): OfflineArea {
  const measuredArea = { ...area, progress: pack?.progress ?? 0, bytes: pack?.bytes ?? 0 };
  const hasLostTiles = area.status === "ready" && !pack?.isComplete;
  const stopReason = hasLostTiles ? "tiles_missing" : area.stopReason;
  return stopReason ? markStopped(measuredArea, stopReason) : measuredArea;
}
