import type { FeatureCollection } from "geojson";
import type { ComponentType, ReactNode, Ref } from "react";
import type { Position } from "../geo";

export const MAP_TYPES = ["standard", "satellite", "terrain"] as const;
export type MapType = (typeof MAP_TYPES)[number];

/** At this zoom, points 3 m apart are at least 80 pt apart on screen. */
export const MAX_MAP_ZOOM = 21;

/** Zoom is on the 512 px tile scale of Mapbox and MapLibre. The map never pitches. */
export interface MapCamera {
  center: Position;
  zoom: number;
  bearingDeg: number;
}

/** A style-spec layer without its source. Keys of `paint` and `layout` are kebab-case. */
export interface MapLayer {
  id: string;
  type: "fill" | "line" | "circle" | "symbol";
  filter?: unknown[];
  paint?: Record<string, unknown>;
  /** Leave out "text-font": each engine sets a font that it can draw offline. */
  layout?: Record<string, unknown>;
}

export interface MapController {
  moveCamera(camera: Partial<MapCamera>, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapController>;
  mapType: MapType;
  initialCamera: MapCamera;
  /** PNG assets by "icon-image" name. At "icon-size" 1, one pixel covers one point. */
  images: Record<string, number>;
  /** Points from the bottom edge to the logo and attribution, which sit at the left. */
  attributionOffset: number;
  isRotationEnabled: boolean;
  /** Lets the engine keep overlays drawn when its base style can't load. */
  isOnline: boolean;
  /** Fires on every frame of a move. `isGesture` is true when the user is moving the map. */
  onCameraChange(camera: MapCamera, isGesture: boolean): void;
  onLongPress?(position: Position): void;
  /** `Source` elements, in drawing order from the bottom. All mount with the map. */
  children?: ReactNode;
}

export interface MapSourceProps {
  id: string;
  data: FeatureCollection;
  layers: readonly MapLayer[];
  /** Receives `properties.id` of each feature within a 64 pt box around the press. */
  onPress?(featureIds: string[], position: Position): void;
}

export interface MapEngine {
  View: ComponentType<MapViewProps>;
  Source: ComponentType<MapSourceProps>;
}
