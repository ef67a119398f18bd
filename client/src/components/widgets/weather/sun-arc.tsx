import type { ReactNode } from "react";
import { Circle, Defs, Line, LinearGradient, Polyline, Stop } from "react-native-svg";
import { Chart } from "@/components/ui/chart";
import { clamp } from "@/shared/domain/math";
import { colors } from "@/shared/theme";

const HEIGHT = 64;
const MARGIN = 9;
const HORIZON_Y = HEIGHT - MARGIN;
const SEGMENT_COUNT = 32;

function getArcPoint(width: number, fraction: number): [number, number] {
  const elevation = 4 * fraction * (1 - fraction);
  return [MARGIN + fraction * (width - 2 * MARGIN), HORIZON_Y - elevation * (HEIGHT - 2 * MARGIN)];
}

function getArcPoints(width: number, endFraction: number): string {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getArcPoint(width, (endFraction * index) / SEGMENT_COUNT),
  ).join(" ");
}

/** `dayFraction` is 0 at sunrise and 1 at sunset; outside that range the sun is down. */
export function SunArc({ dayFraction }: { dayFraction: number }): ReactNode {
  const progress = clamp(dayFraction, 0, 1);
  const isUp = progress === dayFraction;

  function renderShapes(width: number): ReactNode {
    const [sunX, sunY] = getArcPoint(width, progress);
    return (
      <>
        <Defs>
          <LinearGradient id="daylight" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={isUp ? 0.25 : 0.12} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Line
          x2={width}
          y1={HORIZON_Y}
          y2={HORIZON_Y}
          stroke={colors.track}
          strokeWidth={1}
          strokeDasharray="1 5"
        />
        <Polyline points={getArcPoints(width, 1)} stroke={colors.track} fill="url(#daylight)" />
        {isUp && <Polyline points={getArcPoints(width, progress)} stroke={colors.accent} />}
        <Circle cx={sunX} cy={sunY} r={isUp ? 8 : 5} fill={isUp ? colors.warning : colors.quiet} />
      </>
    );
  }

  return <Chart height={HEIGHT} renderShapes={renderShapes} />;
}
