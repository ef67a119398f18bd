import type { LensPreset, LensSettings, LensSlider } from "@/shared/interfaces/lens-settings";

export const PRESET_SLIDER_VALUES: Record<LensPreset, Record<LensSlider, number>> = {
  blood: { redBoost: 1, darkGain: 0.3, brightness: 0 },
  low_light: { redBoost: 1, darkGain: 1.2, brightness: -0.2 },
  high_contrast: { redBoost: 1, darkGain: 0.4, brightness: 0 },
};

/** The part of a preset that no slider changes. */
interface GroundRendering {
  /** The share of the ground's color that is kept at a red boost of 1. At least 0.5. */
  groundSaturation: number;
  /** In grid cells. */
  denoiseRadius: number;
  /** The gain on a pixel's luma difference from its surround. */
  localContrast: number;
}

const PRESET_GROUND_RENDERING: Record<LensPreset, GroundRendering> = {
  blood: { groundSaturation: 0.65, denoiseRadius: 0, localContrast: 0 },
  low_light: { groundSaturation: 0.7, denoiseRadius: 0.3, localContrast: 0.4 },
  high_contrast: { groundSaturation: 0.55, denoiseRadius: 0, localContrast: 1.5 },
};

/** The values of the composite shader's own uniforms, in declaration order. */
export function getCompositeUniforms(settings: LensSettings): number[] {
  "worklet";
  const { groundSaturation, denoiseRadius, localContrast } =
    PRESET_GROUND_RENDERING[settings.preset];
  const markYellowness = settings.markColor === "yellow" ? 1 : 0;
  return [
    settings.redBoost,
    settings.darkGain,
    settings.brightness,
    markYellowness,
    groundSaturation,
    denoiseRadius,
    localContrast,
  ];
}
