import { useCallback, useEffect, useRef, type RefObject } from "react";
import { getDistanceM } from "@/shared/domain/geo/geodesy";
import { getMetersPerPoint } from "@/shared/domain/geo/mercator";
import { fitCamera, type Size } from "@/shared/domain/geo/viewport";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsScreenActive } from "@/shared/hooks/use-screen-resources";
import type { MapCamera, MapController, MapViewProps } from "@/shared/interfaces/services/map";
import { useApp } from "@/shared/providers/app.provider";

const MOVE_DURATION_MS = 400;
const SAVE_DELAY_MS = 300;
const FIELD_ZOOM = 16;
/** Recentring from below this zoom also zooms in. */
const MIN_FOLLOW_ZOOM = 13;
/** GPS scatter inside this many points doesn't move the map. */
const FOLLOW_TOLERANCE = 48;
/** Keeps fitted points clear of the cards at the top, the side buttons and the scale at the bottom. */
const FIT_MARGIN = { top: 140, side: 92, bottom: 62 };
/** About how much of the map's height an open sheet leaves in view. */
const UNCOVERED_FRACTION = 0.36;

interface MapCameraBinding {
  controller: RefObject<MapController | null>;
  handleCameraChange: MapViewProps["onCameraChange"];
  turnNorthUp(): void;
}

/** Moves the map for focus requests and to follow the user, and saves where it was left. */
export function useMapCamera(viewport: Size, controlsHeight: number): MapCameraBinding {
  const { mapView, location, preferences, sheet } = useApp().stores;
  const controller = useRef<MapController>(null);
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isReady = useIsScreenActive() && viewport.width > 0;
  const focusRequest = useAppStore("mapView", (state) => state.focusRequest);
  const isFollowingUser = useAppStore("mapView", (state) => state.isFollowingUser);

  useEffect(() => {
    if (!isReady || !focusRequest) return;
    const camera = fitCamera(focusRequest, viewport, {
      left: FIT_MARGIN.side,
      top: FIT_MARGIN.top,
      right: viewport.width - FIT_MARGIN.side,
      bottom: sheet.getState().sheet
        ? viewport.height * UNCOVERED_FRACTION
        : viewport.height - controlsHeight - FIT_MARGIN.bottom,
    });
    // Not animated: iOS cancels an animation that starts before a covered map is on screen again.
    controller.current?.moveCamera(camera, 0);
    mapView.setState({ focusRequest: null });
  }, [isReady, focusRequest, viewport, controlsHeight, mapView, sheet]);

  useEffect(() => {
    if (!isReady || !isFollowingUser) return;

    function centerOnUser(tolerance: number, durationMs: number): void {
      const { lastFix } = location.getState();
      const { camera } = mapView.getState();
      if (!lastFix) return;
      const center = { lat: lastFix.lat, lon: lastFix.lon };
      const offset =
        getDistanceM(camera.center, center) / getMetersPerPoint(center.lat, camera.zoom);
      if (camera.zoom < MIN_FOLLOW_ZOOM)
        controller.current?.moveCamera({ center, zoom: FIELD_ZOOM }, 0);
      else if (offset > tolerance) controller.current?.moveCamera({ center }, durationMs);
    }

    centerOnUser(1, 0);
    return location.subscribe(() => centerOnUser(FOLLOW_TOLERANCE, MOVE_DURATION_MS));
  }, [isReady, isFollowingUser, location, mapView]);

  useEffect(() => () => clearTimeout(saveTimer.current), []);

  const handleCameraChange = useCallback(
    (camera: MapCamera, isGesture: boolean) => {
      mapView.setState(isGesture ? { camera, isFollowingUser: false } : { camera });
      // Until the first fix, the default camera is not a place that the user chose.
      if (mapView.getState().isFollowingUser && !location.getState().lastFix) return;
      clearTimeout(saveTimer.current);
      saveTimer.current = setTimeout(
        () => preferences.setState({ mapCamera: camera }),
        SAVE_DELAY_MS,
      );
    },
    [mapView, location, preferences],
  );

  const turnNorthUp = (): void =>
    controller.current?.moveCamera({ bearingDeg: 0 }, MOVE_DURATION_MS);

  return { controller, handleCameraChange, turnNorthUp };
}
