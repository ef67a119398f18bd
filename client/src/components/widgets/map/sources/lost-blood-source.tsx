import type { Feature } from "geojson";
import { useMemo, type ReactNode } from "react";
import { useLostBlood } from "@/components/widgets/recovery/use-lost-blood";
import { getDestination } from "@/shared/domain/geo/geodesy";
import {
  createLines,
  createPoint,
  createPolygon,
  getCircleVertices,
  getSectorVertices,
} from "@/shared/domain/geo/shapes";
import { getSearchRadiiM } from "@/shared/domain/recovery/search-rings";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { colors } from "@/shared/theme";
import { defineLayer, LABEL_PAINT } from "./layers";
import { MapSource } from "./map-source";

const WEDGE_HALF_ANGLE_DEG = 22;

const LAYERS = [
  defineLayer("wedge", {
    type: "fill",
    paint: { "fill-color": colors.accent, "fill-opacity": 0.3 },
  }),
  defineLayer("ring", {
    type: "line",
    paint: { "line-color": colors.primary, "line-width": 1.5, "line-opacity": 0.8 },
  }),
  defineLayer("ring-label", {
    type: "symbol",
    layout: { "text-field": ["get", "label"], "text-size": 13, "text-allow-overlap": true },
    paint: LABEL_PAINT,
  }),
];

export function LostBloodSource(): ReactNode {
  const lostBlood = useLostBlood();
  const units = useAppStore("preferences", (state) => state.units);
  const { formatDistance } = useFormatter();

  const features = useMemo((): Feature[] => {
    if (!lostBlood) return [];
    const { center, travelBearingDeg } = lostBlood;
    const radiiM = getSearchRadiiM(units);
    const rings = radiiM.flatMap((radiusM) => [
      ...createLines(getCircleVertices(center, radiusM), { role: "ring" }),
      createPoint(getDestination(center, radiusM, 180), {
        role: "ring-label",
        label: formatDistance(radiusM).text,
      }),
    ]);
    if (travelBearingDeg === null) return rings;
    const wedge = getSectorVertices(center, {
      bearingDeg: travelBearingDeg,
      halfAngleDeg: WEDGE_HALF_ANGLE_DEG,
      radiusM: radiiM[2],
    });
    return [...rings, createPolygon(wedge, { role: "wedge" })];
  }, [lostBlood, units, formatDistance]);

  return <MapSource id="lost-blood" features={features} layers={LAYERS} />;
}
