import { setTimeout as delay } from "node:timers/promises";
import { createForecastFixture } from "../../test/forecast-fixture";
import { WEATHER_PATH, createJsonHandler, startApi, startSource } from "../../test/test-servers";
import { MAX_CACHED_POSITIONS, createWeatherUsecase } from "./weather.usecase";

describe("the weather cache", () => {
  test("makes one source request for 200 simultaneous requests", async () => {
    const sendForecast = createJsonHandler(createForecastFixture());
    const source = await startSource((request, response) =>
      setTimeout(sendForecast, 200, request, response),
    );
    const { get } = await startApi({ source });

    const responses = await Promise.all(Array.from({ length: 200 }, () => get(WEATHER_PATH)));

    expect(responses.filter(({ ok }) => ok)).toHaveLength(200);
    expect(source.requests).toHaveLength(1);
  });

  test.each([
    ["lat=45.1249&lon=-93.4451", 1],
    ["lat=45.13&lon=-93.45", 2],
    ["lat=45.12&lon=-93.46", 2],
  ])("is keyed by the rounded position: %s", async (query, expectedRequestCount) => {
    const { get, source } = await startApi();

    await get(WEATHER_PATH);
    await get(`/weather?${query}`);

    expect(source.requests).toHaveLength(expectedRequestCount);
  });

  test.each([
    ["0", 0],
    ["1", 1100],
  ])("with WEATHER_CACHE_SECONDS=%s has expired after %d ms", async (seconds, delayMs) => {
    const { get, source } = await startApi({ env: { WEATHER_CACHE_SECONDS: seconds } });

    await get(WEATHER_PATH);
    await delay(delayMs);
    await get(WEATHER_PATH);

    expect(source.requests).toHaveLength(2);
  });

  test("does not keep a failure", async () => {
    const source = await startSource(createJsonHandler({ error: true }, 503));
    const { get } = await startApi({ source });
    await get(WEATHER_PATH);

    source.handler = createJsonHandler(createForecastFixture());

    expect((await get(WEATHER_PATH)).status).toBe(200);
  });

  test("evicts the least recently used position when it is full", async () => {
    const fetchForecast = jest.fn().mockResolvedValue({ current: {}, hourly: [] });
    const weather = createWeatherUsecase({ fetchForecast }, 60_000);
    for (let index = 0; index <= MAX_CACHED_POSITIONS; index++) {
      await weather.getSnapshot({ lat: 45, lon: index / 100 });
    }
    fetchForecast.mockClear();

    await weather.getSnapshot({ lat: 45, lon: 0 });

    expect(fetchForecast).toHaveBeenCalledTimes(1);
  });
});
