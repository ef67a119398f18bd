import { Skia } from "@shopify/react-native-skia";
import { AlphaType, ColorType } from "@shopify/react-native-skia/lib/commonjs/skia/types";
import { act, render, screen } from "@testing-library/react-native";
import { createSettings, createTrailScene } from "@/shared/domain/lens/test/scenes";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import type { LensViewProps } from "@/shared/interfaces/services/camera";
import { cameraService } from "../camera.service";
import { nativeCamera } from "./nitro-module";
import { flushJsThreadQueue } from "./worklets-module";

export const SCENE = createTrailScene({ width: 80, height: 56 });

const { width, height } = SCENE;
const IMAGE_INFO = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };

export function createFrameTexture() {
  return Skia.Image.MakeImage(IMAGE_INFO, Skia.Data.fromBytes(SCENE.data), 4 * width)!;
}

export async function renderLensView(overrides: Partial<LensViewProps> = {}) {
  let settingsListener: (settings: LensSettings) => void;
  const callbacks = { onReady: jest.fn(), onFrame: jest.fn(), onFailure: jest.fn() };
  const props: LensViewProps = {
    isActive: true,
    isTorchOn: false,
    mode: "filtered",
    watchSettings(listener) {
      settingsListener = listener;
      listener(createSettings());
      return () => {};
    },
    ...callbacks,
    ...overrides,
  };
  render(<cameraService.LensView {...props} />);
  await act(async () => {});
  return {
    ...callbacks,
    setSettings: (changes: Partial<LensSettings>) => settingsListener(createSettings(changes)),
    setProps: (changes: Partial<LensViewProps>) =>
      act(async () => screen.rerender(<cameraService.LensView {...props} {...changes} />)),
  };
}

export function emitSessionEvent(event: keyof typeof nativeCamera.listeners, error?: Error) {
  act(() => nativeCamera.listeners[event](error));
}

/** Runs the frame thread for one frame, while the JS thread stays busy. */
export function sendFrame(orientation = "up") {
  const frame = {
    width,
    height,
    orientation,
    getNativeBuffer: () => ({ release() {} }),
    dispose: jest.fn(),
  };
  nativeCamera.frameCallback!(frame);
  return frame;
}

export function processFrame(orientation?: string) {
  sendFrame(orientation);
  flushJsThreadQueue();
}

export function readPreview() {
  const image = screen.UNSAFE_getByProps({ fit: "cover" }).props.image.get();
  const size = { width: image.width(), height: image.height() };
  return { ...size, data: image.readPixels(0, 0, { ...IMAGE_INFO, ...size }) };
}
