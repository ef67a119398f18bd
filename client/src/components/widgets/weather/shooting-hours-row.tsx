import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { LinkRow } from "@/components/ui/link-row";
import { formatCountdown, formatTime } from "@/shared/domain/format/time";
import { findShootingPeriod, type Period } from "@/shared/domain/weather/sun-events";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import type { Position } from "@/shared/interfaces/geo";

function describePeriod({ startMs, endMs }: Period, nowMs: number): string {
  const countdown =
    nowMs < startMs
      ? `Start in ${formatCountdown(startMs - nowMs)}`
      : `End in ${formatCountdown(endMs - nowMs)}`;
  return `${countdown} · ${formatTime(startMs)}–${formatTime(endMs)}`;
}

export function ShootingHoursRow({ position }: { position: Position }): ReactNode {
  const nowMs = useMinute();
  const openSheet = useAppStore("sheet", (state) => state.openSheet);
  const offsets = useAppStore("preferences", (state) => state.shootingHours);
  const period = offsets && findShootingPeriod(position, offsets, nowMs);
  const fallback = offsets ? "No sunrise or sunset to count from" : "Set yours for a countdown";

  return (
    <LinkRow
      icon={Timer}
      title="Shooting hours"
      detail={period ? describePeriod(period, nowMs) : fallback}
      onPress={() => openSheet({ name: "shootingHours" })}
    />
  );
}
