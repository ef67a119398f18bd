import { z } from "zod";
import { PRESET_SLIDER_VALUES } from "@/shared/domain/lens/presets";
import { lensSettingsSchema, type LensSettings } from "@/shared/interfaces/lens-settings";
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from "@/shared/interfaces/preferences";
import { entitlementSchema, type Entitlement } from "@/shared/interfaces/services/billing";
import type { Services } from "@/shared/interfaces/services/services";
import { createPersistedStore, type PersistedStore } from "./persisted-store";
import type { ToastStore } from "./toast.store";

export interface SettingsStores {
  preferences: PersistedStore<Preferences>;
  lensSettings: PersistedStore<LensSettings>;
  subscription: PersistedStore<{ entitlement: Entitlement | null }>;
}

export function createSettingsStores(
  services: Pick<Services, "preferences" | "secureStore">,
  toast: ToastStore,
): SettingsStores {
  const { showError } = toast.getState();
  const settingsOptions = {
    storage: services.preferences,
    onReadError: () => showError("Some settings were damaged and reset. Your waypoints are safe."),
    onWriteError: () => showError("Couldn’t save your settings. The phone may be full."),
  };

  return {
    preferences: createPersistedStore<Preferences>({
      ...settingsOptions,
      key: "spoorlight.preferences",
      schema: preferencesSchema,
      defaults: DEFAULT_PREFERENCES,
    }),
    lensSettings: createPersistedStore<LensSettings>({
      ...settingsOptions,
      key: "spoorlight.lens",
      schema: lensSettingsSchema,
      defaults: { preset: "blood", markColor: "red", ...PRESET_SLIDER_VALUES.blood },
    }),
    subscription: createPersistedStore<{ entitlement: Entitlement | null }>({
      storage: services.secureStore,
      key: "spoorlight.entitlement",
      schema: z.object({ entitlement: entitlementSchema.nullable() }),
      defaults: { entitlement: null },
      onReadError: () => showError("Couldn’t read your subscription. Restore it in Settings."),
    }),
  };
}
