import { format } from "date-fns/format";
import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { TileGroup } from "@/components/ui/tiles";
import { KindIcon } from "@/components/widgets/waypoints/kind-icon";
import { formatTime } from "@/shared/domain/format/time";
import { sortByDistance } from "@/shared/domain/geo/geodesy";
import { getWaypointTitle } from "@/shared/domain/waypoints/kinds";
import {
  describeOutlook,
  findNextSit,
  rankStands,
  type HourRating,
  type StandOutlook,
} from "@/shared/domain/weather/stand-ranking";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import { useWaypointsOfKind } from "@/shared/hooks/use-records";
import type { Position } from "@/shared/interfaces/geo";
import { useApp } from "@/shared/providers/app.provider";
import { openWaypoint } from "@/shared/stores/actions/waypoint.actions";

const PAGE_SIZE = 6;

const RATING_BARS: Record<HourRating, string> = {
  good: "h-6 bg-good",
  bad: "h-2.5 bg-track",
  unsure: "h-2.5 border-2 border-track",
};

function HourBars({ hours }: Pick<StandOutlook, "hours">): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {hours.map(({ time, rating }) => (
        <View key={time} className="min-w-[18px] items-center">
          <View className="h-7 justify-center">
            <View className={`w-2.5 rounded-full ${RATING_BARS[rating]}`} />
          </View>
          <Text variant="caption">{format(time, "H")}</Text>
        </View>
      ))}
    </View>
  );
}

export function StandRanking({ position }: { position: Position }): ReactNode {
  const app = useApp();
  const nowMs = useMinute();
  const stands = useWaypointsOfKind("stand");
  const snapshots = useAppStore("weatherCache", (state) => state.snapshots);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const sit = useMemo(() => findNextSit(position, nowMs), [position, nowMs]);
  const outlooks = useMemo(() => {
    const remaining = { startMs: Math.max(sit.startMs, nowMs), endMs: sit.endMs };
    return rankStands(sortByDistance(stands, position), snapshots, remaining);
  }, [stands, position, snapshots, sit, nowMs]);

  return (
    <Section
      title="Which stand?"
      note={`${sit.label}, ${formatTime(sit.startMs)}–${formatTime(sit.endMs)}`}
    >
      <TileGroup testID="stand-ranking">
        {stands.length === 0 && (
          <ListRow
            leading={<KindIcon kind="stand" />}
            title="No stands yet"
            detail="Drop a stand on the map and tick its good winds."
          />
        )}
        {outlooks.slice(0, visibleCount).map((outlook) => (
          <ListRow
            key={outlook.stand.id}
            title={getWaypointTitle(outlook.stand)}
            detail={describeOutlook(outlook)}
            trailing={<HourBars hours={outlook.hours} />}
            onPress={() => openWaypoint(app, outlook.stand)}
          />
        ))}
      </TileGroup>
      {outlooks.length > visibleCount && (
        <Button
          label="More stands"
          tone="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
