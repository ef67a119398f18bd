import { MINUTE_MS, SECOND_MS } from "@spoorlight/common/durations";
import { useEffect, useState } from "react";
import type { MapType } from "@/shared/interfaces/services/map";

/** On a weak signal a style request can hang with no error, which would hide the pins. */
export const STYLE_TIMEOUT_MS = 8 * SECOND_MS;
/** A missing tile raises the same error event as a missing style, so the style may yet load. */
export const STYLE_TIMEOUT_AFTER_ERROR_MS = 2 * SECOND_MS;
export const STYLE_RETRY_DELAY_MS = 5 * MINUTE_MS;

type StyleStatus = "loading" | "loading_after_error" | "loaded" | "failed";

export interface MapStyle {
  isLoading: boolean;
  hasFailed: boolean;
  handleStyleLoad(): void;
  handleLoadError(): void;
}

/** Tracks the style of `mapType`. A failed style is requested again while the device is online. */
export function useMapStyle(mapType: MapType, isOnline: boolean): MapStyle {
  const [status, setStatus] = useState<StyleStatus>("loading");
  const [previous, setPrevious] = useState({ mapType, isOnline });
  const isLoading = status === "loading" || status === "loading_after_error";
  const hasFailed = status === "failed";

  if (previous.mapType !== mapType || previous.isOnline !== isOnline) {
    setPrevious({ mapType, isOnline });
    if (previous.mapType !== mapType || (isOnline && hasFailed)) setStatus("loading");
  }

  useEffect(() => {
    if (!isLoading) return;
    const timeoutMs = status === "loading" ? STYLE_TIMEOUT_MS : STYLE_TIMEOUT_AFTER_ERROR_MS;
    const timer = setTimeout(() => setStatus("failed"), timeoutMs);
    return () => clearTimeout(timer);
  }, [isLoading, status, mapType]);

  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    const timer = setTimeout(() => setStatus("loading"), STYLE_RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed, isOnline]);

  return {
    isLoading,
    hasFailed,
    // After a failure, the load event comes from the blank style.
    handleStyleLoad: () => setStatus((current) => (current === "failed" ? current : "loaded")),
    handleLoadError: () =>
      setStatus((current) => (current === "loading" ? "loading_after_error" : current)),
  };
}
