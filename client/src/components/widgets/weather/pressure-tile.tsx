import { HOUR_MS } from "@spoorlight/common/durations";
import type { WeatherHour } from "@spoorlight/common/weather-snapshot";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { Readout } from "@/components/ui/readout";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tiles";
import { getHoursBetween } from "@/shared/domain/weather/forecast";
import { useMinute } from "@/shared/hooks/use-clock";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";
import type { Forecast } from "@/shared/hooks/use-weather";
import { colors } from "@/shared/theme";
import { TrendIcon } from "./trend-icon";

const CHART_HEIGHT = 40;
const CHART_MARGIN = 5;
/** Keeps a steady day from filling the chart's height. */
const MIN_RANGE_HPA = 4;
const TREND_LABELS = { rising: "Rising", steady: "Steady", falling: "Falling" };

/** The last 3 hours as a solid line, and the next 12 dotted. */
function PressureChart({ hourly }: { hourly: readonly WeatherHour[] }): ReactNode {
  const nowMs = useMinute();
  const [{ width }, handleLayout] = useLayoutSize();
  const hours = getHoursBetween(hourly, nowMs - 3 * HOUR_MS, nowMs + 12 * HOUR_MS);
  const pressures = hours.flatMap((hour) => hour.pressureHpa ?? []);
  const [minHpa, maxHpa] = [Math.min(...pressures), Math.max(...pressures)];
  const pointsPerHpa = (CHART_HEIGHT - 2 * CHART_MARGIN) / Math.max(MIN_RANGE_HPA, maxHpa - minHpa);

  const vertices = hours.flatMap(({ time, pressureHpa }, index) => {
    if (pressureHpa === null) return [];
    return {
      x: CHART_MARGIN + ((width - 2 * CHART_MARGIN) * index) / Math.max(1, hours.length - 1),
      y: CHART_HEIGHT / 2 - (pressureHpa - (minHpa + maxHpa) / 2) * pointsPerHpa,
      isPast: Date.parse(time) <= nowMs,
    };
  });
  const nowIndex = vertices.findLastIndex((vertex) => vertex.isPast);
  const nowVertex = vertices[nowIndex];
  const coordinates = vertices.map(({ x, y }) => `${x} ${y}`);

  return (
    <View style={{ height: CHART_HEIGHT }} onLayout={handleLayout}>
      {width > 0 && nowVertex && (
        <Svg
          width={width}
          height={CHART_HEIGHT}
          fill="none"
          strokeWidth={2.5}
          strokeLinecap="round"
          aria-hidden
        >
          <Path d={`M${coordinates.slice(0, nowIndex + 1).join("L")}`} stroke={colors.primary} />
          <Path
            d={`M${coordinates.slice(nowIndex).join("L")}`}
            stroke={colors.quiet}
            strokeDasharray="1 6"
          />
          <Circle cx={nowVertex.x} cy={nowVertex.y} r={4.5} fill={colors.accent} />
        </Svg>
      )}
    </View>
  );
}

export function PressureTile({ forecast }: { forecast: Forecast }): ReactNode {
  const { formatPressure } = useFormatter();
  const { pressureHpa, pressureTrend } = forecast.current;

  return (
    <Tile className="flex-1 gap-0.5 pr-3">
      <Text variant="detail">Pressure</Text>
      <Readout figure={formatPressure(pressureHpa)} />
      <View className="flex-row items-center gap-1">
        <TrendIcon trend={pressureTrend} size={18} color={colors.accent} />
        <Text variant="tag">{pressureTrend ? TREND_LABELS[pressureTrend] : "No trend"}</Text>
      </View>
      <PressureChart hourly={forecast.snapshot.hourly} />
    </Tile>
  );
}
