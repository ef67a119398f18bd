import { PRESET_SLIDER_VALUES } from "@/shared/domain/lens/presets";
import { parseArguments } from "./parse-arguments";

it("maps the flags to the preset's settings", () => {
  expect(parseArguments(["--preset", "low-light", "--marks", "yellow", "in", "out"])).toEqual({
    inputDirectory: "in",
    outputDirectory: "out",
    settings: { preset: "low_light", markColor: "yellow", ...PRESET_SLIDER_VALUES.low_light },
  });
});

it.each([
  ["--preset night in out", '--preset must be blood|low-light|high-contrast, got "night".'],
  ["--marks cyan in out", '--marks must be red|yellow, got "cyan".'],
  ["in", 'Expected IN_DIR and OUT_DIR, got ["in"].'],
  ["in out extra", "Expected IN_DIR and OUT_DIR"],
  ["--size 2 in out", "Unknown option '--size'"],
])("rejects %s", (commandLine, expectedMessage) => {
  expect(() => parseArguments(commandLine.split(" "))).toThrow(expectedMessage);
});
