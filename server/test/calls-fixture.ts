import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { registerCleanup } from "./cleanup";

export const CLIP_CONTENT = "0123456789";

export function createCall(id, overrides = {}) {
  return {
    id,
    title: "Bugle",
    species: "elk",
    callType: "Bugle",
    durationSec: 3,
    cadenceNote: "One rising note.",
    audioPath: `/calls/${id}/audio`,
    premium: false,
    version: 1,
    format: "mp3",
    bytes: CLIP_CONTENT.length,
    waveform: [10, 100, 40],
    synthesized: true,
    credit: null,
    ...overrides,
  };
}

export const CATALOG = [createCall("elk-bugle"), createCall("elk-bark", { format: "m4a" })];

/** Creates a temporary directory with `catalog` and the clips of CATALOG. */
export function createCallsDirectory(catalog: unknown = CATALOG) {
  const directory = mkdtempSync(path.join(tmpdir(), "spoorlight-calls-"));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  writeFileSync(path.join(directory, "catalog.json"), JSON.stringify(catalog));
  for (const { id, format } of CATALOG) {
    writeFileSync(path.join(directory, `${id}.${format}`), CLIP_CONTENT);
  }
  return directory;
}
