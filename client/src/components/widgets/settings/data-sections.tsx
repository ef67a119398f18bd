import { useQuery } from "@tanstack/react-query";
import FileDown from "lucide-react-native/icons/file-down";
import FileUp from "lucide-react-native/icons/file-up";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LinkRow } from "@/components/ui/link-row";
import { Section } from "@/components/ui/section";
import { StatTile, TileGroup } from "@/components/ui/tiles";
import { formatBytes, formatCount } from "@/shared/domain/format/numbers";
import { sum } from "@/shared/domain/math";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsScreenActive } from "@/shared/hooks/use-screen-resources";
import { useApp } from "@/shared/providers/app.provider";
import { saveGpx, startImport } from "@/shared/stores/actions/gpx.actions";
import { clearAllData } from "@/shared/stores/actions/storage.actions";

export function DataSections(): ReactNode {
  const app = useApp();
  const waypointCount = useAppStore("records", (state) => state.waypoints.length);
  const trailCount = useAppStore("records", (state) => state.trails.length);
  const mapBytes = useAppStore("offlineAreas", ({ areas }) => sum(areas.map((area) => area.bytes)));
  const clipBytes = useAppStore("callDownloads", ({ cachedCalls }) =>
    sum(cachedCalls.map((cached) => cached.bytes)),
  );
  const recordBytes = useQuery({
    queryKey: ["databaseSize", waypointCount],
    queryFn: () => app.database.getSizeBytes(),
    enabled: useIsScreenActive(),
  });

  return (
    <>
      <Section
        title="Your waypoints"
        note="They stay on this phone and out of its cloud backup. A GPX file is the way to a new phone."
      >
        <TileGroup>
          <LinkRow
            icon={FileDown}
            title="Save a GPX file"
            detail={`${formatCount(waypointCount, "waypoint")} and ${formatCount(trailCount, "trail")}`}
            onPress={() => saveGpx(app)}
          />
          <LinkRow
            icon={FileUp}
            title="Import GPX or KML"
            detail="From onX, Garmin or Spoorlight"
            onPress={() => startImport(app)}
          />
        </TileGroup>
      </Section>
      <Section title="Storage used">
        <TileGroup>
          <View testID="storage-used" className="flex-row gap-1">
            <StatTile value={formatBytes(mapBytes)} label="maps" />
            <StatTile value={formatBytes(clipBytes)} label="clips" />
            <StatTile value={formatBytes(recordBytes.data ?? 0)} label="records" />
          </View>
          <LinkRow
            icon={Trash}
            iconColor="danger"
            title="Clear all data"
            onPress={() => clearAllData(app).then(() => recordBytes.refetch())}
          />
        </TileGroup>
      </Section>
    </>
  );
}
