import * as Clipboard from "expo-clipboard";
import Constants from "expo-constants";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import { AppState } from "react-native";
import { createId } from "@/shared/domain/ids";
import type { SystemService } from "@/shared/interfaces/services/system";

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

// A phone without a vibrator, or an Android activity that has just ended, rejects these calls.
function ignoreError(): void {}

export const systemService: SystemService = {
  appVersion: Constants.expoConfig?.version ?? "",
  watchForeground(listener) {
    // iOS is "inactive" under a permission prompt, which must not stop the camera or GPS.
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state !== "background"),
    );
    return () => subscription.remove();
  },
  playHaptic: (kind) => void Haptics.notificationAsync(HAPTIC_TYPES[kind]).catch(ignoreError),
  acquireWakeLock() {
    const tag = createId();
    const activation = activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => void activation.then(() => deactivateKeepAwake(tag)).catch(ignoreError);
  },
  copyText: async (text) => void (await Clipboard.setStringAsync(text)),
  openSettings: () => Linking.openSettings(),
  openUrl: async (url) => void (await Linking.openURL(url)),
};
