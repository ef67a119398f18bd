import { getMoonIllumination } from "suncalc";

export interface Moon {
  /** 0 is new, 0.25 first quarter, 0.5 full and 0.75 last quarter. */
  phase: number;
  illuminatedFraction: number;
  name: string;
}

const QUARTER_NAMES = ["New moon", "First quarter", "Full moon", "Last quarter"];
const INTERMEDIATE_NAMES = [
  "Waxing crescent",
  "Waxing gibbous",
  "Waning gibbous",
  "Waning crescent",
];

const SYNODIC_MONTH_DAYS = 29.53;
/** A quarter is an instant. Its name applies for about one day before and after it. */
const QUARTER_TOLERANCE = 1 / SYNODIC_MONTH_DAYS;

function getPhaseName(phase: number): string {
  const nearestQuarter = Math.round(phase * 4);
  const isAtQuarter = Math.abs(phase - nearestQuarter / 4) <= QUARTER_TOLERANCE;
  const name = isAtQuarter
    ? QUARTER_NAMES[nearestQuarter % 4]
    : INTERMEDIATE_NAMES[Math.floor(phase * 4)];
  return name as string;
}

export function getMoon(instant: Date): Moon {
  const { phase, fraction } = getMoonIllumination(instant);
  return { phase, illuminatedFraction: fraction, name: getPhaseName(phase) };
}
