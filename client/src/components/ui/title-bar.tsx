import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "./text";

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  size?: "title" | "figure";
}

export function TitleBar(props: TitleBarProps): ReactNode {
  const { title, subtitle, leading, trailing, size = "title" } = props;
  const sideWidth = leading || trailing ? "w-16" : "w-4";
  return (
    <View className="min-h-16 flex-row items-center px-1">
      <View className={`${sideWidth} items-center`}>{leading}</View>
      <View className="flex-1 gap-0.5 py-2.5">
        <Text role="heading" variant={size} numberOfLines={2} className="text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" className="text-center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className={`${sideWidth} items-center`}>{trailing}</View>
    </View>
  );
}
