import { Asset } from "expo-asset";
import { type CameraOptions, Map as MapLibreMap } from "maplibre-gl";
import { normalizeDegrees } from "@/shared/domain/geo/angles";
import { MAX_MAP_ZOOM, type MapCamera } from "@/shared/interfaces/services/map";
import { BLANK_STYLE } from "./base-map";
import { toPosition } from "./to-position";

/** Omits absent fields, because MapLibre reads an `undefined` value as NaN. */
export function toCameraOptions({ center, zoom, bearingDeg }: Partial<MapCamera>): CameraOptions {
  return {
    ...(center !== undefined && { center }),
    ...(zoom !== undefined && { zoom }),
    ...(bearingDeg !== undefined && { bearing: bearingDeg }),
  };
}

export function getCamera(map: MapLibreMap): MapCamera {
  return {
    center: toPosition(map.getCenter()),
    zoom: map.getZoom(),
    bearingDeg: normalizeDegrees(map.getBearing()),
  };
}

export function createMap(container: HTMLElement, camera: MapCamera): MapLibreMap {
  return new MapLibreMap({
    container,
    style: BLANK_STYLE,
    ...toCameraOptions(camera),
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    attributionControl: false,
    // A label fade redraws for 300 ms after each change, which is slow on software WebGL.
    fadeDuration: 0,
  });
}

export async function addImages(map: MapLibreMap, images: Record<string, number>): Promise<void> {
  await Promise.all(
    Object.entries(images).map(async ([name, assetModule]) => {
      const { data } = await map.loadImage(Asset.fromModule(assetModule).uri);
      map.addImage(name, data);
    }),
  );
}

export function setRotationEnabled(map: MapLibreMap, isEnabled: boolean): void {
  if (isEnabled) {
    map.dragRotate.enable();
    map.touchZoomRotate.enableRotation();
    map.keyboard.enableRotation();
  } else {
    map.dragRotate.disable();
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
  }
}
