import { useMemo, type ReactNode } from "react";
import { createPoint, createPolygon, getCircleVertices } from "@/shared/domain/geo/shapes";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useFixPosition } from "@/shared/hooks/use-fix-position";
import { colors } from "@/shared/theme";
import { defineLayer, IMAGE_SCALE } from "./layers";
import { MapSource } from "./map-source";

/** Smaller turns aren't worth a redraw. */
const HEADING_STEP_DEG = 5;

const LAYERS = [
  defineLayer("accuracy", {
    type: "fill",
    paint: { "fill-color": colors.wind, "fill-opacity": 0.16 },
  }),
  defineLayer("heading", {
    type: "symbol",
    layout: {
      "icon-image": "heading",
      "icon-size": IMAGE_SCALE,
      "icon-rotate": ["get", "headingDeg"],
      "icon-rotation-alignment": "map",
      "icon-allow-overlap": true,
      "icon-ignore-placement": true,
    },
  }),
  defineLayer("user", {
    type: "circle",
    paint: {
      "circle-radius": 7,
      "circle-color": ["get", "color"],
      "circle-stroke-color": colors.primary,
      "circle-stroke-width": 2.5,
    },
  }),
];

/** A lost fix leaves a grey dot where the user last was. */
export function PositionSource(): ReactNode {
  const lastFix = useFixPosition("lastFix");
  const isLive = useAppStore("location", (state) => state.fix !== null);
  const headingDeg = useAppStore("compass", ({ heading }) =>
    heading?.isReliable ? Math.round(heading.degrees / HEADING_STEP_DEG) * HEADING_STEP_DEG : null,
  );

  const features = useMemo(() => {
    if (!lastFix) return [];
    if (!isLive) return [createPoint(lastFix, { role: "user", color: colors.track })];
    return [
      createPolygon(getCircleVertices(lastFix, lastFix.accuracyM), { role: "accuracy" }),
      ...(headingDeg === null ? [] : [createPoint(lastFix, { role: "heading", headingDeg })]),
      createPoint(lastFix, { role: "user", color: colors.position }),
    ];
  }, [lastFix, isLive, headingDeg]);

  return <MapSource id="position" features={features} layers={LAYERS} />;
}
