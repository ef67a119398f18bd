// Replaces VisionCamera's Kotlin and Swift objects. Its JavaScript runs unchanged on top of them.
import { markHostObject } from "./worklets-module";

type SessionEvent = "Started" | "Stopped" | "Error" | "InterruptionStarted" | "InterruptionEnded";

const SUBSCRIPTION = { remove() {} };

function createNativeCamera() {
  return {
    device: { id: "0", position: "back", hasTorch: true } as { hasTorch: boolean } | undefined,
    sessionCount: 0,
    isRunning: false,
    torchRequests: [] as string[],
    listeners: {} as Record<SessionEvent, (error?: Error) => void>,
    frameCallback: undefined as ((frame: object) => void) | undefined,
  };
}

export const nativeCamera = createNativeCamera();

export function resetNativeCamera(): void {
  Object.assign(nativeCamera, createNativeCamera());
}

function createSubscriber(event: SessionEvent) {
  return (listener: () => void) => {
    nativeCamera.listeners[event] = listener;
    return SUBSCRIPTION;
  };
}

const controller = {
  setTorchMode: async (mode: string) => nativeCamera.torchRequests.push(mode),
};

const session = {
  configure: async () => [controller],
  start: async () => (nativeCamera.isRunning = true),
  stop: async () => (nativeCamera.isRunning = false),
  addOnStartedListener: createSubscriber("Started"),
  addOnStoppedListener: createSubscriber("Stopped"),
  addOnErrorListener: createSubscriber("Error"),
  addOnInterruptionStartedListener: createSubscriber("InterruptionStarted"),
  addOnInterruptionEndedListener: createSubscriber("InterruptionEnded"),
};

const HYBRID_OBJECTS: Record<string, object> = {
  CameraFactory: {
    createDeviceFactory: async () => ({
      getDefaultCamera: () => nativeCamera.device,
      addOnCameraDevicesChangedListener: () => SUBSCRIPTION,
    }),
    createCameraSession: async () => {
      nativeCamera.sessionCount += 1;
      return session;
    },
    createOrientationManager: () => ({ startOrientationUpdates() {}, stopOrientationUpdates() {} }),
    createPreviewOutput: () => ({}),
    createFrameOutput: () =>
      markHostObject({
        thread: { id: "frames" },
        setOnFrameDroppedCallback() {},
        setOnFrameCallback: (callback: () => void) => (nativeCamera.frameCallback = callback),
      }),
  },
  WorkletQueueFactory: markHostObject({ wrapThreadInQueue() {}, getCurrentThreadMarker: () => 1 }),
};

export const nitroModule = {
  NitroModules: { createHybridObject: (name: string) => HYBRID_OBJECTS[name] },
  getHostComponent: (name: string) => name,
  callback: (listener: unknown) => listener,
};
