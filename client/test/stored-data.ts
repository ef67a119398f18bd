import { cachedCallRepository } from "@/shared/db/cached-call.repository";
import { callCatalogRepository } from "@/shared/db/call-catalog.repository";
import { offlineAreaRepository } from "@/shared/db/offline-area.repository";
import { searchSegmentRepository } from "@/shared/db/search-segment.repository";

/** Everything that the app keeps on the phone, as the app reads it. */
export async function readStoredData({ stores, database }) {
  const { waypoints, trails } = stores.records.getState();
  return {
    waypoints,
    trails,
    searchSegments: await database.read(searchSegmentRepository.list),
    offlineAreas: await database.read(offlineAreaRepository.list),
    callCatalog: await database.read(callCatalogRepository.list),
    cachedCalls: await database.read(cachedCallRepository.list),
    preferences: stores.preferences.getState(),
    lensSettings: stores.lensSettings.getState(),
    subscription: stores.subscription.getState(),
    weatherCache: stores.weatherCache.getState(),
  };
}
