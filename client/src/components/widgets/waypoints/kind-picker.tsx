import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { TILE_SURFACE, TileGroup } from "@/components/ui/tiles";
import { KIND_LABELS } from "@/shared/domain/waypoints/kinds";
import { WAYPOINT_KINDS, type WaypointKind } from "@/shared/interfaces/waypoint";
import { colors } from "@/shared/theme";
import { KindIcon } from "./kind-icon";
import { KIND_STYLES } from "./kind-styles";

const FIRST_ROW_LENGTH = 3;

interface KindPickerProps {
  value: WaypointKind;
  onChange(kind: WaypointKind): void;
}

export function KindPicker({ value, onChange }: KindPickerProps): ReactNode {
  function renderKind(kind: WaypointKind): ReactNode {
    const isSelected = kind === value;
    return (
      <Pressable
        key={kind}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onChange(kind)}
        className={`${TILE_SURFACE} min-h-[88px] flex-1 items-center gap-1.5 pb-2.5 pt-3.5 active:opacity-70`}
        style={isSelected ? { backgroundColor: KIND_STYLES[kind].color } : undefined}
      >
        <KindIcon kind={kind} size={34} color={isSelected ? colors.ground : undefined} />
        <Text variant="compact" className={`px-1 text-center ${isSelected ? "text-ground" : ""}`}>
          {KIND_LABELS[kind]}
        </Text>
      </Pressable>
    );
  }

  return (
    <TileGroup role="radiogroup" aria-label="Kind">
      <View className="flex-row gap-1">
        {WAYPOINT_KINDS.slice(0, FIRST_ROW_LENGTH).map(renderKind)}
      </View>
      <View className="flex-row gap-1">
        {WAYPOINT_KINDS.slice(FIRST_ROW_LENGTH).map(renderKind)}
      </View>
    </TileGroup>
  );
}
