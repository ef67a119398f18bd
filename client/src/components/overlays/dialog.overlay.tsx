import { BlurView } from "expo-blur";
import { useEffect, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { DelayedButton } from "@/components/ui/delayed-button";
import { Text } from "@/components/ui/text";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useBackButton } from "@/shared/hooks/use-back-button";
import type { DialogRequest } from "@/shared/stores/prompt.store";

export function DialogOverlay({ title, message, choices, dismissLabel }: DialogRequest): ReactNode {
  const submitAnswer = useAppStore("dialog", (state) => state.submitAnswer);
  const insets = useSafeAreaInsets();
  useBackButton(() => submitAnswer(null));
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 justify-end bg-ground/60 px-3"
      style={{ paddingBottom: insets.bottom + 12 }}
    >
      <BlurView tint="dark" intensity={30} style={StyleSheet.absoluteFill} />
      <View className="gap-2 rounded-card border border-line bg-sheet p-4 pt-6">
        <Text role="heading" variant="figure" className="text-center">
          {title}
        </Text>
        <Text variant="quiet" className="px-2 pb-3 text-center">
          {message}
        </Text>
        {choices.map(({ id, label, tone }) => {
          const ChoiceButton = tone === "danger" ? DelayedButton : Button;
          return (
            <ChoiceButton key={id} label={label} tone={tone} onPress={() => submitAnswer(id)} />
          );
        })}
        <Button
          label={dismissLabel}
          tone={choices.length > 1 ? "plain" : "secondary"}
          onPress={() => submitAnswer(null)}
        />
      </View>
    </View>
  );
}
