import { useEffect, useEffectEvent, useState } from "react";
import type { LensFailure } from "@/shared/interfaces/services/camera";
import type { CameraSimulation } from "./camera-simulation";
import type { FrameSource } from "./frame-source";
import { openPhoto, openVideo, openWebcam } from "./media-sources";
import { createSceneSource } from "./scene-source";

/** The name of the error with which getUserMedia reports that there is no camera. */
const NO_CAMERA_ERROR_NAME = "NotFoundError";

async function openFrameSource({
  source,
  file,
}: Pick<CameraSimulation, "source" | "file">): Promise<FrameSource> {
  if (source === "webcam") return openWebcam();
  if (source === "file" && file)
    return file.isVideo ? openVideo({ src: file.url }) : openPhoto(file.url);
  if (source === "file" || source === "none") {
    throw new DOMException(`Camera source "${source}" has no frames.`, NO_CAMERA_ERROR_NAME);
  }
  return createSceneSource(source);
}

/** Holds the simulated camera open while `isActive`. Returns null until it is open. */
export function useFrameSource(
  { source, file }: CameraSimulation,
  isActive: boolean,
  onFailure: (failure: LensFailure) => void,
): FrameSource | null {
  const [frameSource, setFrameSource] = useState<FrameSource | null>(null);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isActive) return;
    let isCanceled = false;
    const pendingSource = openFrameSource({ source, file }).catch((error: Error) => {
      if (!isCanceled)
        reportFailure(error.name === NO_CAMERA_ERROR_NAME ? "no_camera" : "camera_error");
      return null;
    });
    void pendingSource.then((opened) => {
      if (!isCanceled) setFrameSource(opened);
    });
    return () => {
      isCanceled = true;
      setFrameSource(null);
      void pendingSource.then((opened) => opened?.close?.());
    };
  }, [isActive, source, file]);

  return frameSource;
}
