import { useShallow } from "zustand/react/shallow";
import type { GpsFix } from "@/shared/interfaces/services/location";
import { useAppStore } from "./use-app-store";

type FixPosition = Pick<GpsFix, "lat" | "lon" | "accuracyM">;

/** A fix without its timestamp, so that standing still causes no render. */
export function useFixPosition(name: "fix" | "lastFix"): FixPosition | null {
  return useAppStore(
    "location",
    useShallow(
      ({ [name]: fix }) => fix && { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM },
    ),
  );
}
