import type { Waypoint } from "@/shared/interfaces/waypoint";
import { KIND_LABELS } from "./kinds";

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Keeps waypoints whose note or kind holds every word of `query`, ignoring case and accents. */
export function searchWaypoints(waypoints: Waypoint[], query: string): Waypoint[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return waypoints;
  return waypoints.filter((waypoint) => {
    const text = foldText(`${waypoint.note} ${KIND_LABELS[waypoint.kind]}`);
    return words.every((word) => text.includes(word));
  });
}
