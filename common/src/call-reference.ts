import { z } from "zod";

export const SPECIES = [
  "whitetail",
  "elk",
  "turkey",
  "duck",
  "predator",
  "coyote",
  "waterfowl",
  "other",
] as const;
export type Species = (typeof SPECIES)[number];

export const AUDIO_FORMATS = ["mp3", "m4a"] as const;

export const callReferenceSchema = z.object({
  // The id becomes part of a URL and a file name, so it has a restricted alphabet.
  id: z
    .string()
    .max(64)
    .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  title: z.string().min(1).max(60),
  species: z.enum(SPECIES),
  callType: z.string().min(1).max(30),
  durationSec: z.number().positive(),
  cadenceNote: z.string().min(1).max(400),
  audioPath: z.string().regex(/^\/calls\/[a-z0-9-]+\/audio$/),
  premium: z.boolean(),
  version: z.int().positive(),
  format: z.enum(AUDIO_FORMATS),
  bytes: z.int().positive(),
  waveform: z
    .array(z.int().min(0).max(100))
    .min(1)
    .max(256)
    .describe("Level of each equal slice of the clip, from 0 to 100."),
  synthesized: z.boolean(),
  credit: z
    .object({ author: z.string().min(1), license: z.string().min(1) })
    .nullable()
    .describe("Set for recordings, null for synthesized clips."),
});

export const callCatalogSchema = z.array(callReferenceSchema);

export type CallReference = z.infer<typeof callReferenceSchema>;
