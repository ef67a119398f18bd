import type { Bounds, Position } from "@/shared/interfaces/geo";
import type { OfflineArea } from "@/shared/interfaces/offline-area";
import { MAP_TYPES, type MapType } from "@/shared/interfaces/services/map";

function containsPosition({ north, south, east, west }: Bounds, { lat, lon }: Position): boolean {
  const containsLon = west <= east ? west <= lon && lon <= east : west <= lon || lon <= east;
  return containsLon && south <= lat && lat <= north;
}

/** Map types with a ready area at `position`. A partial area may lack that very tile. */
export function findSavedMapTypes(areas: readonly OfflineArea[], position: Position): MapType[] {
  const coveringAreas = areas.filter(
    (area) => area.status === "ready" && containsPosition(area, position),
  );
  return MAP_TYPES.filter((mapType) => coveringAreas.some((area) => area.mapType === mapType));
}
