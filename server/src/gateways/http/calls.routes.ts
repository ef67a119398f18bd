import fastifyStatic from "@fastify/static";
import { callCatalogSchema } from "@spoorlight/common/call-reference";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";
import { getAudioPath } from "../../domain/clip";
import type { CallsUsecase } from "../../usecase/calls.usecase";
import { errorSchema, rateLimitErrorSchema, sendError } from "./errors";

interface CallsRoutesOptions {
  calls: CallsUsecase;
  callsDirectory: string;
}

const catalogSchema = {
  summary: "Every call in the library",
  response: { 200: callCatalogSchema, 429: rateLimitErrorSchema },
};

const binaryBody = { schema: z.string().meta({ format: "binary" }) };
const audioContent = { "audio/mpeg": binaryBody, "audio/mp4": binaryBody };

const audioSchema = {
  summary: "The clip of one call, with support for Range and If-None-Match",
  params: z.object({ id: z.string() }),
  response: {
    200: { description: "The whole clip.", content: audioContent },
    206: { description: "The requested byte range.", content: audioContent },
    404: errorSchema.describe("The id is not in the catalog."),
    429: rateLimitErrorSchema,
  },
};

export const callsRoutes: FastifyPluginAsyncZod<CallsRoutesOptions> = async (
  server,
  { calls, callsDirectory },
) => {
  await server.register(fastifyStatic, { root: callsDirectory, serve: false });

  server.get("/calls/catalog", { schema: catalogSchema }, (_request, reply) => {
    reply.header("cache-control", "no-cache");
    return calls.getCatalog();
  });

  server.get(getAudioPath(":id"), { schema: audioSchema }, async (request, reply) => {
    const fileName = calls.findClipFileName(request.params.id);
    return fileName ? reply.sendFile(fileName) : sendError(reply, 404, "id is not in the catalog");
  });
};
