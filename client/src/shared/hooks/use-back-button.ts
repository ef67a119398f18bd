import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes Android's back button while mounted. The overlay that mounted last gets it. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, []);
}
