import { readFile } from "node:fs/promises";
import type { CallReference } from "@spoorlight/common/call-reference";
import { decodeAudio } from "../audio/codec";
import { createClip } from "../audio/create-clip";
import { getDurationSec, type MonoAudio } from "../audio/signal";
import type { AddCallOptions } from "./add-call-arguments";
import { createCallUpdate, updateCatalog, type CallDetails } from "./catalog-writer";

const MIN_DURATION_SEC = 0.5;
const MAX_DURATION_SEC = 180;

async function readRecording(filePath: string): Promise<MonoAudio> {
  const audio = await readFile(filePath)
    .then(decodeAudio)
    .catch((cause: Error) => {
      throw new Error(`Cannot read ${filePath} as audio: ${cause.message}`, { cause });
    });
  const durationSec = getDurationSec(audio);
  if (durationSec < MIN_DURATION_SEC || durationSec > MAX_DURATION_SEC) {
    throw new Error(
      `${filePath} lasts ${durationSec.toFixed(2)} s, expected ${MIN_DURATION_SEC} to ${MAX_DURATION_SEC} s.`,
    );
  }
  return audio;
}

function resolveDetails(options: AddCallOptions, current: CallReference | undefined): CallDetails {
  const { id } = options;
  const title = options.title ?? current?.title;
  const species = options.species ?? current?.species;
  const callType = options.type ?? current?.callType;
  const cadenceNote = options.note ?? current?.cadenceNote;
  const premium = options.tier ? options.tier === "premium" : current?.premium;
  if (!title || !species || !callType || !cadenceNote || premium === undefined) {
    throw new Error(
      `${id} is not in the catalog. A new call needs --title, --species, --type, --note and --tier.`,
    );
  }
  return { id, title, species, callType, cadenceNote, premium };
}

/** Adds the recording at `filePath` as a new call, or replaces the call with `options.id`. */
export async function importRecording(
  directory: string,
  filePath: string,
  options: AddCallOptions,
): Promise<CallReference> {
  const clip = await createClip(await readRecording(filePath));
  const credit = { author: options.author, license: options.license };

  const [call] = await updateCatalog(directory, async (catalog) => {
    const current = catalog.find(({ id }) => id === options.id);
    return [createCallUpdate(resolveDetails(options, current), clip, credit, current?.version)];
  });
  return call!;
}
