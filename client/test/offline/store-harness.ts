import { openDatabase } from "@/shared/db/database";
import { offlineAreaRepository } from "@/shared/db/offline-area.repository";
import { createDeviceStatusStore } from "@/shared/stores/device-status.store";
import { createOfflineAreasStore } from "@/shared/stores/offline-areas/offline-areas.store";
import { createSqliteService } from "../sqlite";
import { createFakeTileBackend } from "./fake-tile-backend";
import { AREA_REQUEST, LAST_TILE_KEY } from "./fixtures";

export const NOW = "2026-11-14T12:00:00.000Z";

/** Longer than all retry delays together, and shorter than the stall timeout. */
const SETTLE_DURATION_MS = 12_000;

/** The offline areas store on real SQLite and a real engine, under fake timers. */
export async function createStoreHarness(createEngine) {
  jest.useRealTimers();
  let sqlite = await createSqliteService();
  jest.useFakeTimers();

  const backend = createFakeTileBackend();
  const engine = await createEngine(backend);
  let database;
  let deviceStatus;
  let store;

  const advanceTime = (durationMs = SETTLE_DURATION_MS) =>
    jest.advanceTimersByTimeAsync(durationMs);

  async function startApp() {
    database = await openDatabase(sqlite);
    deviceStatus = createDeviceStatusStore();
    const clock = { now: () => Date.parse(NOW) };
    store = createOfflineAreasStore({ database, engine, clock, deviceStatus });
    await store.getState().load();
  }

  async function addArea(overrides = {}) {
    const result = await store.getState().addArea({ ...AREA_REQUEST, ...overrides });
    await advanceTime();
    return result;
  }

  await startApp();
  return {
    backend,
    engine,
    advanceTime,
    addArea,
    getState: () => store.getState(),
    getFirstArea: () => store.getState().areas[0],
    listStatuses: () => store.getState().areas.map((area) => area.status),
    readRecords: () => database.read(offlineAreaRepository.list),
    rejectWrites: () => sqlite.connection.execute("PRAGMA query_only = ON"),

    /** Adds an area that stays "downloading", with every tile saved but its last. */
    async addStalledArea() {
      backend.stalledTiles.add(LAST_TILE_KEY);
      await addArea();
    },

    /** Calls `cancelArea`, `resumeArea` or `deleteArea` on the area at `areaIndex`. */
    async runAction(actionName, areaIndex = 0) {
      const state = store.getState();
      await state[actionName](state.areas[areaIndex].id);
      await advanceTime();
    },

    async setOnline(isOnline) {
      deviceStatus.setState({ isOnline });
      await advanceTime();
    },

    /** Abandons the running store, and starts another on the same database file and packs. */
    async restartApp() {
      jest.clearAllTimers();
      sqlite = await createSqliteService(sqlite.exportFile());
      await startApp();
      await advanceTime();
    },
  };
}
