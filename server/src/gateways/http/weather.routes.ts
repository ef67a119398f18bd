import { weatherSnapshotSchema } from "@spoorlight/common/weather-snapshot";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import type { WeatherUsecase } from "../../usecase/weather.usecase";
import { errorSchema, rateLimitErrorSchema } from "./errors";

// z.coerce.number() would read "" as 0 and "0x10" as 16.
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

function createDegreesSchema(limit: number): z.ZodType<number> {
  const error = `must be a decimal number from -${limit} to ${limit}`;
  return z.preprocess(
    (value) => (typeof value === "string" && DECIMAL_PATTERN.test(value) ? Number(value) : value),
    z.number(error).min(-limit, error).max(limit, error),
  );
}

const schema = {
  summary: "Current conditions and the hourly forecast for a position, rounded to 0.01°",
  querystring: z.object({ lat: createDegreesSchema(90), lon: createDegreesSchema(180) }),
  response: {
    200: weatherSnapshotSchema,
    400: errorSchema.describe("lat or lon is missing or invalid."),
    429: rateLimitErrorSchema,
    502: errorSchema.describe("The weather source is unreachable, refused, or sent invalid data."),
    504: errorSchema.describe("The weather source timed out."),
  },
};

export const weatherRoutes: FastifyPluginAsyncZod<{ weather: WeatherUsecase }> = async (
  server,
  { weather },
) => {
  server.get("/weather", { schema }, (request, reply) => {
    // The URL and the body contain coordinates, which HTTP caches must not write to disk.
    reply.header("cache-control", "no-store");
    return weather.getSnapshot(request.query);
  });
};
