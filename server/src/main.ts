import { SECOND_MS } from "@spoorlight/common/durations";
import type { FastifyInstance } from "fastify";
import { loadConfig } from "./config/config";
import { createServer } from "./create-server";

const SHUTDOWN_TIMEOUT_MS = 10 * SECOND_MS;

/** Stops accepting connections and lets in-flight requests finish within SHUTDOWN_TIMEOUT_MS. */
async function stopServer(server: FastifyInstance, signal: NodeJS.Signals): Promise<void> {
  server.log.info({ signal }, "Stopping");
  // close() ends only the connections that are idle now. The others would stay open for the
  // whole keep-alive timeout after their response.
  server.server.keepAliveTimeout = 1;
  setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
}

async function startServer(): Promise<void> {
  const config = loadConfig(process.env);
  const server = await createServer(config);
  process.on("SIGINT", (signal) => void stopServer(server, signal));
  process.on("SIGTERM", (signal) => void stopServer(server, signal));
  await server.listen({ host: config.host, port: config.port });
}

startServer().catch((error: Error) => {
  console.error(`The server cannot start:\n${error.message}`);
  process.exitCode = 1;
});
