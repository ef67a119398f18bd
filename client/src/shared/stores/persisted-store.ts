import type { z } from "zod";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { KeyValueStore } from "@/shared/interfaces/services/system";

/** Raising it needs a `migrate` option below, or stored values are discarded. */
const FORMAT_VERSION = 1;

interface PersistedStoreOptions<State> {
  storage: KeyValueStore;
  key: string;
  schema: { shape: { [Field in keyof State]: z.ZodType<State[Field]> } };
  defaults: State;
  onReadError?(): void;
  onWriteError?(): void;
}

export interface PersistedStore<State> extends StoreApi<State> {
  load(): Promise<void>;
  reset(): void;
}

/** A store of plain data. Every `setState` is written; an invalid stored field takes its default. */
export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { storage, schema, defaults, onReadError, onWriteError } = options;

  function mergeValidFields(stored: unknown): State {
    const state = { ...defaults };
    for (const [name, value] of Object.entries(stored ?? {})) {
      if (!Object.hasOwn(defaults, name)) continue;
      const field = name as keyof State;
      const result = schema.shape[field].safeParse(value);
      if (result.success) state[field] = result.data;
      else onReadError?.();
    }
    return state;
  }

  const store = createStore<State>()(
    persist(() => defaults, {
      name: options.key,
      version: FORMAT_VERSION,
      skipHydration: true,
      merge: mergeValidFields,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value).catch(() => onWriteError?.()),
        removeItem: (key) => storage.removeItem(key),
      })),
      onRehydrateStorage: () => (_state, error) => {
        if (error) onReadError?.();
      },
    }),
  );

  return {
    ...store,
    load: async () => store.persist.rehydrate(),
    reset: () => void store.setState(defaults),
  };
}
