import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tiles";
import { KindIcon } from "@/components/widgets/waypoints/kind-icon";
import { formatCount, formatNumber } from "@/shared/domain/format/numbers";
import type { Records } from "@/shared/domain/records/records";
import { KIND_LABELS } from "@/shared/domain/waypoints/kinds";
import { WAYPOINT_KINDS } from "@/shared/interfaces/waypoint";

function describeAdditions({ waypoints, trails }: Records): string {
  if (waypoints.length + trails.length === 0) return "Nothing new to add";
  const trailText = trails.length > 0 ? ` and ${formatCount(trails.length, "trail")}` : "";
  return `Adds ${formatCount(waypoints.length, "waypoint")}${trailText}`;
}

export function ImportSummary({ records }: { records: Records }): ReactNode {
  const kindCounts = WAYPOINT_KINDS.map((kind) => ({
    kind,
    count: records.waypoints.filter((waypoint) => waypoint.kind === kind).length,
  })).filter(({ count }) => count > 0);

  return (
    <Tile className="gap-2 rounded-card">
      <Text variant="label">{describeAdditions(records)}</Text>
      {kindCounts.map(({ kind, count }) => (
        <View accessible key={kind} className="flex-row items-center gap-3">
          <KindIcon kind={kind} size={22} />
          <Text variant="quiet" className="flex-1">
            {KIND_LABELS[kind]}
          </Text>
          <Text variant="button">{formatNumber(count)}</Text>
        </View>
      ))}
    </Tile>
  );
}
