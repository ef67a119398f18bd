import { createSqliteService } from "./sqlite";

export const HOME = { lat: 44.1205, lon: -91.451 };
export const START_MS = Date.parse("2026-11-14T21:00:00Z");

export function createKeyValueStore(entries = {}) {
  return {
    entries,
    getItem: async (key) => entries[key] ?? null,
    setItem: async (key, value) => void (entries[key] = value),
    removeItem: async (key) => void delete entries[key],
  };
}

/** A platform watch whose readings the test emits. */
function createWatch() {
  const listeners = new Set();
  return {
    listeners,
    emit: (reading) => listeners.forEach((listener) => listener(reading)),
    async start(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Services on real SQLite, and the `device` state through which a test plays the phone. */
export async function createTestServices(overrides = {}) {
  const device = {
    nowMs: START_MS,
    access: "granted",
    haptics: [],
    position: createWatch(),
    heading: createWatch(),
    motion: createWatch(),
    clipSizes: new Map(),
  };
  const services = {
    clock: { now: () => device.nowMs },
    system: { playHaptic: (kind) => device.haptics.push(kind) },
    location: { getAccess: async () => device.access, watchPosition: device.position.start },
    compass: { watchHeading: device.heading.start, watchMotion: device.motion.start },
    database: await createSqliteService(),
    preferences: createKeyValueStore(),
    secureStore: createKeyValueStore(),
    clipFiles: {
      getPlayableUri: async (fileName) => `file:///${fileName}`,
      listFileNames: async () => [...device.clipSizes.keys()],
      deleteFile: async (fileName) => void device.clipSizes.delete(fileName),
    },
    audio: {},
    documents: {},
    backend: { getAudioUrl: (call) => call.audioPath },
    billing: null,
    offlineMaps: null,
    ...overrides,
  };
  return { services, device };
}
