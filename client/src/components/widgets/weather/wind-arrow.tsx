import type { WeatherConditions } from "@spoorlight/common/weather-snapshot";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Arrow } from "@/components/ui/arrow";
import { getDownwindDeg } from "@/shared/domain/weather/wind";
import { colors } from "@/shared/theme";

interface WindArrowProps {
  conditions: WeatherConditions;
  size: number;
  /** The true bearing at the top of the screen. */
  screenBearingDeg?: number;
}

/** Points where the wind blows to. Calm air gets a ring instead. */
export function WindArrow({ conditions, size, screenBearingDeg = 0 }: WindArrowProps): ReactNode {
  const downwindDeg = getDownwindDeg(conditions);
  if (downwindDeg === null) {
    return (
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        <View className="h-1/2 w-1/2 rounded-full border-2 border-wind" />
      </View>
    );
  }
  const degrees = downwindDeg - screenBearingDeg;
  return <Arrow testID="wind-arrow" degrees={degrees} size={size} color={colors.wind} />;
}
