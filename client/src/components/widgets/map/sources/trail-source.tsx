import type { Feature } from "geojson";
import { useCallback, useMemo, type ReactNode } from "react";
import { getDestination } from "@/shared/domain/geo/geodesy";
import { createLines, createPoint } from "@/shared/domain/geo/shapes";
import { findById } from "@/shared/domain/records/records";
import { getTrailPoints } from "@/shared/domain/trails/trail-points";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useActiveTrail, useTrail } from "@/shared/hooks/use-records";
import type { Trail } from "@/shared/interfaces/trail";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { colors } from "@/shared/theme";
import { defineLayer, IMAGE_SCALE, ROUND_LINE } from "./layers";
import { MapSource } from "./map-source";

const FLIGHT_LINE_LENGTH_M = 150;

const LAYERS = [
  defineLayer("flight", {
    type: "line",
    layout: ROUND_LINE,
    paint: { "line-color": colors.primary, "line-width": 2.5, "line-dasharray": [0.1, 2.6] },
  }),
  defineLayer("link", {
    type: "line",
    paint: { "line-color": colors.accent, "line-width": 3, "line-dasharray": [2, 1.5] },
  }),
  defineLayer("casing", {
    type: "line",
    layout: ROUND_LINE,
    paint: { "line-color": colors.ground, "line-width": 7, "line-opacity": 0.7 },
  }),
  defineLayer("trail", {
    type: "line",
    layout: ROUND_LINE,
    paint: { "line-color": ["get", "color"], "line-width": 4 },
  }),
  defineLayer("found", {
    type: "symbol",
    layout: {
      "icon-image": "found",
      "icon-size": IMAGE_SCALE,
      "icon-anchor": "bottom",
      "icon-allow-overlap": true,
    },
  }),
];

function createTrailFeatures(trail: Trail, waypoints: readonly Waypoint[]): Feature[] {
  const points = getTrailPoints(waypoints, trail.id);
  const features = [
    ...createLines(points, { role: "casing" }),
    ...createLines(points, { role: "trail", color: trail.color }),
  ];
  if (!trail.recovery) return features;

  const { shotWaypointId, flightBearingDeg, found } = trail.recovery;
  const shot = findById(waypoints, shotWaypointId);
  if (shot) features.push(...createLines([shot, ...points.slice(0, 1)], { role: "link" }));
  if (shot && flightBearingDeg !== null && !found) {
    const flightEnd = getDestination(shot, FLIGHT_LINE_LENGTH_M, flightBearingDeg);
    features.push(...createLines([shot, flightEnd], { role: "flight" }));
  }
  if (found) features.push(...createLines([...points.slice(-1), found], { role: "link" }));
  return features;
}

function createFoundPins(trails: readonly Trail[]): Feature[] {
  return trails.flatMap(({ id, recovery }) =>
    recovery?.found ? createPoint(recovery.found, { role: "found", id }) : [],
  );
}

/** The active trail, the one last chosen in the Trails list, and every found animal. */
export function TrailSource(): ReactNode {
  const openSheet = useAppStore("sheet", (state) => state.openSheet);
  const waypoints = useAppStore("records", (state) => state.waypoints);
  const trails = useAppStore("records", (state) => state.trails);
  const activeTrail = useActiveTrail();
  const focusedTrail = useTrail(useAppStore("mapView", (state) => state.focusedTrailId));
  const features = useMemo(
    () =>
      [...new Set([focusedTrail, activeTrail])]
        .flatMap((trail) => (trail ? createTrailFeatures(trail, waypoints) : []))
        .concat(createFoundPins(trails)),
    [focusedTrail, activeTrail, trails, waypoints],
  );

  const handlePress = useCallback(
    ([foundTrailId]: string[]) => {
      if (foundTrailId) openSheet({ name: "found", trailId: foundTrailId });
    },
    [openSheet],
  );

  return <MapSource id="trails" features={features} layers={LAYERS} onPress={handlePress} />;
}
