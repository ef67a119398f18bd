import { BackgroundLayer, Camera, Images, type MapState, MapView } from "@rnmapbox/maps";
import type { Position as Coordinates } from "geojson";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { normalizeDegrees, normalizeLongitude } from "@/shared/domain/geo/angles";
import type { Position } from "@/shared/interfaces/geo";
import { MAX_MAP_ZOOM, type MapCamera, type MapViewProps } from "@/shared/interfaces/services/map";
import { colors } from "@/shared/theme";
import { HasGlyphsContext } from "./mapbox-source";
import { BLANK_STYLE_JSON, STYLE_URLS } from "./mapbox-styles";
import { useMapCamera } from "./use-map-camera";
import { useMapStyle } from "./use-map-style";

const LOGO_LEFT = 16;
const ATTRIBUTION_LEFT = 108;
const DIMMING_STYLE = { backgroundColor: colors.ground, backgroundOpacity: 0.6 };
const NO_DIMMING_STYLE = { ...DIMMING_STYLE, backgroundOpacity: 0 };
const COVER_STYLE = [StyleSheet.absoluteFill, { backgroundColor: colors.ground }];

interface MapboxViewProps extends MapViewProps {
  /** Resolves when the access token is set. No native map mounts before then. */
  initialization: Promise<void>;
}

function toPosition(coordinates: Coordinates): Position {
  const [lon, lat] = coordinates as [number, number];
  return { lat, lon: normalizeLongitude(lon) };
}

function toMapCamera({ center, zoom, heading }: MapState["properties"]): MapCamera {
  return { center: toPosition(center), zoom, bearingDeg: normalizeDegrees(heading) };
}

export function MapboxView({ ref, ...props }: MapboxViewProps): ReactElement {
  const { initialization, mapType, attributionOffset, onCameraChange, onLongPress } = props;
  const [isInitialized, setIsInitialized] = useState(false);
  const { cameraRef, defaultSettings } = useMapCamera(ref, props.initialCamera);
  const mapStyle = useMapStyle(mapType, props.isOnline);
  const isBlank = mapStyle.hasFailed;

  useEffect(() => {
    void initialization.then(() => setIsInitialized(true));
  }, [initialization]);

  if (!isInitialized) return <View style={COVER_STYLE} />;

  return (
    <View style={COVER_STYLE}>
      <MapView
        testID="map"
        style={StyleSheet.absoluteFill}
        {...(isBlank ? { styleJSON: BLANK_STYLE_JSON } : { styleURL: STYLE_URLS[mapType] })}
        projection="mercator"
        pitchEnabled={false}
        rotateEnabled={props.isRotationEnabled}
        scaleBarEnabled={false}
        logoEnabled
        attributionEnabled
        logoPosition={{ left: LOGO_LEFT, bottom: attributionOffset }}
        attributionPosition={{ left: ATTRIBUTION_LEFT, bottom: attributionOffset }}
        onDidFinishLoadingStyle={mapStyle.handleStyleLoad}
        onMapLoadingError={mapStyle.handleLoadError}
        onCameraChanged={({ properties, gestures }) =>
          onCameraChange(toMapCamera(properties), gestures.isGestureActive)
        }
        onLongPress={({ geometry }) => onLongPress?.(toPosition(geometry.coordinates))}
      >
        <Camera ref={cameraRef} defaultSettings={defaultSettings} maxZoomLevel={MAX_MAP_ZOOM} />
        <Images images={props.images} />
        {/* Always mounted, so that it stays under the overlays. */}
        <BackgroundLayer
          id="base-dimming"
          style={mapType === "terrain" ? DIMMING_STYLE : NO_DIMMING_STYLE}
        />
        {/* Native layers keep a style property that is removed, so the key remounts them. */}
        <HasGlyphsContext key={String(isBlank)} value={!isBlank}>
          {props.children}
        </HasGlyphsContext>
      </MapView>
      {/* Hides the native view's light placeholder, and the terrain style before it is dimmed. */}
      {mapStyle.isLoading && <View testID="map-cover" pointerEvents="none" style={COVER_STYLE} />}
    </View>
  );
}
