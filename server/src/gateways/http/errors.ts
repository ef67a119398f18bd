import { STATUS_CODES } from "node:http";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { ForecastSourceError, ForecastTimeoutError } from "../../domain/forecast";

export const errorSchema = z.object({
  statusCode: z.int(),
  error: z.string(),
  message: z.string(),
});

export const rateLimitErrorSchema = errorSchema.describe("The client exceeded the rate limit.");

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  return reply.code(statusCode).send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** Logs the route pattern, never the request URL or the client address. */
export function handleError(
  error: FastifyError & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const route = request.routeOptions.url;
  const { statusCode = 500, headers = {}, message, stack } = error;
  if (error instanceof ForecastSourceError) {
    request.log.warn({ route }, message);
    return sendError(reply, error instanceof ForecastTimeoutError ? 504 : 502, message);
  }
  if (statusCode < 500) return sendError(reply.headers(headers), statusCode, message);

  request.log.error({ route, stack }, "Unhandled error");
  return sendError(reply, 500, "The server failed to handle the request");
}
