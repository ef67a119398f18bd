import type { Position } from "@/shared/interfaces/geo";

/** A spot on the practice terrain with a wooded slope, a creek, a road and a field. */
export const HOME_POSITION: Position = { lat: 44.1205, lon: -91.451 };
