import type { ReactNode } from "react";
import { View } from "react-native";
import { colors, type ColorName } from "@/shared/theme";
import { Text } from "./text";

export function Badge({ label, color }: { label: string; color: ColorName }): ReactNode {
  return (
    <View className="rounded-full px-2.5 py-0.5" style={{ backgroundColor: colors[color] }}>
      <Text variant="tag" className="text-caption text-ground">
        {label}
      </Text>
    </View>
  );
}
