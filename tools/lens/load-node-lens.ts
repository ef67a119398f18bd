import { getSkiaExports } from "@shopify/react-native-skia/lib/commonjs/headless";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import type { SkiaApi } from "@/shared/domain/lens/compile-lens";
import { createCanvasKitLens, type CanvasKitLens } from "./canvaskit-lens";

export async function loadNodeLens(): Promise<CanvasKitLens> {
  await LoadSkiaWeb();
  // The headless entry point ships a second copy of the same type declarations.
  return createCanvasKitLens(getSkiaExports().Skia as unknown as SkiaApi);
}
