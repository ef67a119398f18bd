import { getSunTimesForDay } from "@spoorlight/common/sun";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tiles";
import { formatCountdown, formatTime } from "@/shared/domain/format/time";
import {
  findNextSunEvent,
  SUN_EVENT_LABELS,
  SUN_EVENT_NAMES,
} from "@/shared/domain/weather/sun-events";
import { useMinute } from "@/shared/hooks/use-clock";
import type { Position } from "@/shared/interfaces/geo";
import { SunArc } from "./sun-arc";

const POLAR_MESSAGES = { day: "The sun doesn’t set today", night: "The sun doesn’t rise today" };

export function SunTile({ position }: { position: Position }): ReactNode {
  const nowMs = useMinute();
  const today = getSunTimesForDay(position, new Date(nowMs));
  const next = findNextSunEvent(position, nowMs);
  const sunriseMs = today.sunrise?.getTime();
  const sunsetMs = today.sunset?.getTime();

  return (
    <Tile className="gap-1">
      {today.polar && <Text variant="label">{POLAR_MESSAGES[today.polar]}</Text>}
      {next && (
        <Text variant="label">
          {`${SUN_EVENT_LABELS[next.name]} in ${formatCountdown(next.timeMs - nowMs)}`}
        </Text>
      )}
      {sunriseMs !== undefined && sunsetMs !== undefined && (
        <SunArc dayFraction={(nowMs - sunriseMs) / (sunsetMs - sunriseMs)} />
      )}
      <View className="-mx-3 flex-row">
        {SUN_EVENT_NAMES.map((name) => (
          <View accessible key={name} className="flex-1 items-center">
            <Text variant="button" className="text-detail">
              {today[name] ? formatTime(today[name]) : "–"}
            </Text>
            <Text variant="caption" className="text-center">
              {SUN_EVENT_LABELS[name]}
            </Text>
          </View>
        ))}
      </View>
    </Tile>
  );
}
