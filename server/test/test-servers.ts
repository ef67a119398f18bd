import { once } from "node:events";
import http from "node:http";
import { loadConfig } from "../src/config/config";
import { createServer } from "../src/create-server";
import { createCallsDirectory } from "./calls-fixture";
import { registerCleanup } from "./cleanup";
import { createForecastFixture } from "./forecast-fixture";

export const WEATHER_PATH = "/weather?lat=45.12&lon=-93.45";

export function createJsonHandler(body, statusCode = 200): http.RequestListener {
  return (_request, response) => response.writeHead(statusCode).end(JSON.stringify(body));
}

/** A weather source on loopback. Assign `handler` to change its response. */
export async function startSource(handler = createJsonHandler(createForecastFixture())) {
  const server = http.createServer((request, response) => {
    source.requests.push(new URL(request.url, source.url));
    source.handler(request, response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const source = {
    server,
    handler,
    url: `http://127.0.0.1:${server.address().port}`,
    requests: [],
  };
  registerCleanup(() => server.close().closeAllConnections());
  return source;
}

export function createEnvironment(source, overrides = {}) {
  return {
    HOST: "127.0.0.1",
    PORT: "0",
    WEATHER_SOURCE_URL: source.url,
    CALLS_DIR: createCallsDirectory(),
    ...overrides,
  };
}

/** The production server on loopback, in this process. */
export async function startApi({ source = undefined, env = {} } = {}) {
  source ??= await startSource();
  const config = loadConfig(createEnvironment(source, { LOG_LEVEL: "silent", ...env }));
  const server = await createServer(config);
  const url = await server.listen({ host: config.host, port: config.port });
  registerCleanup(() => {
    server.server.closeAllConnections();
    return server.close();
  });
  return { source, config, get: (path, headers = {}) => fetch(url + path, { headers }) };
}
