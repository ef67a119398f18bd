import "../../test/mock-native-modules";
import NetInfo from "@react-native-community/netinfo";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Directory } from "expo-file-system";
import * as Location from "expo-location";
import { audioService } from "./audio.service";
import { compassService } from "./compass.service";
import { documentService } from "./documents.service";
import { locationService } from "./location.service";
import { networkService } from "./network.service";

test.each([
  [{ granted: true, ios: { accuracy: "full" } }, "granted"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: false, canAskAgain: true }, "requestable"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission %j is %s", async (permission, expectedAccess) => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);
  expect(await locationService.getAccess()).toBe(expectedAccess);
});

test("location services that are switched off are told apart from a denial", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false);
  expect(await locationService.getAccess()).toBe("disabled");
});

test.each([
  [-1, null],
  [-4.5, -4.5],
])("a true heading of %d is read as %s", async (trueHeading, expectedDeg) => {
  const onReading = jest.fn();
  await compassService.watchHeading(onReading);
  Location.watchHeadingAsync.mock.lastCall[0]({ trueHeading, magHeading: 3, accuracy: 2 });
  expect(onReading).toHaveBeenCalledWith({ trueHeadingDeg: expectedDeg, accuracyGrade: 2 });
});

test("a heading error is read as no true heading", async () => {
  const onReading = jest.fn();
  await compassService.watchHeading(onReading);
  Location.watchHeadingAsync.mock.lastCall[1]("headingFailure");
  expect(onReading).toHaveBeenCalledWith({ trueHeadingDeg: null, accuracyGrade: 0 });
});

test("NetInfo's reachability requests are turned off", () => {
  networkService.watchConnectivity(() => {});
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("a player is set to sound in silent mode", async () => {
  createAudioPlayer.mockReturnValue({ addListener: jest.fn() });
  await audioService.createPlayer("file:///clip.mp3", () => {});
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test("a saved file never replaces one of the same name", async () => {
  const createFile = jest.fn(() => ({ write() {} }));
  Directory.pickDirectoryAsync = async () => ({ list: () => [{ name: "pins.gpx" }], createFile });
  await documentService.saveFile("pins.gpx", "<gpx/>");
  expect(createFile).toHaveBeenCalledWith("pins-2.gpx", expect.any(String));
});

test.each(["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"])(
  "%s is a cancellation, not a failure",
  async (code) => {
    Directory.pickDirectoryAsync = () =>
      Promise.reject(Object.assign(new Error("cancelled"), { code }));
    expect(await documentService.saveFile("pins.gpx", "<gpx/>")).toBe(false);
  },
);
