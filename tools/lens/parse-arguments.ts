import { parseArgs } from "node:util";
import { PRESET_SLIDER_VALUES } from "@/shared/domain/lens/presets";
import { LENS_PRESETS, MARK_COLORS } from "@/shared/interfaces/lens-settings";
import type { RenderOptions } from "./render-directory";

function formatChoice(choice: string): string {
  return choice.replaceAll("_", "-");
}

function formatChoices(choices: readonly string[]): string {
  return choices.map(formatChoice).join("|");
}

export const USAGE = `Usage: npm run -s lens:render -- [--preset ${formatChoices(LENS_PRESETS)}] [--marks ${formatChoices(MARK_COLORS)}] IN_DIR OUT_DIR`;

function parseChoice<Choice extends string>(
  flag: string,
  value: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => formatChoice(candidate) === value);
  if (!choice) throw new Error(`${flag} must be ${formatChoices(choices)}, got "${value}".`);
  return choice;
}

export function parseArguments(args: string[]): RenderOptions {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      preset: { type: "string", default: "blood" },
      marks: { type: "string", default: "red" },
    },
  });
  const preset = parseChoice("--preset", values.preset, LENS_PRESETS);
  const markColor = parseChoice("--marks", values.marks, MARK_COLORS);
  const [inputDirectory, outputDirectory] = positionals;
  if (!inputDirectory || !outputDirectory || positionals.length > 2) {
    throw new Error(`Expected IN_DIR and OUT_DIR, got ${JSON.stringify(positionals)}.`);
  }
  return {
    inputDirectory,
    outputDirectory,
    settings: { preset, markColor, ...PRESET_SLIDER_VALUES[preset] },
  };
}
