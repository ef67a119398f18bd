import path from "node:path";
import fastifyStatic from "@fastify/static";
import { createDevServer } from "../src/server/create-dev-server";
import { DEV_DIRECTORY } from "./spawn-expo";

/** Serves the output of `npm run build:web`, for browser tests and benchmarks. */
async function serveBuild(port: number): Promise<void> {
  const server = await createDevServer(`http://127.0.0.1:${port}`);
  await server.register(fastifyStatic, { root: path.join(DEV_DIRECTORY, "dist") });
  console.log(`Serving the build at ${await server.listen({ host: "127.0.0.1", port })}`);
}

void serveBuild(Number(process.env.PORT));
