import type { CameraAccess } from "@/shared/interfaces/services/camera";

export type SceneLight = "day" | "dusk" | "torch";

export interface CameraSimulation {
  access: CameraAccess;
  source: SceneLight | "webcam" | "file" | "none";
  file: { url: string; isVideo: boolean } | null;
  hasTorch: boolean;
  isDrifting: boolean;
  fault: "none" | "stall" | "shader";
}

export const DEFAULT_CAMERA_SIMULATION: CameraSimulation = {
  access: "requestable",
  source: "day",
  file: null,
  hasTorch: true,
  isDrifting: true,
  fault: "none",
};
