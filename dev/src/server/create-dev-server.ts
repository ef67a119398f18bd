import { loadConfig } from "@spoorlight/server/config/config";
import { createServer } from "@spoorlight/server/create-server";
import Fastify, { type FastifyInstance } from "fastify";
import { tileRoutes } from "../terrain/tile.routes";
import { WEATHER_SCENARIOS } from "../weather/weather-scenarios";
import { weatherSourceRoutes } from "../weather/weather-source.routes";

/**
 * Serves practice tiles, the stand-in weather source and, at `/api/<scenario>`, one copy of the
 * real server for each weather scenario. `origin` is the address that it will listen on.
 */
export async function createDevServer(origin: string): Promise<FastifyInstance> {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(tileRoutes);
  await server.register(weatherSourceRoutes);

  for (const scenario of WEATHER_SCENARIOS) {
    const prefix = `/api/${scenario}`;
    const defaults = {
      PORT: "0",
      LOG_LEVEL: "silent",
      RATE_LIMIT_PER_MINUTE: "10000",
      WEATHER_CACHE_SECONDS: "0",
      WEATHER_SOURCE_URL: `${origin}/weather-source/${scenario}`,
    };
    const api = await createServer(loadConfig({ ...defaults, ...process.env }));
    await api.ready();
    server.addHook("onClose", () => api.close());
    server.get(`${prefix}/*`, (request, reply) => {
      reply.hijack();
      request.raw.url = request.url.slice(prefix.length);
      api.routing(request.raw, reply.raw);
    });
  }
  return server;
}
