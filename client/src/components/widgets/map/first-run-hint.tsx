import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { FROSTED_SURFACE } from "@/components/ui/tiles";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useApp } from "@/shared/providers/app.provider";

export function FirstRunHint(): ReactNode {
  const { preferences } = useApp().stores;
  const isMetric = useAppStore("preferences", (state) => state.units === "metric");
  const hasRecords = useAppStore(
    "records",
    (state) => state.waypoints.length + state.trails.length > 0,
  );
  if (hasRecords) return null;

  return (
    <View className={`${FROSTED_SURFACE} flex-row overflow-hidden rounded-card`}>
      <View className="flex-1 justify-center gap-0.5 py-3 pl-5 pr-2">
        <Text variant="label">Mark your first spot</Text>
        <Text variant="detail">Tap Drop to mark where you stand, or long-press the map.</Text>
      </View>
      <Pressable
        role="button"
        onPress={() => preferences.setState({ units: isMetric ? "imperial" : "metric" })}
        className="w-24 justify-center bg-primary/5 px-1 active:opacity-70"
      >
        <Text variant="compact" className="text-center text-accent">
          {isMetric ? "Use yards\nand °F" : "Use metres\nand °C"}
        </Text>
      </Pressable>
    </View>
  );
}
