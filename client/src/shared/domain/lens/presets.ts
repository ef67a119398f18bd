import type { LensPreset, LensSlider } from "@/shared/interfaces/lens-settings";

export const PRESET_SLIDER_VALUES: Record<LensPreset, Record<LensSlider, number>> = {
  blood: { redBoost: 1, darkGain: 0.4, brightness: 0 },
  low_light: { redBoost: 1, darkGain: 1.2, brightness: 0.1 },
  high_contrast: { redBoost: 1, darkGain: 0.6, brightness: 0 },
};
