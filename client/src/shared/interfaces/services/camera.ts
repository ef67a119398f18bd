import type { ComponentType } from "react";
import type { LensSettings } from "../lens-settings";
import type { Unsubscribe } from "./system";

export type CameraAccess =
  | "granted"
  /** The system prompt can still be shown. */
  | "requestable"
  /** Only the system settings can grant it. */
  | "denied";

export type LensFailure = "no_camera" | "camera_error" | "shader_error";

/** Switching between `filtered` and `true_color` restarts neither the camera nor the torch. */
export type LensMode =
  | "filtered"
  | "true_color"
  /** The platform's own preview, without Skia. */
  | "plain";

export interface CameraCapabilities {
  hasTorch: boolean;
}

export interface LensViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  mode: LensMode;
  /** Calls `listener` with the current value, then on every change, without a React render. */
  watchSettings(listener: (settings: LensSettings) => void): Unsubscribe;
  /** Called each time the camera starts. */
  onReady(capabilities: CameraCapabilities): void;
  /** Called a few times a second while new frames are drawn. Never called in `plain` mode. */
  onFrame(): void;
  onFailure(failure: LensFailure): void;
}

export interface CameraService {
  getAccess(): Promise<CameraAccess>;
  requestAccess(): Promise<CameraAccess>;
  /** The live preview. It fills its parent. */
  LensView: ComponentType<LensViewProps>;
}
