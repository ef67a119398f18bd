import type { Map as MapLibreMap } from "maplibre-gl";
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import type { Position } from "@/shared/interfaces/geo";
import type { MapViewProps } from "@/shared/interfaces/services/map";
import { colors, fontFamilies, typeScale } from "@/shared/theme";
import { type BaseMap, createBaseMap } from "./base-map";
import { addImages, createMap, getCamera, setRotationEnabled, toCameraOptions } from "./create-map";
import { watchLongPress } from "./long-press";
import { MapContext, type MapContextValue } from "./maplibre-source";

const FILL_STYLE: CSSProperties = { position: "absolute", inset: 0 };
const ATTRIBUTION_STYLE: CSSProperties = {
  position: "absolute",
  left: 16,
  color: colors.quiet,
  font: `${typeScale.caption.size}px ${fontFamilies.regular}`,
  textShadow: `0 0 2px ${colors.ground}, 0 0 4px ${colors.ground}`,
  pointerEvents: "none",
};

interface LoadedMap extends MapContextValue {
  baseMap: BaseMap;
}

export function MapLibreView({ ref, ...props }: MapViewProps): ReactElement {
  const { mapType, isOnline, isRotationEnabled, attributionOffset, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibreMap>(null);
  const [{ initialCamera, images }] = useState(props);
  const [loadedMap, setLoadedMap] = useState<LoadedMap | null>(null);

  const handleCameraChange = useEffectEvent(props.onCameraChange);
  const handleLongPress = useEffectEvent((position: Position) => props.onLongPress?.(position));

  useEffect(() => {
    const container = containerRef.current as HTMLDivElement;
    const map = createMap(container, initialCamera);
    const removal = new AbortController();
    mapRef.current = map;
    // Browser tests read the MapLibre instance from the container.
    Object.assign(container, { map });

    map.on("move", (event) => {
      const isGesture = Boolean(event.originalEvent) || map.scrollZoom.isZooming();
      handleCameraChange(getCamera(map), isGesture);
    });
    watchLongPress(map, (position) => handleLongPress(position));
    map.once("style.load", async () => {
      await addImages(map, images).catch((error: unknown) => {
        if (!removal.signal.aborted) console.error(error);
      });
      if (removal.signal.aborted) return;
      setLoadedMap({
        map,
        baseMap: createBaseMap(map),
        pressableSourceIds: new Set(),
        removalSignal: removal.signal,
      });
    });

    return () => {
      removal.abort();
      map.remove();
    };
  }, [initialCamera, images]);

  useEffect(() => {
    loadedMap?.baseMap.updateLayers(mapType, isOnline);
  }, [loadedMap, mapType, isOnline]);

  useEffect(() => {
    if (mapRef.current) setRotationEnabled(mapRef.current, isRotationEnabled);
  }, [isRotationEnabled]);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        // A map that was hidden until this render still has its fallback size.
        mapRef.current?.resize().easeTo({ ...toCameraOptions(camera), duration: durationMs });
      },
    }),
    [],
  );

  return (
    <div style={FILL_STYLE}>
      <div ref={containerRef} data-testid="map" style={FILL_STYLE} />
      <div data-map-attribution style={{ ...ATTRIBUTION_STYLE, bottom: attributionOffset }}>
        Practice terrain
      </div>
      {loadedMap && <MapContext value={loadedMap}>{children}</MapContext>}
    </div>
  );
}
