import "@rnmapbox/maps/setup-jest";
import { BackgroundLayer, Camera, MapView, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { NativeModules } from "react-native";
import { createMapboxServices } from "./mapbox.service";
import {
  STYLE_RETRY_DELAY_MS,
  STYLE_TIMEOUT_AFTER_ERROR_MS,
  STYLE_TIMEOUT_MS,
} from "./use-map-style";

const { RNMBXModule, RNMBXOfflineModule } = NativeModules;
// The native modules export these two constants, which the library's mock omits.
RNMBXModule.EventTypes.MapLoadingError = "MapLoadingError";
RNMBXModule.EventTypes.CameraChanged = "CameraChanged";

const TERRAIN_STYLE_URL = "mapbox://styles/mapbox/outdoors-v12";
const INITIAL_CAMERA = { center: { lat: 44.12, lon: -91.45 }, zoom: 16, bearingDeg: 0 };
const PINS = { type: "FeatureCollection", features: [] };
const PIN_LAYER = {
  id: "pin-icons",
  type: "symbol",
  layout: { "icon-image": ["get", "kind"], "text-field": ["get", "label"] },
  paint: { "text-halo-width": 2 },
};

const getProps = (component) => screen.UNSAFE_getByType(component).props;
const getStyleUrl = () => screen.getByTestId("map").props.styleURL;
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function emitMapEvent(eventName, type, payload = {}) {
  fireEvent(screen.getByTestId("map"), eventName, { nativeEvent: { type, payload } });
}

function renderMap({ onPress, ...viewProps } = {}) {
  const { map } = createMapboxServices("pk.test");
  const createMapElement = (overrides) => (
    <map.View
      mapType="terrain"
      initialCamera={INITIAL_CAMERA}
      images={{}}
      attributionOffset={120}
      isRotationEnabled
      isOnline
      onCameraChange={jest.fn()}
      {...viewProps}
      {...overrides}
    >
      <map.Source id="pins" data={PINS} layers={[PIN_LAYER]} onPress={onPress} />
    </map.View>
  );
  render(createMapElement({}));
  return { updateProps: (overrides) => screen.rerender(createMapElement(overrides)) };
}

async function mountNativeMap() {
  await advanceTime(0);
  const layoutEvent = { nativeEvent: { layout: { width: 390, height: 844 } } };
  fireEvent(screen.getByTestId("map"), "layout", layoutEvent);
}

async function renderNativeMap(props?) {
  const result = renderMap(props);
  await mountNativeMap();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("makes no other Mapbox call until the token is set", async () => {
  const getPacks = jest.spyOn(RNMBXOfflineModule, "getPacks");
  const pendingToken = new Promise(() => undefined);
  RNMBXModule.setAccessToken.mockReturnValueOnce(pendingToken).mockReturnValueOnce(pendingToken);
  createMapboxServices("pk.test").offlineMaps.listPacks();
  renderMap();
  await advanceTime(100);

  expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith("pk.test");
  expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(getPacks).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test("turns telemetry off", async () => {
  await renderNativeMap();
  expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test("keeps the logo and attribution at attributionOffset", async () => {
  await renderNativeMap();
  expect(getProps(MapView)).toMatchObject({
    logoEnabled: true,
    logoPosition: { bottom: 120 },
    attributionEnabled: true,
    attributionPosition: { bottom: 120 },
  });
});

test.each([
  ["terrain", 0.6],
  ["standard", 0],
  ["satellite", 0],
])("dims the %s style by %d", async (mapType, expectedOpacity) => {
  await renderNativeMap({ mapType });
  expect(getProps(BackgroundLayer).style.backgroundOpacity).toBe(expectedOpacity);
});

test("covers the native view until its style has loaded", async () => {
  await renderNativeMap();
  expect(screen.getByTestId("map-cover")).toBeOnTheScreen();
  emitMapEvent("mapChange", "DidFinishLoadingStyle");
  expect(screen.queryByTestId("map-cover")).toBeNull();
});

test("translates a style-spec layer", async () => {
  await renderNativeMap();
  expect(getProps(SymbolLayer)).toMatchObject({
    sourceID: "pins",
    style: { iconImage: ["get", "kind"], textField: ["get", "label"], textHaloWidth: 2 },
  });
});

test("draws pins, with no labels, on a blank style when the style fails", async () => {
  await renderNativeMap({ isOnline: false });
  emitMapEvent("mapChange", "MapLoadingError");
  await advanceTime(STYLE_TIMEOUT_AFTER_ERROR_MS);
  emitMapEvent("mapChange", "DidFinishLoadingStyle");

  expect(JSON.parse(getStyleUrl()).sources).toEqual({});
  expect(getProps(SymbolLayer).style).toEqual({ iconImage: ["get", "kind"] });
  expect(screen.queryByTestId("map-cover")).toBeNull();
});

test("keeps a style that loads between tile errors", async () => {
  await renderNativeMap({ isOnline: false });
  for (const type of ["MapLoadingError", "DidFinishLoadingStyle", "MapLoadingError"]) {
    emitMapEvent("mapChange", type);
  }
  await advanceTime(STYLE_TIMEOUT_MS);
  expect(getStyleUrl()).toBe(TERRAIN_STYLE_URL);
});

test("requests a failed style again when the connection returns", async () => {
  const { updateProps } = await renderNativeMap({ isOnline: false });
  await advanceTime(STYLE_TIMEOUT_MS);
  expect(getStyleUrl()).not.toBe(TERRAIN_STYLE_URL);
  updateProps({ isOnline: true });
  expect(getStyleUrl()).toBe(TERRAIN_STYLE_URL);
});

test("requests a style that timed out online again after a delay", async () => {
  await renderNativeMap();
  await advanceTime(STYLE_TIMEOUT_MS);
  expect(getStyleUrl()).not.toBe(TERRAIN_STYLE_URL);
  await advanceTime(STYLE_RETRY_DELAY_MS);
  expect(getStyleUrl()).toBe(TERRAIN_STYLE_URL);
});

test("applies a camera move that precedes the native map", async () => {
  const ref = createRef();
  renderMap({ ref });
  act(() => ref.current.moveCamera({ center: { lat: 45, lon: -92 } }, 300));
  await mountNativeMap();
  expect(getProps(Camera).defaultSettings).toEqual({
    centerCoordinate: [-92, 45],
    zoomLevel: 16,
    heading: 0,
  });
});

test("reports a gesture's camera with its longitude wrapped", async () => {
  const onCameraChange = jest.fn();
  await renderNativeMap({ onCameraChange });
  emitMapEvent("cameraChanged", "camerachanged", {
    properties: { center: [190, 52], zoom: 14, heading: -90 },
    gestures: { isGestureActive: true },
  });
  const expectedCamera = { center: { lat: 52, lon: -170 }, zoom: 14, bearingDeg: 270 };
  expect(onCameraChange).toHaveBeenCalledWith(expectedCamera, true);
});

test("reports the position of a long press", async () => {
  const onLongPress = jest.fn();
  await renderNativeMap({ onLongPress });
  emitMapEvent("longPress", "longpress", { geometry: { coordinates: [-91.4, 44.1] } });
  expect(onLongPress).toHaveBeenCalledWith({ lat: 44.1, lon: -91.4 });
});

test("reports each pressed feature once", async () => {
  const onPress = jest.fn();
  await renderNativeMap({ onPress });
  const features = ["stand", "stand", "truck"].map((id) => ({ properties: { id } }));
  getProps(ShapeSource).onPress({ features, coordinates: { latitude: 44.1, longitude: -91.4 } });
  expect(onPress).toHaveBeenCalledWith(["stand", "truck"], { lat: 44.1, lon: -91.4 });
});
