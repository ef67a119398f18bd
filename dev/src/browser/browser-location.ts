import type { LocationAccess, LocationService } from "@/shared/interfaces/services/location";
import { simulatedClock } from "../simulator/simulator";

const ACCESS_BY_STATE: Record<PermissionState, LocationAccess> = {
  granted: "granted",
  prompt: "requestable",
  denied: "denied",
};
const REPEAT_INTERVAL_MS = 2000;

async function getAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return ACCESS_BY_STATE[state];
}

export const browserLocation: LocationService = {
  getAccess,
  async requestAccess() {
    await new Promise((resolve) => navigator.geolocation.getCurrentPosition(resolve, resolve));
    return getAccess();
  },
  async watchPosition(onReading) {
    let latest: GeolocationCoordinates | null = null;

    function emitReading(coordinates: GeolocationCoordinates | null): void {
      latest = coordinates;
      if (!latest) return;
      const { latitude: lat, longitude: lon, accuracy: accuracyM, altitude: altitudeM } = latest;
      onReading({ lat, lon, accuracyM, altitudeM, timestampMs: simulatedClock.now() });
    }

    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) => emitReading(coords),
      () => emitReading(null),
      { enableHighAccuracy: true },
    );
    // A browser reports only changes, whereas a phone's GPS repeats an unchanged position.
    const timer = setInterval(() => emitReading(latest), REPEAT_INTERVAL_MS);
    return () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(timer);
    };
  },
};
