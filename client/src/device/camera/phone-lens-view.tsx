import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Camera, getDefaultCameraDevice, type CameraDevice } from "react-native-vision-camera";
import { SkiaCamera } from "react-native-vision-camera-skia";
import type { LensViewProps } from "@/shared/interfaces/services/camera";
import { useCameraProps } from "./use-camera-props";
import { useFrameWorklet } from "./use-frame-worklet";
import { usePictureHeartbeat } from "./use-picture-heartbeat";

interface PreviewProps extends LensViewProps {
  device: CameraDevice;
}

function SkiaPreview({ device, ...props }: PreviewProps): ReactElement {
  const cameraProps = useCameraProps(device, props);
  const [camera, handleHeartbeat] = usePictureHeartbeat(props.onFrame);
  const processFrame = useFrameWorklet({ ...props, onFrame: handleHeartbeat });
  return (
    <SkiaCamera
      ref={camera}
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      onFrame={processFrame}
      warnIfRenderSkipped={false}
    />
  );
}

function PlainPreview({ device, ...props }: PreviewProps): ReactElement {
  const cameraProps = useCameraProps(device, props);
  return <Camera {...cameraProps} style={StyleSheet.absoluteFill} orientationSource="interface" />;
}

export function PhoneLensView(props: LensViewProps): ReactElement | null {
  const [device, setDevice] = useState<CameraDevice>();
  const reportFailure = useEffectEvent(props.onFailure);

  // useCameraDevice returns undefined both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice("back").then(
      (backCamera) => (backCamera ? setDevice(backCamera) : reportFailure("no_camera")),
      () => reportFailure("camera_error"),
    );
  }, []);

  if (!device) return null;
  const Preview = props.mode === "plain" ? PlainPreview : SkiaPreview;
  return <Preview {...props} device={device} />;
}
