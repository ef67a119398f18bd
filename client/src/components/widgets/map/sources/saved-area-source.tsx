import { useMemo, type ReactNode } from "react";
import { createPolygon } from "@/shared/domain/geo/shapes";
import { getBoundsCorners } from "@/shared/domain/geo/viewport";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { colors } from "@/shared/theme";
import { defineLayer } from "./layers";
import { MapSource } from "./map-source";

const LAYERS = [
  defineLayer("saved-area", {
    type: "line",
    paint: { "line-color": ["get", "color"], "line-width": 2, "line-dasharray": [3, 2] },
  }),
];

/** Outlines every saved area while offline, and otherwise only the one shown from the list. */
export function SavedAreaSource(): ReactNode {
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const focusedAreaId = useAppStore("mapView", (state) => state.focusedAreaId);
  const areas = useAppStore("offlineAreas", (state) =>
    !isOnline || focusedAreaId ? state.areas : null,
  );

  const features = useMemo(
    () =>
      (areas ?? [])
        .filter((area) => area.id === focusedAreaId || (!isOnline && area.progress > 0))
        .map((area) =>
          createPolygon(getBoundsCorners(area), {
            role: "saved-area",
            color: area.status === "ready" ? colors.good : colors.warning,
          }),
        ),
    [areas, focusedAreaId, isOnline],
  );

  return <MapSource id="saved-areas" features={features} layers={LAYERS} />;
}
