/** WGS 84 coordinates in decimal degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** Rounds to 0.01° (about 1 km), the finest position that may leave the phone. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}
