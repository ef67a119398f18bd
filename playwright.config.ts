import { defineConfig } from "@playwright/test";
import which from "which";
import type { PhoneSimulation } from "./dev/src/simulator/simulator";

const PORT = Number(process.env.E2E_PORT ?? 18_081);
const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

export default defineConfig<{ phoneDefaults: Partial<PhoneSimulation> }>({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    timezoneId: "America/Chicago",
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--enable-unsafe-swiftshader", "--disable-quic"],
    },
  },
  projects: [
    {
      // For `npm test`. Software WebGL is slow, so only tests that ask for the map get one.
      name: "quick",
      use: {
        viewport: { width: 360, height: 640 },
        phoneDefaults: { hasMap: false },
        contextOptions: { reducedMotion: "reduce" },
      },
    },
    { name: "360x640", use: { viewport: { width: 360, height: 640 } } },
    {
      name: "360x640-large-text",
      use: { viewport: { width: 360, height: 640 }, phoneDefaults: { textScale: 1.3 } },
    },
    { name: "390x844", use: { viewport: { width: 390, height: 844 } } },
    { name: "430x932", use: { viewport: { width: 430, height: 932 } } },
  ],
  webServer: {
    command: "node --import tsx dev/scripts/serve-build.ts",
    cwd: __dirname,
    env: { PORT: String(PORT) },
    port: PORT,
  },
});
