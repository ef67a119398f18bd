import { spawnSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { readCallCatalog } from "../src/repo/call-catalog.repo";
import { createTone, encodeWav, setUpTemporaryDirectory } from "./test/fixtures";

const SCRIPT_PATH = path.join(__dirname, "add-call.ts");
const ARGS = [
  "input.wav",
  "--id=other-moose",
  "--title=Cow moose",
  "--species=other",
  "--type=Rut",
  "--note=One long moan.",
  "--tier=free",
  "--author=Test recordist",
  "--license=CC0 1.0",
];

const directory = setUpTemporaryDirectory();

function runAddCall() {
  return spawnSync(process.execPath, ["--import", "tsx", SCRIPT_PATH, ...ARGS], {
    env: { ...process.env, INIT_CWD: directory.path, CALLS_DIR: "calls" },
    encoding: "utf8",
  });
}

test("adds a new call, resolving paths against the directory in which npm was invoked", async () => {
  writeFileSync(path.join(directory.path, "input.wav"), encodeWav(createTone()));

  expect(runAddCall().status).toBe(0);

  expect(await readCallCatalog(path.join(directory.path, "calls"))).toMatchObject([
    {
      id: "other-moose",
      title: "Cow moose",
      species: "other",
      callType: "Rut",
      cadenceNote: "One long moan.",
      premium: false,
      version: 1,
      credit: { author: "Test recordist", license: "CC0 1.0" },
    },
  ]);
});

test("exits with status 1 and names a missing file", () => {
  expect(runAddCall()).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Cannot read .*input\.wav/),
  });
});
