import type { FastifyPluginAsync } from "fastify";
import { MAP_TYPES, type MapType } from "@/shared/interfaces/services/map";
import { renderFeatureTile } from "./feature-tile";
import { LANDSCAPE_SIZE_M, LANDSCAPE_ZOOM } from "./grid";
import { renderImageTile } from "./image-tile";
import { createLandscape, LANDSCAPE_SEED } from "./landscape";
import {
  getTilePath,
  MAX_TILE_ZOOM,
  TILE_FORMATS,
  type TileAddress,
  type TileFormat,
} from "./tile-address";

/** Below this zoom the valleys would be smaller than a pixel, so its tile is served instead. */
const MIN_RENDERED_ZOOM = 10;

interface TileParameters extends TileAddress {
  mapType: MapType;
  format: TileFormat;
}

const TILE_PARAMETERS_SCHEMA = {
  type: "object",
  properties: {
    mapType: { enum: MAP_TYPES },
    zoom: { type: "integer", minimum: 0, maximum: MAX_TILE_ZOOM },
    column: { type: "integer", minimum: 0 },
    row: { type: "integer", minimum: 0 },
    format: { enum: TILE_FORMATS },
  },
};

/** The tile with the same content in the landscape's first repetition. */
function toCanonicalTile(tile: TileAddress): TileAddress {
  const zoom = Math.max(tile.zoom, MIN_RENDERED_ZOOM);
  const tilesPerAxis = Math.ceil(2 ** (zoom - LANDSCAPE_ZOOM));
  return { zoom, column: tile.column % tilesPerAxis, row: tile.row % tilesPerAxis };
}

/** Serves the practice terrain at `GET /tiles/:mapType/:zoom/:column/:row.:format`. */
export const tileRoutes: FastifyPluginAsync = async (server) => {
  const landscape = createLandscape(LANDSCAPE_SEED);
  // Needs no eviction: each map type has 1,366 canonical tiles.
  const renderedTiles = new Map<string, Promise<Buffer>>();

  async function renderTile(
    mapType: MapType,
    format: TileFormat,
    { zoom, column, row }: TileAddress,
  ): Promise<Buffer> {
    const sizeM = LANDSCAPE_SIZE_M / 2 ** (zoom - LANDSCAPE_ZOOM);
    const extent = { leftM: column * sizeM, topM: row * sizeM, sizeM };
    return format === "jpg"
      ? renderImageTile(landscape, mapType, extent)
      : renderFeatureTile(landscape, mapType, extent, zoom);
  }

  server.get<{ Params: TileParameters }>(
    "/tiles/:mapType/:zoom/:column/:row.:format",
    { schema: { params: TILE_PARAMETERS_SCHEMA } },
    async ({ params }, reply) => {
      const { mapType, format } = params;
      const tile = toCanonicalTile(params);
      const path = getTilePath(mapType, format, tile);
      if (!renderedTiles.has(path)) renderedTiles.set(path, renderTile(mapType, format, tile));

      // The HTTP cache would draw tiles offline that no area has saved.
      return reply
        .header("Cache-Control", "no-store")
        .type(format === "jpg" ? "image/jpeg" : "application/vnd.mapbox-vector-tile")
        .send(await renderedTiles.get(path));
    },
  );
};
