import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "@/components/ui/text";
import { FROSTED_SURFACE } from "@/components/ui/tiles";
import { FREE_WAYPOINT_LIMIT } from "@/shared/domain/subscription/entitlement";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { colors } from "@/shared/theme";

export function FreeCounter(): ReactNode {
  const waypointCount = useAppStore("records", (state) => state.waypoints.length);
  const isFull = waypointCount >= FREE_WAYPOINT_LIMIT;

  return (
    <View
      accessible
      pointerEvents="none"
      className={`${FROSTED_SURFACE} min-h-16 flex-row items-center gap-3 self-start rounded-full pl-4 pr-6`}
    >
      <MapPin size={24} color={isFull ? colors.warning : colors.accent} />
      <View>
        <Text variant="button">{`${waypointCount}/${FREE_WAYPOINT_LIMIT}`}</Text>
        <Text variant="caption">free waypoints</Text>
      </View>
    </View>
  );
}
