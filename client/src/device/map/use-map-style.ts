import { MINUTE_MS, SECOND_MS } from "@spoorlight/common/durations";
import { useEffect, useState } from "react";
import type { MapType } from "@/shared/interfaces/services/map";

/** On a weak signal a style request can hang with no error, which would hide the pins. */
export const STYLE_TIMEOUT_MS = 8 * SECOND_MS;
export const STYLE_RETRY_DELAY_MS = 2 * MINUTE_MS;

type StyleStatus = "loading" | "loaded" | "failed";

export interface MapStyle {
  status: StyleStatus;
  handleStyleLoad(): void;
  handleLoadError(): void;
}

/** Tracks the style of `mapType`. A failed style is requested again while the device is online. */
export function useMapStyle(mapType: MapType, isOnline: boolean): MapStyle {
  const [status, setStatus] = useState<StyleStatus>("loading");
  const [previous, setPrevious] = useState({ mapType, isOnline });

  if (previous.mapType !== mapType || previous.isOnline !== isOnline) {
    setPrevious({ mapType, isOnline });
    if (previous.mapType !== mapType || (isOnline && status === "failed")) setStatus("loading");
  }

  useEffect(() => {
    if (status !== "loading") return;
    const timer = setTimeout(() => setStatus("failed"), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, mapType]);

  useEffect(() => {
    if (status !== "failed" || !isOnline) return;
    const timer = setTimeout(() => setStatus("loading"), STYLE_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [status, isOnline]);

  // Only the first event is about this style: a missing tile raises the same error event, and
  // the blank style raises the same load event.
  function settleStatus(result: StyleStatus): void {
    setStatus((current) => (current === "loading" ? result : current));
  }

  return {
    status,
    handleStyleLoad: () => settleStatus("loaded"),
    handleLoadError: () => settleStatus("failed"),
  };
}
