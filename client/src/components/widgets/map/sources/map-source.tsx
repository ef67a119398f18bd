import type { Feature } from "geojson";
import { memo, useMemo, type ReactNode } from "react";
import { createCollection } from "@/shared/domain/geo/shapes";
import type { MapSourceProps } from "@/shared/interfaces/services/map";
import { useApp } from "@/shared/providers/app.provider";

/** Sends data to the map engine only when the `features` array changes identity. */
export const MapSource = memo(function MapSource({
  features,
  ...props
}: Omit<MapSourceProps, "data"> & { features: Feature[] }): ReactNode {
  const { map } = useApp().services;
  const data = useMemo(() => createCollection(features), [features]);
  return map && <map.Source data={data} {...props} />;
});
