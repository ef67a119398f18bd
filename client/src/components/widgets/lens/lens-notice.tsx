import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { RoundButton } from "@/components/ui/round-button";
import { Text } from "@/components/ui/text";
import { FROSTED_SURFACE } from "@/components/ui/tiles";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useApp } from "@/shared/providers/app.provider";

export function LensNotice(): ReactNode {
  const { preferences } = useApp().stores;
  if (useAppStore("preferences", (state) => state.hasSeenLensNotice)) return null;

  return (
    <View className={`${FROSTED_SURFACE} flex-row items-center rounded-card pl-5`}>
      <Text variant="tag" className="flex-1">
        No mark does not mean no blood.
      </Text>
      <RoundButton
        label="Dismiss"
        tone="plain"
        icon={X}
        onPress={() => preferences.setState({ hasSeenLensNotice: true })}
      />
    </View>
  );
}
