import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

const pendingLoads: unknown[] = [];

export async function loadSimulatorStores(): Promise<void> {
  await Promise.all(pendingLoads);
}

/** The simulated world is outside the app, so it survives a reload and Clear all data. */
export function createSimulatorStore<State>(name: string, defaults: State): StoreApi<State> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = createStore<State>()(
    persist(() => defaults, { name: `simulator.${name}`, storage, skipHydration: true }),
  );
  pendingLoads.push(store.persist.rehydrate());
  return store;
}
