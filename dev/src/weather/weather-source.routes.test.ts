import { HOUR_MS } from "@spoorlight/common/durations";
import { getPressureTrend, interpolatePressure } from "@spoorlight/common/pressure-trend";
import { createOpenMeteoSource } from "@spoorlight/server/repo/open-meteo.repo";
import { fastify } from "fastify";
import { weatherSourceRoutes } from "./weather-source.routes";

const server = fastify({ forceCloseConnections: true }).register(weatherSourceRoutes);

beforeAll(() => server.listen({ host: "127.0.0.1", port: 0 }));
afterAll(() => server.close());
afterEach(() => jest.restoreAllMocks());

function fetchScenario(scenario, timeoutMs = 5000) {
  const baseUrl = `${server.listeningOrigin}/weather-source/${scenario}`;
  return createOpenMeteoSource({ baseUrl, timeoutMs }).fetchForecast({ lat: 45.12, lon: -93.45 });
}

describe("the front scenario", () => {
  test("shifts the wind from NW to SW in 3 hours and keeps it there", async () => {
    const { hourly } = await fetchScenario("front");
    const directions = hourly.slice(3).map(({ windDirDeg }) => Math.round(windDirDeg / 45) * 45);

    expect(directions).toEqual([315, 315, 315, ...Array(46).fill(225)]);
  });

  test("has falling pressure", async () => {
    const { hourly, current, currentTimeMs } = await fetchScenario("front");

    expect(getPressureTrend(hourly, current.pressureHpa, currentTimeMs)).toBe("falling");
  });

  test("starts raining in 6 hours", async () => {
    const { hourly } = await fetchScenario("front");

    expect(hourly.slice(3).findIndex(({ precipitationMm }) => precipitationMm > 0)).toBe(6);
  });
});

test.each(["12:00", "12:29", "12:59"])(
  "the falling scenario is 1016 after 1018 hPa at %s",
  async (time) => {
    jest.spyOn(Date, "now").mockReturnValue(Date.parse(`2026-11-07T${time}Z`));

    const { hourly, current, currentTimeMs } = await fetchScenario("falling");

    expect(current.pressureHpa).toBe(1016);
    expect(interpolatePressure(hourly, currentTimeMs - 3 * HOUR_MS)).toBe(1018);
  },
);

test("the calm scenario has no wind", async () => {
  expect((await fetchScenario("calm")).current.windSpeedKph).toBe(0);
});

test("the slow scenario times out", async () => {
  await expect(fetchScenario("slow", 200)).rejects.toThrow("timed out");
});

test("the failing scenario returns HTTP 503", async () => {
  await expect(fetchScenario("failing")).rejects.toThrow("HTTP 503");
});
