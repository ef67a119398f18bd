import { Skia } from "@shopify/react-native-skia";
import { useEffect, useMemo, useState } from "react";
import { createSynchronizable } from "react-native-worklets";
import { compileLens, type LensProgram } from "@/shared/domain/lens/compile-lens";
import { createHeartbeat } from "@/shared/domain/lens/heartbeat";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import type { LensViewProps } from "@/shared/interfaces/services/camera";
import { createFrameWorklet, type FrameWorklet } from "./frame-worklet";

let cachedProgram: LensProgram | null = null;

/** Compiles once for the life of the app. Returns null if a shader fails to compile. */
function getProgram(): LensProgram | null {
  try {
    cachedProgram ??= compileLens(Skia);
  } catch (error) {
    console.error(error);
  }
  return cachedProgram;
}

export function useFrameWorklet({
  mode,
  watchSettings,
  onFrame,
  onFailure,
}: LensViewProps): FrameWorklet {
  const [program] = useState(getProgram);
  const [filterSettings] = useState(() => createSynchronizable<LensSettings | null>(null));

  useEffect(() => {
    if (mode === "filtered")
      return watchSettings((settings) => filterSettings.setBlocking(settings));
    filterSettings.setBlocking(null);
  }, [mode, watchSettings, filterSettings]);

  return useMemo(
    () =>
      createFrameWorklet({
        program,
        filterSettings,
        onDrawn: createHeartbeat(onFrame),
        onDrawError: () => onFailure("shader_error"),
      }),
    [program, filterSettings, onFrame, onFailure],
  );
}
