import type { WeatherConditions } from "@spoorlight/common/weather-snapshot";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { FROSTED_SURFACE } from "@/components/ui/tiles";
import { joinDetails } from "@/shared/domain/format/text";
import { formatTime } from "@/shared/domain/format/time";
import { getCompassPoint } from "@/shared/domain/geo/angles";
import { CARD_REFRESH_AGE_MS } from "@/shared/domain/weather/snapshots";
import { findNextSunEvent, SUN_EVENT_LABELS } from "@/shared/domain/weather/sun-events";
import { getWindFromDeg, isCalm } from "@/shared/domain/weather/wind";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useWeatherRefresh } from "@/shared/hooks/use-weather";
import { useApp } from "@/shared/providers/app.provider";
import { colors } from "@/shared/theme";
import { NO_WEATHER_MESSAGE } from "./messages";
import { TrendIcon } from "./trend-icon";
import { useCardWeather } from "./use-card-weather";
import { WindArrow } from "./wind-arrow";
import { WindStrip } from "./wind-strip";

/** Turns with the map, so that it stays parallel to the scent cone. */
function MapWindArrow({ conditions }: { conditions: WeatherConditions }): ReactNode {
  const bearingDeg = useAppStore("mapView", ({ camera }) => Math.round(camera.bearingDeg));
  return <WindArrow conditions={conditions} size={32} screenBearingDeg={bearingDeg} />;
}

function WindHeadline({ conditions }: { conditions: WeatherConditions }): ReactNode {
  const speed = useFormatter().formatWindSpeed(conditions.windSpeedKph);
  const fromDeg = getWindFromDeg(conditions);
  const direction = fromDeg === null ? "" : `${getCompassPoint(fromDeg)} `;
  return <Text variant="button">{isCalm(conditions) ? "Calm" : direction + speed.text}</Text>;
}

export function MapWeatherCard(): ReactNode {
  const { preferences, mapView } = useApp().stores;
  const nowMs = useMinute();
  const { formatTemperature, formatPressure } = useFormatter();
  const { stand, place, forecast, selectedHour, shownConditions } = useCardWeather();
  const isExpanded = useAppStore("preferences", (state) => state.isWeatherCardExpanded);
  const isLoading = useAppStore("weather", (state) => state.pendingPlaces.length > 0);
  useWeatherRefresh(place?.position, CARD_REFRESH_AGE_MS);

  if (!place || !forecast || !shownConditions) {
    const text = isLoading ? "Loading the weather…" : NO_WEATHER_MESSAGE;
    return (
      <View testID="weather-card">
        <Notice icon={CloudOff} color="wind" text={text} className="min-h-16 rounded-card" />
      </View>
    );
  }

  const { tempC, pressureHpa, pressureTrend } = forecast.current;
  const sunEvent = findNextSunEvent(place.position, nowMs);
  const context = joinDetails(
    selectedHour && `At ${formatTime(selectedHour.time)}`,
    stand && place.name,
  );

  return (
    <View testID="weather-card" className={`${FROSTED_SURFACE} overflow-hidden rounded-card`}>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => preferences.setState({ isWeatherCardExpanded: !isExpanded })}
        className="min-h-16 flex-row items-center gap-2 py-2 pl-3 pr-2 active:opacity-70"
      >
        <MapWindArrow conditions={shownConditions} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <WindHeadline conditions={shownConditions} />
            {forecast.isStale && <Badge label="Stale" color="warning" />}
          </View>
          <View className="flex-row flex-wrap items-center gap-x-1">
            <Text variant="caption">
              {joinDetails(formatTemperature(tempC).text, formatPressure(pressureHpa).value)}
            </Text>
            <TrendIcon trend={pressureTrend} size={14} color={colors.primary} />
            {sunEvent && (
              <Text variant="caption">
                {`${SUN_EVENT_LABELS[sunEvent.name]} ${formatTime(sunEvent.timeMs)}`}
              </Text>
            )}
          </View>
          {context ? (
            <Text variant="caption" numberOfLines={1} className="text-wind">
              {context}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {isExpanded && (
        <View className="pb-2">
          <WindStrip
            forecast={forecast}
            selectedHour={selectedHour}
            onSelectHour={(hour) => mapView.setState({ scentHourTime: hour.time })}
          />
          <Text variant="compact" className="px-4 text-center font-regular text-quiet">
            {forecast.snapshot.credit.text}
          </Text>
        </View>
      )}
    </View>
  );
}
