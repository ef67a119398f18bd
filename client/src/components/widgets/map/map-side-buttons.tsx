import { useNavigation } from "@react-navigation/native";
import Layers from "lucide-react-native/icons/layers";
import List from "lucide-react-native/icons/list";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RoundButton } from "@/components/ui/round-button";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { MAP_TYPES, type MapType } from "@/shared/interfaces/services/map";
import { useApp } from "@/shared/providers/app.provider";
import { followUser } from "@/shared/stores/actions/map.actions";
import { MAP_TYPE_LABELS } from "./map-types";

export function MapSideButtons(): ReactNode {
  const app = useApp();
  const { stores } = app;
  const navigation = useNavigation();
  const mapType = useAppStore("preferences", (state) => state.mapType);

  function cycleMapType(): void {
    const nextType = MAP_TYPES[(MAP_TYPES.indexOf(mapType) + 1) % MAP_TYPES.length] as MapType;
    stores.preferences.setState({ mapType: nextType });
    stores.toast.getState().showSuccess(`${MAP_TYPE_LABELS[nextType]} map`);
  }

  function recenterMap(): void {
    followUser(app);
    // The fix sheet says why there is no position to centre on.
    if (!stores.location.getState().fix) void stores.fixRequest.getState().requestFix();
  }

  return (
    <View pointerEvents="box-none" className="gap-2">
      <RoundButton
        label={`Map layer: ${MAP_TYPE_LABELS[mapType]}`}
        tone="frosted"
        icon={Layers}
        onPress={cycleMapType}
      />
      <RoundButton
        label="Waypoints and trails"
        tone="frosted"
        icon={List}
        onPress={() => navigation.navigate("Records")}
      />
      <RoundButton label="Recentre" tone="frosted" icon={LocateFixed} onPress={recenterMap} />
    </View>
  );
}
