import { listTileKeys } from "./fake-tile-backend";

export const AREA_REQUEST = {
  name: "North ridge",
  north: 44.13,
  south: 44.11,
  east: -91.44,
  west: -91.46,
  minZoom: 11,
  maxZoom: 14,
  mapType: "terrain",
} as const;

export const TILE_KEYS = listTileKeys(AREA_REQUEST);
export const LAST_TILE_KEY = TILE_KEYS.at(-1);
