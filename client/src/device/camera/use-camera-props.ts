import { useState } from "react";
import type { CameraDevice, CameraProps } from "react-native-vision-camera";
import type { LensViewProps } from "@/shared/interfaces/services/camera";

/** Android rejects a torch request that a stop or a newer request cancels. The session is intact. */
const CANCELED_REQUEST_MESSAGE = /OperationCanceledException|Camera is not active|new enableTorch/;

/** The session and torch props that the Skia preview and the plain preview share. */
export function useCameraProps(
  device: CameraDevice,
  { isActive, isTorchOn, onReady, onFailure }: LensViewProps,
): CameraProps {
  const [isStarted, setIsStarted] = useState(false);
  const [isInterrupted, setIsInterrupted] = useState(false);

  // A session that is not running rejects torch requests and turns the torch off. VisionCamera
  // sends torchMode only when it changes, so undefined in the meantime also restores the torch.
  const canSetTorch = device.hasTorch && isActive && isStarted && !isInterrupted;
  const torchMode = isTorchOn ? "on" : "off";

  return {
    device,
    isActive,
    torchMode: canSetTorch ? torchMode : undefined,
    onStarted: () => {
      setIsStarted(true);
      setIsInterrupted(false);
      onReady({ hasTorch: device.hasTorch });
    },
    onStopped: () => setIsStarted(false),
    onInterruptionStarted: () => setIsInterrupted(true),
    onInterruptionEnded: () => setIsInterrupted(false),
    onError: (error) => {
      if (!CANCELED_REQUEST_MESSAGE.test(error.message)) onFailure("camera_error");
    },
  };
}
