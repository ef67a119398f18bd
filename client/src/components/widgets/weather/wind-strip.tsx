import type { WeatherHour } from "@spoorlight/common/weather-snapshot";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Text } from "@/components/ui/text";
import { joinDetails } from "@/shared/domain/format/text";
import { formatTime } from "@/shared/domain/format/time";
import { isRainHour } from "@/shared/domain/weather/forecast";
import { describeWind } from "@/shared/domain/weather/wind";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { Forecast } from "@/shared/hooks/use-weather";
import { colors } from "@/shared/theme";
import { WindArrow } from "./wind-arrow";

interface HourCellProps {
  hour: WeatherHour;
  label: string;
  isSelected: boolean;
  onPress?(): void;
}

function HourCell({ hour, label, isSelected, onPress }: HourCellProps): ReactNode {
  const speed = useFormatter().formatWindSpeed(hour.windSpeedKph);
  const description = joinDetails(
    label,
    describeWind(hour),
    speed.text,
    isRainHour(hour) && "rain",
  );
  const layout = "items-center gap-1 rounded-3xl py-2";
  const content = (
    <>
      <Text variant="caption">{label}</Text>
      <WindArrow conditions={hour} size={22} />
      <View className="flex-row items-center gap-1">
        <Text variant="button" className="text-detail">
          {speed.value}
        </Text>
        {isRainHour(hour) && <CloudRain size={17} color={colors.wind} />}
      </View>
    </>
  );

  return onPress ? (
    <Pressable
      role="radio"
      aria-label={description}
      aria-checked={isSelected}
      onPress={onPress}
      className={`${layout} min-w-16 active:opacity-60 ${isSelected ? "bg-primary/10" : ""}`}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={description} className={`${layout} min-w-[59px]`}>
      {content}
    </View>
  );
}

interface WindStripProps {
  forecast: Forecast;
  selectedHour?: WeatherHour;
  onSelectHour?(hour: WeatherHour): void;
}

export function WindStrip({ forecast, selectedHour, onSelectHour }: WindStripProps): ReactNode {
  const { windSpeedKph, windDirDeg } = forecast.current;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="px-2"
    >
      {forecast.hours.map((hour, index) => (
        <HourCell
          key={hour.time}
          hour={index === 0 ? { ...hour, windSpeedKph, windDirDeg } : hour}
          label={index === 0 ? "Now" : formatTime(hour.time)}
          isSelected={selectedHour ? hour === selectedHour : index === 0}
          onPress={onSelectHour && (() => onSelectHour(hour))}
        />
      ))}
    </ScrollView>
  );
}
