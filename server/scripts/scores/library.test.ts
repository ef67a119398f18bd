import "../test/load-audio-decode";
import { readFileSync } from "node:fs";
import path from "node:path";
import { callCatalogSchema, SPECIES } from "@spoorlight/common/call-reference";
import catalogJson from "../../media/calls/catalog.json";
import { getCallsDirectory } from "../../src/config/config";
import { readCallCatalog } from "../../src/repo/call-catalog.repo";
import { decodeAudio } from "../audio/codec";
import { measureLoudness, TARGET_LUFS } from "../audio/loudness";
import { getDurationSec, measurePeak, type MonoAudio } from "../audio/signal";
import type { Figures } from "../synthesis/score";
import { measureFigures } from "../test/measure-figures";
import { SCORES } from "./library";

const MAX_RELATIVE_ERROR = 0.15;
const MIN_GAP_TO_NOTE_RATIO = 0.25;
const EDGE_SAMPLE_COUNT = 500;

const directory = getCallsDirectory({});
const catalog = callCatalogSchema.parse(catalogJson);
const recordingIds = catalog.filter((call) => !call.synthesized).map((call) => call.id);
const shippedScores = SCORES.filter(({ call }) => !recordingIds.includes(call.id));

test("the server accepts the shipped catalog of at least 24 calls", async () => {
  expect((await readCallCatalog(directory)).length).toBeGreaterThanOrEqual(24);
});

test.each(SPECIES)("%s has a free sample", (species) => {
  expect(catalog).toContainEqual(expect.objectContaining({ species, premium: false }));
});

test("the synthesized clips total at most 3 MB", () => {
  const totalBytes = catalog
    .filter((call) => call.synthesized)
    .reduce((sum, call) => sum + call.bytes, 0);
  expect(totalBytes).toBeLessThanOrEqual(3_000_000);
});

describe.each(shippedScores)("$call.id", (score) => {
  let audio: MonoAudio;
  let figures: Figures;

  beforeAll(async () => {
    audio = await decodeAudio(readFileSync(path.join(directory, `${score.call.id}.mp3`)));
    const firstPhraseEndSec = score.repeatStartsSec?.[0] ?? getDurationSec(audio);
    const samples = audio.samples.subarray(0, firstPhraseEndSec * audio.sampleRate);
    const noteDurations = score.parts.flatMap(({ notes }) =>
      notes.map(([, durationSec]) => durationSec),
    );
    figures = measureFigures(
      { ...audio, samples },
      MIN_GAP_TO_NOTE_RATIO * Math.min(...noteDurations),
    );
  });

  test("the catalog has the details of the score", () => {
    expect(catalog).toContainEqual(expect.objectContaining(score.call));
  });

  test.each(Object.entries({ ...score.estimated, ...score.recorded }))(
    "%s is within 15 percent of %d",
    (name, expected) => {
      const relativeError = Math.abs(figures[name as keyof Figures] / expected - 1);
      expect(relativeError).toBeLessThanOrEqual(MAX_RELATIVE_ERROR);
    },
  );

  for (const [name, [min, max]] of Object.entries(score.published ?? {})) {
    test(`${name} is in the published range of ${min} to ${max}`, () => {
      expect(figures[name as keyof Figures]).toBeGreaterThanOrEqual(min);
      expect(figures[name as keyof Figures]).toBeLessThanOrEqual(max);
    });
  }

  test("loudness is within 1 LU of the target", () => {
    expect(Math.abs(measureLoudness(audio) - TARGET_LUFS)).toBeLessThan(1);
  });

  test("the peak is below full scale", () => {
    expect(measurePeak(audio.samples)).toBeLessThan(0.9);
  });

  test("both ends are silent, so a loop does not click", () => {
    expect(measurePeak(audio.samples.subarray(0, EDGE_SAMPLE_COUNT))).toBeLessThan(0.001);
    expect(measurePeak(audio.samples.subarray(-EDGE_SAMPLE_COUNT))).toBeLessThan(0.001);
  });
});
