import type { Database } from "@/shared/db/database";
import { offlineAreaRepository } from "@/shared/db/offline-area.repository";
import type { OfflineArea } from "@/shared/interfaces/offline-area";

interface AreaListStore {
  getState(): { areas: OfflineArea[] };
  setState(state: { areas: OfflineArea[] }): void;
}

/** The store's list of areas, and the table behind it. */
export interface AreaRecords {
  listAreas(): OfflineArea[];
  findArea(id: string): OfflineArea | undefined;
  /** Updates the store only. */
  publishArea(area: OfflineArea): void;
  /** Commits `areas`, then updates the store. */
  saveAreas(areas: OfflineArea[]): Promise<void>;
  deleteArea(id: string): Promise<void>;
  deleteAllAreas(): Promise<void>;
}

export function createAreaRecords(database: Database, store: AreaListStore): AreaRecords {
  const listAreas = (): OfflineArea[] => store.getState().areas;
  const findArea = (id: string): OfflineArea | undefined =>
    listAreas().find((area) => area.id === id);

  function publishArea(area: OfflineArea): void {
    const areas = findArea(area.id)
      ? listAreas().map((existing) => (existing.id === area.id ? area : existing))
      : [...listAreas(), area];
    store.setState({ areas });
  }

  return {
    listAreas,
    findArea,
    publishArea,

    async saveAreas(areas) {
      await database.write((connection) => offlineAreaRepository.upsert(connection, areas));
      areas.forEach(publishArea);
    },

    async deleteArea(id) {
      await database.write((connection) => offlineAreaRepository.delete(connection, [id]));
      store.setState({ areas: listAreas().filter((area) => area.id !== id) });
    },

    async deleteAllAreas() {
      await database.write(offlineAreaRepository.deleteAll);
      store.setState({ areas: [] });
    },
  };
}
