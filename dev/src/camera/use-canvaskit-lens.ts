import { useEffect, useEffectEvent, useState } from "react";
import { createCanvasKitLens, type CanvasKitLens } from "../../../tools/lens/canvaskit-lens";

let pendingLens: Promise<CanvasKitLens> | undefined;

async function loadLens(): Promise<CanvasKitLens> {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  await LoadSkiaWeb({ locateFile: () => "/canvaskit.wasm" });
  // Skia binds to CanvasKit when it is imported, so this import must come last.
  const { Skia } = await import("@shopify/react-native-skia");
  return createCanvasKitLens(Skia);
}

/** Loads CanvasKit (8 MB) when the Lens first opens. Returns null until it is ready. */
export function useCanvasKitLens(onError: (error: unknown) => void): CanvasKitLens | null {
  const [lens, setLens] = useState<CanvasKitLens | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    pendingLens ??= loadLens();
    pendingLens.then(setLens, (error: unknown) => reportError(error));
  }, []);

  return lens;
}
