import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";
import { colors } from "@/shared/theme";
import type { IconComponent } from "./glyph";
import { mergeClasses } from "./merge-classes";
import { Text } from "./text";

interface EmptyStateProps {
  /** Without one, a spinner shows. */
  icon?: IconComponent;
  title: string;
  message?: string;
  className?: string;
  /** Buttons, which sit along the bottom edge. */
  children?: ReactNode;
}

export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon: Icon, title, message, className, children } = props;
  return (
    <View className={mergeClasses("grow gap-2 p-4", className)}>
      <View className="grow items-center justify-center gap-2 px-2 py-4">
        <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-accent-dim">
          {Icon ? (
            <Icon size={36} color={colors.accent} />
          ) : (
            <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          )}
        </View>
        <Text variant="figure" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text variant="quiet" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
