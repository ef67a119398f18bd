import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { MAX_FONT_SCALE } from "@/shared/theme";
import { mergeClasses } from "./merge-classes";

const textStyles = cva("text-primary", {
  variants: {
    variant: {
      hero: "font-display text-hero",
      title: "font-display text-title",
      figure: "font-display text-figure",
      button: "font-display text-body",
      label: "font-strong text-label",
      body: "font-regular text-body",
      quiet: "font-regular text-body text-quiet",
      detail: "font-regular text-detail text-quiet",
      tag: "font-strong text-detail",
      caption: "font-regular text-caption text-quiet",
    },
  },
  defaultVariants: { variant: "body" },
});

export type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={mergeClasses(textStyles({ variant }), className)}
      {...props}
    />
  );
}
