import type { NavigatorScreenParams } from "@react-navigation/native";

export type TabParams = Record<"Map" | "Lens" | "Weather" | "Calls" | "Settings", undefined>;

export type NavigationTarget = { waypointId: string } | { foundTrailId: string };

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  Records: undefined;
  Navigate: NavigationTarget;
  OfflineAreas: undefined;
  NewArea: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
