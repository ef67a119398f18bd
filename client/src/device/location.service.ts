import * as Location from "expo-location";
import type { LocationAccess, LocationService } from "@/shared/interfaces/services/location";

// Android's defaults send nothing until the phone has moved 25–50 m.
const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

async function toAccess(permission: Location.LocationPermissionResponse): Promise<LocationAccess> {
  // iOS reports the permission as denied while location services are off, so this comes first.
  if (!(await Location.hasServicesEnabledAsync())) return "disabled";
  if (!permission.granted) return permission.canAskAgain ? "requestable" : "denied";
  const isApproximate =
    permission.ios?.accuracy === "reduced" || permission.android?.accuracy === "coarse";
  return isApproximate ? "approximate" : "granted";
}

export const locationService: LocationService = {
  getAccess: async () => toAccess(await Location.getForegroundPermissionsAsync()),
  requestAccess: async () => toAccess(await Location.requestForegroundPermissionsAsync()),
  async watchPosition(onReading, onError) {
    const subscription = await Location.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp }) =>
        onReading({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          altitudeM: coords.altitude,
          timestampMs: timestamp,
        }),
      onError,
    );
    return () => subscription.remove();
  },
};
