import { createStore, type StoreApi } from "zustand/vanilla";

export interface DeviceStatusState {
  isOnline: boolean;
  isForeground: boolean;
}

export type DeviceStatusStore = StoreApi<DeviceStatusState>;

export function createDeviceStatusStore(): DeviceStatusStore {
  return createStore<DeviceStatusState>()(() => ({ isOnline: true, isForeground: true }));
}
