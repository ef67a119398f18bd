import type { Position } from "@/shared/interfaces/geo";
import type { CoordFormat } from "@/shared/interfaces/preferences";
import { formatNumber } from "./numbers";

function formatDms(degrees: number, hemisphere: string): string {
  // Rounding once, before the split, keeps seconds and minutes below 60.
  const tenthsOfSecond = Math.round(Math.abs(degrees) * 36_000);
  const wholeDegrees = Math.floor(tenthsOfSecond / 36_000);
  const minutes = String(Math.floor(tenthsOfSecond / 600) % 60).padStart(2, "0");
  const seconds = ((tenthsOfSecond % 600) / 10).toFixed(1).padStart(4, "0");
  return `${wholeDegrees}°${minutes}'${seconds}"${hemisphere}`;
}

export function formatCoordinates({ lat, lon }: Position, format: CoordFormat): string {
  if (format === "decimal") return `${formatNumber(lat, 5)}, ${formatNumber(lon, 5)}`;
  return `${formatDms(lat, lat < 0 ? "S" : "N")} ${formatDms(lon, lon < 0 ? "W" : "E")}`;
}
