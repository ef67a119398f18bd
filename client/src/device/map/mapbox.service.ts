import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { createElement, type ReactElement } from "react";
import type { MapEngine, MapViewProps } from "@/shared/interfaces/services/map";
import type { OfflineMapEngine } from "@/shared/interfaces/services/offline-maps";
import { createMapboxOfflineEngine } from "./mapbox-offline-engine";
import { MapboxSource } from "./mapbox-source";
import { MapboxView } from "./mapbox-view";

export interface MapboxServices {
  map: MapEngine;
  offlineMaps: OfflineMapEngine;
}

/** Android crashes when any other Mapbox call, `setTelemetryEnabled` too, precedes the token. */
async function initializeMapbox(accessToken: string): Promise<void> {
  await setAccessToken(accessToken);
  setTelemetryEnabled(false);
}

export function createMapboxServices(accessToken: string): MapboxServices {
  const initialization = initializeMapbox(accessToken);

  function View(props: MapViewProps): ReactElement {
    return createElement(MapboxView, { ...props, initialization });
  }

  return {
    map: { View, Source: MapboxSource },
    offlineMaps: createMapboxOfflineEngine(initialization),
  };
}
