import { maxHeaderSize } from "node:http";
import fastifyCors from "@fastify/cors";
import fastifyRateLimit from "@fastify/rate-limit";
import fastifySwagger from "@fastify/swagger";
import { MINUTE_MS, SECOND_MS } from "@spoorlight/common/durations";
import { fastify, LogController, type FastifyInstance } from "fastify";
import { jsonSchemaTransform, validatorCompiler } from "fastify-type-provider-zod";
import { z } from "zod";
import { version } from "../../../package.json";
import type { Config } from "../../config/config";
import type { CallsUsecase } from "../../usecase/calls.usecase";
import type { WeatherUsecase } from "../../usecase/weather.usecase";
import { callsRoutes } from "./calls.routes";
import { handleError, sendError } from "./errors";
import { compileMemoizedSerializer } from "./memoized-serializer";
import { weatherRoutes } from "./weather.routes";

interface Usecases {
  weather: WeatherUsecase;
  calls: CallsUsecase;
}

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

const healthSchema = {
  summary: "Liveness check; does not contact the weather source",
  response: { 200: z.object({ status: z.literal("ok") }) },
};

async function registerPlugins(server: FastifyInstance, config: Config): Promise<void> {
  // The API is public and uses no cookies, so every origin may read it.
  await server.register(fastifyCors, {
    origin: "*",
    methods: ["GET", "HEAD"],
    exposedHeaders: "Accept-Ranges, Content-Length, Content-Range, ETag, Retry-After",
  });
  await server.register(fastifyRateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    // Only a 429 carries these headers: no client reads them on other responses.
    addHeadersOnExceeding: {
      "x-ratelimit-limit": false,
      "x-ratelimit-remaining": false,
      "x-ratelimit-reset": false,
    },
  });
  await server.register(fastifySwagger, {
    openapi: { openapi: "3.1.0", info: { title: "Spoorlight API", version } },
    transform: jsonSchemaTransform,
  });
}

export async function createHttpServer(
  config: Config,
  { weather, calls }: Usecases,
): Promise<FastifyInstance> {
  const server = fastify({
    logger: { level: config.logLevel },
    // Fastify's request log contains the client address and the URL with its coordinates.
    logController: new LogController({ disableRequestLogging: true }),
    // No log line needs a request id, so requests share one logger.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // An unknown call id of any length gets 404 from its route, instead of 414 from the router.
    routerOptions: { maxParamLength: maxHeaderSize },
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileMemoizedSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404, "Route not found"));
  await registerPlugins(server, config);

  server.get("/health", { schema: healthSchema, config: { rateLimit: false } }, () => ({
    status: "ok",
  }));
  server.get("/openapi.json", { schema: { hide: true } }, () => server.swagger());
  await server.register(weatherRoutes, { weather });
  await server.register(callsRoutes, { calls, callsDirectory: config.callsDirectory });
  return server;
}
