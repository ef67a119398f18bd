import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useState, type ReactNode } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { MapViewProps } from "@/shared/interfaces/services/map";
import { useApp } from "@/shared/providers/app.provider";
import { MAP_IMAGES } from "./map-images";
import { LostBloodSource } from "./sources/lost-blood-source";
import { PinSource } from "./sources/pin-source";
import { PositionSource } from "./sources/position-source";
import { SavedAreaSource } from "./sources/saved-area-source";
import { ScentConeSource } from "./sources/scent-cone-source";
import { SearchPathSource } from "./sources/search-path-source";
import { TrailSource } from "./sources/trail-source";

type HuntMapProps = Pick<
  MapViewProps,
  "ref" | "onCameraChange" | "attributionOffset" | "onLongPress"
>;

export function HuntMap(props: HuntMapProps): ReactNode {
  const { services, stores } = useApp();
  const mapType = useAppStore("preferences", (state) => state.mapType);
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const [initialCamera] = useState(() => stores.mapView.getState().camera);

  if (!services.map) {
    return (
      <EmptyState
        icon={MapPinOff}
        title="No map in this build"
        message="It has no Mapbox token. Drop, the lists and Navigate still work."
        className="px-20"
      />
    );
  }
  return (
    <services.map.View
      mapType={mapType}
      initialCamera={initialCamera}
      images={MAP_IMAGES}
      isOnline={isOnline}
      isRotationEnabled
      {...props}
    >
      <SavedAreaSource />
      <SearchPathSource />
      <ScentConeSource />
      <LostBloodSource />
      <TrailSource />
      <PinSource isPressable />
      <PositionSource />
    </services.map.View>
  );
}
