import { Camera, type PermissionResponse } from "expo-camera";
import type { CameraAccess, CameraService } from "@/shared/interfaces/services/camera";
import { PhoneLensView } from "./phone-lens-view";

function toCameraAccess(permission: PermissionResponse): CameraAccess {
  if (permission.granted) return "granted";
  return permission.canAskAgain ? "requestable" : "denied";
}

/** expo-camera handles only the permission: it exposes no frames, so VisionCamera runs the camera. */
export const cameraService: CameraService = {
  getAccess: () => Camera.getCameraPermissionsAsync().then(toCameraAccess),
  requestAccess: () => Camera.requestCameraPermissionsAsync().then(toCameraAccess),
  LensView: PhoneLensView,
};
