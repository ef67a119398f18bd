import MoveDiagonal from "lucide-react-native/icons/move-diagonal-2";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import type { ScreenRect, Size } from "@/shared/domain/geo/viewport";
import { clamp } from "@/shared/domain/math";
import { colors, TOUCH_TARGET_SIZE } from "@/shared/theme";

const HANDLE_RADIUS = TOUCH_TARGET_SIZE / 2;
const MIN_SIDE = TOUCH_TARGET_SIZE;

interface HandleProps {
  label: string;
  x: number;
  y: number;
  onMove(deltaX: number, deltaY: number): void;
}

function Handle({ label, x, y, onMove }: HandleProps): ReactNode {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onMove(changeX, changeY));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        className="absolute h-16 w-16 items-center justify-center rounded-full border-2 border-accent bg-sheet/90"
        style={{ left: x - HANDLE_RADIUS, top: y - HANDLE_RADIUS }}
      >
        <MoveDiagonal size={26} color={colors.accent} />
      </View>
    </GestureDetector>
  );
}

/** Keeps both handles whole inside the viewport, and apart. */
export function constrainRect(rect: ScreenRect, { width, height }: Size): ScreenRect {
  const right = clamp(rect.right, HANDLE_RADIUS + MIN_SIDE, width - HANDLE_RADIUS);
  const bottom = clamp(rect.bottom, HANDLE_RADIUS + MIN_SIDE, height - HANDLE_RADIUS);
  return {
    left: clamp(rect.left, HANDLE_RADIUS, right - MIN_SIDE),
    top: clamp(rect.top, HANDLE_RADIUS, bottom - MIN_SIDE),
    right,
    bottom,
  };
}

interface AreaRectangleProps {
  rect: ScreenRect;
  onChange(update: (rect: ScreenRect) => ScreenRect): void;
}

export function AreaRectangle({ rect, onChange }: AreaRectangleProps): ReactNode {
  const { left, top, right, bottom } = rect;
  return (
    <>
      <View
        pointerEvents="none"
        className="absolute border-2 border-accent bg-accent/10"
        style={{ left, top, width: right - left, height: bottom - top }}
      />
      <Handle
        label="North-west corner"
        x={left}
        y={top}
        onMove={(deltaX, deltaY) =>
          onChange((current) => ({
            ...current,
            left: current.left + deltaX,
            top: current.top + deltaY,
          }))
        }
      />
      <Handle
        label="South-east corner"
        x={right}
        y={bottom}
        onMove={(deltaX, deltaY) =>
          onChange((current) => ({
            ...current,
            right: current.right + deltaX,
            bottom: current.bottom + deltaY,
          }))
        }
      />
    </>
  );
}
