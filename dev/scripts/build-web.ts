import { spawnExpo } from "./spawn-expo";

spawnExpo(["export", "--platform", "web"]).on("exit", (exitCode) => process.exit(exitCode ?? 1));
