import { useNavigation } from "@react-navigation/native";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { NavigationTarget } from "./routes";

export function useShowMap(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate("Tabs", { screen: "Map" }, { pop: true });
}

/** Leaves the open sheet for the Navigate screen. */
export function useStartNavigation(): (target: NavigationTarget) => void {
  const navigation = useNavigation();
  const closeSheet = useAppStore("sheet", (state) => state.closeSheet);
  return (target) => {
    closeSheet();
    navigation.navigate("Navigate", target);
  };
}
