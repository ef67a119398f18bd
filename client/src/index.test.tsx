import "../test/mock-native-modules";
import { setTelemetryEnabled } from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { openDatabaseAsync } from "expo-sqlite";
import { AppRegistry, BackHandler, Platform } from "react-native";
import { getDefaultCameraDevice } from "react-native-vision-camera";

const RENDER_TIMEOUT = { timeout: 15_000 };
let ProductionApp;

beforeAll(() => {
  // The bottom sheet warns that the test renderer has no native scroll view.
  jest.spyOn(console, "warn").mockImplementation(() => {});
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
  jest.requireActual("./index");
  ProductionApp = registerComponent.mock.calls.findLast(([name]) => name === "main")[1]();
}, 300_000);

beforeEach(async () => {
  render(<ProductionApp />);
  await screen.findByText("0/10", {}, RENDER_TIMEOUT);
});

async function pressControl(name, role = "button") {
  const control = await screen.findByRole(role, { name }, RENDER_TIMEOUT);
  await act(async () => void fireEvent.press(control));
}

test("the production entry drops a waypoint into SQLite", async () => {
  await pressControl("Drop");
  await pressControl("Vehicle", "radio");
  await pressControl("Save");
  await screen.findByText("1/10", {}, RENDER_TIMEOUT);

  const database = await openDatabaseAsync.mock.results.at(-1).value;
  expect(await database.getAllAsync("SELECT kind, lat, lon, accuracyM FROM waypoints")).toEqual([
    { kind: "vehicle", lat: 44.1205, lon: -91.451, accuracyM: 8 },
  ]);
});

test("without a token the map area says so, and Mapbox is never called", () => {
  expect(screen.getByText("No map in this build")).toBeTruthy();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test("without store billing the Paywall says so", async () => {
  await pressControl("Settings", "tab");
  await pressControl("See Premium");
  expect(screen.getByText("Plans aren’t available in this build.")).toBeTruthy();
});

test("Android's back button closes a sheet", async () => {
  const platform = jest.replaceProperty(Platform, "OS", "android");
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  await pressControl("Drop");
  await screen.findByText("Drop a waypoint");
  await act(async () => addEventListener.mock.lastCall[1]());
  platform.restore();
  expect(screen.queryByText("Drop a waypoint")).toBeNull();
});

test("a crash in one tab leaves the others working", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  getDefaultCameraDevice.mockImplementation(() => {
    throw new Error("The native camera module failed");
  });
  await pressControl("Lens", "tab");
  await screen.findByText("This screen stopped", {}, RENDER_TIMEOUT);
  consoleError.mockRestore();

  await pressControl("Map", "tab");
  await pressControl("Drop");
  expect(await screen.findByText("Drop a waypoint")).toBeTruthy();
});
