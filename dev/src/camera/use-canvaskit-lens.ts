import { useEffect, useEffectEvent, useState } from "react";
import type { CanvasKitLens } from "../../../tools/lens/canvaskit-lens";

let pendingLens: Promise<CanvasKitLens> | undefined;

async function loadLens(): Promise<CanvasKitLens> {
  const { loadCanvasKitLens } = await import("../../../tools/lens/canvaskit-lens");
  return loadCanvasKitLens({ locateFile: () => "/canvaskit.wasm" });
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
