import { loadSkia } from "./test/native-mocks";
import { Skia } from "@shopify/react-native-skia";
import { screen } from "@testing-library/react-native";
import { Camera, type PermissionResponse } from "expo-camera";
import { getPixelAt, isRedMark } from "@/shared/domain/lens/test/pixels";
import { FRESH_DROP } from "@/shared/domain/lens/test/scenes";
import { cameraService } from "./camera.service";
import {
  createFrameTexture,
  emitSessionEvent,
  processFrame,
  readPreview,
  renderLensView,
  SCENE,
  sendFrame,
} from "./test/lens-view-driver";
import { nativeCamera, resetNativeCamera } from "./test/nitro-module";

beforeAll(loadSkia);

beforeEach(() => {
  jest.restoreAllMocks();
  resetNativeCamera();
  jest.spyOn(Skia.Image, "MakeImageFromNativeBuffer").mockImplementation(createFrameTexture);
});

describe("permission", () => {
  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "requestable"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("maps %j to %s", async (permission, expectedAccess) => {
    jest
      .mocked(Camera.getCameraPermissionsAsync)
      .mockResolvedValue(permission as PermissionResponse);
    expect(await cameraService.getAccess()).toBe(expectedAccess);
  });

  it("returns the answer to the system prompt", async () => {
    jest
      .mocked(Camera.requestCameraPermissionsAsync)
      .mockResolvedValue({ granted: true } as PermissionResponse);
    expect(await cameraService.requestAccess()).toBe("granted");
  });
});

describe("session", () => {
  it("reports no_camera on a phone without a back camera", async () => {
    nativeCamera.device = undefined;
    const view = await renderLensView();
    expect(view.onFailure).toHaveBeenCalledWith("no_camera");
  });

  it("reports the camera's capabilities when it starts", async () => {
    const view = await renderLensView();
    emitSessionEvent("Started");
    expect(view.onReady).toHaveBeenCalledWith({ hasTorch: true });
  });

  it("runs only while isActive", async () => {
    const view = await renderLensView();
    expect(nativeCamera.isRunning).toBe(true);
    await view.setProps({ isActive: false });
    expect(nativeCamera.isRunning).toBe(false);
  });

  it.each([
    ["Camera is disabled", [["camera_error"]]],
    ["Camera is not active.", []],
  ])("maps the error %j to the failures %j", async (message, expectedCalls) => {
    const view = await renderLensView();
    emitSessionEvent("Error", new Error(message));
    expect(view.onFailure.mock.calls).toEqual(expectedCalls);
  });

  it("shows the platform's preview in plain mode", async () => {
    await renderLensView({ mode: "plain" });
    expect(screen.root.type).toBe("PreviewView");
  });
});

describe("torch", () => {
  it("is requested only after the session starts", async () => {
    await renderLensView({ isTorchOn: true });
    expect(nativeCamera.torchRequests).toEqual([]);
    emitSessionEvent("Started");
    expect(nativeCamera.torchRequests).toEqual(["on"]);
  });

  it("is never requested from a camera without one", async () => {
    nativeCamera.device!.hasTorch = false;
    await renderLensView({ isTorchOn: true });
    emitSessionEvent("Started");
    expect(nativeCamera.torchRequests).toEqual([]);
  });

  it("is restored after an interruption", async () => {
    await renderLensView({ isTorchOn: true });
    emitSessionEvent("Started");
    emitSessionEvent("InterruptionStarted");
    emitSessionEvent("InterruptionEnded");
    expect(nativeCamera.torchRequests).toEqual(["on", "on"]);
  });

  it("stays on, in the same session, after a switch to true color", async () => {
    const view = await renderLensView({ isTorchOn: true });
    emitSessionEvent("Started");
    await view.setProps({ mode: "true_color" });
    expect(nativeCamera).toMatchObject({ sessionCount: 1, torchRequests: ["on"] });
  });
});

describe("frames", () => {
  it("marks blood in a frame from a rotated sensor", async () => {
    await renderLensView();
    processFrame("right");
    const rotatedDrop = { x: FRESH_DROP.y, y: SCENE.width - FRESH_DROP.x };
    expect(isRedMark(getPixelAt(readPreview(), rotatedDrop))).toBe(true);
  });

  it("applies changed settings to the next frame", async () => {
    const view = await renderLensView();
    view.setSettings({ markColor: "yellow" });
    processFrame();
    const [, green] = getPixelAt(readPreview(), FRESH_DROP);
    expect(green).toBeGreaterThan(220);
  });

  it("shows the frame unchanged in true color", async () => {
    const view = await renderLensView();
    await view.setProps({ mode: "true_color" });
    processFrame();
    expect([...readPreview().data]).toEqual([...SCENE.data]);
  });

  it("sends a heartbeat after a drawn frame", async () => {
    const view = await renderLensView();
    processFrame();
    expect(view.onFrame).toHaveBeenCalledTimes(1);
  });

  it.each([
    ["stops while the picture stays the same", "up", 1],
    ["continues while the picture changes", "right", 2],
  ])("has a heartbeat that %s", async (_description, secondOrientation, expectedCount) => {
    const view = await renderLensView();
    processFrame("up");
    jest.spyOn(performance, "now").mockReturnValue(performance.now() + 1000);
    processFrame(secondOrientation);
    expect(view.onFrame).toHaveBeenCalledTimes(expectedCount);
  });

  it("sends no heartbeat for a frame whose texture fails", async () => {
    const view = await renderLensView();
    jest.spyOn(console, "error").mockImplementation();
    jest.mocked(Skia.Image.MakeImageFromNativeBuffer).mockImplementation(() => {
      throw new Error("Unsupported pixel format");
    });
    processFrame();
    expect(view.onFrame).not.toHaveBeenCalled();
  });

  it("reports shader_error when drawing throws", async () => {
    const view = await renderLensView();
    jest.spyOn(console, "error").mockImplementation();
    jest.spyOn(Skia, "Paint").mockImplementation(() => {
      throw new Error("Out of memory");
    });
    processFrame();
    expect(view.onFailure).toHaveBeenCalledWith("shader_error");
  });

  it("renders one frame while the JS thread is busy", async () => {
    await renderLensView();
    sendFrame();
    sendFrame();
    expect(Skia.Image.MakeImageFromNativeBuffer).toHaveBeenCalledTimes(1);
  });

  it("disposes of rendered and skipped frames", async () => {
    await renderLensView();
    const frames = [sendFrame(), sendFrame()];
    frames.forEach((frame) => expect(frame.dispose).toHaveBeenCalledTimes(1));
  });
});
