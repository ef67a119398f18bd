import AsyncStorage from "@react-native-async-storage/async-storage";
import { databaseService } from "@/device/database.service";
import { systemService } from "@/device/system.service";
import { createBackend } from "@/shared/api/backend.api";
import type { Backend } from "@/shared/interfaces/services/backend";
import type { DatabaseService } from "@/shared/interfaces/services/database";
import type { Services } from "@/shared/interfaces/services/services";
import type { NetworkService, SystemService } from "@/shared/interfaces/services/system";
import { createSampleBilling } from "../billing/sample-billing";
import { createBrowserCamera } from "../camera/browser-camera.service";
import { createCacheStorageEngine } from "../map/cache-storage-engine";
import { createMapLibreEngine } from "../map/maplibre-engine";
import {
  addToCounter,
  assertSignal,
  hasSignal,
  simulatedClock,
  simulator,
} from "../simulator/simulator";
import { browserAudio } from "./browser-audio";
import { browserClipFiles, browserDocuments } from "./browser-files";
import { browserLocation } from "./browser-location";
import { simulatedCompass, simulatedLocation } from "./simulated-sensors";

const network: NetworkService = {
  watchConnectivity(listener) {
    const notifyListener = (): void => listener(hasSignal());
    const controller = new AbortController();
    window.addEventListener("online", notifyListener, controller);
    window.addEventListener("offline", notifyListener, controller);
    const unsubscribe = simulator.phone.subscribe(notifyListener);
    notifyListener();
    return () => {
      controller.abort();
      unsubscribe();
    };
  },
};

const system: SystemService = {
  ...systemService,
  playHaptic(kind) {
    simulator.activity.setState({ lastHaptic: kind });
    addToCounter("hapticCount", 1);
  },
  acquireWakeLock() {
    addToCounter("wakeLockCount", 1);
    return () => addToCounter("wakeLockCount", -1);
  },
  openSettings: async () => addToCounter("settingsOpenCount", 1),
};

/** The phone's own expo-sqlite adapter, with commits that fail while the disk is "full". */
const database: DatabaseService = {
  async openConnection() {
    const connection = await databaseService.openConnection();
    return {
      ...connection,
      async execute(sql) {
        if (sql === "COMMIT" && simulator.phone.getState().isDiskFull) {
          throw new Error("SQLITE_FULL: the simulator's isDiskFull is true");
        }
        await connection.execute(sql);
      },
    };
  },
};

function connectBackend(): Backend {
  assertSignal();
  return createBackend(`${window.location.origin}/api/${simulator.phone.getState().weather}`);
}

const backend: Backend = {
  fetchWeather: async (position) => connectBackend().fetchWeather(position),
  fetchCallCatalog: async () => connectBackend().fetchCallCatalog(),
  getAudioUrl: (call) => connectBackend().getAudioUrl(call),
};

async function getFreeBytes(): Promise<number> {
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return simulator.phone.getState().isDiskFull ? 0 : quota - usage;
}

export function createBrowserServices(usesBrowserDevices: boolean): Services {
  const { hasMap } = simulator.phone.getState();
  const tileServer = { url: window.location.origin, isReachable: hasSignal };
  return {
    clock: simulatedClock,
    system,
    network,
    location: usesBrowserDevices ? browserLocation : simulatedLocation,
    compass: simulatedCompass,
    camera: createBrowserCamera(simulator.camera),
    audio: browserAudio,
    database,
    preferences: AsyncStorage,
    secureStore: AsyncStorage,
    clipFiles: browserClipFiles,
    documents: browserDocuments,
    backend,
    billing: createSampleBilling(simulatedClock, hasSignal),
    map: hasMap ? createMapLibreEngine(tileServer) : null,
    offlineMaps: hasMap ? createCacheStorageEngine(tileServer, getFreeBytes) : null,
  };
}
