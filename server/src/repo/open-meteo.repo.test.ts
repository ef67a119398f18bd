import { CURRENT_HOUR_INDEX, createForecastFixture } from "../../test/forecast-fixture";
import { WEATHER_PATH, createJsonHandler, startApi, startSource } from "../../test/test-servers";

async function requestWeather(handler, env = {}) {
  const api = await startApi({ source: await startSource(handler), env });
  const response = await api.get(WEATHER_PATH);
  return { status: response.status, body: await response.json() };
}

function requestEditedForecast(editForecast) {
  const forecast = createForecastFixture();
  editForecast(forecast);
  return requestWeather(createJsonHandler(forecast));
}

describe("the request to the source", () => {
  test("asks for metric values, Unix times and the past 3 hours", async () => {
    const { get, source } = await startApi();
    const variables =
      "temperature_2m,wind_speed_10m,wind_direction_10m,wind_gusts_10m,pressure_msl,precipitation";

    await get(WEATHER_PATH);

    expect(Object.fromEntries(source.requests[0].searchParams)).toEqual({
      latitude: "45.12",
      longitude: "-93.45",
      current: variables,
      hourly: variables,
      past_hours: "3",
      forecast_hours: "50",
      timeformat: "unixtime",
      wind_speed_unit: "kmh",
    });
  });

  test("includes the API key", async () => {
    const { get, source } = await startApi({ env: { WEATHER_SOURCE_KEY: "a&b=c" } });

    await get(WEATHER_PATH);

    expect(source.requests[0].searchParams.get("apikey")).toBe("a&b=c");
  });

  test.each([
    ["", "/v1/forecast"],
    ["/meteo", "/meteo/v1/forecast"],
    ["/meteo/", "/meteo/v1/forecast"],
  ])("with base path %j goes to %s", async (basePath, expectedPath) => {
    const source = await startSource();
    const { get } = await startApi({ source, env: { WEATHER_SOURCE_URL: source.url + basePath } });

    await get(WEATHER_PATH);

    expect(source.requests[0].pathname).toBe(expectedPath);
  });
});

describe("a valid forecast", () => {
  test("keeps null current values as null", async () => {
    const { body } = await requestEditedForecast(({ current }) =>
      Object.assign(current, {
        temperature_2m: null,
        wind_speed_10m: null,
        wind_direction_10m: null,
        wind_gusts_10m: null,
        pressure_msl: null,
      }),
    );

    expect(body).toMatchObject({
      tempC: null,
      windSpeedKph: null,
      windDirDeg: null,
      windGustKph: null,
      pressureHpa: null,
      pressureTrend: null,
    });
  });

  test.each([
    ["temperature_2m", "tempC"],
    ["wind_speed_10m", "windSpeedKph"],
    ["wind_direction_10m", "windDirDeg"],
    ["wind_gusts_10m", "windGustKph"],
    ["pressure_msl", "pressureHpa"],
    ["precipitation", "precipitationMm"],
  ])("keeps a null hourly %s as a null %s", async (variable, field) => {
    const { body } = await requestEditedForecast(({ hourly }) => hourly[variable].fill(null));

    expect(body.hourly[CURRENT_HOUR_INDEX][field]).toBeNull();
  });

  test("may have an undefined unit for a variable without values", async () => {
    const { status } = await requestEditedForecast(({ hourly, hourly_units }) => {
      hourly.wind_gusts_10m.fill(null);
      hourly_units.wind_gusts_10m = "undefined";
    });

    expect(status).toBe(200);
  });

  test("has a direction of 360 converted to 0", async () => {
    const { body } = await requestEditedForecast(({ current, hourly }) => {
      current.wind_direction_10m = 360;
      hourly.wind_direction_10m[0] = 360;
    });

    expect([body.windDirDeg, body.hourly[0].windDirDeg]).toEqual([0, 0]);
  });

  test("has the precipitation reported at 13:00 assigned to the hour from 12:00", async () => {
    const { body } = await requestEditedForecast(({ hourly }) => {
      hourly.precipitation[CURRENT_HOUR_INDEX + 1] = 2.5;
    });

    expect(body.hourly.filter((hour) => hour.precipitationMm !== 0)).toMatchObject([
      { time: "2026-11-07T12:00:00.000Z", precipitationMm: 2.5 },
    ]);
  });

  test("has its trend measured from exactly 3 hours before current.time", async () => {
    const { body } = await requestEditedForecast(({ hourly }) =>
      hourly.pressure_msl.splice(0, 2, 1020, 1012),
    );

    expect(body.pressureTrend).toBe("steady");
  });
});

describe("a failing source", () => {
  test.each([400, 401, 429, 503])("gives 502 when it returns HTTP %d", async (statusCode) => {
    const handler = createJsonHandler({ error: true, reason: "Refused" }, statusCode);

    expect(await requestWeather(handler)).toMatchObject({
      status: 502,
      body: { message: `The weather source returned HTTP ${statusCode}` },
    });
  });

  test.each(['{"latitude":nan}', "", "<html></html>", "null", "{}", '{"error":true}'])(
    "gives 502 when a 200 response contains %j",
    async (text) => {
      const { status } = await requestWeather((_request, response) => response.end(text));

      expect(status).toBe(502);
    },
  );

  test.each([
    ["degrees Fahrenheit", ({ current_units }) => (current_units.temperature_2m = "°F")],
    ["miles per hour", ({ hourly_units }) => (hourly_units.wind_speed_10m = "mp/h")],
    ["ISO times", ({ current }) => (current.time = "2026-11-07T12:30")],
    ["no hourly block", (forecast) => delete forecast.hourly],
    ["no current block", (forecast) => delete forecast.current],
    ["a short series", ({ hourly }) => hourly.pressure_msl.pop()],
    ["descending times", ({ hourly }) => hourly.time.reverse()],
    ["a pressure of 0", ({ current }) => (current.pressure_msl = 0)],
    ["a negative wind speed", ({ hourly }) => (hourly.wind_speed_10m[5] = -999)],
    [
      "only null values",
      ({ hourly: { time, ...series } }) =>
        Object.values(series).forEach((values) => values.fill(null)),
    ],
  ])("gives 502 when the forecast has %s", async (_description, editForecast) => {
    expect(await requestEditedForecast(editForecast)).toMatchObject({
      status: 502,
      body: { message: expect.stringContaining("invalid forecast") },
    });
  });

  test("gives 502 when it drops the connection", async () => {
    const { status } = await requestWeather((request) => request.socket.destroy());

    expect(status).toBe(502);
  });

  test.each([
    ["sends no response", () => {}],
    ["stalls in the body", (_request, response) => response.write('{"latitude":')],
  ])("gives 504 when it %s", async (_description, handler) => {
    const { status } = await requestWeather(handler, { WEATHER_SOURCE_TIMEOUT_MS: "100" });

    expect(status).toBe(504);
  });
});
