import "../test/load-audio-decode";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { readCallCatalog } from "../../src/repo/call-catalog.repo";
import {
  createTone,
  encodeWav,
  readDirectoryContent,
  setUpTemporaryDirectory,
  SHORT_SCORE,
} from "../test/fixtures";
import { importRecording } from "./import-recording";
import { synthesizeLibrary } from "./synthesize-library";

const directory = setUpTemporaryDirectory();
const secondScore = { ...SHORT_SCORE, call: { ...SHORT_SCORE.call, id: "elk-second" } };

beforeEach(() => synthesizeLibrary(directory.path, [SHORT_SCORE]));

test("a new call is marked as synthesized and starts at version 1", async () => {
  expect(await readCallCatalog(directory.path)).toMatchObject([
    { ...SHORT_SCORE.call, version: 1, synthesized: true, credit: null },
  ]);
});

test("a second run changes no file", async () => {
  const expectedContent = readDirectoryContent(directory.path);
  await synthesizeLibrary(directory.path, [SHORT_SCORE]);
  expect(readDirectoryContent(directory.path)).toEqual(expectedContent);
});

test("a changed title increments the version of that call only", async () => {
  await synthesizeLibrary(directory.path, [secondScore]);
  const retitledScore = { ...SHORT_SCORE, call: { ...SHORT_SCORE.call, title: "New title" } };

  await synthesizeLibrary(directory.path, [retitledScore, secondScore]);

  expect(await readCallCatalog(directory.path)).toMatchObject([
    { title: "New title", version: 2 },
    { id: "elk-second", version: 1 },
  ]);
});

test("changed audio increments the version even if the entry is equal", async () => {
  const clipPath = path.join(directory.path, "elk-test.mp3");
  writeFileSync(clipPath, readFileSync(clipPath).reverse());
  expect(await synthesizeLibrary(directory.path, [SHORT_SCORE])).toMatchObject([{ version: 2 }]);
});

test("an operator's recording is not replaced", async () => {
  const filePath = path.join(directory.path, "input.wav");
  writeFileSync(filePath, encodeWav(createTone()));
  await importRecording(directory.path, filePath, {
    id: "elk-test",
    author: "Test",
    license: "CC0",
  });
  const expectedContent = readDirectoryContent(directory.path);

  await synthesizeLibrary(directory.path, [SHORT_SCORE]);

  expect(readDirectoryContent(directory.path)).toEqual(expectedContent);
});
