import { getTileRange } from "@/shared/domain/offline/tile-count";

export const TILE_BYTES = 100;

/** The network and the disk behind an engine under test. Tests set its fields to cause faults. */
export function createFakeTileBackend() {
  const backend = {
    freeBytes: 10e9,
    isDiskFull: false,
    /** Tile key to the number of requests for it that will still fail. */
    remainingFailures: new Map<string, number>(),
    /** Requests for these tile keys get no response. */
    stalledTiles: new Set<string>(),
    requestedTiles: [] as string[],

    async requestTile(tileKey: string, signal: AbortSignal) {
      backend.requestedTiles.push(tileKey);
      if (backend.stalledTiles.has(tileKey) && !signal.aborted) {
        await new Promise((resolve) => signal.addEventListener("abort", resolve));
      }
      if (signal.aborted) return "aborted";
      const failureCount = backend.remainingFailures.get(tileKey) ?? 0;
      backend.remainingFailures.set(tileKey, failureCount - 1);
      return failureCount > 0 ? "failed" : "succeeded";
    },
  };
  return backend;
}

/** The "zoom/column/row" key of each tile of `pack`. */
export function listTileKeys(pack): string[] {
  const tileKeys = [];
  for (let zoom = pack.minZoom; zoom <= pack.maxZoom; zoom++) {
    const { firstColumn, columnCount, firstRow, rowCount } = getTileRange(pack, zoom);
    for (let row = firstRow; row < firstRow + rowCount; row++) {
      for (let column = firstColumn; column < firstColumn + columnCount; column++) {
        tileKeys.push(`${zoom}/${column % 2 ** zoom}/${row}`);
      }
    }
  }
  return tileKeys;
}
