import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { pillStyles } from "@/components/ui/button";
import { RoundButton } from "@/components/ui/round-button";
import { Text } from "@/components/ui/text";
import { PRESET_SLIDER_VALUES } from "@/shared/domain/lens/presets";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import { useApp } from "@/shared/providers/app.provider";

/** The mark colour, which is free, and the reset of the premium sliders. */
export function FilterTools(): ReactNode {
  const { lensSettings } = useApp().stores;
  const isYellow = useAppStore("lensSettings", (state) => state.markColor === "yellow");
  const isPremium = useIsPremium();

  return (
    <View pointerEvents="box-none" className="flex-row justify-between">
      <Pressable
        role="button"
        accessibilityHint="Switches between red and yellow marks"
        onPress={() => lensSettings.setState({ markColor: isYellow ? "red" : "yellow" })}
        className={`${pillStyles({ tone: "frosted" })} px-5`}
      >
        <View className={`h-4 w-4 rounded-full ${isYellow ? "bg-warning" : "bg-danger"}`} />
        <Text variant="label" className="text-body">
          {isYellow ? "Yellow marks" : "Red marks"}
        </Text>
      </Pressable>
      {isPremium && (
        <RoundButton
          label="Reset sliders"
          tone="frosted"
          icon={RotateCcw}
          onPress={() => lensSettings.setState(({ preset }) => PRESET_SLIDER_VALUES[preset])}
        />
      )}
    </View>
  );
}
