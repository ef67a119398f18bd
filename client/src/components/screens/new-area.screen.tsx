import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { AreaDetailsOverlay } from "@/components/overlays/area-details.overlay";
import { Button } from "@/components/ui/button";
import { StackScreen } from "@/components/ui/screen";
import { TextTabs } from "@/components/ui/text-tabs";
import { MAP_IMAGES } from "@/components/widgets/map/map-images";
import { MAP_TYPE_LABELS } from "@/components/widgets/map/map-types";
import { PinSource } from "@/components/widgets/map/sources/pin-source";
import { AreaEstimate } from "@/components/widgets/offline/area-estimate";
import { AreaRectangle, constrainRect } from "@/components/widgets/offline/area-rectangle";
import { unprojectRect, type ScreenRect } from "@/shared/domain/geo/viewport";
import { MAX_AREA_ZOOM, MIN_AREA_ZOOM } from "@/shared/domain/offline/tile-count";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";
import { MAP_TYPES } from "@/shared/interfaces/services/map";
import { useApp } from "@/shared/providers/app.provider";

/** About 4 km across: a day's hunt on foot. */
const MAX_INITIAL_ZOOM = 12;
const INITIAL_MARGIN = 48;
const MAP_TYPE_OPTIONS = MAP_TYPES.map((value) => ({ value, label: MAP_TYPE_LABELS[value] }));

export function NewAreaScreen(): ReactNode {
  const { services, stores } = useApp();
  const navigation = useNavigation();
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const [viewport, handleLayout] = useLayoutSize();
  const [initialCamera] = useState(() => {
    const { center, zoom } = stores.mapView.getState().camera;
    return { center, zoom: Math.min(zoom, MAX_INITIAL_ZOOM), bearingDeg: 0 };
  });
  const [camera, setCamera] = useState(initialCamera);
  const [draggedRect, setDraggedRect] = useState<ScreenRect | null>(null);
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const [details, setDetails] = useState(() => ({
    name: "",
    minZoom: MIN_AREA_ZOOM,
    maxZoom: MAX_AREA_ZOOM,
    mapType: stores.preferences.getState().mapType,
  }));

  const initialRect = {
    left: INITIAL_MARGIN,
    top: INITIAL_MARGIN,
    right: viewport.width - INITIAL_MARGIN,
    bottom: viewport.height - INITIAL_MARGIN,
  };
  const resolveRect = (dragged: ScreenRect | null): ScreenRect =>
    constrainRect(dragged ?? initialRect, viewport);
  const rect = resolveRect(draggedRect);
  const request = { ...details, ...unprojectRect(rect, camera, viewport) };
  const changeDetails = (fields: Partial<typeof details>): void =>
    setDetails({ ...details, ...fields });

  return (
    <>
      <View aria-hidden={isDetailsOpen} className="flex-1">
        <StackScreen
          title="New area"
          subtitle="Move the map, drag the corners"
          footer={
            <AreaEstimate request={request} onLowerZoom={(maxZoom) => changeDetails({ maxZoom })}>
              <Button label="Next" onPress={() => setIsDetailsOpen(true)} />
            </AreaEstimate>
          }
        >
          <View className="flex-1 overflow-hidden" onLayout={handleLayout}>
            {services.map && (
              <services.map.View
                mapType={details.mapType}
                initialCamera={initialCamera}
                images={MAP_IMAGES}
                attributionOffset={4}
                isRotationEnabled={false}
                isOnline={isOnline}
                onCameraChange={(nextCamera) => setCamera(nextCamera)}
              >
                <PinSource isPressable={false} />
              </services.map.View>
            )}
            {viewport.width > 0 && (
              <AreaRectangle
                rect={rect}
                onChange={(update) => setDraggedRect((current) => update(resolveRect(current)))}
              />
            )}
          </View>
          <TextTabs
            label="Map layer"
            options={MAP_TYPE_OPTIONS}
            value={details.mapType}
            onChange={(mapType) => changeDetails({ mapType })}
          />
        </StackScreen>
      </View>
      {isDetailsOpen && (
        <AreaDetailsOverlay
          request={request}
          onChange={changeDetails}
          onClose={() => setIsDetailsOpen(false)}
          onQueued={navigation.goBack}
        />
      )}
    </>
  );
}
