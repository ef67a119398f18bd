import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { mergeClasses } from "./merge-classes";
import { Text } from "./text";
import { TILE_SURFACE } from "./tiles";

interface ListRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the right edge, outside the row's press area. */
  action?: ReactNode;
  isHighlighted?: boolean;
  onPress?(): unknown;
  className?: string;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, detail, leading, trailing, action, isHighlighted, onPress, className } = props;
  const layout = mergeClasses(
    "min-h-[72px] flex-1 flex-row items-center gap-3 py-3 pl-5",
    !action && "pr-5",
  );
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text variant="label" numberOfLines={2} className={isHighlighted ? "text-accent" : ""}>
          {title}
        </Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </View>
      {trailing}
    </>
  );

  return (
    <View className={mergeClasses(TILE_SURFACE, "flex-row items-center", className)}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${layout} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={layout}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}
