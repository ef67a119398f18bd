import { createSqliteService as mockCreateSqliteService } from "./sqlite";

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => {
    const { connection } = await mockCreateSqliteService();
    return {
      execAsync: connection.execute,
      runAsync: connection.run,
      getAllAsync: connection.query,
    };
  }),
}));

jest.mock("expo-location", () => ({
  Accuracy: { BestForNavigation: 6 },
  hasServicesEnabledAsync: jest.fn(async () => true),
  getForegroundPermissionsAsync: jest.fn(async () => ({
    granted: true,
    ios: { accuracy: "full" },
  })),
  watchHeadingAsync: jest.fn(async () => ({ remove() {} })),
  watchPositionAsync: jest.fn(async (_options, listener) => {
    const coords = { latitude: 44.1205, longitude: -91.451, accuracy: 8, altitude: 312 };
    listener({ coords, timestamp: Date.now() });
    return { remove() {} };
  }),
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn(), createAudioPlayer: jest.fn() }));
jest.mock("expo-camera", () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) },
}));
jest.mock("@rnmapbox/maps", () => ({ setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() }));
jest.mock("@shopify/react-native-skia", () => ({}));
jest.mock("react-native-vision-camera-skia", () => ({}));
jest.mock("react-native-vision-camera", () => ({ getDefaultCameraDevice: jest.fn() }));
