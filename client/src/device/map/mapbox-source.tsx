import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { type ComponentProps, createContext, type ReactElement, use, useMemo } from "react";
import { PixelRatio, Platform } from "react-native";
import { normalizeLongitude } from "@/shared/domain/geo/angles";
import type { MapLayer, MapSourceProps } from "@/shared/interfaces/services/map";
import { TOUCH_TARGET_SIZE } from "@/shared/theme";
import { LABEL_FONT_STACK } from "./mapbox-styles";

type PressHandler = ComponentProps<typeof ShapeSource>["onPress"];
type LayerFilter = ComponentProps<typeof FillLayer>["filter"];

/** False on the blank style, where a label that waits for glyphs would hold back its pin. */
export const HasGlyphsContext = createContext(true);

// The Android module reads the hitbox in physical pixels, and the iOS module in points.
const HITBOX_SIZE = TOUCH_TARGET_SIZE * (Platform.OS === "android" ? PixelRatio.get() : 1);
const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };

function toCamelCase(key: string): string {
  return key.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase());
}

function toLayerStyle(layer: MapLayer, hasGlyphs: boolean): Record<string, unknown> {
  const font = layer.type === "symbol" ? { "text-font": LABEL_FONT_STACK } : {};
  const entries = Object.entries({ ...layer.layout, ...layer.paint, ...font })
    .filter(([key]) => hasGlyphs || !key.startsWith("text-"))
    .map(([key, value]) => [toCamelCase(key), value]);
  return Object.fromEntries(entries);
}

function renderLayer(layer: MapLayer, hasGlyphs: boolean): ReactElement {
  const { id } = layer;
  const props = { id, filter: layer.filter as LayerFilter, style: toLayerStyle(layer, hasGlyphs) };
  switch (layer.type) {
    case "fill":
      return <FillLayer key={id} {...props} />;
    case "line":
      return <LineLayer key={id} {...props} />;
    case "circle":
      return <CircleLayer key={id} {...props} />;
    case "symbol":
      return <SymbolLayer key={id} {...props} />;
  }
}

function toPressHandler(onPress: NonNullable<MapSourceProps["onPress"]>): PressHandler {
  return ({ features, coordinates }) => {
    const featureIds = features.flatMap((feature) => feature.properties?.id ?? []);
    const position = { lat: coordinates.latitude, lon: normalizeLongitude(coordinates.longitude) };
    onPress([...new Set<string>(featureIds)], position);
  };
}

export function MapboxSource({ id, data, layers, onPress }: MapSourceProps): ReactElement {
  const hasGlyphs = use(HasGlyphsContext);

  // ShapeSource serialises all of `data` each time it renders.
  return useMemo(
    () => (
      <ShapeSource
        id={id}
        shape={data}
        hitbox={HITBOX}
        onPress={onPress && toPressHandler(onPress)}
      >
        {layers.map((layer) => renderLayer(layer, hasGlyphs))}
      </ShapeSource>
    ),
    [id, data, layers, onPress, hasGlyphs],
  );
}
