import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Defs, Line, LinearGradient, Polyline, Stop } from "react-native-svg";
import { clamp } from "@/shared/domain/math";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";
import { colors } from "@/shared/theme";

const HEIGHT = 64;
const MARGIN = 9;
const SEGMENT_COUNT = 32;

/** `dayFraction` is 0 at sunrise and 1 at sunset; outside that range the sun is down. */
export function SunArc({ dayFraction }: { dayFraction: number }): ReactNode {
  const [{ width }, handleLayout] = useLayoutSize();
  const horizonY = HEIGHT - MARGIN;
  const progress = clamp(dayFraction, 0, 1);
  const isUp = progress === dayFraction;

  const getPoint = (fraction: number): [number, number] => [
    MARGIN + fraction * (width - 2 * MARGIN),
    horizonY - 4 * fraction * (1 - fraction) * (HEIGHT - 2 * MARGIN),
  ];
  const getArc = (endFraction: number): string =>
    Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      getPoint((endFraction * index) / SEGMENT_COUNT),
    ).join(" ");
  const [sunX, sunY] = getPoint(progress);

  return (
    <View style={{ height: HEIGHT }} onLayout={handleLayout}>
      {width > 0 && (
        <Svg
          width={width}
          height={HEIGHT}
          fill="none"
          strokeWidth={2.5}
          strokeLinecap="round"
          aria-hidden
        >
          <Line
            x2={width}
            y1={horizonY}
            y2={horizonY}
            stroke={colors.track}
            strokeWidth={1}
            strokeDasharray="1 5"
          />
          <Defs>
            <LinearGradient id="daylight" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.accent} stopOpacity={isUp ? 0.25 : 0.12} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Polyline points={getArc(1)} stroke={colors.track} fill="url(#daylight)" />
          {isUp && <Polyline points={getArc(progress)} stroke={colors.accent} />}
          <Circle
            cx={sunX}
            cy={sunY}
            r={isUp ? 8 : 5}
            fill={isUp ? colors.warning : colors.quiet}
          />
        </Svg>
      )}
    </View>
  );
}
