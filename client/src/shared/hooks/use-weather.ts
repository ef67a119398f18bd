import { MINUTE_MS } from "@spoorlight/common/durations";
import { roundPosition } from "@spoorlight/common/position";
import type { WeatherHour, WeatherSnapshot } from "@spoorlight/common/weather-snapshot";
import { useEffect, useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { getWaypointTitle } from "@/shared/domain/waypoints/kinds";
import {
  getCurrentWeather,
  getUpcomingHours,
  type CurrentWeather,
} from "@/shared/domain/weather/forecast";
import {
  findSnapshot,
  isOlderThan,
  isSamePlace,
  STALE_AGE_MS,
} from "@/shared/domain/weather/snapshots";
import type { Position } from "@/shared/interfaces/geo";
import type { WeatherPlaceChoice } from "@/shared/interfaces/preferences";
import { useAppStore } from "./use-app-store";
import { useClockSelector, useMinute } from "./use-clock";
import { useWaypoint } from "./use-records";
import { useIsScreenActive } from "./use-screen-resources";

export interface WeatherPlace {
  name: string;
  position: Position;
}

/** Falls back from a deleted stand to the user, and from a user without a fix to the map. */
export function useWeatherPlace(choice: WeatherPlaceChoice): WeatherPlace | null {
  const stand = useWaypoint(choice.type === "stand" ? choice.waypointId : null);
  const userPosition = useAppStore(
    "location",
    useShallow(({ lastFix }) => lastFix && roundPosition(lastFix)),
  );
  const mapCenter = useAppStore(
    "preferences",
    useShallow(({ mapCamera }) => mapCamera && roundPosition(mapCamera.center)),
  );
  const lastPlace = useAppStore(
    "weatherCache",
    useShallow(({ snapshots }) => snapshots[0] && roundPosition(snapshots[0])),
  );

  if (stand) return { name: getWaypointTitle(stand), position: stand };
  if (choice.type !== "map" && userPosition) return { name: "My location", position: userPosition };
  if (mapCenter) return { name: "Map centre", position: mapCenter };
  return lastPlace ? { name: "Last place", position: lastPlace } : null;
}

export interface Forecast {
  snapshot: WeatherSnapshot;
  current: CurrentWeather;
  hours: WeatherHour[];
  isStale: boolean;
}

/** The cached forecast that speaks for `position`, as of the present minute. */
export function useForecast(position: Position | undefined): Forecast | null {
  const nowMs = useMinute();
  const snapshot = useAppStore(
    "weatherCache",
    ({ snapshots }) => position && findSnapshot(snapshots, position),
  );
  const hasFailed = useAppStore("weather", ({ failedPlaces }) =>
    failedPlaces.some((place) => position !== undefined && isSamePlace(place, position)),
  );
  const isOld = useClockSelector(
    (exactNowMs) => snapshot !== undefined && isOlderThan(snapshot, STALE_AGE_MS, exactNowMs),
  );

  return useMemo(() => {
    if (!snapshot) return null;
    return {
      snapshot,
      current: getCurrentWeather(snapshot, nowMs),
      hours: getUpcomingHours(snapshot, nowMs),
      isStale: hasFailed || isOld,
    };
  }, [snapshot, nowMs, hasFailed, isOld]);
}

/** While the screen is active, keeps the snapshot for `position` younger than `maxAgeMs`. */
export function useWeatherRefresh(position: Position | undefined, maxAgeMs: number): void {
  const refreshIfOlder = useAppStore("weather", (state) => state.refreshIfOlder);
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (!position || !isScreenActive || !isOnline) return;
    const refreshPlace = (): void => void refreshIfOlder(position, maxAgeMs);
    refreshPlace();
    const timer = setInterval(refreshPlace, MINUTE_MS);
    return () => clearInterval(timer);
  }, [position, maxAgeMs, isScreenActive, isOnline, refreshIfOlder]);
}
