import type { Units } from "@/shared/interfaces/preferences";
import { DISTANCE_UNITS } from "../format/formatter";

/** 25, 50 and 100 in the hunter's units, in metres. */
export function getSearchRadiiM(units: Units): [number, number, number] {
  const unitM = DISTANCE_UNITS[units].short.meters;
  return [25 * unitM, 50 * unitM, 100 * unitM];
}
