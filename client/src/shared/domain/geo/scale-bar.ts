import type { Units } from "@/shared/interfaces/preferences";
import { DISTANCE_UNITS } from "../format/formatter";

export interface ScaleBar {
  width: number;
  label: string;
}

/** The longest round distance (1, 2 or 5 × 10ⁿ) that fits in `maxWidth` points. */
export function getScaleBar(metersPerPoint: number, maxWidth: number, units: Units): ScaleBar {
  const { short, long } = DISTANCE_UNITS[units];
  const maxMeters = metersPerPoint * maxWidth;
  const unit = maxMeters >= long.meters ? long : short;
  const maxAmount = maxMeters / unit.meters;
  const magnitude = 10 ** Math.floor(Math.log10(maxAmount));
  const amount = magnitude * ([5, 2].find((step) => step * magnitude <= maxAmount) ?? 1);
  return {
    width: Math.round((amount * unit.meters) / metersPerPoint),
    label: `${amount} ${unit.name}`,
  };
}
