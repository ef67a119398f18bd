import type { ReactNode } from "react";
import { View } from "react-native";
import { Readout } from "@/components/ui/readout";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tiles";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { Forecast } from "@/shared/hooks/use-weather";
import { colors } from "@/shared/theme";
import { PressureChart } from "./pressure-chart";
import { TrendIcon } from "./trend-icon";

const TREND_LABELS = { rising: "Rising", steady: "Steady", falling: "Falling" };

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
