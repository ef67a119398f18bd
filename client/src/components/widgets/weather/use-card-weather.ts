import type { WeatherConditions, WeatherHour } from "@spoorlight/common/weather-snapshot";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useWaypoint } from "@/shared/hooks/use-records";
import {
  useForecast,
  useWeatherPlace,
  type Forecast,
  type WeatherPlace,
} from "@/shared/hooks/use-weather";
import type { Waypoint } from "@/shared/interfaces/waypoint";

interface CardWeather {
  stand: Waypoint | undefined;
  place: WeatherPlace | null;
  forecast: Forecast | null;
  /** A future hour chosen on the strip. */
  selectedHour: WeatherHour | undefined;
  shownConditions: WeatherConditions | undefined;
}

/** What the map's weather card and its scent cone both show. */
export function useCardWeather(): CardWeather {
  const stand = useWaypoint(useAppStore("mapView", (state) => state.scentStandId));
  const scentHourTime = useAppStore("mapView", (state) => state.scentHourTime);
  const place = useWeatherPlace(stand ? { type: "stand", waypointId: stand.id } : { type: "here" });
  const forecast = useForecast(place?.position);
  const selectedHour = forecast?.hours.slice(1).find((hour) => hour.time === scentHourTime);
  return {
    stand,
    place,
    forecast,
    selectedHour,
    shownConditions: selectedHour ?? forecast?.current,
  };
}
