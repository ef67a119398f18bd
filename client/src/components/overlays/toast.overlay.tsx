import CircleCheck from "lucide-react-native/icons/circle-check";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "@/components/ui/text";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { Toast } from "@/shared/stores/toast.store";
import { colors } from "@/shared/theme";

const BRIEF_DURATION_MS = 2000;
const LONG_DURATION_MS = 6000;
/** Clears the tab bar, the row of buttons, the trail bar and the map's side buttons. */
const THUMB_REACH_INSETS = { bottom: 236, right: 84 };

/** A toast with an action sits under the thumb; any other sits at the top, clear of a keyboard. */
export function ToastOverlay({ toast }: { toast: Toast }): ReactNode {
  const hideToast = useAppStore("toast", (state) => state.hideToast);
  const insets = useSafeAreaInsets();
  const { message, action } = toast;
  const isError = toast.tone === "error";

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      isError || toast.action ? LONG_DURATION_MS : BRIEF_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, isError, hideToast]);

  return (
    <View
      testID="toast"
      pointerEvents={action ? "auto" : "none"}
      className={`absolute left-3 right-3 min-h-[68px] flex-row items-center gap-3 rounded-card border bg-line pl-5 ${isError ? "border-danger" : "border-track"}`}
      style={
        action ? { ...THUMB_REACH_INSETS, marginBottom: insets.bottom } : { top: insets.top + 10 }
      }
    >
      {isError ? <TriangleAlert color={colors.danger} /> : <CircleCheck color={colors.good} />}
      <Text variant="label" className={`flex-1 py-2 ${action ? "text-detail" : "pr-4 text-body"}`}>
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          className="min-h-16 min-w-16 justify-center pr-5 active:opacity-60"
        >
          <Text variant="button" className="text-accent">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
