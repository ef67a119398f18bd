import Ellipsis from "lucide-react-native/icons/ellipsis";
import Route from "lucide-react-native/icons/route";
import { useMemo, type ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { RoundButton } from "@/components/ui/round-button";
import { TileList } from "@/components/ui/tile-list";
import { joinDetails } from "@/shared/domain/format/text";
import { formatDate } from "@/shared/domain/format/time";
import { compareByCreatedAt } from "@/shared/domain/trails/trail-points";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useActiveTrail, useTrailPoints } from "@/shared/hooks/use-records";
import type { RecoveryStatus, Trail } from "@/shared/interfaces/trail";
import { TrailSketch } from "./trail-sketch";
import { useTrailSummary } from "./use-trail-summary";

const OUTCOME_LABELS: Record<RecoveryStatus, string> = {
  tracking: "Tracking",
  paused: "Stopped",
  found: "Found",
};

interface TrailRowProps {
  trail: Trail;
  isActive: boolean;
  onPress(): void;
  className: string;
}

function TrailRow({ trail, isActive, onPress, className }: TrailRowProps): ReactNode {
  const openSheet = useAppStore("sheet", (state) => state.openSheet);
  const points = useTrailPoints(trail.id);
  const summary = useTrailSummary(points);
  const status = trail.recovery ? OUTCOME_LABELS[trail.recovery.status] : isActive && "Current";

  return (
    <ListRow
      title={trail.name}
      detail={`${summary}\n${joinDetails(status, formatDate(trail.createdAt))}`}
      leading={<TrailSketch trail={trail} points={points} size={56} />}
      action={
        <RoundButton
          label={`Options for ${trail.name}`}
          tone="plain"
          icon={Ellipsis}
          onPress={() => openSheet({ name: "trail", trailId: trail.id })}
        />
      }
      isHighlighted={isActive}
      onPress={onPress}
      className={className}
    />
  );
}

export function TrailList({ onSelect }: { onSelect(trail: Trail): void }): ReactNode {
  const trails = useAppStore("records", (state) => state.trails);
  const activeTrail = useActiveTrail();
  const newestFirst = useMemo(() => [...trails].sort(compareByCreatedAt).reverse(), [trails]);

  return (
    <TileList
      items={newestFirst}
      emptyState={
        <EmptyState
          icon={Route}
          title="No trails yet"
          message="Drop first blood or sign, and the points link up here."
        />
      }
      renderItem={(trail, className) => (
        <TrailRow
          trail={trail}
          isActive={trail === activeTrail}
          onPress={() => onSelect(trail)}
          className={className}
        />
      )}
    />
  );
}
