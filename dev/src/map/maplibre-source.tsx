import type { GeoJSONSource, LayerSpecification, Map as MapLibreMap } from "maplibre-gl";
import { createContext, use, useEffect } from "react";
import type { MapLayer, MapSourceProps } from "@/shared/interfaces/services/map";
import { fontFamilies, TOUCH_TARGET_SIZE } from "@/shared/theme";
import { createAnchorLayer } from "./anchor-layer";
import { toPosition } from "./to-position";

export interface MapContextValue {
  map: MapLibreMap;
  pressableSourceIds: Set<string>;
  /** Aborted when the map is removed, which React does before it unmounts the sources. */
  removalSignal: AbortSignal;
}

export const MapContext = createContext<MapContextValue | null>(null);

const PRESS_RADIUS = TOUCH_TARGET_SIZE / 2;

function toLayerSpecification(layer: MapLayer, source: string): LayerSpecification {
  const font = layer.type === "symbol" ? { "text-font": [fontFamilies.strong] } : {};
  return { ...layer, source, layout: { ...layer.layout, ...font } } as LayerSpecification;
}

export function MapLibreSource({ id, data, layers, onPress }: MapSourceProps): null {
  const context = use(MapContext);
  if (!context) throw new Error(`Map source "${id}" must be rendered inside the map's View`);
  const { map, pressableSourceIds, removalSignal } = context;
  const anchorLayerId = `${id}-anchor`;

  useEffect(() => {
    map.addSource(id, { type: "geojson", data: { type: "FeatureCollection", features: [] } });
    map.addLayer(createAnchorLayer(anchorLayerId));
    return () => {
      if (removalSignal.aborted) return;
      removeSourceLayers(map, id);
      map.removeLayer(anchorLayerId).removeSource(id);
    };
  }, [map, id, anchorLayerId, removalSignal]);

  useEffect(() => {
    removeSourceLayers(map, id);
    for (const layer of layers) map.addLayer(toLayerSpecification(layer, id), anchorLayerId);
  }, [map, id, anchorLayerId, layers]);

  useEffect(() => {
    map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);

  useEffect(() => {
    if (!onPress) return;
    pressableSourceIds.add(id);
    const subscription = map.on("click", ({ point, lngLat }) => {
      const features = map.queryRenderedFeatures([
        [point.x - PRESS_RADIUS, point.y - PRESS_RADIUS],
        [point.x + PRESS_RADIUS, point.y + PRESS_RADIUS],
      ]);
      // As in Mapbox, only the topmost pressable source receives the press.
      const topFeature = features.find((feature) => pressableSourceIds.has(feature.source));
      if (topFeature?.source !== id) return;
      const featureIds = features
        .filter((feature) => feature.source === id)
        .flatMap((feature) => feature.properties.id ?? []);
      onPress([...new Set<string>(featureIds)], toPosition(lngLat));
    });
    return () => {
      pressableSourceIds.delete(id);
      subscription.unsubscribe();
    };
  }, [map, id, onPress, pressableSourceIds]);

  return null;
}

function removeSourceLayers(map: MapLibreMap, sourceId: string): void {
  for (const layerId of map.getLayersOrder()) {
    if (map.getLayer(layerId)?.source === sourceId) map.removeLayer(layerId);
  }
}
