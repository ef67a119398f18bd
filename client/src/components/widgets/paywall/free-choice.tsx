import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { findReplaceableDot } from "@/shared/domain/trails/trail-points";
import { getPinLabel } from "@/shared/domain/waypoints/kinds";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useActiveTrail, useTrailPoints } from "@/shared/hooks/use-records";

/** The way on without paying, for a hunter who meets the limit while marking blood. */
export function FreeChoice({ canReplaceDot }: { canReplaceDot: boolean }): ReactNode {
  const navigation = useNavigation();
  const submitAnswer = useAppStore("paywall", (state) => state.submitAnswer);

  const dot = findReplaceableDot(useTrailPoints(useActiveTrail()?.id));
  const loss = dot?.note ? `“${getPinLabel(dot)}”, note and all` : "this trail’s oldest middle dot";

  function openWaypointList(): void {
    submitAnswer(null);
    navigation.navigate("Records");
  }

  return (
    <View className="gap-2 pb-3">
      {canReplaceDot ? (
        <Button label="Mark this spot for free" onPress={() => submitAnswer("replace_dot")} />
      ) : (
        <Button label="Free a slot" onPress={openWaypointList} />
      )}
      <Text variant="detail" className="px-4 text-center">
        {canReplaceDot
          ? `It takes the slot of ${loss}.`
          : "A longer trail can reuse its own slots."}
      </Text>
    </View>
  );
}
