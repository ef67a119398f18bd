import type { MapType } from "@/shared/interfaces/services/map";

export const MAP_TYPE_LABELS: Record<MapType, string> = {
  standard: "Standard",
  satellite: "Satellite",
  terrain: "Terrain",
};
