import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAppStore } from "@/shared/hooks/use-app-store";

/** The way on without paying, for a hunter who meets the limit while marking blood. */
export function FreeChoice({ canReplaceDot }: { canReplaceDot: boolean }): ReactNode {
  const navigation = useNavigation();
  const submitAnswer = useAppStore("paywall", (state) => state.submitAnswer);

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
          ? "It takes the slot of this trail’s oldest middle dot."
          : "A longer trail can reuse its own slots."}
      </Text>
    </View>
  );
}
