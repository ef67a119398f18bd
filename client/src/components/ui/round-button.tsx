import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { colors } from "@/shared/theme";
import { CONTENT_COLORS, pillStyles, type ButtonProps } from "./button";
import type { IconComponent } from "./glyph";
import { mergeClasses } from "./merge-classes";

interface RoundButtonProps extends Omit<ButtonProps, "isBusy"> {
  icon: IconComponent;
  /** Makes it a switch. */
  isOn?: boolean;
}

export function RoundButton({
  label,
  onPress,
  tone = "secondary",
  icon: Icon,
  isOn,
  isDisabled,
  className,
}: RoundButtonProps): ReactNode {
  return (
    <Pressable
      role={isOn === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={mergeClasses(
        pillStyles({ tone, isDisabled }),
        "h-16 w-16",
        isOn && "border-2 border-accent bg-accent-dim",
        className,
      )}
    >
      <Icon size={26} color={colors[isOn ? "accent" : CONTENT_COLORS[tone]]} />
    </Pressable>
  );
}
