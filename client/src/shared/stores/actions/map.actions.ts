import type { Position } from "@/shared/interfaces/geo";
import type { AppContext } from "../app-context";

export function focusMap({ stores }: AppContext, positions: readonly Position[]): void {
  if (positions.length === 0) return;
  stores.mapView.setState({ focusRequest: positions, isFollowingUser: false });
}

/** Brings the camera, the weather card and the scent cone back to the user. */
export function followUser({ stores }: AppContext): void {
  stores.mapView.setState({ isFollowingUser: true, scentStandId: null });
}
