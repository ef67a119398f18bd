import { addProtocol, type Map as MapLibreMap, type StyleSpecification } from "maplibre-gl";
import type { MapType } from "@/shared/interfaces/services/map";
import { colors } from "@/shared/theme";
import { getTilePathTemplate, MAX_TILE_ZOOM } from "../terrain/tile-address";
import { BASE_LAYERS, FEATURE_SOURCE_ID, IMAGE_SOURCE_ID } from "./base-layers";
import { createAnchorLayer } from "./anchor-layer";
import { loadTile, type TileServer } from "./tile-server";

const TILE_PROTOCOL = "practice";
const TILE_ORIGIN = `${TILE_PROTOCOL}://terrain`;
const MISSING_TILE_MESSAGE = "Tile is neither saved nor available from the tile server";
const ANCHOR_LAYER_ID = "base-anchor";

const SOURCES = [
  { id: IMAGE_SOURCE_ID, type: "raster", format: "jpg" },
  { id: FEATURE_SOURCE_ID, type: "vector", format: "pbf" },
] as const;

/** Needs no request, so overlays draw with no tiles. The style is never replaced. */
export const BLANK_STYLE: StyleSpecification = {
  version: 8,
  transition: { duration: 0 },
  sources: {},
  layers: [
    { id: "base-background", type: "background", paint: { "background-color": colors.ground } },
    createAnchorLayer(ANCHOR_LAYER_ID),
  ],
};

export function registerTileProtocol(tileServer: TileServer): void {
  addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => {
    try {
      return { data: await loadTile(tileServer, url.slice(TILE_ORIGIN.length), signal) };
    } catch {
      throw new Error(MISSING_TILE_MESSAGE);
    }
  });
}

export interface BaseMap {
  /** Draws `mapType` under the overlays. When `isOnline`, requests missing tiles again. */
  updateLayers(mapType: MapType, isOnline: boolean): void;
}

export function createBaseMap(map: MapLibreMap): BaseMap {
  let visibleMapType: MapType | null = null;
  let missingTileCount = 0;

  map.on("error", ({ error }) => {
    if (error.message !== MISSING_TILE_MESSAGE) return console.error(error);
    missingTileCount += 1;
    // MapLibre falls back to a failed tile's parent only on its next style update: trigger one.
    map.setGlobalStateProperty("missingTileCount", missingTileCount);
  });

  function removeLayers(mapType: MapType): void {
    for (const layer of BASE_LAYERS[mapType]) map.removeLayer(layer.id);
    for (const source of SOURCES) map.removeSource(source.id);
  }

  function addLayers(mapType: MapType): void {
    for (const { id, type, format } of SOURCES) {
      const tiles = [TILE_ORIGIN + getTilePathTemplate(mapType, format)];
      map.addSource(id, { type, tiles, maxzoom: MAX_TILE_ZOOM });
    }
    for (const layer of BASE_LAYERS[mapType]) map.addLayer(layer, ANCHOR_LAYER_ID);
  }

  return {
    updateLayers(mapType, isOnline) {
      const shouldReload = isOnline && missingTileCount > 0;
      if (mapType === visibleMapType && !shouldReload) return;
      if (visibleMapType) removeLayers(visibleMapType);
      addLayers(mapType);
      visibleMapType = mapType;
      missingTileCount = 0;
    },
  };
}
