import type { ReactNode } from "react";
import { View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { Text } from "@/components/ui/text";
import { getMetersPerPoint } from "@/shared/domain/geo/mercator";
import { getScaleBar } from "@/shared/domain/geo/scale-bar";
import { useAppStore } from "@/shared/hooks/use-app-store";

const MAX_BAR_WIDTH = 96;

export function MapScale(): ReactNode {
  const units = useAppStore("preferences", (state) => state.units);
  const { width, label } = useAppStore(
    "mapView",
    useShallow(({ camera }) =>
      getScaleBar(getMetersPerPoint(camera.center.lat, camera.zoom), MAX_BAR_WIDTH, units),
    ),
  );

  return (
    <View
      pointerEvents="none"
      className="flex-row items-center gap-2 rounded-full bg-ground/75 px-3 py-1"
    >
      <View className="h-1.5 border-x-2 border-b-2 border-primary" style={{ width }} />
      <Text variant="tag" className="text-caption">
        {label}
      </Text>
    </View>
  );
}
