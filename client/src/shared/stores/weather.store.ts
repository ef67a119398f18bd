import { roundPosition } from "@spoorlight/common/position";
import { weatherSnapshotSchema, type WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { addSnapshot, isSamePlace, needsRefresh } from "@/shared/domain/weather/snapshots";
import type { Position } from "@/shared/interfaces/geo";
import type { Services } from "@/shared/interfaces/services/services";
import type { KeyValueStore } from "@/shared/interfaces/services/system";
import type { DeviceStatusStore } from "./device-status.store";
import { createPersistedStore, type PersistedStore } from "./persisted-store";

export type WeatherCacheStore = PersistedStore<{ snapshots: WeatherSnapshot[] }>;

export function createWeatherCacheStore(storage: KeyValueStore): WeatherCacheStore {
  return createPersistedStore<{ snapshots: WeatherSnapshot[] }>({
    storage,
    key: "spoorlight.weather",
    // A damaged snapshot is dropped without taking the other places' snapshots with it.
    schema: z.object({
      snapshots: z
        .array(weatherSnapshotSchema.nullable().catch(null))
        .transform((snapshots) => snapshots.filter((snapshot) => snapshot !== null)),
    }),
    defaults: { snapshots: [] },
  });
}

export interface WeatherState {
  pendingPlaces: Position[];
  /** Places whose latest request failed. */
  failedPlaces: Position[];
  refreshWeather(position: Position): Promise<void>;
  /** Does nothing offline, or when the place has a snapshot of at most `maxAgeMs`. */
  refreshIfOlder(position: Position, maxAgeMs: number): Promise<void>;
  clearData(): void;
}

export function createWeatherStore(
  { backend, clock }: Pick<Services, "backend" | "clock">,
  deviceStatus: DeviceStatusStore,
  cache: WeatherCacheStore,
): StoreApi<WeatherState> {
  return createStore<WeatherState>()((set, get) => ({
    pendingPlaces: [],
    failedPlaces: [],

    async refreshWeather(position) {
      const place = roundPosition(position);
      if (get().pendingPlaces.some((pending) => isSamePlace(pending, place))) return;
      set({ pendingPlaces: [...get().pendingPlaces, place] });

      const snapshot = await backend.fetchWeather(place).catch(() => null);
      const wasCleared = !get().pendingPlaces.includes(place);
      if (wasCleared) return;
      if (snapshot) {
        // The reply may name its grid cell's centre; the snapshot is filed under the requested place.
        const snapshots = addSnapshot(cache.getState().snapshots, { ...snapshot, ...place });
        cache.setState({ snapshots });
      }
      const otherFailures = get().failedPlaces.filter((failed) => !isSamePlace(failed, place));
      set({
        pendingPlaces: get().pendingPlaces.filter((pending) => pending !== place),
        failedPlaces: snapshot ? otherFailures : [...otherFailures, place],
      });
    },

    async refreshIfOlder(position, maxAgeMs) {
      const isDue = needsRefresh(cache.getState().snapshots, position, maxAgeMs, clock.now());
      if (isDue && deviceStatus.getState().isOnline) await get().refreshWeather(position);
    },

    clearData() {
      set({ pendingPlaces: [], failedPlaces: [] });
      cache.reset();
    },
  }));
}
