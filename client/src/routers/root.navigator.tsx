import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { OverlayHost } from "@/components/overlays/overlay-host";
import { AboutScreen } from "@/components/screens/about.screen";
import { NavigateScreen } from "@/components/screens/navigate.screen";
import { NewAreaScreen } from "@/components/screens/new-area.screen";
import { OfflineAreasScreen } from "@/components/screens/offline-areas.screen";
import { RecordsScreen } from "@/components/screens/records.screen";
import { CrashBoundary } from "@/components/ui/crash-boundary";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { colors } from "@/shared/theme";
import type { RootStackParams } from "./routes";
import { TabsNavigator } from "./tabs.navigator";

const Stack = createNativeStackNavigator<RootStackParams>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, card: colors.ground },
};

export function RootNavigator(): ReactNode {
  const hideToast = useAppStore("toast", (state) => state.hideToast);
  return (
    <NavigationContainer
      onStateChange={hideToast}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator
          screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="Tabs" component={TabsNavigator} />
          <Stack.Screen name="Records" component={RecordsScreen} />
          <Stack.Screen name="Navigate" component={NavigateScreen} />
          <Stack.Screen name="OfflineAreas" component={OfflineAreasScreen} />
          {/* Swipe-to-go-back would compete with panning the map. */}
          <Stack.Screen
            name="NewArea"
            component={NewAreaScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="About" component={AboutScreen} />
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
}
