import { useEffect } from "react";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useTrackedTrail } from "@/shared/hooks/use-records";

/** Keeps GPS on and records the walked ground on every tab while a recovery runs. */
export function SearchPathRecorder(): null {
  const trailId = useTrackedTrail()?.id;
  const startRecording = useAppStore("searchPath", (state) => state.startRecording);
  useEffect(() => (trailId ? startRecording(trailId) : undefined), [trailId, startRecording]);
  return null;
}
