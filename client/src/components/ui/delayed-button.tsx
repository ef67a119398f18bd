import type { ReactNode } from "react";
import { useHasElapsed } from "@/shared/hooks/use-has-elapsed";
import { Button, type ButtonProps } from "./button";

const ENABLE_DELAY_MS = 700;

/** Disabled when it first appears, so that a slow double tap can't destroy or cancel anything. */
export function DelayedButton(props: Omit<ButtonProps, "isDisabled">): ReactNode {
  return <Button {...props} isDisabled={!useHasElapsed(ENABLE_DELAY_MS)} />;
}
