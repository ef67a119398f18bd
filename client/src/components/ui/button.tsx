import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";
import { colors, type ColorName } from "@/shared/theme";
import type { IconComponent } from "./glyph";
import { mergeClasses } from "./merge-classes";
import { Text } from "./text";

export type ButtonTone = "primary" | "secondary" | "onTile" | "frosted" | "danger" | "plain";

export const pillStyles = cva(
  "min-h-16 flex-row items-center justify-center gap-2 rounded-full active:opacity-70",
  {
    variants: {
      tone: {
        primary: "bg-accent",
        secondary: "bg-line",
        onTile: "bg-primary/10",
        frosted: "border border-primary/10 bg-sheet/95",
        danger: "border border-danger/60 bg-ground",
        plain: "",
      },
      isDisabled: { true: "opacity-40" },
    },
  },
);

export const CONTENT_COLORS: Record<ButtonTone, ColorName> = {
  primary: "ground",
  secondary: "primary",
  onTile: "primary",
  frosted: "primary",
  danger: "danger",
  plain: "quiet",
};

export interface ButtonProps {
  label: string;
  onPress(): unknown;
  tone?: ButtonTone;
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  tone = "primary",
  icon: Icon,
  isDisabled,
  isBusy,
  className,
}: ButtonProps): ReactNode {
  const color = colors[CONTENT_COLORS[tone]];
  return (
    <Pressable
      role="button"
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      onPress={() => onPress()}
      className={mergeClasses(pillStyles({ tone, isDisabled }), "px-3 py-2", className)}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : Icon && <Icon color={color} />}
      <Text variant="button" className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}
