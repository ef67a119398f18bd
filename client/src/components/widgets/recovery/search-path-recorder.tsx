import { useEffect } from "react";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useActiveTrail, useTrackedTrail } from "@/shared/hooks/use-records";

/** Keeps GPS on and records the walked ground on every tab while a recovery runs. */
export function SearchPathRecorder(): null {
  const activeTrailId = useActiveTrail()?.id;
  const trackedTrailId = useTrackedTrail()?.id;
  const loadPath = useAppStore("searchPath", (state) => state.loadPath);
  const startRecording = useAppStore("searchPath", (state) => state.startRecording);
  useEffect(() => (activeTrailId ? loadPath(activeTrailId) : undefined), [activeTrailId, loadPath]);
  useEffect(
    () => (trackedTrailId ? startRecording(trackedTrailId) : undefined),
    [trackedTrailId, startRecording],
  );
  return null;
}
