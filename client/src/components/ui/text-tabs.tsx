import { useEffect, useRef, useState, type ReactNode } from "react";
import { Pressable, ScrollView, View, type LayoutRectangle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { colors } from "@/shared/theme";
import type { ChoiceProps } from "./segmented-control";
import { Text } from "./text";

const TAB_PADDING = 12;
const SLIDE_TIMING = { duration: 180 };
/** Leaves the previous tab in view when the strip scrolls to the selected one. */
const SCROLL_MARGIN = 120;

function Underline({ x, width }: LayoutRectangle): ReactNode {
  const position = useAnimatedStyle(() => ({
    left: withTiming(x + TAB_PADDING, SLIDE_TIMING),
    width: withTiming(width - 2 * TAB_PADDING, SLIDE_TIMING),
  }));
  const bar = { bottom: 10, height: 3, borderRadius: 2, backgroundColor: colors.accent };
  return <Animated.View style={[{ position: "absolute", pointerEvents: "none" }, bar, position]} />;
}

export function TextTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];

  useEffect(() => {
    if (!selectedLayout) return;
    scrollView.current?.scrollTo({ x: Math.max(0, selectedLayout.x - SCROLL_MARGIN) });
  }, [selectedLayout]);

  return (
    <View>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center px-1"
      >
        <View role="tablist" aria-label={label} className="flex-row">
          {options.map((option) => (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((current) => ({ ...current, [option.value]: layout }))
              }
              className="h-16 min-w-16 items-center justify-center px-3 active:opacity-60"
            >
              <Text variant="label" className={option.value === value ? "text-accent" : ""}>
                {option.label}
              </Text>
            </Pressable>
          ))}
          {selectedLayout && <Underline {...selectedLayout} />}
        </View>
      </ScrollView>
    </View>
  );
}
