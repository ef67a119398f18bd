import { setTimeout as sleep } from "node:timers/promises";
import httpProxy from "@fastify/http-proxy";
import getPort from "get-port";
import { createDevServer } from "../src/server/create-dev-server";
import { spawnExpo } from "./spawn-expo";

const POLL_INTERVAL_MS = 300;

/** Waits for Metro, then requests the page's bundle, so that the first visit isn't a blank page. */
async function prepareBundle(metroUrl: string): Promise<void> {
  const page = await fetch(metroUrl).catch(() => null);
  if (!page) return sleep(POLL_INTERVAL_MS).then(() => prepareBundle(metroUrl));
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  await (await fetch(`${metroUrl}${bundlePath}`)).arrayBuffer();
}

/** One address serves the API and the tiles, and passes everything else to Metro. */
async function startDev(): Promise<void> {
  const host = process.env.DEV_HOST ?? "localhost";
  const port = Number(process.env.PORT ?? 8081);
  const origin = `http://${host}:${port}`;
  const metroPort = await getPort();
  const metroUrl = `http://localhost:${metroPort}`;

  const server = await createDevServer(origin);
  await server.register(httpProxy, {
    upstream: metroUrl,
    websocket: true,
    preHandler: () => bundlePrepared,
    // Expo refuses a request whose Origin differs from its Host.
    replyOptions: {
      rewriteRequestHeaders: (request, headers) => ({ ...headers, host: request.headers.host }),
    },
  });
  await server.listen({ host, port });

  const metro = spawnExpo(["start", "--web", "--localhost", "--port", String(metroPort)], {
    EXPO_PACKAGER_PROXY_URL: origin,
  });
  metro.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  process.on("exit", () => metro.kill());
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => metro.kill(signal));

  console.log("Building Spoorlight. The first run takes a minute or two.");
  // Discards Expo's start-up lines, which name Metro's own port, where there is no API.
  metro.stdout?.resume();
  const bundlePrepared = prepareBundle(metroUrl);
  await bundlePrepared;
  metro.stdout?.pipe(process.stdout);
  console.log(`\nSpoorlight is running at ${origin}`);
  console.log(`A hunt in progress:      ${origin}/?scenario=sample-hunt\n`);
}

startDev().catch((error: Error) => {
  console.error(`Cannot start the development server: ${error.message}`);
  process.exit(1);
});
