import type { MapType } from "@/shared/interfaces/services/map";

export const MAX_TILE_ZOOM = 16;

/** Each tile is two resources: an image of the ground, and the vector features drawn over it. */
export const TILE_FORMATS = ["jpg", "pbf"] as const;
export type TileFormat = (typeof TILE_FORMATS)[number];

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

/** The path of a tile on the tile server, with `{z}`, `{x}` and `{y}` placeholders. */
export function getTilePathTemplate(mapType: MapType, format: TileFormat): string {
  return `/tiles/${mapType}/{z}/{x}/{y}.${format}`;
}

export function getTilePath(mapType: MapType, format: TileFormat, tile: TileAddress): string {
  const coordinates = `${tile.zoom}/${tile.column}/${tile.row}`;
  return getTilePathTemplate(mapType, format).replace("{z}/{x}/{y}", coordinates);
}
