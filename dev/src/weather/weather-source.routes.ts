import { setTimeout as delay } from "node:timers/promises";
import { SECOND_MS } from "@spoorlight/common/durations";
import type { FastifyPluginAsync } from "fastify";
import { createForecastResponse, type ForecastQuery } from "./forecast-response";
import { simulateCalm, simulateFallingPressure, simulateFront } from "./weather-models";
import { WEATHER_SCENARIOS, type WeatherScenario } from "./weather-scenarios";

/** Longer than both the server's and the app's timeout. */
const SLOW_RESPONSE_DELAY_MS = 15 * SECOND_MS;

const schema = {
  params: { type: "object", properties: { scenario: { enum: WEATHER_SCENARIOS } } },
  querystring: {
    type: "object",
    required: ["latitude", "longitude"],
    properties: {
      latitude: { type: "number", minimum: -90, maximum: 90 },
      longitude: { type: "number", minimum: -180, maximum: 180 },
      past_hours: { type: "integer", minimum: 0, maximum: 384, default: 0 },
      forecast_hours: { type: "integer", minimum: 0, maximum: 384, default: 168 },
    },
  },
};

/** A stateless Open-Meteo stand-in. Each scenario's base URL is /weather-source/<scenario>. */
export const weatherSourceRoutes: FastifyPluginAsync = async (server) => {
  server.get<{ Params: { scenario: WeatherScenario }; Querystring: ForecastQuery }>(
    "/weather-source/:scenario/v1/forecast",
    { schema, attachValidation: true },
    async ({ params, query, validationError }, reply) => {
      if (validationError) {
        return reply.code(400).send({ error: true, reason: validationError.message });
      }
      switch (params.scenario) {
        case "front":
          return createForecastResponse(simulateFront, query);
        case "falling":
          return createForecastResponse(simulateFallingPressure, query);
        case "calm":
          return createForecastResponse(simulateCalm, query);
        case "slow":
          await delay(SLOW_RESPONSE_DELAY_MS, undefined, { ref: false });
          return createForecastResponse(simulateFront, query);
        case "failing":
          return reply.code(503).send({ error: true, reason: "The service is unavailable" });
      }
    },
  );
};
