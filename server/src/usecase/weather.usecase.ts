import { roundPosition, type Position } from "@spoorlight/common/position";
import type { WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import { LRUCache } from "lru-cache";
import { createSnapshot } from "../domain/create-snapshot";
import type { ForecastSource } from "../domain/forecast";

export const MAX_CACHED_POSITIONS = 2000;

export interface WeatherUsecase {
  getSnapshot(position: Position): Promise<WeatherSnapshot>;
}

/** With a `cacheTtlMs` of 0, only concurrent requests share a snapshot. */
export function createWeatherUsecase(source: ForecastSource, cacheTtlMs: number): WeatherUsecase {
  // Caching the promise makes concurrent requests for one position share one source request.
  const cache = new LRUCache<string, Promise<WeatherSnapshot>>({
    max: MAX_CACHED_POSITIONS,
    ttl: cacheTtlMs,
    // Expired entries contain coordinates, so they are removed without waiting for eviction.
    ttlAutopurge: true,
  });

  async function fetchSnapshot(position: Position, cacheKey: string): Promise<WeatherSnapshot> {
    try {
      const forecast = await source.fetchForecast(position);
      if (cacheTtlMs === 0) cache.delete(cacheKey);
      return createSnapshot(position, forecast, new Date());
    } catch (error) {
      cache.delete(cacheKey);
      throw error;
    }
  }

  return {
    getSnapshot(requestedPosition) {
      const position = roundPosition(requestedPosition);
      const cacheKey = `${position.lat},${position.lon}`;
      const cachedSnapshot = cache.get(cacheKey);
      if (cachedSnapshot) return cachedSnapshot;

      const snapshot = fetchSnapshot(position, cacheKey);
      cache.set(cacheKey, snapshot);
      return snapshot;
    },
  };
}
