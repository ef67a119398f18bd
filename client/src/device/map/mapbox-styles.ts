import type { MapType } from "@/shared/interfaces/services/map";
import { colors } from "@/shared/theme";

export const STYLE_URLS: Record<MapType, string> = {
  standard: "mapbox://styles/mapbox/dark-v11",
  satellite: "mapbox://styles/mapbox/satellite-streets-v12",
  terrain: "mapbox://styles/mapbox/outdoors-v12",
};

/** Mapbox draws overlays only on a loaded style. This one loads with no request. */
export const BLANK_STYLE_JSON = JSON.stringify({
  version: 8,
  sources: {},
  layers: [{ id: "background", type: "background", paint: { "background-color": colors.ground } }],
});

/** All three styles use this font stack, so every offline pack includes its glyphs. */
export const LABEL_FONT_STACK = ["DIN Pro Medium", "Arial Unicode MS Regular"];
