import type { MapLayer } from "@/shared/interfaces/services/map";
import { colors } from "@/shared/theme";

/** Map images have 3 pixels to the point. */
export const IMAGE_SCALE = 1 / 3;

export const ROUND_LINE = { "line-cap": "round", "line-join": "round" };
export const LABEL_PAINT = {
  "text-color": colors.primary,
  "text-halo-color": colors.ground,
  "text-halo-width": 1.6,
};

/** A layer that draws the features whose `role` property equals `role`. */
export function defineLayer(role: string, layer: Omit<MapLayer, "id" | "filter">): MapLayer {
  return { id: `${role}-${layer.type}`, filter: ["==", ["get", "role"], role], ...layer };
}
