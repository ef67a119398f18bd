// Import this file first. Each mock stands where the JavaScript of a library calls native code.
import { TextDecoder } from "node:util";
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";
import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb";
import { nitroModule as mockNitroModule } from "./nitro-module";
import { markHostObject, workletsModule as mockWorkletsModule } from "./worklets-module";

const mockSkia = markHostObject({});

jest.mock("react-native-nitro-modules", () => mockNitroModule);
jest.mock("react-native-worklets", () => mockWorkletsModule);
jest.mock("@shopify/react-native-skia", () => ({
  Skia: mockSkia,
  Canvas: "SkiaCanvas",
  Image: "SkiaImage",
}));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock("react-native-reanimated", () => {
  const { useState } = jest.requireActual("react");
  return {
    useDerivedValue: () => null,
    useSharedValue: (value: unknown) =>
      useState({ get: () => value, set: (next: unknown) => (value = next) })[0],
  };
});

/** Backs the mocked Skia module with CanvasKit, so that the real shaders run. */
export async function loadSkia(): Promise<void> {
  // CanvasKit needs UTF-16, which Expo's TextDecoder lacks.
  Object.assign(globalThis, { TextDecoder });
  await LoadSkiaWeb();
  Object.assign(mockSkia, JsiSkApi(CanvasKit));
}
