import { useStore, type ExtractState } from "zustand";
import { useApp } from "@/shared/providers/app.provider";
import type { AppStores } from "@/shared/stores/app-context";

export function useAppStore<Name extends keyof AppStores, Slice>(
  name: Name,
  selector: (state: ExtractState<AppStores[Name]>) => Slice,
): Slice {
  return useStore(useApp().stores[name], selector);
}
