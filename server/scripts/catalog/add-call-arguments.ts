import { parseArgs } from "node:util";
import { callReferenceSchema, SPECIES } from "@spoorlight/common/call-reference";
import { z } from "zod";

const USAGE = `Usage: npm run calls:add -- FILE --id ID --author TEXT --license TEXT [details]

Details are required for a new id. For an existing id, each replaces the current value.
  --title TEXT
  --species ${SPECIES.join("|")}
  --type TEXT
  --note TEXT
  --tier free|premium`;

const { shape } = callReferenceSchema;
const textSchema = z.string("is required").trim().min(1, "must not be blank");

const optionsSchema = z.object({
  id: z
    .string("is required")
    .refine(
      (id) => shape.id.safeParse(id).success,
      `must be at most ${shape.id.maxLength} lowercase letters, digits and hyphens, such as elk-cow-mew`,
    ),
  author: textSchema,
  license: textSchema,
  title: textSchema.pipe(shape.title).optional(),
  species: shape.species.optional(),
  type: textSchema.pipe(shape.callType).optional(),
  note: textSchema.pipe(shape.cadenceNote).optional(),
  tier: z.enum(["free", "premium"]).optional(),
});

export type AddCallOptions = z.infer<typeof optionsSchema>;

export function parseAddCallArguments(args: string[]): { file: string; options: AddCallOptions } {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.keys(optionsSchema.shape).map((name) => [name, { type: "string" }] as const),
    ),
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) {
    throw new Error(`Expected 1 audio file, received ${positionals.length}.\n\n${USAGE}`);
  }

  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) {
    const problems = error.issues.map((issue) => `--${issue.path.join()}: ${issue.message}`);
    throw new Error(`${problems.join("\n")}\n\n${USAGE}`);
  }
  return { file, options };
}
