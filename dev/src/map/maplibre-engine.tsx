import "maplibre-gl/dist/maplibre-gl.css";
import type { MapEngine } from "@/shared/interfaces/services/map";
import { registerTileProtocol } from "./base-map";
import { MapLibreSource } from "./maplibre-source";
import { MapLibreView } from "./maplibre-view";
import type { TileServer } from "./tile-server";

export type { TileServer };

export function createMapLibreEngine(tileServer: TileServer): MapEngine {
  registerTileProtocol(tileServer);
  return { View: MapLibreView, Source: MapLibreSource };
}
