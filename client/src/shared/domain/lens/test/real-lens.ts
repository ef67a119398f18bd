import type { LensSettings } from "@/shared/interfaces/lens-settings";
import type { CanvasKitLens } from "../../../../../../tools/lens/canvaskit-lens";
import { loadNodeLens } from "../../../../../../tools/lens/load-node-lens";
import { type RgbaImage } from "../../../../../../tools/lens/rgba-image";
import { createSettings } from "./scenes";

let lens: CanvasKitLens;

export async function loadLens(): Promise<void> {
  lens = await loadNodeLens();
}

export function applyLens(image: RgbaImage, overrides?: Partial<LensSettings>): RgbaImage {
  return lens.filterImage(image, createSettings(overrides));
}
