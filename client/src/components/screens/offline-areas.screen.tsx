import { useNavigation } from "@react-navigation/native";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import Plus from "lucide-react-native/icons/plus";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { TileList } from "@/components/ui/tile-list";
import { AreaCard } from "@/components/widgets/offline/area-card";
import { useShowMap } from "@/routers/use-routes";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { OfflineArea } from "@/shared/interfaces/offline-area";
import { useApp } from "@/shared/providers/app.provider";
import { focusArea } from "@/shared/stores/actions/offline.actions";

export function OfflineAreasScreen(): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const showMap = useShowMap();
  const areas = useAppStore("offlineAreas", (state) => state.areas);
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);

  function showArea(area: OfflineArea): void {
    focusArea(app, area);
    showMap();
  }

  return (
    <StackScreen
      title="Offline areas"
      footer={
        <>
          {!isOnline && <Notice icon={WifiOff} text="Downloading needs a signal." />}
          <Button
            label="New area"
            icon={Plus}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate("NewArea")}
          />
        </>
      }
    >
      <TileList
        items={[...areas].reverse()}
        emptyState={
          <EmptyState
            icon={CloudDownload}
            title="No areas saved"
            message="Save the ground you hunt while you have a signal, and its map works without one."
          />
        }
        renderItem={(area, className) => (
          <AreaCard area={area} onShow={() => showArea(area)} className={className} />
        )}
      />
    </StackScreen>
  );
}
