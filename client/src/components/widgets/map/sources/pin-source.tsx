import type { Feature } from "geojson";
import { useCallback, useMemo, type ReactNode } from "react";
import { useShallow } from "zustand/react/shallow";
import { ellipsizeText } from "@/shared/domain/format/text";
import { getDistanceM, sortByDistance } from "@/shared/domain/geo/geodesy";
import { fromWorldPoint, getMetersPerPoint } from "@/shared/domain/geo/mercator";
import { createPoint } from "@/shared/domain/geo/shapes";
import { getExtent, projectPath } from "@/shared/domain/geo/viewport";
import { findLastBlood, getTrailPoints, isMiddleDot } from "@/shared/domain/trails/trail-points";
import { getPinLabel } from "@/shared/domain/waypoints/kinds";
import {
  getPinWindow,
  groupPins,
  MAX_UNGROUPED_PINS,
  type PinGroup,
} from "@/shared/domain/waypoints/pin-groups";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useActiveTrail } from "@/shared/hooks/use-records";
import type { Position } from "@/shared/interfaces/geo";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { focusMap } from "@/shared/stores/actions/map.actions";
import { openStackedWaypoints } from "@/shared/stores/actions/waypoint.actions";
import { colors } from "@/shared/theme";
import { defineLayer, IMAGE_SCALE, LABEL_PAINT } from "./layers";
import { MapSource } from "./map-source";

const LAST_BLOOD_SCALE = 1.25;
const MAX_LABEL_LENGTH = 40;
/** Pins within this many points of each other can't be told apart by a thumb. */
const OVERLAP_DISTANCE = 10;

const LAYERS = [
  defineLayer("dot", {
    type: "circle",
    paint: {
      "circle-radius": ["interpolate", ["linear"], ["zoom"], 13, 1.5, 17, 5.5],
      "circle-color": colors.danger,
      "circle-stroke-color": colors.primary,
      "circle-stroke-width": ["interpolate", ["linear"], ["zoom"], 13, 0, 17, 1.5],
    },
  }),
  defineLayer("group", {
    type: "circle",
    paint: {
      "circle-radius": 20,
      "circle-color": colors.sheet,
      "circle-stroke-color": colors.accent,
      "circle-stroke-width": 2,
    },
  }),
  defineLayer("group", {
    type: "symbol",
    layout: { "text-field": ["get", "label"], "text-size": 13, "text-allow-overlap": true },
    paint: LABEL_PAINT,
  }),
  defineLayer("pin", {
    type: "symbol",
    layout: {
      "icon-image": ["get", "kind"],
      "icon-size": [
        "interpolate",
        ["linear"],
        ["zoom"],
        13,
        ["*", ["get", "size"], 0.65],
        16,
        ["get", "size"],
      ],
      "icon-anchor": "bottom",
      "icon-allow-overlap": true,
      "text-field": ["get", "label"],
      "text-size": 14,
      "text-anchor": "left",
      "text-justify": "left",
      "text-offset": [1.7, -1.8],
      "text-optional": true,
    },
    paint: LABEL_PAINT,
  }),
];

function createFeature(group: PinGroup, waypoints: readonly Waypoint[]): Feature {
  const [waypoint] = group;
  const { id, kind } = waypoint;
  if (group.length > 1) {
    const center = fromWorldPoint(getExtent(projectPath(group)).center);
    return createPoint(center, { id, role: "group", label: `${group.length}` });
  }

  const points = getTrailPoints(waypoints, waypoint.trailId);
  if (isMiddleDot(waypoint, points)) return createPoint(waypoint, { id, role: "dot" });
  const isLastBlood = points.length > 1 && waypoint === findLastBlood(points);

  return createPoint(waypoint, {
    id,
    role: "pin",
    kind,
    size: IMAGE_SCALE * (isLastBlood ? LAST_BLOOD_SCALE : 1),
    label: ellipsizeText(getPinLabel(waypoint), MAX_LABEL_LENGTH),
  });
}

export function PinSource({ isPressable }: { isPressable: boolean }): ReactNode {
  const app = useApp();
  const waypoints = useAppStore("records", (state) => state.waypoints);
  const activeTrailId = useActiveTrail()?.id;
  const pinWindow = useAppStore(
    "mapView",
    useShallow(({ camera }) =>
      waypoints.length > MAX_UNGROUPED_PINS ? getPinWindow(camera) : null,
    ),
  );
  const groups = useMemo(
    () =>
      pinWindow
        ? groupPins(waypoints, pinWindow, activeTrailId)
        : waypoints.map((waypoint): PinGroup => [waypoint]),
    [waypoints, pinWindow, activeTrailId],
  );
  const features = useMemo(
    () => groups.map((group) => createFeature(group, waypoints)),
    [groups, waypoints],
  );

  const handlePress = useCallback(
    (featureIds: string[], position: Position) => {
      const pressedGroups = groups.filter(([waypoint]) => featureIds.includes(waypoint.id));
      const pressed = sortByDistance(pressedGroups.flat(), position);
      const [nearest] = pressed;
      if (!nearest) return;
      const group = pressedGroups.find((candidate) => candidate.includes(nearest));
      if (group && group.length > 1) return focusMap(app, group);

      const { zoom } = app.stores.mapView.getState().camera;
      const overlapM = OVERLAP_DISTANCE * getMetersPerPoint(nearest.lat, zoom);
      void openStackedWaypoints(
        app,
        pressed.filter((waypoint) => getDistanceM(nearest, waypoint) <= overlapM),
      );
    },
    [app, groups],
  );

  return (
    <MapSource
      id="pins"
      features={features}
      layers={LAYERS}
      onPress={isPressable ? handlePress : undefined}
    />
  );
}
