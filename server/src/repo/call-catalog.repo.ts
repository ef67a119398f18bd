import { lstat, readFile } from "node:fs/promises";
import path from "node:path";
import { callReferenceSchema, type CallReference } from "@spoorlight/common/call-reference";
import { z } from "zod";
import { getAudioPath, getClipFileName } from "../domain/clip";

export const CATALOG_FILE_NAME = "catalog.json";

const entryIdSchema = z.object({ id: z.string() }).catch({ id: "no id" });

async function readEntries(catalogPath: string): Promise<unknown[]> {
  // TextDecoder removes the byte-order mark that some editors add.
  const entries: unknown = JSON.parse(new TextDecoder().decode(await readFile(catalogPath)));
  if (!Array.isArray(entries)) throw new Error("expected a JSON array of calls");
  return entries;
}

async function assertClipMatches(directory: string, call: CallReference): Promise<void> {
  const fileName = getClipFileName(call);
  // lstat does not follow symbolic links, which could point outside `directory`.
  const stats = await lstat(path.join(directory, fileName));
  if (!stats.isFile()) throw new Error(`${fileName} is not a regular file`);
  if (stats.size !== call.bytes) {
    throw new Error(`bytes is ${call.bytes}, but ${fileName} has ${stats.size} bytes`);
  }
}

async function parseEntry(
  entry: unknown,
  directory: string,
  previousCalls: CallReference[],
): Promise<CallReference> {
  const { data: call, error } = callReferenceSchema.safeParse(entry);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`);
    throw new Error(problems.join("; "));
  }
  if (previousCalls.some(({ id }) => id === call.id)) throw new Error("id is not unique");
  if (call.audioPath !== getAudioPath(call.id)) {
    throw new Error(`audioPath is ${call.audioPath}, expected ${getAudioPath(call.id)}`);
  }
  await assertClipMatches(directory, call);
  return call;
}

/** Validates every entry against its clip. The error names the first invalid entry. */
export async function readCallCatalog(directory: string): Promise<CallReference[]> {
  const catalogPath = path.join(directory, CATALOG_FILE_NAME);
  const entries = await readEntries(catalogPath).catch((cause: Error) => {
    throw new Error(`Cannot read ${catalogPath}: ${cause.message}`, { cause });
  });

  const calls: CallReference[] = [];
  for (const [index, entry] of entries.entries()) {
    const call = await parseEntry(entry, directory, calls).catch((cause: Error) => {
      const { id } = entryIdSchema.parse(entry);
      throw new Error(`${catalogPath}, entry ${index + 1} (${id}): ${cause.message}`, { cause });
    });
    calls.push(call);
  }
  return calls;
}
