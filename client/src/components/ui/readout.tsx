import type { ReactNode } from "react";
import { Text } from "./text";

interface ReadoutProps {
  figure: { value: string; unit: string };
  variant?: "hero" | "figure";
}

/** A large value followed by its small unit. */
export function Readout({ figure, variant = "figure" }: ReadoutProps): ReactNode {
  const unitSize = variant === "hero" ? "text-body" : "text-caption";
  return (
    <Text variant={variant}>
      {figure.value}
      <Text variant="button" className={`${unitSize} text-quiet`}>
        {` ${figure.unit}`}
      </Text>
    </Text>
  );
}
