import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { MonoAudio } from "../audio/signal";
import type { Score } from "../synthesis/score";

export const SHORT_SCORE: Score = {
  call: {
    id: "elk-test",
    title: "Test call",
    species: "elk",
    callType: "Contact",
    cadenceNote: "One short note.",
    premium: true,
  },
  source: "Test fixture.",
  parts: [
    {
      voice: { pitchHz: 900, envelope: 1, rasp: 0.2, breath: 0.1, formants: [[900, 400, 0]] },
      notes: [[0, 0.1]],
    },
  ],
};

export function createTone({
  durationSec = 1,
  frequencyHz = 1000,
  amplitude = 0.5,
  sampleRate = 44_100,
} = {}): MonoAudio {
  const phaseStep = (2 * Math.PI * frequencyHz) / sampleRate;
  const samples = new Float32Array(Math.round(durationSec * sampleRate)).map(
    (_, index) => amplitude * Math.sin(index * phaseStep),
  );
  return { samples, sampleRate };
}

/** Encodes one channel per argument as 32-bit floating-point WAV. */
export function encodeWav(...channels: [MonoAudio, ...MonoAudio[]]) {
  const [{ samples, sampleRate }] = channels;
  const data = new Float32Array(samples.length * channels.length).map(
    (_, index) => channels[index % channels.length]!.samples[Math.floor(index / channels.length)]!,
  );
  const blockAlign = channels.length * data.BYTES_PER_ELEMENT;
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + data.byteLength, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size.
  header.writeUInt16LE(3, 20); // IEEE floating point.
  header.writeUInt16LE(channels.length, 22);
  header.writeUInt32LE(sampleRate, 24);
  header.writeUInt32LE(sampleRate * blockAlign, 28);
  header.writeUInt16LE(blockAlign, 32);
  header.writeUInt16LE(32, 34); // Bits per sample.
  header.write("data", 36);
  header.writeUInt32LE(data.byteLength, 40);
  return Buffer.concat([header, Buffer.from(data.buffer)]);
}

/** Gives each test of the calling file an empty directory, and deletes it afterwards. */
export function setUpTemporaryDirectory() {
  const directory = { path: "" };
  beforeEach(() => {
    directory.path = mkdtempSync(path.join(tmpdir(), "spoorlight-calls-"));
  });
  afterEach(() => rmSync(directory.path, { recursive: true }));
  return directory;
}

/** Maps each file name to its content in base64. */
export function readDirectoryContent(directory: string) {
  return Object.fromEntries(
    readdirSync(directory).map((name) => [
      name,
      readFileSync(path.join(directory, name), "base64"),
    ]),
  );
}
