import "../test/load-audio-decode";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { readCallCatalog } from "../../src/repo/call-catalog.repo";
import { encodeMp3 } from "../audio/codec";
import {
  createTone,
  encodeWav,
  readDirectoryContent,
  setUpTemporaryDirectory,
  SHORT_SCORE,
} from "../test/fixtures";
import type { AddCallOptions } from "./add-call-arguments";
import { importRecording } from "./import-recording";
import { synthesizeLibrary } from "./synthesize-library";

const CREDIT = { author: "Test recordist", license: "CC0 1.0" };
const TONE_WAV = encodeWav(createTone());

const directory = setUpTemporaryDirectory();
let callsDirectory: string;

beforeEach(async () => {
  callsDirectory = path.join(directory.path, "calls");
  await synthesizeLibrary(callsDirectory, [SHORT_SCORE]);
});

function importContent(content: Buffer, options: Partial<AddCallOptions> = {}) {
  const filePath = path.join(directory.path, "input");
  writeFileSync(filePath, content);
  return importRecording(callsDirectory, filePath, { id: "elk-test", ...CREDIT, ...options });
}

test("a recording replaces a synthesized call and keeps its details", async () => {
  await importContent(TONE_WAV);
  expect(await readCallCatalog(callsDirectory)).toMatchObject([
    { ...SHORT_SCORE.call, version: 2, synthesized: false, credit: CREDIT },
  ]);
});

test("options override the details of the replaced call", async () => {
  const call = await importContent(TONE_WAV, { note: "A new note.", tier: "free" });
  expect(call).toMatchObject({ title: "Test call", cadenceNote: "A new note.", premium: false });
});

test.each([8000, 96_000])("the duration is preserved at %d Hz", async (sampleRate) => {
  const { durationSec } = await importContent(encodeWav(createTone({ sampleRate })));
  expect(durationSec).toBeGreaterThanOrEqual(1);
  expect(durationSec).toBeLessThan(1.1);
});

test("the waveform shows where the recording is silent", async () => {
  const audio = createTone({ durationSec: 2 });
  audio.samples.fill(0, audio.sampleRate);

  const { waveform } = await importContent(await encodeMp3(audio));

  expect(Math.min(...waveform.slice(3, 30))).toBeGreaterThan(95);
  expect(waveform.slice(34)).toEqual(Array(30).fill(0));
});

test("a call on the right channel only is kept", async () => {
  const { waveform } = await importContent(encodeWav(createTone({ amplitude: 0 }), createTone()));
  expect(waveform[32]).toBeGreaterThan(95);
});

test("a new id without details is rejected", async () => {
  await expect(importContent(TONE_WAV, { id: "elk-typo" })).rejects.toThrow(
    "elk-typo is not in the catalog. A new call needs --title",
  );
});

test.each([
  ["an empty file", Buffer.alloc(0), "Cannot read"],
  ["a web page", Buffer.from("<!doctype html><title>Not found</title>"), "Cannot read"],
  ["a header without samples", TONE_WAV.subarray(0, 44), "Cannot read"],
  ["NaN audio", encodeWav(createTone({ amplitude: NaN })), "Non-finite audio samples"],
  ["silence", encodeWav(createTone({ amplitude: 0 })), "The audio is silent"],
  ["0.1 s of audio", encodeWav(createTone({ durationSec: 0.1 })), "expected 0.5 to 180 s"],
  [
    "181 s of audio",
    encodeWav(createTone({ durationSec: 181, sampleRate: 300 })),
    "lasts 181.00 s",
  ],
])("%s is rejected and changes no file", async (_description, content, expectedMessage) => {
  const expectedContent = readDirectoryContent(callsDirectory);
  await expect(importContent(content)).rejects.toThrow(expectedMessage);
  expect(readDirectoryContent(callsDirectory)).toEqual(expectedContent);
});
