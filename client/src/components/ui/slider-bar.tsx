import type { ReactNode } from "react";
import { View } from "react-native";
import { DragBar } from "./drag-bar";
import { Text } from "./text";
import { TILE_SURFACE } from "./tiles";

interface SliderBarProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Receives multiples of 0.1. */
  onChange(value: number): void;
}

export function SliderBar({ label, value, min, max, onChange }: SliderBarProps): ReactNode {
  const fraction = (value - min) / (max - min);

  function handleChange(nextFraction: number): void {
    const nextValue = Math.round((min + nextFraction * (max - min)) * 10) / 10;
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <DragBar
      label={label}
      valueText={value.toFixed(1)}
      fraction={fraction}
      onChange={handleChange}
      className={TILE_SURFACE}
    >
      <View
        className="absolute bottom-0 left-0 top-0 border-b-4 border-accent bg-accent-fill"
        style={{ width: `${fraction * 100}%` }}
      />
      <Text variant="label" selectable={false} className="pl-5">
        {label}
      </Text>
      <Text variant="button" selectable={false} className="pr-5">
        {value.toFixed(1)}
      </Text>
    </DragBar>
  );
}
