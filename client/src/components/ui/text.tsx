import { cva, type VariantProps } from "class-variance-authority";
import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { typeScale } from "@/shared/theme";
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
      compact: "font-strong text-compact",
    },
  },
  defaultVariants: { variant: "body" },
});

function getMaxScale(classes: string): number | undefined {
  return Object.entries(typeScale).find(([name]) => classes.includes(`text-${name}`))?.[1].maxScale;
}

type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

export function Text({ variant, className, ...props }: TextProps): ReactNode {
  const classes = mergeClasses(textStyles({ variant }), className);
  return <NativeText maxFontSizeMultiplier={getMaxScale(classes)} className={classes} {...props} />;
}
