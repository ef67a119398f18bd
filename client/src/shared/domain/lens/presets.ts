import type { LensPreset, LensSlider } from "@/shared/interfaces/lens-settings";

export const PRESET_SLIDER_VALUES: Record<LensPreset, Record<LensSlider, number>> = {
  blood: { redBoost: 1, darkGain: 0.1, brightness: 0 },
  low_light: { redBoost: 1, darkGain: 1.2, brightness: -0.1 },
  high_contrast: { redBoost: 1, darkGain: 0.4, brightness: 0 },
};

/** The part of a preset that no slider changes. */
interface PresetTuning {
  /** The factor on the ground's chroma at a red boost of 1, before vivid colors are damped. */
  groundSaturation: number;
  /** The gain on the difference in luma between a pixel and its surround. */
  detailGain: number;
  /** In grid cells. */
  denoiseRadius: number;
  /** Added to every cell's evidence. */
  evidenceBonus: number;
  /** A low value grades the marks, so that noise just over the threshold stays faint. */
  weightPerEvidence: number;
}

const BLOOD_TUNING: PresetTuning = {
  groundSaturation: 0.92,
  detailGain: 1,
  denoiseRadius: 0,
  evidenceBonus: 0,
  weightPerEvidence: 8,
};

export const PRESET_TUNING: Record<LensPreset, PresetTuning> = {
  blood: BLOOD_TUNING,
  low_light: {
    groundSaturation: 1.1,
    detailGain: 1.25,
    denoiseRadius: 0.22,
    evidenceBonus: 0.45,
    weightPerEvidence: 2.7,
  },
  high_contrast: { ...BLOOD_TUNING, groundSaturation: 0.75, detailGain: 2 },
};
