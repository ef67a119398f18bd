import { isSameDay } from "date-fns/isSameDay";
import MapPin from "lucide-react-native/icons/map-pin";
import Search from "lucide-react-native/icons/search";
import { useDeferredValue, useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { TileList } from "@/components/ui/tile-list";
import { joinDetails } from "@/shared/domain/format/text";
import { formatDate, formatTime } from "@/shared/domain/format/time";
import { getCompassPoint } from "@/shared/domain/geo/angles";
import { getBearingDeg, getDistanceM, sortByDistance } from "@/shared/domain/geo/geodesy";
import { findById } from "@/shared/domain/records/records";
import { getTrailPoints, isMiddleDot } from "@/shared/domain/trails/trail-points";
import { getPinLabel, KIND_LABELS } from "@/shared/domain/waypoints/kinds";
import { searchWaypoints } from "@/shared/domain/waypoints/search";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { Position } from "@/shared/interfaces/geo";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { KindIcon } from "./kind-icon";

function DistanceLabel({ from, to }: { from: Position; to: Position }): ReactNode {
  const { formatDistance } = useFormatter();
  return (
    <View className="items-end">
      <Text variant="button" className="text-detail">
        {formatDistance(getDistanceM(from, to)).text}
      </Text>
      <Text variant="caption">{getCompassPoint(getBearingDeg(from, to))}</Text>
    </View>
  );
}

export function WaypointList({ onSelect }: { onSelect(waypoint: Waypoint): void }): ReactNode {
  const { stores } = useApp();
  const nowMs = useMinute();
  const waypoints = useAppStore("records", (state) => state.waypoints);
  const trails = useAppStore("records", (state) => state.trails);
  // Read once, so that rows don't change order under the thumb.
  const [fix] = useState(() => stores.location.getState().fix);
  const [origin] = useState(() => fix ?? stores.mapView.getState().camera.center);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const sorted = useMemo(() => sortByDistance(waypoints, origin), [waypoints, origin]);
  const matches = useMemo(() => searchWaypoints(sorted, deferredQuery), [sorted, deferredQuery]);

  function describeRow(waypoint: Waypoint): { title: string; detail: string } {
    const { kind, trailId, createdAt } = waypoint;
    const label = getPinLabel(waypoint);
    // Only a trail's newest blood is called last blood, so that it can be found in the list.
    const kindLabel = isMiddleDot(waypoint, getTrailPoints(waypoints, trailId))
      ? "Blood"
      : KIND_LABELS[kind];
    const time = isSameDay(createdAt, nowMs) ? formatTime(createdAt) : formatDate(createdAt);
    return {
      title: label || kindLabel,
      detail: joinDetails(label ? kindLabel : findById(trails, trailId)?.name, time),
    };
  }

  if (waypoints.length === 0) {
    return (
      <EmptyState
        icon={MapPin}
        title="No waypoints yet"
        message="Tap Drop on the map, or import a GPX file in Settings."
      />
    );
  }
  return (
    <>
      <View className="px-4 pb-1">
        <TextField label="Search waypoints" value={query} onChange={setQuery} />
      </View>
      <TileList
        items={matches}
        emptyState={<EmptyState icon={Search} title="No match" message="Try a note or a kind." />}
        renderItem={(waypoint, className) => (
          <ListRow
            {...describeRow(waypoint)}
            leading={<KindIcon kind={waypoint.kind} />}
            trailing={fix && <DistanceLabel from={fix} to={waypoint} />}
            onPress={() => onSelect(waypoint)}
            className={className}
          />
        )}
      />
    </>
  );
}
