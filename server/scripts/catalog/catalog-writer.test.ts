import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { Species } from "@spoorlight/common/call-reference";
import { readCallCatalog } from "../../src/repo/call-catalog.repo";
import { readDirectoryContent, setUpTemporaryDirectory, SHORT_SCORE } from "../test/fixtures";
import { createCallUpdate, updateCatalog } from "./catalog-writer";

const directory = setUpTemporaryDirectory();

function createUpdate(id: string, species: Species, content = "audio") {
  const clip = { mp3: Buffer.from(content), durationSec: 1, waveform: [100] };
  return createCallUpdate({ ...SHORT_SCORE.call, id, species }, clip, null);
}

function saveCall(id: string, species: Species) {
  return updateCatalog(directory.path, async () => [createUpdate(id, species)]);
}

test("a new call is listed after the other calls of its species", async () => {
  await saveCall("bugle", "elk");
  await saveCall("yelp", "turkey");
  await saveCall("mew", "elk");
  const catalog = await readCallCatalog(directory.path);
  expect(catalog.map(({ id }) => id)).toEqual(["bugle", "mew", "yelp"]);
});

test("a failed catalog write keeps the previous clip", async () => {
  await saveCall("bugle", "elk");
  const expectedContent = readDirectoryContent(directory.path);

  const result = updateCatalog(directory.path, async () => {
    mkdirSync(path.join(directory.path, ".staging", "catalog.json"));
    return [createUpdate("bugle", "elk", "new audio")];
  });

  await expect(result).rejects.toThrow("EISDIR");
  expect(readDirectoryContent(directory.path)).toEqual(expectedContent);
});

test("a second writer is rejected while the first one runs", async () => {
  expect.assertions(1);
  await updateCatalog(directory.path, async () => {
    await expect(saveCall("yelp", "turkey")).rejects.toThrow("The catalog is locked");
    return [];
  });
});

test.each([
  ["catalog.json", "Cannot read"],
  ["bugle.mp3", "bugle.mp3 exists but is not in the catalog"],
])("an unrecognized %s is not overwritten", async (fileName, expectedMessage) => {
  writeFileSync(path.join(directory.path, fileName), "operator data");
  const expectedContent = readDirectoryContent(directory.path);

  await expect(saveCall("bugle", "elk")).rejects.toThrow(expectedMessage);
  expect(readDirectoryContent(directory.path)).toEqual(expectedContent);
});
