import { spawn } from "node:child_process";
import { once } from "node:events";
import { createCall, createCallsDirectory } from "../test/calls-fixture";
import { registerCleanup } from "../test/cleanup";
import { createForecastFixture } from "../test/forecast-fixture";
import { WEATHER_PATH, createEnvironment, startSource } from "../test/test-servers";

function spawnServer(env) {
  const child = spawn(process.execPath, ["--import", "tsx", require.resolve("./main.ts")], { env });
  registerCleanup(() => child.kill("SIGKILL"));
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));

  async function waitForOutput(pattern) {
    while (!pattern.test(output)) await once(child.stdout, "data");
    return output.match(pattern)[0];
  }

  return {
    child,
    waitForOutput,
    waitForUrl: () => waitForOutput(/http:\/\/127\.0\.0\.1:\d+/),
    result: once(child, "close").then(([exitCode]) => ({ exitCode, output })),
  };
}

describe("the server process", () => {
  test("exits with a message when a setting is missing", async () => {
    expect(await spawnServer({ PORT: "0" }).result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(
        /^The server cannot start:\nWEATHER_SOURCE_URL is not set.*\n$/,
      ),
    });
  });

  test("exits with a message that names an invalid catalog entry", async () => {
    const CALLS_DIR = createCallsDirectory([createCall("elk-bugle", { version: 0 })]);

    const server = spawnServer(createEnvironment(await startSource(), { CALLS_DIR }));

    expect(await server.result).toEqual({
      exitCode: 1,
      output: expect.stringContaining("entry 1 (elk-bugle): version"),
    });
  });

  test("finishes an in-flight request after SIGTERM", async () => {
    const source = await startSource(() => {});
    const server = spawnServer(createEnvironment(source));
    const pendingResponse = fetch((await server.waitForUrl()) + WEATHER_PATH);
    const [, sourceResponse] = await once(source.server, "request");

    server.child.kill("SIGTERM");
    await server.waitForOutput(/Stopping/);
    sourceResponse.end(JSON.stringify(createForecastFixture()));

    expect(await (await pendingResponse).json()).toMatchObject({ pressureHpa: 1016 });
    expect((await server.result).exitCode).toBe(0);
  });

  test("logs no coordinates, client address or API key", async () => {
    const source = await startSource();
    const server = spawnServer(
      createEnvironment(source, { WEATHER_SOURCE_KEY: "secret-key", WEATHER_CACHE_SECONDS: "0" }),
    );
    const url = await server.waitForUrl();
    const sourceHandlers = [
      source.handler,
      (request, response) => response.writeHead(400).end(JSON.stringify({ reason: request.url })),
      (request, response) => response.end(request.url),
      (request, response) => response.end(JSON.stringify({ current: request.url })),
      (request) => request.socket.destroy(),
    ];
    const paths = [WEATHER_PATH, "/weather?lat=45.12", "/missing?lat=45.12", "/%zz?lat=45.12"];

    for (const handler of sourceHandlers) {
      source.handler = handler;
      for (const path of paths) {
        await fetch(url + path, { headers: { "x-forwarded-for": "203.0.113.9" } });
      }
    }
    server.child.kill("SIGTERM");
    const { output } = await server.result;

    expect(output).toContain("The weather source returned HTTP 400");
    expect(output.replace(url, "")).not.toMatch(/45\.12|93\.45|secret-key|203\.0\.113|127\.0\.0/);
  });
});
