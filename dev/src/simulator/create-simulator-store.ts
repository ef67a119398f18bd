import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

/** The simulated world is outside the app, so it survives a reload and Clear all data. */
export function createSimulatorStore<State>(name: string, defaults: State): StoreApi<State> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  return createStore<State>()(persist(() => defaults, { name: `simulator.${name}`, storage }));
}
