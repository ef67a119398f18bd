import { HOUR_MS } from "@spoorlight/common/durations";
import type { WeatherHour } from "@spoorlight/common/weather-snapshot";
import type { ReactNode } from "react";
import { Circle, Path } from "react-native-svg";
import { Chart } from "@/components/ui/chart";
import { getHoursBetween } from "@/shared/domain/weather/forecast";
import { useMinute } from "@/shared/hooks/use-clock";
import { colors } from "@/shared/theme";

const HEIGHT = 40;
const MARGIN = 5;
/** Keeps a steady day from filling the chart's height. */
const MIN_RANGE_HPA = 4;

/** The last 3 hours as a solid line, and the next 12 dotted. */
export function PressureChart({ hourly }: { hourly: readonly WeatherHour[] }): ReactNode {
  const nowMs = useMinute();
  const hours = getHoursBetween(hourly, nowMs - 3 * HOUR_MS, nowMs + 12 * HOUR_MS);
  const pressures = hours.flatMap((hour) => hour.pressureHpa ?? []);
  const [minHpa, maxHpa] = [Math.min(...pressures), Math.max(...pressures)];
  const pointsPerHpa = (HEIGHT - 2 * MARGIN) / Math.max(MIN_RANGE_HPA, maxHpa - minHpa);

  function renderShapes(width: number): ReactNode {
    const vertices = hours.flatMap(({ time, pressureHpa }, index) => {
      if (pressureHpa === null) return [];
      return {
        x: MARGIN + ((width - 2 * MARGIN) * index) / Math.max(1, hours.length - 1),
        y: HEIGHT / 2 - (pressureHpa - (minHpa + maxHpa) / 2) * pointsPerHpa,
        isPast: Date.parse(time) <= nowMs,
      };
    });
    const nowIndex = vertices.findLastIndex((vertex) => vertex.isPast);
    const nowVertex = vertices[nowIndex];
    if (!nowVertex) return null;

    const coordinates = vertices.map(({ x, y }) => `${x} ${y}`);
    return (
      <>
        <Path d={`M${coordinates.slice(0, nowIndex + 1).join("L")}`} stroke={colors.primary} />
        <Path
          d={`M${coordinates.slice(nowIndex).join("L")}`}
          stroke={colors.quiet}
          strokeDasharray="1 6"
        />
        <Circle cx={nowVertex.x} cy={nowVertex.y} r={4.5} fill={colors.accent} />
      </>
    );
  }

  return <Chart height={HEIGHT} renderShapes={renderShapes} />;
}
