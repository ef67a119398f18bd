import { createStore, type StoreApi } from "zustand/vanilla";
import type { Position } from "@/shared/interfaces/geo";
import type { MapCamera } from "@/shared/interfaces/services/map";

/** North America, until the first fix or the first pan. */
export const DEFAULT_CAMERA: MapCamera = {
  center: { lat: 41, lon: -96 },
  zoom: 3,
  bearingDeg: 0,
};

export interface MapViewState {
  camera: MapCamera;
  /** Positions that the map should bring into view. The map clears it once it has moved. */
  focusRequest: readonly Position[] | null;
  isFollowingUser: boolean;
  /** A trail that is drawn besides the active one. */
  focusedTrailId: string | null;
  /** An offline area that is outlined even while online. */
  focusedAreaId: string | null;
  /** The point that the lost-blood rings are centred on. They show while it is the trail's last. */
  lostBloodWaypointId: string | null;
  /** The stand that the scent cone starts from. Null means the user. */
  scentStandId: string | null;
  /** The forecast hour that the scent cone shows. Null means now. */
  scentHourTime: string | null;
}

export function createMapViewStore(savedCamera: MapCamera | null): StoreApi<MapViewState> {
  return createStore<MapViewState>()(() => ({
    camera: savedCamera ?? DEFAULT_CAMERA,
    focusRequest: null,
    isFollowingUser: savedCamera === null,
    focusedTrailId: null,
    focusedAreaId: null,
    lostBloodWaypointId: null,
    scentStandId: null,
    scentHourTime: null,
  }));
}
