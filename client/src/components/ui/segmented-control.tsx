import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { colors } from "@/shared/theme";
import { mergeClasses } from "./merge-classes";
import { Text } from "./text";
import { TILE_SURFACE, TileGroup } from "./tiles";

export interface ChoiceProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <TileGroup role="radiogroup" aria-label={label} className="flex-row">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={mergeClasses(
              "min-h-16 flex-1 flex-row items-center justify-center gap-1.5 px-3 py-2 active:opacity-70",
              isSelected ? "bg-accent-dim" : TILE_SURFACE,
            )}
          >
            {isSelected && <Check size={18} color={colors.accent} />}
            <Text
              variant="label"
              numberOfLines={2}
              className={mergeClasses("shrink text-center text-body", isSelected && "text-accent")}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </TileGroup>
  );
}
