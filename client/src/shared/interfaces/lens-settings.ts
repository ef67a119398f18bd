import { z } from "zod";

export const LENS_PRESETS = ["blood", "low_light", "high_contrast"] as const;
export type LensPreset = (typeof LENS_PRESETS)[number];

export const MARK_COLORS = ["red", "yellow"] as const;

export const LENS_SLIDER_RANGES = {
  redBoost: { min: 0, max: 2 },
  darkGain: { min: 0, max: 2 },
  brightness: { min: -1, max: 1 },
} as const;
export type LensSlider = keyof typeof LENS_SLIDER_RANGES;

function createSliderSchema(slider: LensSlider): z.ZodNumber {
  const { min, max } = LENS_SLIDER_RANGES[slider];
  return z.number().min(min).max(max);
}

export const lensSettingsSchema = z.object({
  preset: z.enum(LENS_PRESETS),
  redBoost: createSliderSchema("redBoost"),
  darkGain: createSliderSchema("darkGain"),
  brightness: createSliderSchema("brightness"),
  markColor: z.enum(MARK_COLORS),
});
export type LensSettings = z.infer<typeof lensSettingsSchema>;
