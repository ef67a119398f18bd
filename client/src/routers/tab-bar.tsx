import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import AudioLines from "lucide-react-native/icons/audio-lines";
import MapIcon from "lucide-react-native/icons/map";
import ScanEye from "lucide-react-native/icons/scan-eye";
import Settings from "lucide-react-native/icons/settings-2";
import Wind from "lucide-react-native/icons/wind";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import type { IconComponent } from "@/components/ui/glyph";
import { Text } from "@/components/ui/text";
import { colors } from "@/shared/theme";
import type { TabParams } from "./routes";

const TAB_ICONS: Record<keyof TabParams, IconComponent> = {
  Map: MapIcon,
  Lens: ScanEye,
  Weather: Wind,
  Calls: AudioLines,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-ground"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => {
        const Icon = TAB_ICONS[name as keyof TabParams];
        const color = index === state.index ? colors.accent : colors.quiet;
        return (
          <Pressable
            key={key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name)}
            className="h-[67px] flex-1 items-center justify-center gap-1 active:opacity-60"
          >
            <Icon color={color} />
            <Text variant="compact" style={{ color }}>
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
