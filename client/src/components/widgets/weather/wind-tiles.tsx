import type { ReactNode } from "react";
import { View } from "react-native";
import { Dial } from "@/components/ui/dial";
import { Readout } from "@/components/ui/readout";
import { Text } from "@/components/ui/text";
import { Tile, TileGroup } from "@/components/ui/tiles";
import { formatTime } from "@/shared/domain/format/time";
import { isRainHour } from "@/shared/domain/weather/forecast";
import { describeNextShift, describeWind } from "@/shared/domain/weather/wind";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { Forecast } from "@/shared/hooks/use-weather";
import { WindArrow } from "./wind-arrow";
import { WindStrip } from "./wind-strip";

export function WindTiles({ forecast }: { forecast: Forecast }): ReactNode {
  const { formatWindSpeed, formatTemperature } = useFormatter();
  const { current, hours } = forecast;
  const rainHour = hours.find(isRainHour);

  return (
    <TileGroup>
      <Tile className="flex-row items-center gap-4 px-4">
        <Dial size={124}>
          <WindArrow conditions={current} size={52} />
        </Dial>
        <View className="flex-1">
          <Text variant="quiet">{describeWind(current)}</Text>
          <Readout variant="hero" figure={formatWindSpeed(current.windSpeedKph)} />
          <Text variant="quiet">
            {current.windGustKph !== null &&
              `Gusts ${formatWindSpeed(current.windGustKph).value} · `}
            <Text variant="label">{formatTemperature(current.tempC).text}</Text>
          </Text>
        </View>
      </Tile>
      {hours.length === 0 ? (
        <Tile>
          <Text variant="quiet">This forecast has run out. Connect to get a new one.</Text>
        </Tile>
      ) : (
        <Tile className="px-0 pb-2">
          <View className="px-5 pb-1">
            <Text variant="label">{describeNextShift(current, hours)}</Text>
            {rainHour && (
              <Text variant="detail" className="text-wind">
                {rainHour === hours[0]
                  ? "Rain this hour"
                  : `Rain from ${formatTime(rainHour.time)}`}
              </Text>
            )}
          </View>
          <WindStrip forecast={forecast} />
        </Tile>
      )}
    </TileGroup>
  );
}
