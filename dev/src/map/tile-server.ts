export interface TileServer {
  /** Origin of the server that registers `tileRoutes`, without a trailing slash. */
  url: string;
  /** The simulator's signal switch. No request is made while it is false. */
  isReachable(): boolean;
}

/** Reads a tile from any saved area, else from the server. Rejects when neither has it. */
export async function loadTile(
  tileServer: TileServer,
  path: string,
  signal: AbortSignal,
): Promise<ArrayBuffer> {
  // Tiles are saved by path, so they stay valid when the tile server's port changes.
  const savedResponse = await caches.match(path);
  if (savedResponse) return savedResponse.arrayBuffer();

  if (!tileServer.isReachable()) throw new Error(`Tile server is unreachable for ${path}`);
  const response = await fetch(tileServer.url + path, { signal });
  if (!response.ok) throw new Error(`Tile server returned status ${response.status} for ${path}`);
  return response.arrayBuffer();
}
