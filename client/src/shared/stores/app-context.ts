import type { StoreApi } from "zustand/vanilla";
import { openDatabase, type Database } from "@/shared/db/database";
import { findCachedCall } from "@/shared/domain/calls/library";
import { hasPremium } from "@/shared/domain/subscription/entitlement";
import type { Services } from "@/shared/interfaces/services/services";
import { createCallCatalogStore, type CallCatalogState } from "./call-catalog.store";
import { createCallDownloadsStore, type CallDownloadsState } from "./call-downloads.store";
import { createCompassStore, type CompassState } from "./compass.store";
import { createDeviceStatusStore, type DeviceStatusStore } from "./device-status.store";
import { createFixRequestStore, type FixRequestState } from "./fix-request.store";
import { createLocationStore, type LocationStore } from "./location.store";
import { createMapViewStore, type MapViewState } from "./map-view.store";
import {
  createOfflineAreasStore,
  type OfflineAreasStore,
} from "./offline-areas/offline-areas.store";
import { createPlayerStore, type PlayerState } from "./player.store";
import {
  createPromptStore,
  type DialogRequest,
  type PaywallAnswer,
  type PaywallReason,
  type PromptState,
} from "./prompt.store";
import { createRecordsStore, type RecordsStore } from "./records.store";
import { createSearchPathStore, type SearchPathState } from "./search-path.store";
import { createSettingsStores, type SettingsStores } from "./settings.store";
import { createSheetStore, type SheetState } from "./sheet.store";
import { createToastStore, type ToastStore } from "./toast.store";
import {
  createWeatherCacheStore,
  createWeatherStore,
  type WeatherCacheStore,
  type WeatherState,
} from "./weather.store";

export interface AppStores extends SettingsStores {
  deviceStatus: DeviceStatusStore;
  toast: ToastStore;
  sheet: StoreApi<SheetState>;
  dialog: StoreApi<PromptState<DialogRequest, string>>;
  paywall: StoreApi<PromptState<PaywallReason, PaywallAnswer>>;
  location: LocationStore;
  compass: StoreApi<CompassState>;
  fixRequest: StoreApi<FixRequestState>;
  records: RecordsStore;
  searchPath: StoreApi<SearchPathState>;
  mapView: StoreApi<MapViewState>;
  offlineAreas: OfflineAreasStore;
  weatherCache: WeatherCacheStore;
  weather: StoreApi<WeatherState>;
  callCatalog: StoreApi<CallCatalogState>;
  callDownloads: StoreApi<CallDownloadsState>;
  player: StoreApi<PlayerState>;
}

/** The running app without its screens. Actions take it as their first parameter. */
export interface AppContext {
  services: Services;
  database: Database;
  stores: AppStores;
  isPremium(): boolean;
}

/** Opens the database and loads the settings. The caller loads `stores.records`. */
export async function createAppContext(services: Services): Promise<AppContext> {
  const { backend, clipFiles, clock } = services;
  const toast = createToastStore();
  const deviceStatus = createDeviceStatusStore();
  const settings = createSettingsStores(services, toast);
  const weatherCache = createWeatherCacheStore(services.preferences);
  const location = createLocationStore(services, deviceStatus);
  const [database] = await Promise.all([
    openDatabase(services.database),
    settings.preferences.load(),
    settings.lensSettings.load(),
    settings.subscription.load(),
    weatherCache.load(),
    location.getState().refreshAccess(),
  ]);

  const isPremium = (): boolean =>
    hasPremium(settings.subscription.getState().entitlement, clock.now());
  const callDownloads = createCallDownloadsStore(services, database, isPremium);
  const stores: AppStores = {
    ...settings,
    deviceStatus,
    toast,
    sheet: createSheetStore(),
    dialog: createPromptStore(),
    paywall: createPromptStore(),
    location,
    compass: createCompassStore(services, deviceStatus, location),
    fixRequest: createFixRequestStore(location),
    records: createRecordsStore(database, isPremium),
    searchPath: createSearchPathStore(database, location, toast),
    mapView: createMapViewStore(settings.preferences.getState().mapCamera),
    offlineAreas: createOfflineAreasStore({
      database,
      engine: services.offlineMaps,
      clock,
      deviceStatus,
    }),
    weatherCache,
    weather: createWeatherStore(services, deviceStatus, weatherCache),
    callCatalog: createCallCatalogStore(backend, database, callDownloads),
    callDownloads,
    player: createPlayerStore(services.audio, async (call) => {
      const cached = findCachedCall(callDownloads.getState().cachedCalls, call.id);
      return cached ? clipFiles.getPlayableUri(cached.localFile) : backend.getAudioUrl(call);
    }),
  };
  return { services, database, stores, isPremium };
}
