import { weatherSnapshotSchema } from "@spoorlight/common/weather-snapshot";
import { WEATHER_PATH, startApi } from "../../../test/test-servers";

describe("the rate limit", () => {
  const env = { RATE_LIMIT_PER_MINUTE: "1" };

  test("returns 429 with Retry-After when it is exceeded", async () => {
    const { get } = await startApi({ env });
    await get(WEATHER_PATH);

    const response = await get(WEATHER_PATH);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get("retry-after"))).toBeGreaterThan(0);
  });

  test.each([
    ["counts clients behind a local proxy separately", "", "203.0.113.2", 200],
    ["ignores an address that the client prepends", "", "203.0.113.2, 203.0.113.1", 429],
    ["ignores X-Forwarded-For from an untrusted peer", "192.0.2.0/24", "203.0.113.2", 429],
    ["ignores X-Forwarded-For when no proxy is trusted", "none", "203.0.113.2", 429],
  ])("%s", async (_description, trustedProxies, forwardedFor, expectedStatus) => {
    const { get } = await startApi({ env: { ...env, TRUSTED_PROXIES: trustedProxies } });
    await get(WEATHER_PATH, { "x-forwarded-for": "203.0.113.1" });

    const response = await get(WEATHER_PATH, { "x-forwarded-for": forwardedFor });

    expect(response.status).toBe(expectedStatus);
  });

  test("does not apply to /health", async () => {
    const { get } = await startApi({ env });
    await get("/health");

    const response = await get("/health");

    expect(await response.json()).toEqual({ status: "ok" });
  });
});

describe("GET /openapi.json", () => {
  async function getDocumentedPaths() {
    const { get } = await startApi();
    const response = await get("/openapi.json");
    return (await response.json()).paths;
  }

  test("lists every route", async () => {
    expect(Object.keys(await getDocumentedPaths())).toEqual([
      "/health",
      "/weather",
      "/calls/catalog",
      "/calls/{id}/audio",
    ]);
  });

  test("describes the snapshot with the schema that the app validates with", async () => {
    const { responses } = (await getDocumentedPaths())["/weather"].get;

    expect(responses[200].content["application/json"].schema.required).toEqual(
      Object.keys(weatherSnapshotSchema.shape),
    );
  });

  test("describes the coordinates as required, bounded numbers", async () => {
    expect((await getDocumentedPaths())["/weather"].get.parameters).toMatchObject([
      { name: "lat", required: true, schema: { type: "number", minimum: -90, maximum: 90 } },
      { name: "lon", required: true, schema: { type: "number", minimum: -180, maximum: 180 } },
    ]);
  });
});

test("a page on another origin may read a clip's length and range", async () => {
  const { get } = await startApi();

  const { headers } = await get("/calls/elk-bugle/audio", { origin: "http://localhost:8081" });

  expect(headers.get("access-control-allow-origin")).toBe("*");
  expect(headers.get("access-control-expose-headers")).toContain("Content-Length, Content-Range");
});
