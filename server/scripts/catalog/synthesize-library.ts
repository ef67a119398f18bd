import { readFile } from "node:fs/promises";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";
import type { CallReference } from "@spoorlight/common/call-reference";
import { getClipFileName } from "../../src/domain/clip";
import { createClip } from "../audio/create-clip";
import { renderScore } from "../synthesis/render-score";
import type { Score } from "../synthesis/score";
import { createCallUpdate, updateCatalog, type CallUpdate } from "./catalog-writer";

/** A recording is never replaced. A synthesized call is replaced if its entry or audio differs. */
async function shouldReplace(
  directory: string,
  current: CallReference,
  { call, mp3 }: CallUpdate,
): Promise<boolean> {
  if (!current.synthesized) return false;
  if (!isDeepStrictEqual(current, { ...call, version: current.version })) return true;
  return !mp3.equals(await readFile(path.join(directory, getClipFileName(current))));
}

/** Returns the entries that were added or changed. */
export async function synthesizeLibrary(
  directory: string,
  scores: Score[],
): Promise<CallReference[]> {
  const renderedCalls = await Promise.all(
    scores.map(async (score) => ({
      details: score.call,
      clip: await createClip(renderScore(score)),
    })),
  );

  return updateCatalog(directory, async (catalog) => {
    const updates: CallUpdate[] = [];
    for (const { details, clip } of renderedCalls) {
      const current = catalog.find(({ id }) => id === details.id);
      const update = createCallUpdate(details, clip, null, current?.version);
      if (!current || (await shouldReplace(directory, current, update))) updates.push(update);
    }
    return updates;
  });
}
