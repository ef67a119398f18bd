import type { LngLat } from "maplibre-gl";
import { normalizeLongitude } from "@/shared/domain/geo/angles";
import type { Position } from "@/shared/interfaces/geo";

export function toPosition({ lat, lng }: LngLat): Position {
  return { lat, lon: normalizeLongitude(lng) };
}
