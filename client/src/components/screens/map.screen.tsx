import { useNavigation } from "@react-navigation/native";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RoundButton } from "@/components/ui/round-button";
import { FirstRunHint } from "@/components/widgets/map/first-run-hint";
import { FreeCounter } from "@/components/widgets/map/free-counter";
import { HuntMap } from "@/components/widgets/map/hunt-map";
import { MapActionRow } from "@/components/widgets/map/map-action-row";
import { MapScale } from "@/components/widgets/map/map-scale";
import { MapSideButtons } from "@/components/widgets/map/map-side-buttons";
import { NorthButton } from "@/components/widgets/map/north-button";
import { useMapCamera } from "@/components/widgets/map/use-map-camera";
import { OfflineBanner } from "@/components/widgets/offline/offline-banner";
import { RecoveryNotice } from "@/components/widgets/recovery/recovery-notice";
import { TrailBar } from "@/components/widgets/recovery/trail-bar";
import { useLostBlood } from "@/components/widgets/recovery/use-lost-blood";
import { MapWeatherCard } from "@/components/widgets/weather/map-weather-card";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";
import { useActiveTrail, useTrackedTrail } from "@/shared/hooks/use-records";
import {
  useCompassWatch,
  useLocationWatch,
  useWakeLock,
} from "@/shared/hooks/use-screen-resources";
import { useApp } from "@/shared/providers/app.provider";
import { startDropAtPosition } from "@/shared/stores/actions/drop.actions";

export function MapScreen(): ReactNode {
  const app = useApp();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isPremium = useIsPremium();
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const activeTrail = useActiveTrail();
  const trackedTrail = useTrackedTrail();
  const [viewport, handleViewportLayout] = useLayoutSize();
  const [controls, handleControlsLayout] = useLayoutSize();
  const { controller, handleCameraChange, turnNorthUp } = useMapCamera(viewport, controls.height);
  const hasMap = app.services.map !== null;
  useLocationWatch();
  useCompassWatch();
  useWakeLock(useLostBlood() !== null);

  return (
    <View className="flex-1 bg-ground" onLayout={handleViewportLayout}>
      <View className="absolute inset-0">
        <HuntMap
          ref={controller}
          attributionOffset={controls.height}
          onCameraChange={handleCameraChange}
          onLongPress={(position) => void startDropAtPosition(app, position)}
        />
      </View>

      <View
        pointerEvents="box-none"
        className="flex-1 flex-row gap-2 px-3"
        style={{ paddingTop: insets.top + 12 }}
      >
        <View pointerEvents="box-none" className="flex-1 gap-2 pb-8">
          {isPremium ? <MapWeatherCard /> : <FreeCounter />}
          {!isOnline && <OfflineBanner />}
          {trackedTrail && <RecoveryNotice trail={trackedTrail} />}
          <View pointerEvents="box-none" className="grow items-start justify-end">
            {hasMap && <MapScale />}
          </View>
        </View>
        <View pointerEvents="box-none" className="justify-between">
          <View pointerEvents="box-none" className="gap-2">
            {hasMap && (
              <RoundButton
                label="Offline areas"
                tone="frosted"
                icon={CloudDownload}
                onPress={() => navigation.navigate("OfflineAreas")}
              />
            )}
            <NorthButton onPress={turnNorthUp} />
          </View>
          <MapSideButtons />
        </View>
      </View>

      <View
        pointerEvents="box-none"
        className="gap-2 px-3 pb-3 pt-2"
        onLayout={handleControlsLayout}
      >
        <FirstRunHint />
        {activeTrail && <TrailBar trail={activeTrail} />}
        <MapActionRow />
      </View>
    </View>
  );
}
