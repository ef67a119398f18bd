import { TILE_BYTES } from "../../../../client/test/offline/fake-tile-backend";

function createFakeCache(backend) {
  const entries = new Map();
  return {
    async put(path, response) {
      if (backend.isDiskFull) throw new DOMException("Quota exceeded.", "QuotaExceededError");
      entries.set(path, { body: await response.arrayBuffer(), headers: response.headers });
    },
    async match(path) {
      const entry = entries.get(path);
      return entry && new Response(entry.body, { headers: entry.headers });
    },
    delete: async (path) => entries.delete(path),
  };
}

/** The part of Cache Storage that the engine uses, in memory. */
export function createFakeCacheStorage(backend) {
  const cachesByName = new Map();
  return {
    async open(name) {
      if (!cachesByName.has(name)) cachesByName.set(name, createFakeCache(backend));
      return cachesByName.get(name);
    },
    async match(path) {
      const matches = [...cachesByName.values()].map((cache) => cache.match(path));
      return (await Promise.all(matches)).find(Boolean);
    },
    keys: async () => [...cachesByName.keys()],
    delete: async (name) => cachesByName.delete(name),
  };
}

/** Serves each tile's image from `backend`. Its vector resource is empty and always loads. */
export function createFakeFetch(backend) {
  return async (url, { signal }) => {
    const [, tileKey, format] = url.match(/(\d+\/\d+\/\d+)\.(\w+)$/);
    if (format === "pbf") return new Response();
    const response = await backend.requestTile(tileKey, signal);
    signal.throwIfAborted();
    return new Response(new Uint8Array(TILE_BYTES), { status: response === "failed" ? 500 : 200 });
  };
}
