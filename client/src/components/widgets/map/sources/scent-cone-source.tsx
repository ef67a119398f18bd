import { useMemo, type ReactNode } from "react";
import { useLostBlood } from "@/components/widgets/recovery/use-lost-blood";
import { useCardWeather } from "@/components/widgets/weather/use-card-weather";
import { createPolygon, getSectorVertices } from "@/shared/domain/geo/shapes";
import { getScentCone } from "@/shared/domain/weather/wind";
import { useFixPosition } from "@/shared/hooks/use-fix-position";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import { colors } from "@/shared/theme";
import { defineLayer } from "./layers";
import { MapSource } from "./map-source";

/** Nested translucent sectors add up to a fade, which fill layers can't draw directly. */
const BAND_COUNT = 12;

const LAYERS = [
  defineLayer("scent", {
    type: "fill",
    paint: { "fill-color": colors.wind, "fill-opacity": 0.05, "fill-antialias": false },
  }),
];

export function ScentConeSource(): ReactNode {
  const isPremium = useIsPremium();
  const { stand, forecast, shownConditions } = useCardWeather();
  // In a lost-blood search the cone could be mistaken for the wedge.
  const isSearching = useLostBlood() !== null;
  const isShown = isPremium && !isSearching && forecast !== null && forecast.hours.length > 0;
  const fix = useFixPosition("fix");
  const apex = isShown ? (stand ?? fix) : null;

  const features = useMemo(() => {
    const cone = shownConditions && getScentCone(shownConditions);
    if (!apex || !cone) return [];
    return Array.from({ length: BAND_COUNT }, (_, index) => {
      const radiusM = (cone.radiusM * (index + 1)) / BAND_COUNT;
      return createPolygon(getSectorVertices(apex, { ...cone, radiusM }), { role: "scent" });
    });
  }, [apex, shownConditions]);

  return <MapSource id="scent" features={features} layers={LAYERS} />;
}
