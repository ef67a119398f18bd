import type { CallReference } from "@spoorlight/common/call-reference";
import { createStore, type StoreApi } from "zustand/vanilla";
import { callCatalogRepository } from "@/shared/db/call-catalog.repository";
import type { Database } from "@/shared/db/database";
import { findCachedCall } from "@/shared/domain/calls/library";
import type { Backend } from "@/shared/interfaces/services/backend";
import type { CallDownloadsState } from "./call-downloads.store";

export interface CallCatalogState {
  catalog: CallReference[];
  load(): Promise<void>;
  /** Fetches the catalog, then the new version of each downloaded clip that has one. */
  syncCatalog(): Promise<CallReference[]>;
  clearData(): Promise<void>;
}

export function createCallCatalogStore(
  backend: Backend,
  database: Database,
  downloads: StoreApi<CallDownloadsState>,
): StoreApi<CallCatalogState> {
  return createStore<CallCatalogState>()((set) => {
    async function replaceCatalog(catalog: CallReference[]): Promise<void> {
      const rows = catalog.map((reference) => ({ id: reference.id, reference }));
      await database.write(async (connection) => {
        await callCatalogRepository.deleteAll(connection);
        await callCatalogRepository.upsert(connection, rows);
      });
      set({ catalog });
    }

    return {
      catalog: [],
      async load() {
        const rows = await database.read(callCatalogRepository.list);
        set({ catalog: rows.map((row) => row.reference) });
      },
      async syncCatalog() {
        const catalog = await backend.fetchCallCatalog();
        await replaceCatalog(catalog);
        for (const call of catalog) {
          const { cachedCalls, downloadCall } = downloads.getState();
          if (findCachedCall(cachedCalls, call.id)) await downloadCall(call);
        }
        return catalog;
      },
      clearData: () => replaceCatalog([]),
    };
  });
}
