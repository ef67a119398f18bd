import { existsSync } from "node:fs";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { callReferenceSchema, type CallReference } from "@spoorlight/common/call-reference";
import { getAudioPath, getClipFileName } from "../../src/domain/clip";
import { CATALOG_FILE_NAME, readCallCatalog } from "../../src/repo/call-catalog.repo";
import type { Clip } from "../audio/create-clip";

const STAGING_DIRECTORY_NAME = ".staging";

export type CallDetails = Pick<
  CallReference,
  "id" | "title" | "species" | "callType" | "cadenceNote" | "premium"
>;

export interface CallUpdate {
  call: CallReference;
  mp3: Buffer;
}

/** A null `credit` marks the clip as synthesized. */
export function createCallUpdate(
  details: CallDetails,
  { mp3, durationSec, waveform }: Clip,
  credit: CallReference["credit"],
  currentVersion = 0,
): CallUpdate {
  const call = callReferenceSchema.parse({
    ...details,
    durationSec,
    audioPath: getAudioPath(details.id),
    version: currentVersion + 1,
    format: "mp3",
    bytes: mp3.length,
    waveform,
    synthesized: credit === null,
    credit,
  });
  return { call, mp3 };
}

/** Replaces the entry with the same id, or inserts `call` after the last entry of its species. */
function upsertCall(catalog: CallReference[], call: CallReference): CallReference[] {
  const currentIndex = catalog.findIndex(({ id }) => id === call.id);
  if (currentIndex >= 0) return catalog.with(currentIndex, call);
  const speciesIndex = catalog.findLastIndex(({ species }) => species === call.species);
  return speciesIndex >= 0 ? catalog.toSpliced(speciesIndex + 1, 0, call) : [...catalog, call];
}

/** Writes one entry per line, so that a diff shows which calls changed. */
function serializeCatalog(catalog: CallReference[]): string {
  return `[\n${catalog.map((call) => `  ${JSON.stringify(call)}`).join(",\n")}\n]\n`;
}

/** mkdir fails if the directory exists, so the staging directory is also the write lock. */
async function createStagingDirectory(directory: string): Promise<string> {
  const stagingDirectory = path.join(directory, STAGING_DIRECTORY_NAME);
  await mkdir(directory, { recursive: true });
  await mkdir(stagingDirectory).catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== "EEXIST") throw cause;
    throw new Error(`The catalog is locked. If no other command runs, delete ${stagingDirectory}.`);
  });
  return stagingDirectory;
}

/** A clip that the catalog does not list may be an operator's only copy of a recording. */
function assertNoUnlistedClip(
  directory: string,
  catalog: CallReference[],
  call: CallReference,
): void {
  const fileName = getClipFileName(call);
  const isListed = catalog.map(getClipFileName).includes(fileName);
  if (!isListed && existsSync(path.join(directory, fileName))) {
    throw new Error(`${fileName} exists but is not in the catalog. Move it out of ${directory}.`);
  }
}

/**
 * Applies the updates that `createUpdates` derives from the current catalog, and returns their
 * entries. All files are staged before the first rename, so a failed write changes nothing.
 */
export async function updateCatalog(
  directory: string,
  createUpdates: (catalog: CallReference[]) => Promise<CallUpdate[]>,
): Promise<CallReference[]> {
  const stagingDirectory = await createStagingDirectory(directory);
  try {
    const hasCatalog = existsSync(path.join(directory, CATALOG_FILE_NAME));
    const catalog = hasCatalog ? await readCallCatalog(directory) : [];
    const updates = await createUpdates(catalog);
    const updatedCalls = updates.map(({ call }) => call);
    for (const call of updatedCalls) assertNoUnlistedClip(directory, catalog, call);

    const files = [
      ...updates.map(({ call, mp3 }) => ({ name: getClipFileName(call), content: mp3 })),
      {
        name: CATALOG_FILE_NAME,
        content: serializeCatalog(updatedCalls.reduce(upsertCall, catalog)),
      },
    ];
    for (const { name, content } of files) {
      await writeFile(path.join(stagingDirectory, name), content, { flush: true });
    }
    for (const { name } of files) {
      await rename(path.join(stagingDirectory, name), path.join(directory, name));
    }
    return updatedCalls;
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
