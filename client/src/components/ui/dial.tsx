import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Text as SvgText } from "react-native-svg";
import { colors, fontFamilies } from "@/shared/theme";
import { Rotor } from "./rotor";

function createTickPath(radius: number, tickCount: number, length: number): string {
  return Array.from({ length: tickCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / tickCount;
    const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
    const start = `${(radius * sin).toFixed(1)} ${(-radius * cos).toFixed(1)}`;
    return `M${start}l${(-length * sin).toFixed(1)} ${(length * cos).toFixed(1)}`;
  }).join("");
}

interface DialProps {
  size: number;
  /** Where north is, clockwise from the top of the screen. */
  northDeg?: number;
  children: ReactNode;
}

export function Dial({ size, northDeg = 0, children }: DialProps): ReactNode {
  const radius = size / 2 - 2;
  const tickLength = size / 30;
  const fontSize = size > 200 ? 17 : 13;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <Rotor degrees={northDeg} style={[StyleSheet.absoluteFill, { pointerEvents: "none" }]}>
        <Svg
          width={size}
          height={size}
          viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
          strokeWidth={2}
          strokeLinecap="round"
          aria-hidden
        >
          <Path d={createTickPath(radius, 36, tickLength)} stroke={colors.track} />
          <Path d={createTickPath(radius, 4, tickLength * 1.6)} stroke={colors.primary} />
          <SvgText
            y={tickLength * 1.6 + fontSize + 3 - radius}
            textAnchor="middle"
            fontFamily={fontFamilies.display}
            fontSize={fontSize}
            fill={colors.primary}
          >
            N
          </SvgText>
        </Svg>
      </Rotor>
      {children}
    </View>
  );
}
