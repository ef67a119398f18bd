import type { Camera, CameraStop } from "@rnmapbox/maps";
import { type Ref, useImperativeHandle, useRef, useState } from "react";
import type { MapCamera, MapController } from "@/shared/interfaces/services/map";

interface CameraBinding {
  cameraRef: Ref<Camera>;
  defaultSettings: CameraStop;
}

function toCameraStop({ center, zoom, bearingDeg }: Partial<MapCamera>): CameraStop {
  return {
    ...(center !== undefined && { centerCoordinate: [center.lon, center.lat] }),
    ...(zoom !== undefined && { zoomLevel: zoom }),
    ...(bearingDeg !== undefined && { heading: bearingDeg }),
  };
}

/** Connects `controllerRef` to Mapbox's camera, which mounts only after the token and layout. */
export function useMapCamera(
  controllerRef: Ref<MapController> | undefined,
  initialCamera: MapCamera,
): CameraBinding {
  const cameraRef = useRef<Camera>(null);
  const [defaultSettings, setDefaultSettings] = useState(() => toCameraStop(initialCamera));

  useImperativeHandle(
    controllerRef,
    () => ({
      moveCamera(camera, durationMs) {
        const stop = toCameraStop(camera);
        if (!cameraRef.current) return setDefaultSettings((current) => ({ ...current, ...stop }));
        const animationMode = durationMs > 0 ? "easeTo" : "none";
        cameraRef.current.setCamera({ ...stop, animationMode, animationDuration: durationMs });
      },
    }),
    [],
  );

  return { cameraRef, defaultSettings };
}
