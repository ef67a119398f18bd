import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { CallsScreen } from "@/components/screens/calls.screen";
import { LensScreen } from "@/components/screens/lens.screen";
import { MapScreen } from "@/components/screens/map.screen";
import { SettingsScreen } from "@/components/screens/settings.screen";
import { WeatherScreen } from "@/components/screens/weather.screen";
import { CrashBoundary } from "@/components/ui/crash-boundary";
import type { TabParams } from "./routes";
import { TabBar } from "./tab-bar";

const Tabs = createBottomTabNavigator<TabParams>();

export function TabsNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <CrashBoundary>{children}</CrashBoundary>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Lens" component={LensScreen} />
      <Tabs.Screen name="Weather" component={WeatherScreen} />
      <Tabs.Screen name="Calls" component={CallsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
