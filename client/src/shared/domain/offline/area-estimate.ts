import type { OfflineAreaRequest } from "@/shared/interfaces/offline-area";
import type { OfflineMapEngine } from "@/shared/interfaces/services/offline-maps";
import { countTiles, expandToZoomBands, MAX_TILES_PER_AREA } from "./tile-count";

export interface AreaEstimate {
  tileCount: number;
  bytes: number;
  isWithinLimit: boolean;
  /** The highest `maxZoom`, up to the requested one, within the limit. Null when none is. */
  highestFittingZoom: number | null;
}

export function estimateArea(
  request: Omit<OfflineAreaRequest, "name">,
  engine: Pick<OfflineMapEngine, "zoomBands" | "averageTileBytes">,
): AreaEstimate {
  const { minZoom } = request;

  function countTilesUpTo(maxZoom: number): number {
    return countTiles(request, expandToZoomBands({ minZoom, maxZoom }, engine.zoomBands));
  }

  function findHighestFittingZoom(): number | null {
    for (let zoom = request.maxZoom; zoom >= minZoom; zoom--) {
      if (countTilesUpTo(zoom) <= MAX_TILES_PER_AREA) return zoom;
    }
    return null;
  }

  const tileCount = countTilesUpTo(request.maxZoom);
  return {
    tileCount,
    bytes: tileCount * engine.averageTileBytes[request.mapType],
    isWithinLimit: tileCount <= MAX_TILES_PER_AREA,
    highestFittingZoom: findHighestFittingZoom(),
  };
}
