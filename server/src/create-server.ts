import type { FastifyInstance } from "fastify";
import type { Config } from "./config/config";
import { createHttpServer } from "./gateways/http/http-server";
import { readCallCatalog } from "./repo/call-catalog.repo";
import { createOpenMeteoSource } from "./repo/open-meteo.repo";
import { createCallsUsecase } from "./usecase/calls.usecase";
import { createWeatherUsecase } from "./usecase/weather.usecase";

/** Connects the layers. The returned server is not listening yet. */
export async function createServer(config: Config): Promise<FastifyInstance> {
  const forecastSource = createOpenMeteoSource(config.weatherSource);
  const catalog = await readCallCatalog(config.callsDirectory);
  return createHttpServer(config, {
    weather: createWeatherUsecase(forecastSource, config.weatherCacheTtlMs),
    calls: createCallsUsecase(catalog),
  });
}
