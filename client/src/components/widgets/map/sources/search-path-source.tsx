import type { Feature } from "geojson";
import { useMemo, type ReactNode } from "react";
import { getMetersPerPoint } from "@/shared/domain/geo/mercator";
import { createLines } from "@/shared/domain/geo/shapes";
import { SEARCH_WIDTH_M } from "@/shared/domain/recovery/search-path";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { MapLayer } from "@/shared/interfaces/services/map";
import type { SearchSegment } from "@/shared/interfaces/trail";
import { colors } from "@/shared/theme";
import { ROUND_LINE } from "./layers";
import { MapSource } from "./map-source";

const TOP_ZOOM = 22;

function defineLayers(id: string): MapLayer[] {
  const widthAtZoom0 = ["get", "widthAtZoom0"];
  const widthAtTopZoom = ["*", widthAtZoom0, 2 ** TOP_ZOOM];
  // Doubling with each zoom level keeps the strip's width constant on the ground.
  const width = [
    "interpolate",
    ["exponential", 2],
    ["zoom"],
    0,
    widthAtZoom0,
    TOP_ZOOM,
    widthAtTopZoom,
  ];
  const paint = { "line-color": colors.violet, "line-opacity": 0.35, "line-width": width };
  return [{ id, type: "line", layout: ROUND_LINE, paint }];
}

const CLOSED_LAYERS = defineLayers("searched-closed");
const OPEN_LAYERS = defineLayers("searched-open");

function createSegmentFeatures({ positions }: SearchSegment): Feature[] {
  const widthAtZoom0 = SEARCH_WIDTH_M / getMetersPerPoint(positions[0]?.lat ?? 0, 0);
  return createLines(positions, { widthAtZoom0 });
}

/** Two sources, so that a step resends one short segment and not the whole search. */
export function SearchPathSource(): ReactNode {
  const closedSegments = useAppStore("searchPath", (state) => state.closedSegments);
  const openSegment = useAppStore("searchPath", (state) => state.openSegment);
  const closed = useMemo(() => closedSegments.flatMap(createSegmentFeatures), [closedSegments]);
  const open = useMemo(
    () => (openSegment ? createSegmentFeatures(openSegment) : []),
    [openSegment],
  );

  return (
    <>
      <MapSource id="searched-closed" features={closed} layers={CLOSED_LAYERS} />
      <MapSource id="searched-open" features={open} layers={OPEN_LAYERS} />
    </>
  );
}
