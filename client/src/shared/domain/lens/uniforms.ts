import type { SkSize } from "@shopify/react-native-skia";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import { PRESET_TUNING } from "./presets";

const MARK_INTENSITY = 1.25;
const YELLOW_GREEN_RATIO = 0.92;
const EVIDENCE_PER_BOOST = 0.4;
const RED_SATURATION_GAIN = 0.12;
const MAX_OUTLIER_DAMPING = 0.8;
const MAX_CHROMA_DAMPING = 3;
const GAMMA_PER_DARK_GAIN = 0.5;
const MAX_BRIGHTNESS_SHIFT = 0.25;

/** Every pass declares these uniforms. `getUniformValues` returns them in the same order. */
export const UNIFORMS_SKSL = `
uniform float2 gridSize;
uniform float redBoost;
uniform float evidenceBonus;
uniform float weightPerEvidence;
uniform float maxWeight;
uniform float2 markColor;
uniform float redSaturation;
uniform float groundSaturation;
uniform float chromaDamping;
uniform float outlierDamping;
uniform float detailGain;
uniform float denoiseRadius;
uniform float darkExponent;
uniform float brightnessShift;
`;

export function getUniformValues(grid: SkSize, settings: LensSettings): number[] {
  "worklet";
  const { preset, redBoost, darkGain, brightness, markColor } = settings;
  const tuning = PRESET_TUNING[preset];
  // Muting the ground any further than at a red boost of 1 would hide the drops that get no mark.
  const groundMuting = Math.min(redBoost, 1);
  return Object.values({
    gridWidth: grid.width,
    gridHeight: grid.height,
    redBoost,
    evidenceBonus: tuning.evidenceBonus + (redBoost - 1) * EVIDENCE_PER_BOOST,
    weightPerEvidence: tuning.weightPerEvidence,
    maxWeight: Math.min(redBoost, 1),
    markRed: MARK_INTENSITY,
    markGreen: markColor === "yellow" ? YELLOW_GREEN_RATIO * MARK_INTENSITY : 0,
    redSaturation: 1 + RED_SATURATION_GAIN * redBoost ** 2,
    groundSaturation: 1 + groundMuting * (tuning.groundSaturation - 1),
    chromaDamping: groundMuting * MAX_CHROMA_DAMPING,
    outlierDamping: groundMuting * MAX_OUTLIER_DAMPING,
    detailGain: tuning.detailGain,
    denoiseRadius: tuning.denoiseRadius,
    darkExponent: 1 / (1 + darkGain * GAMMA_PER_DARK_GAIN),
    brightnessShift: brightness * MAX_BRIGHTNESS_SHIFT,
  });
}
