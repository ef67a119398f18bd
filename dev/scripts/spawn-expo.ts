import { spawn, type ChildProcess } from "node:child_process";
import { copyFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

export const DEV_DIRECTORY = path.join(__dirname, "..");

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  BROWSER: "none",
};

/** Runs Expo's CLI on the dev workspace, without its network calls. */
export function spawnExpo(args: string[], environment: Record<string, string> = {}): ChildProcess {
  copyFileSync(
    require.resolve("canvaskit-wasm/bin/full/canvaskit.wasm"),
    path.join(DEV_DIRECTORY, "public/canvaskit.wasm"),
  );
  // Metro's default is one worker on a two-core machine.
  const workerArgs = ["--max-workers", String(availableParallelism())];
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args, ...workerArgs], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
}
