import Copy from "lucide-react-native/icons/copy";
import Navigation from "lucide-react-native/icons/navigation-2";
import Pencil from "lucide-react-native/icons/pencil";
import Route from "lucide-react-native/icons/route";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { LinkRow } from "@/components/ui/link-row";
import { ListRow } from "@/components/ui/list-row";
import { RoundButton } from "@/components/ui/round-button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Tile, TileGroup } from "@/components/ui/tiles";
import { CourseTiles } from "@/components/widgets/waypoints/course-tiles";
import { KindIcon } from "@/components/widgets/waypoints/kind-icon";
import { WindRose } from "@/components/widgets/weather/wind-rose";
import { useStartNavigation } from "@/routers/use-routes";
import { joinDetails } from "@/shared/domain/format/text";
import { formatDateTime } from "@/shared/domain/format/time";
import { findTrailOfShot } from "@/shared/domain/trails/trails";
import { getPinLabel, getWaypointTitle, KIND_LABELS } from "@/shared/domain/waypoints/kinds";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { deleteWaypoint } from "@/shared/stores/actions/waypoint.actions";
import { colors } from "@/shared/theme";

/** A one-line note up to this long is read in full in the title. */
const MAX_TITLE_NOTE_LENGTH = 20;

export function WaypointOverlay({ waypoint }: { waypoint: Waypoint }): ReactNode {
  const app = useApp();
  const { openSheet, closeSheet } = app.stores.sheet.getState();
  const startNavigation = useStartNavigation();
  const nowMs = useMinute();
  const { formatPosition, formatAccuracy, formatAltitude } = useFormatter();
  const { id: waypointId, kind, note, altitudeM } = waypoint;
  const hasRecovery = useAppStore(
    "records",
    ({ trails }) => findTrailOfShot(trails, waypointId) !== undefined,
  );

  async function copyCoordinates(): Promise<void> {
    await app.services.system.copyText(formatPosition(waypoint));
    app.stores.toast.getState().showSuccess("Coordinates copied");
  }

  return (
    <Sheet
      title={getWaypointTitle(waypoint)}
      subtitle={joinDetails(
        getPinLabel(waypoint) && KIND_LABELS[kind],
        formatDateTime(waypoint.createdAt, nowMs),
      )}
      leading={<KindIcon kind={kind} size={32} />}
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-2">
          <RoundButton label="Delete" icon={Trash} onPress={() => deleteWaypoint(app, waypoint)} />
          <RoundButton
            label="Edit"
            icon={Pencil}
            onPress={() => openSheet({ name: "editWaypoint", waypointId })}
          />
          <Button
            label="Navigate"
            icon={Navigation}
            onPress={() => startNavigation({ waypointId })}
            className="flex-1"
          />
        </View>
      }
    >
      <TileGroup>
        <CourseTiles target={waypoint} />
        <ListRow
          title={formatPosition(waypoint)}
          detail={joinDetails(
            formatAccuracy(waypoint.accuracyM),
            altitudeM !== null && `altitude ${formatAltitude(altitudeM).text}`,
          )}
          trailing={<Copy size={22} color={colors.quiet} />}
          onPress={copyCoordinates}
        />
        {(note.length > MAX_TITLE_NOTE_LENGTH || note.includes("\n")) && (
          <Tile>
            <Text>{note}</Text>
          </Tile>
        )}
        {kind === "shot" && !hasRecovery && (
          <LinkRow
            icon={Route}
            title="Start recovery"
            onPress={() => openSheet({ name: "startRecovery", waypointId })}
          />
        )}
      </TileGroup>
      {kind === "stand" && <WindRose stand={waypoint} />}
    </Sheet>
  );
}
