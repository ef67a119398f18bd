import MapIcon from "lucide-react-native/icons/map";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { DelayedButton } from "@/components/ui/delayed-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { RoundButton } from "@/components/ui/round-button";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tiles";
import { MAP_TYPE_LABELS } from "@/components/widgets/map/map-types";
import { joinDetails } from "@/shared/domain/format/text";
import { formatBytes } from "@/shared/domain/format/numbers";
import { formatDate } from "@/shared/domain/format/time";
import type {
  OfflineArea,
  OfflineAreaStatus,
  OfflineStopReason,
} from "@/shared/interfaces/offline-area";
import { useApp } from "@/shared/providers/app.provider";
import { deleteArea, runAreaCommand } from "@/shared/stores/actions/offline.actions";
import type { ColorName } from "@/shared/theme";

const STATUS_BADGES: Record<OfflineAreaStatus, { label: string; color: ColorName }> = {
  queued: { label: "Waiting", color: "quiet" },
  downloading: { label: "Downloading", color: "wind" },
  ready: { label: "Ready", color: "good" },
  partial: { label: "Partial", color: "warning" },
  failed: { label: "Failed", color: "danger" },
};

const STOP_MESSAGES: Record<OfflineStopReason, string> = {
  tile_errors: "Some tiles wouldn’t download.",
  stalled: "The download stalled.",
  offline: "It resumes when the signal is back.",
  low_storage: "The phone is low on storage. Free some space, then resume.",
  pack_limit: "This phone can’t hold more Mapbox maps. Delete an area, then resume.",
  cancelled: "You cancelled it.",
  interrupted: "The app closed during the download.",
  tiles_missing: "Some tiles are no longer on this phone.",
};

interface AreaCardProps {
  area: OfflineArea;
  onShow(): void;
  className: string;
}

export function AreaCard({ area, onShow, className }: AreaCardProps): ReactNode {
  const app = useApp();
  const isReady = area.status === "ready";
  const isRunning = area.status === "queued" || area.status === "downloading";

  return (
    <Tile className={`${className} gap-3 px-4`}>
      <View className="gap-0.5 px-1">
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="label" className="flex-1">
            {area.name}
          </Text>
          <Badge {...STATUS_BADGES[area.status]} />
        </View>
        <Text variant="detail">
          {joinDetails(
            MAP_TYPE_LABELS[area.mapType],
            formatBytes(area.bytes),
            formatDate(area.createdAt),
          )}
        </Text>
      </View>
      {!isReady && (
        <View className="gap-1.5 px-1">
          <ProgressBar label={`Download of ${area.name}`} fraction={area.progress} />
          <Text variant="detail">
            {`${Math.floor(area.progress * 100)}% saved. ${area.stopReason ? STOP_MESSAGES[area.stopReason] : ""}`}
          </Text>
        </View>
      )}
      <View className="flex-row gap-2">
        <RoundButton
          label={`Delete ${area.name}`}
          tone="onTile"
          icon={Trash}
          onPress={() => deleteArea(app, area)}
        />
        {isReady ? (
          <Button
            label="Show on map"
            tone="onTile"
            icon={MapIcon}
            onPress={onShow}
            className="flex-1"
          />
        ) : (
          <>
            <RoundButton label="Show on map" tone="onTile" icon={MapIcon} onPress={onShow} />
            <DelayedButton
              key={String(isRunning)}
              label={isRunning ? "Cancel" : "Resume"}
              tone="onTile"
              onPress={() => runAreaCommand(app, isRunning ? "cancelArea" : "resumeArea", area.id)}
              className="flex-1"
            />
          </>
        )}
      </View>
    </Tile>
  );
}
