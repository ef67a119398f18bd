import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import type { Unsubscribe } from "@/shared/interfaces/services/system";
import { useApp } from "@/shared/providers/app.provider";
import { useAppStore } from "./use-app-store";

/** True while the screen is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAppStore("deviceStatus", (state) => state.isForeground);
  return isFocused && isForeground;
}

function useScreenResource(acquire: () => Unsubscribe, isNeeded: boolean): void {
  const isHeld = useIsScreenActive() && isNeeded;
  useEffect(() => (isHeld ? acquire() : undefined), [acquire, isHeld]);
}

export function useLocationWatch(isNeeded = true): void {
  const acquireWatch = useAppStore("location", (state) => state.acquireWatch);
  useScreenResource(acquireWatch, isNeeded);
}

export function useCompassWatch(isNeeded = true): void {
  const acquireWatch = useAppStore("compass", (state) => state.acquireWatch);
  useScreenResource(acquireWatch, isNeeded);
}

export function useWakeLock(isNeeded = true): void {
  useScreenResource(useApp().services.system.acquireWakeLock, isNeeded);
}
