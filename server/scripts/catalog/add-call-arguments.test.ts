import { parseAddCallArguments } from "./add-call-arguments";

const VALID_ARGS = ["bugle.wav", "--id", "elk-bugle", "--author", "Test", "--license", "CC0"];

test("no arguments produce the usage", () => {
  expect(() => parseAddCallArguments([])).toThrow("Usage: npm run calls:add");
});

test("the error names every missing option", () => {
  expect(() => parseAddCallArguments(["bugle.wav"])).toThrow(
    "--id: is required\n--author: is required\n--license: is required",
  );
});

test.each([
  [["--id", "../bugle"], "--id: must be at most 64 lowercase letters"],
  [["--author", "  "], "--author: must not be blank"],
  [["--species", "moose"], "--species: Invalid option"],
  [["--title", "x".repeat(61)], "--title: Too big"],
  [["--tier", "gold"], "--tier: Invalid option"],
  [["--volume", "11"], "Unknown option '--volume'"],
  [["second.wav"], "Expected 1 audio file, received 2"],
])("%j is rejected", (extraArgs, expectedMessage) => {
  expect(() => parseAddCallArguments([...VALID_ARGS, ...extraArgs])).toThrow(expectedMessage);
});
