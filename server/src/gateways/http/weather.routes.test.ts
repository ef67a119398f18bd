import { getMoon } from "@spoorlight/common/moon";
import { getSunTimes } from "@spoorlight/common/sun";
import { weatherSnapshotSchema } from "@spoorlight/common/weather-snapshot";
import { WEATHER_PATH, startApi } from "../../../test/test-servers";

let api;
beforeEach(async () => {
  api = await startApi();
});

async function getSnapshot() {
  const response = await api.get(WEATHER_PATH);
  return weatherSnapshotSchema.parse(await response.json());
}

describe("GET /weather", () => {
  test("returns the current conditions for the requested position", async () => {
    expect(await getSnapshot()).toMatchObject({
      lat: 45.12,
      lon: -93.45,
      tempC: 3.5,
      windSpeedKph: 14.2,
      windGustKph: 25.6,
      windDirDeg: 315,
      pressureHpa: 1016,
      pressureTrend: "falling",
      credit: { text: expect.stringContaining("Open-Meteo"), url: "https://open-meteo.com/" },
    });
  });

  test("returns each hour from 3 hours ago to 48 hours ahead", async () => {
    const { hourly } = await getSnapshot();
    const conditions = {
      tempC: 2,
      windSpeedKph: 12,
      windGustKph: 20,
      windDirDeg: 300,
      pressureHpa: 1018,
      precipitationMm: 0,
    };

    expect(hourly).toHaveLength(52);
    expect(hourly.at(0)).toEqual({ time: "2026-11-07T09:00:00.000Z", ...conditions });
    expect(hourly.at(-1)).toEqual({ time: "2026-11-09T12:00:00.000Z", ...conditions });
  });

  test("returns the sun and moon at the time of the fetch", async () => {
    const snapshot = await getSnapshot();
    const fetchedAt = new Date(snapshot.fetchedAt);
    const { sunrise, sunset } = getSunTimes({ lat: 45.12, lon: -93.45 }, fetchedAt);

    expect(snapshot).toMatchObject({
      sunrise: sunrise.toISOString(),
      sunset: sunset.toISOString(),
      moonPhase: getMoon(fetchedAt).phase,
    });
  });

  test("rounds coordinates before sending them to the source", async () => {
    await api.get("/weather?lat=45.123456&lon=-93.456789");

    expect(api.source.requests[0].search).toContain("latitude=45.12&longitude=-93.46&");
  });

  test("forbids HTTP caches to store the response", async () => {
    const { headers } = await api.get(WEATHER_PATH);

    expect(headers.get("cache-control")).toBe("no-store");
  });

  test.each(["lat=0&lon=0", "lat=90&lon=180", "lat=-90&lon=-180"])("accepts %s", async (query) => {
    expect((await api.get(`/weather?${query}`)).status).toBe(200);
  });

  test.each([
    ["lon=1", "lat"],
    ["lat=&lon=1", "lat"],
    ["lat=%20&lon=1", "lat"],
    ["lat=90.01&lon=1", "lat"],
    ["lat=NaN&lon=1", "lat"],
    ["lat=0x10&lon=1", "lat"],
    ["lat=1&lat=2&lon=1", "lat"],
    ["lat=1", "lon"],
    ["lat=1&lon=", "lon"],
    ["lat=1&lon=-181", "lon"],
    ["lat=1&lon=12,5", "lon"],
  ])("rejects %s with a 400 that names %s", async (query, field) => {
    const response = await api.get(`/weather?${query}`);

    expect(response.status).toBe(400);
    expect((await response.json()).message).toContain(`${field} must be a decimal number`);
  });
});
