import type { Position } from "../geo";
import type { MeasuredPosition } from "../waypoint";
import type { Unsubscribe } from "./system";

export type LocationAccess =
  | "granted"
  /** The system prompt can still be shown. */
  | "requestable"
  /** Only the system settings can grant it. */
  | "denied"
  | "approximate"
  /** Location services are switched off for the whole phone. */
  | "disabled";

/** A position as the platform reports it: possibly cached, possibly without accuracy. */
export interface LocationReading extends Position {
  accuracyM: number | null;
  altitudeM: number | null;
  timestampMs: number;
}

/** A reading with a positive accuracy and a timestamp on the app's clock. */
export interface GpsFix extends MeasuredPosition {
  timestampMs: number;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  watchPosition(
    onReading: (reading: LocationReading) => void,
    onError: () => void,
  ): Promise<Unsubscribe>;
}
