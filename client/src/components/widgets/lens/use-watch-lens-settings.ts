import { useCallback } from "react";
import { PRESET_SLIDER_VALUES } from "@/shared/domain/lens/presets";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import type { LensViewProps } from "@/shared/interfaces/services/camera";
import { useApp } from "@/shared/providers/app.provider";

/** The stored settings stay as they are, so they return with premium. */
export function getEffectiveLensSettings(stored: LensSettings, isPremium: boolean): LensSettings {
  return isPremium ? stored : { ...stored, preset: "blood", ...PRESET_SLIDER_VALUES.blood };
}

export function useWatchLensSettings(): LensViewProps["watchSettings"] {
  const { lensSettings } = useApp().stores;
  const isPremium = useIsPremium();

  return useCallback(
    (listener) => {
      const notifyListener = (stored: LensSettings): void =>
        listener(getEffectiveLensSettings(stored, isPremium));
      notifyListener(lensSettings.getState());
      return lensSettings.subscribe(notifyListener);
    },
    [lensSettings, isPremium],
  );
}
