import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const CLIENT_DIRECTORY = path.join(__dirname, "../../client");
const OUTPUT_DIRECTORY = path.join(CLIENT_DIRECTORY, "dist");
const MAX_BYTECODE_BYTES = 7_000_000;

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8")) as Content;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources, sourcesContent } = readJson<SourceMap>(`${bundlePath}.map`);
  // Proves the form of the paths, without which the next check could never fail.
  assert(sources.includes("/client/src/index.ts"), `The ${platform} source map lacks the entry`);
  const devSources = sources.filter((source) => /^\/(dev|e2e|client\/test)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains development code`);

  // A bundle without NativeWind's compiled classes would run, unstyled.
  assert(sourcesContent.join().includes("height:64"), `The ${platform} bundle has no 64 pt class`);

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, no dev/ code`);
  assert(
    byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
}

execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", "--source-maps"], {
  cwd: CLIENT_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  stdio: ["ignore", "ignore", "inherit"],
});

const { fileMetadata } = readJson<{ fileMetadata: Record<"ios" | "android", { bundle: string }> }>(
  path.join(OUTPUT_DIRECTORY, "metadata.json"),
);
for (const platform of ["ios", "android"] as const) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
