import { symlinkSync, writeFileSync } from "node:fs";
import path from "node:path";
import { CATALOG, createCall, createCallsDirectory } from "../../test/calls-fixture";
import { readCallCatalog } from "./call-catalog.repo";

function readCatalogText(text) {
  const directory = createCallsDirectory();
  writeFileSync(path.join(directory, "catalog.json"), text);
  return readCallCatalog(directory);
}

describe("readCallCatalog", () => {
  test("accepts a byte-order mark", async () => {
    expect(await readCatalogText(`\uFEFF${JSON.stringify(CATALOG)}`)).toEqual(CATALOG);
  });

  test.each([
    ["an unknown species", createCall("elk-bark", { species: "yak" }), /\(elk-bark\): species/],
    ["a path as its id", createCall("../secret"), /\(\.\.\/secret\): id/],
    ["a duplicate id", createCall("elk-bugle"), /entry 2 \(elk-bugle\): id is not unique/],
    ["no clip", createCall("elk-mew"), /\(elk-mew\).*no such file.*elk-mew\.mp3/],
    [
      "a wrong size",
      createCall("elk-bark", { format: "m4a", bytes: 7 }),
      /\(elk-bark\): bytes is 7/,
    ],
    [
      "another call's audioPath",
      { ...CATALOG[1], audioPath: CATALOG[0].audioPath },
      /\(elk-bark\): audioPath/,
    ],
    ["no fields", null, /entry 2 \(no id\)/],
  ])("names the entry that has %s", async (_description, entry, expectedMessage) => {
    const directory = createCallsDirectory([CATALOG[0], entry]);

    await expect(readCallCatalog(directory)).rejects.toThrow(expectedMessage);
  });

  test("rejects a clip that links to a file outside the directory", async () => {
    const directory = createCallsDirectory([createCall("elk-mew")]);
    symlinkSync(
      path.join(createCallsDirectory(), "elk-bugle.mp3"),
      path.join(directory, "elk-mew.mp3"),
    );

    await expect(readCallCatalog(directory)).rejects.toThrow("elk-mew.mp3 is not a regular file");
  });

  test.each(["", "[{", "{}"])("names the file when its content is %j", async (text) => {
    await expect(readCatalogText(text)).rejects.toThrow(/Cannot read .*catalog\.json/);
  });
});
