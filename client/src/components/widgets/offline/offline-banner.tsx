import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { ListRow } from "@/components/ui/list-row";
import { Notice } from "@/components/ui/notice";
import { FROSTED_SURFACE } from "@/components/ui/tiles";
import { MAP_TYPE_LABELS } from "@/components/widgets/map/map-types";
import { findSavedMapTypes } from "@/shared/domain/offline/coverage";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useApp } from "@/shared/providers/app.provider";
import { colors } from "@/shared/theme";

/** Offers another layer when that one is saved at the map's centre and this one isn't. */
export function OfflineBanner(): ReactNode {
  const { preferences } = useApp().stores;
  const mapType = useAppStore("preferences", (state) => state.mapType);
  const areas = useAppStore("offlineAreas", (state) => state.areas);
  const savedTypes = useAppStore(
    "mapView",
    useShallow(({ camera }) => findSavedMapTypes(areas, camera.center)),
  );
  const offeredType = savedTypes.includes(mapType) ? undefined : savedTypes[0];

  if (!offeredType) return <Notice icon={WifiOff} text="Offline" className="self-start" />;
  return (
    <ListRow
      leading={<WifiOff size={20} color={colors.warning} />}
      title="Offline"
      detail={`Switch to saved ${MAP_TYPE_LABELS[offeredType]}`}
      onPress={() => preferences.setState({ mapType: offeredType })}
      className={`${FROSTED_SURFACE} rounded-card`}
    />
  );
}
