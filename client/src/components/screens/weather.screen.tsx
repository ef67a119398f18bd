import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPin from "lucide-react-native/icons/map-pin";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState, type ReactNode } from "react";
import { RefreshControl, ScrollView, View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { RoundButton } from "@/components/ui/round-button";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TILE_SURFACE, TileGroup } from "@/components/ui/tiles";
import { NO_WEATHER_MESSAGE } from "@/components/widgets/weather/messages";
import { MoonTile } from "@/components/widgets/weather/moon-tile";
import { PressureTile } from "@/components/widgets/weather/pressure-tile";
import { ShootingHoursRow } from "@/components/widgets/weather/shooting-hours-row";
import { StandRanking } from "@/components/widgets/weather/stand-ranking";
import { SunTile } from "@/components/widgets/weather/sun-tile";
import { WeatherCredit } from "@/components/widgets/weather/weather-credit";
import { WindTiles } from "@/components/widgets/weather/wind-tiles";
import { joinDetails, ellipsizeText } from "@/shared/domain/format/text";
import { formatDateTime } from "@/shared/domain/format/time";
import { SCREEN_REFRESH_AGE_MS } from "@/shared/domain/weather/snapshots";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import { useLocationWatch } from "@/shared/hooks/use-screen-resources";
import { useForecast, useWeatherPlace, useWeatherRefresh } from "@/shared/hooks/use-weather";
import { useApp } from "@/shared/providers/app.provider";
import { colors } from "@/shared/theme";

const EMPTY_CARD = `${TILE_SURFACE} grow-0 rounded-card`;
const MAX_PLACE_NAME_LENGTH = 28;

export function WeatherScreen(): ReactNode {
  const { sheet, weather } = useApp().stores;
  const nowMs = useMinute();
  const placeChoice = useAppStore("preferences", (state) => state.weatherPlace);
  const place = useWeatherPlace(placeChoice);
  const forecast = useForecast(place?.position);
  const isLoading = useAppStore("weather", (state) => state.pendingPlaces.length > 0);
  const [isPulled, setIsPulled] = useState(false);
  useLocationWatch();
  useWeatherRefresh(place?.position, SCREEN_REFRESH_AGE_MS);

  const choosePlace = (): void => sheet.getState().openSheet({ name: "weatherPlace" });

  async function refreshWeather(): Promise<void> {
    setIsPulled(true);
    if (place) await weather.getState().refreshWeather(place.position);
    setIsPulled(false);
  }

  function renderWind(): ReactNode {
    if (forecast) return <WindTiles forecast={forecast} />;
    if (isLoading) return <EmptyState title="Loading the weather" className={EMPTY_CARD} />;
    return (
      <EmptyState icon={CloudOff} title={NO_WEATHER_MESSAGE} className={EMPTY_CARD}>
        {!place && <Button label="Choose a place" onPress={choosePlace} />}
      </EmptyState>
    );
  }

  return (
    <Screen
      title="Weather"
      subtitle={joinDetails(
        place && ellipsizeText(place.name, MAX_PLACE_NAME_LENGTH),
        forecast && `Updated ${formatDateTime(forecast.snapshot.fetchedAt, nowMs)}`,
      )}
      leading={
        <RoundButton label="Change place" tone="plain" icon={MapPin} onPress={choosePlace} />
      }
      trailing={
        <RoundButton
          label="Refresh"
          tone="plain"
          icon={RefreshCw}
          isDisabled={isLoading || !place}
          onPress={refreshWeather}
        />
      }
    >
      <ScrollView
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={() => void refreshWeather()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.line}
          />
        }
      >
        <View className="gap-3 px-4 pb-4 pt-1">
          {forecast?.isStale && (
            <View className="flex-row items-center justify-center gap-2">
              <Badge label="Stale" color="warning" />
              <Text variant="detail" className="shrink">
                From the last forecast saved
              </Text>
            </View>
          )}
          {renderWind()}
          <TileGroup>
            <View className="flex-row gap-1">
              {forecast && <PressureTile forecast={forecast} />}
              <MoonTile lat={place?.position.lat ?? 0} />
            </View>
            {place && <SunTile position={place.position} />}
            {place && <ShootingHoursRow position={place.position} />}
          </TileGroup>
          {place && <StandRanking position={place.position} />}
          {forecast && <WeatherCredit {...forecast.snapshot.credit} />}
        </View>
      </ScrollView>
    </Screen>
  );
}
