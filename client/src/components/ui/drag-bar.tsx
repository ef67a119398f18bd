import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { clamp } from "@/shared/domain/math";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";
import { mergeClasses } from "./merge-classes";

const SCREEN_READER_STEP = 0.1;
const SCREEN_READER_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface DragBarProps {
  label: string;
  valueText: string;
  /** From 0 at the left edge to 1 at the right. */
  fraction: number;
  onChange(fraction: number): void;
  className?: string;
  children: ReactNode;
}

/** A 64 pt bar that takes a touch or a drag anywhere along its width. */
export function DragBar(props: DragBarProps): ReactNode {
  const { label, valueText, fraction, onChange, className, children } = props;
  const [{ width }, handleLayout] = useLayoutSize();
  const changeFraction = (next: number): void => onChange(clamp(next, 0, 1));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(width > 0)
    .minDistance(0)
    .onBegin(({ x }) => changeFraction(x / width))
    .onUpdate(({ x }) => changeFraction(x / width));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          changeFraction(fraction + SCREEN_READER_STEP * (actionName === "increment" ? 1 : -1))
        }
        onLayout={handleLayout}
        className={mergeClasses("h-16 flex-row items-center justify-between", className)}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
