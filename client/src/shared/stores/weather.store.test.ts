import { MINUTE_MS } from "@spoorlight/common/durations";
import { createTestApp, restartApp } from "../../../test/test-app";
import { HOME } from "../../../test/test-services";
import { createSnapshot } from "../../../test/weather";
import {
  CARD_REFRESH_AGE_MS,
  isOlderThan,
  SCREEN_REFRESH_AGE_MS,
  STALE_AGE_MS,
} from "../domain/weather/snapshots";

const CITY = { lat: 44.98, lon: -93.27 };
const getSnapshots = ({ stores }) => stores.weatherCache.getState().snapshots;

let app;
let weather;
let fetchWeather;

beforeEach(async () => {
  fetchWeather = jest.fn(async () =>
    createSnapshot({ fetchedAt: new Date(app.device.nowMs).toISOString() }),
  );
  app = await createTestApp({ backend: { fetchWeather } });
  weather = app.stores.weather.getState();
  await weather.refreshWeather(HOME);
  fetchWeather.mockClear();
});

test.each([
  ["screen", 15 * MINUTE_MS, SCREEN_REFRESH_AGE_MS, 0],
  ["screen", 15 * MINUTE_MS + 1, SCREEN_REFRESH_AGE_MS, 1],
  ["card", 30 * MINUTE_MS, CARD_REFRESH_AGE_MS, 0],
  ["card", 30 * MINUTE_MS + 1, CARD_REFRESH_AGE_MS, 1],
])("the %s's refresh rule at an age of %d ms", async (_name, ageMs, maxAgeMs, expectedCount) => {
  app.device.nowMs += ageMs;
  await weather.refreshIfOlder(HOME, maxAgeMs);
  expect(fetchWeather).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [60 * MINUTE_MS, false],
  [60 * MINUTE_MS + 1, true],
])("at an age of %d ms, stale is %s", (ageMs, expected) => {
  expect(isOlderThan(getSnapshots(app)[0], STALE_AGE_MS, app.device.nowMs + ageMs)).toBe(expected);
});

test("nothing is requested offline", async () => {
  app.stores.deviceStatus.setState({ isOnline: false });
  await weather.refreshIfOlder(CITY, SCREEN_REFRESH_AGE_MS);
  expect(fetchWeather).not.toHaveBeenCalled();
});

test("a failed request keeps the snapshot and marks its place", async () => {
  const expectedSnapshots = getSnapshots(app);
  fetchWeather.mockRejectedValue(new Error("timeout of 10000ms exceeded"));
  await weather.refreshWeather(HOME);
  expect(getSnapshots(app)).toBe(expectedSnapshots);
  expect(app.stores.weather.getState().failedPlaces).toEqual([{ lat: 44.12, lon: -91.45 }]);
});

test("each place keeps its snapshot across a restart", async () => {
  await weather.refreshWeather(CITY);
  expect(getSnapshots(await restartApp(app))).toMatchObject([CITY, { lat: 44.12, lon: -91.45 }]);
});

test("a damaged snapshot is dropped and the others are kept", async () => {
  await weather.refreshWeather(CITY);
  const { entries } = app.services.preferences;
  entries["spoorlight.weather"] = entries["spoorlight.weather"].replace("44.98", '"north"');
  expect(getSnapshots(await restartApp(app))).toMatchObject([{ lat: 44.12 }]);
});

test("a reply that arrives after the data was cleared is discarded", async () => {
  const pendingRefresh = weather.refreshWeather(CITY);
  weather.clearData();
  await pendingRefresh;
  expect(getSnapshots(app)).toEqual([]);
});
