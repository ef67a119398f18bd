import { spawnExpo } from "./spawn-expo";

const expo = spawnExpo(["export", "--platform", "web"]);
expo.stdout?.pipe(process.stdout);
expo.on("close", (exitCode) => process.exit(exitCode ?? 1));
