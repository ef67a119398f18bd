import { countTiles, getTileRange } from "@/shared/domain/offline/tile-count";
import type {
  OfflineMapEngine,
  PackDefinition,
  PackProgress,
  PackStatus,
} from "@/shared/interfaces/services/offline-maps";
import { getTilePath, TILE_FORMATS } from "../terrain/tile-address";
import { loadTile, type TileServer } from "./tile-server";

// Each pack has a cache of its own, so deleting one never touches an overlapping pack.
const CACHE_NAME_PREFIX = "offline-pack:";
const DEFINITION_PATH = "/pack-definition.json";
const CONCURRENT_REQUEST_COUNT = 4;

function* generateResourcePaths(pack: PackDefinition): Generator<string> {
  for (let zoom = pack.minZoom; zoom <= pack.maxZoom; zoom++) {
    const { firstColumn, columnCount, firstRow, rowCount } = getTileRange(pack, zoom);
    for (let index = 0; index < columnCount * rowCount; index++) {
      const column = (firstColumn + (index % columnCount)) % 2 ** zoom;
      const row = firstRow + Math.floor(index / columnCount);
      for (const format of TILE_FORMATS) {
        yield getTilePath(pack.mapType, format, { zoom, column, row });
      }
    }
  }
}

/**
 * Calls `visitResource` for each resource of `pack` and totals the sizes it returns, where null
 * means not saved. A rejection stops the iteration and is rethrown once all calls have settled.
 */
async function visitResources(
  pack: PackDefinition,
  visitResource: (path: string) => Promise<number | null>,
  onProgress?: (progress: PackProgress) => void,
): Promise<PackStatus> {
  const paths = generateResourcePaths(pack);
  const requiredCount = countTiles(pack, pack) * TILE_FORMATS.length;
  let savedCount = 0;
  let bytes = 0;

  async function runWorker(): Promise<void> {
    for (const path of paths) {
      const resourceBytes = await visitResource(path);
      if (resourceBytes === null) continue;
      savedCount += 1;
      bytes += resourceBytes;
      onProgress?.({ progress: savedCount / requiredCount, bytes });
    }
  }

  const workers = Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker);
  await Promise.allSettled(workers);
  await Promise.all(workers);
  const progress = savedCount / requiredCount;
  return { id: pack.id, progress, bytes, isComplete: savedCount === requiredCount };
}

async function getSavedBytes(cache: Cache, path: string): Promise<number | null> {
  const response = await cache.match(path);
  return response ? Number(response.headers.get("Content-Length")) : null;
}

async function listPackCacheNames(): Promise<string[]> {
  return (await caches.keys()).filter((name) => name.startsWith(CACHE_NAME_PREFIX));
}

async function readPackStatus(cacheName: string): Promise<PackStatus> {
  const cache = await caches.open(cacheName);
  const definition = await cache.match(DEFINITION_PATH);
  if (!definition) {
    const id = cacheName.slice(CACHE_NAME_PREFIX.length);
    return { id, progress: 0, bytes: 0, isComplete: false };
  }
  return visitResources(await definition.json(), (path) => getSavedBytes(cache, path));
}

export function createCacheStorageEngine(
  tileServer: TileServer,
  getFreeBytes: () => Promise<number>,
): OfflineMapEngine {
  async function saveResource(
    cache: Cache,
    path: string,
    signal: AbortSignal,
  ): Promise<number | null> {
    signal.throwIfAborted();
    const savedBytes = await getSavedBytes(cache, path);
    if (savedBytes !== null) return savedBytes;

    const body = await loadTile(tileServer, path, signal).catch(() => null);
    signal.throwIfAborted();
    if (!body) return null;
    const headers = { "Content-Length": String(body.byteLength) };
    await cache.put(path, new Response(body, { headers }));
    return body.byteLength;
  }

  return {
    zoomBands: [],
    averageTileBytes: { standard: 4_000, satellite: 46_000, terrain: 21_000 },
    getFreeBytes,

    async downloadPack(pack, { signal, onProgress }) {
      try {
        const cache = await caches.open(CACHE_NAME_PREFIX + pack.id);
        await cache.put(DEFINITION_PATH, Response.json(pack));
        const { isComplete } = await visitResources(
          pack,
          (path) => saveResource(cache, path, signal),
          onProgress,
        );
        return isComplete ? "complete" : "tile_errors";
      } catch (error) {
        if (signal.aborted) return "aborted";
        if ((error as Error).name === "QuotaExceededError") return "low_storage";
        throw error;
      }
    },

    async listPacks() {
      return Promise.all((await listPackCacheNames()).map(readPackStatus));
    },

    async deletePack(id) {
      await caches.delete(CACHE_NAME_PREFIX + id);
    },

    async clearData() {
      for (const cacheName of await listPackCacheNames()) await caches.delete(cacheName);
    },
  };
}
