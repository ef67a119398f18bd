import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { Rotor } from "./rotor";

interface ArrowProps {
  /** Clockwise from the top of the screen. */
  degrees: number;
  size: number;
  color: string;
  /** Draws only the outline, for a direction that is uncertain. */
  isHollow?: boolean;
  testID?: string;
}

export function Arrow({ degrees, size, color, isHollow, testID }: ArrowProps): ReactNode {
  return (
    <Rotor degrees={degrees} testID={testID}>
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path
          d="M12 1.5 19.5 20 12 15.8 4.5 20Z"
          fill={isHollow ? "none" : color}
          stroke={color}
          strokeWidth={isHollow && size < 48 ? 2 : 0.8}
          strokeLinejoin="round"
        />
      </Svg>
    </Rotor>
  );
}
