import type { ComponentType, ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

export interface IconProps {
  size?: number;
  color?: string;
}

export type IconComponent = ComponentType<IconProps>;

/** Draws path data on Lucide's 24 × 24 grid with its 2 pt round stroke. */
export function Glyph({ path, size = 24, color }: IconProps & { path: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
