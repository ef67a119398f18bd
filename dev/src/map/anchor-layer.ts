import type { LayerSpecification } from "maplibre-gl";

/** An invisible layer. Layers inserted before it keep their drawing order when replaced. */
export function createAnchorLayer(id: string): LayerSpecification {
  return { id, type: "background", layout: { visibility: "none" } };
}
