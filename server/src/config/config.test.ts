import path from "node:path";
import { loadConfig } from "./config";

const REQUIRED = { PORT: "3000", WEATHER_SOURCE_URL: "http://127.0.0.1:8080" };

describe("loadConfig", () => {
  test("names every missing variable at once", () => {
    expect(() => loadConfig({})).toThrow(/PORT is not set.*\nWEATHER_SOURCE_URL is not set/);
  });

  test.each([
    ["PORT", ""],
    ["PORT", "http"],
    ["PORT", "65536"],
    ["WEATHER_SOURCE_URL", "localhost:8080"],
    ["WEATHER_SOURCE_URL", "ftp://127.0.0.1"],
    ["WEATHER_SOURCE_URL", "http://127.0.0.1?apikey=1"],
    ["WEATHER_SOURCE_URL", "http://127.0.0.1/v1/forecast"],
    ["WEATHER_SOURCE_TIMEOUT_MS", "10000"],
    ["WEATHER_CACHE_SECONDS", "-1"],
    ["WEATHER_CACHE_SECONDS", "86400"],
    ["RATE_LIMIT_PER_MINUTE", "0"],
    ["TRUSTED_PROXIES", "true"],
    ["LOG_LEVEL", "trace"],
  ])("rejects %s=%s", (name, value) => {
    expect(() => loadConfig({ ...REQUIRED, [name]: value })).toThrow(name);
  });

  test("omits a rejected value from the message", () => {
    const env = { ...REQUIRED, WEATHER_SOURCE_URL: "http://user:secret@127.0.0.1" };

    expect(() => loadConfig(env)).toThrow(
      new Error("WEATHER_SOURCE_URL must be an http or https URL without credentials or a query"),
    );
  });

  test("treats an empty optional variable as unset", () => {
    const env = { ...REQUIRED, WEATHER_CACHE_SECONDS: "", WEATHER_SOURCE_KEY: "", CALLS_DIR: "" };

    expect(loadConfig(env)).toEqual(loadConfig(REQUIRED));
  });

  test("resolves CALLS_DIR against the directory in which npm was invoked", () => {
    const config = loadConfig({ ...REQUIRED, CALLS_DIR: "clips", INIT_CWD: "/srv" });

    expect(config.callsDirectory).toBe(path.resolve("/srv/clips"));
  });
});
