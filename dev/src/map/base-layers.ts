import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from "maplibre-gl";
import type { MapType } from "@/shared/interfaces/services/map";
import { fontFamilies } from "@/shared/theme";

export const IMAGE_SOURCE_ID = "base-image";
export const FEATURE_SOURCE_ID = "base-features";

const HALO_COLOR = "#14170F";
const CONTOUR_COLOR = "#B9A26B";

/** A line width in points: `width` at zoom 15, thinner below and wider above. */
function scaleWithZoom(width: number, factorAtZoom19: number): ExpressionSpecification {
  const stops = [10, width * 0.35, 15, width, 19, width * factorAtZoom19];
  return ["interpolate", ["exponential", 1.4], ["zoom"], ...stops];
}

function createLineLayer(
  sourceLayer: string,
  paint: LineLayerSpecification["paint"],
): LineLayerSpecification {
  return {
    id: `base-${sourceLayer}`,
    type: "line",
    source: FEATURE_SOURCE_ID,
    "source-layer": sourceLayer,
    layout: { "line-join": "round" },
    paint,
  };
}

function createLabelLayer(
  sourceLayer: string,
  color: string,
  offsetEm: number,
): SymbolLayerSpecification {
  return {
    id: `base-${sourceLayer}-labels`,
    type: "symbol",
    source: FEATURE_SOURCE_ID,
    "source-layer": sourceLayer,
    minzoom: 13,
    layout: {
      "symbol-placement": "line",
      "symbol-spacing": 420,
      "text-field": ["get", "label"],
      "text-font": [fontFamilies.strong],
      "text-size": 13,
      "text-offset": [0, offsetEm],
      "text-max-angle": 30,
      "text-padding": 20,
    },
    paint: { "text-color": color, "text-halo-color": HALO_COLOR, "text-halo-width": 1.4 },
  };
}

function createWoodsLayer(color: string, opacity: number): LayerSpecification {
  return {
    id: "base-woods",
    type: "fill",
    source: FEATURE_SOURCE_ID,
    "source-layer": "woods",
    paint: { "fill-color": color, "fill-opacity": opacity, "fill-antialias": false },
  };
}

function createStreamLayers(opacity: number): LayerSpecification[] {
  const paint = { "line-color": "#4FA3D8", "line-opacity": opacity };
  return [
    createLineLayer("intermittentStreams", {
      ...paint,
      "line-opacity": opacity * 0.75,
      "line-width": 1.1,
      "line-dasharray": [3.5, 2.5],
    }),
    createLineLayer("creeks", { ...paint, "line-width": scaleWithZoom(2, 3) }),
    createLineLayer("rivers", { ...paint, "line-width": scaleWithZoom(5, 6) }),
  ];
}

function createRoadLayers(color: string): LayerSpecification[] {
  const casingLayer = createLineLayer("roads", {
    "line-color": HALO_COLOR,
    "line-opacity": 0.6,
    "line-width": scaleWithZoom(4.8, 3.2),
  });
  return [
    createLineLayer("tracks", {
      "line-color": color,
      "line-opacity": 0.8,
      "line-width": 1.5,
      "line-dasharray": [3, 2],
    }),
    { ...casingLayer, id: "base-road-casings" },
    createLineLayer("roads", { "line-color": color, "line-width": scaleWithZoom(2.6, 4) }),
    createLabelLayer("creeks", "#8CC4E8", -1),
    createLabelLayer("roads", "#CFCABC", -1),
  ];
}

const imageLayer: LayerSpecification = {
  id: "base-ground",
  type: "raster",
  source: IMAGE_SOURCE_ID,
  paint: { "raster-fade-duration": 0 },
};

const contourLayers = [
  createLineLayer("contours", {
    "line-color": CONTOUR_COLOR,
    "line-opacity": 0.3,
    "line-width": 0.8,
  }),
  createLineLayer("indexContours", {
    "line-color": CONTOUR_COLOR,
    "line-opacity": 0.6,
    "line-width": scaleWithZoom(1.3, 1.3),
  }),
  createLabelLayer("indexContours", "#BBA877", 0),
];

/** The practice terrain's style layers, in drawing order from the bottom. */
export const BASE_LAYERS: Record<MapType, LayerSpecification[]> = {
  standard: [
    imageLayer,
    createWoodsLayer("#26563A", 0.42),
    ...createStreamLayers(1),
    ...createRoadLayers("#9A9D9F"),
  ],
  satellite: [imageLayer, ...createStreamLayers(0.6), ...createRoadLayers("#EDE4CF")],
  terrain: [
    imageLayer,
    createWoodsLayer("#174C2B", 0.45),
    ...contourLayers,
    ...createStreamLayers(1),
    ...createRoadLayers("#E4DAC1"),
  ],
};
