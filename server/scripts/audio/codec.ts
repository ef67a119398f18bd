import decode from "audio-decode";
import { createMp3Encoder } from "wasm-media-encoders";
import { mixInto, type MonoAudio } from "./signal";

// A constant bitrate lets players seek exactly without a seek table.
const MP3_SETTINGS = { channels: 1, bitrate: 96, outputSampleRate: 44_100 } as const;

/** Detects the format from the content and mixes all channels down to mono. */
export async function decodeAudio(fileContent: Uint8Array): Promise<MonoAudio> {
  const { channelData, sampleRate } = await decode(fileContent);
  const sampleCount = channelData[0]?.length;
  if (!sampleCount) throw new Error("No audio samples");

  const samples = new Float32Array(sampleCount);
  for (const channel of channelData) mixInto(samples, channel, 1 / channelData.length);
  if (!samples.every(Number.isFinite)) throw new Error("Non-finite audio samples");
  return { samples, sampleRate };
}

export async function encodeMp3({ samples, sampleRate }: MonoAudio): Promise<Buffer> {
  const encoder = await createMp3Encoder();
  encoder.configure({ ...MP3_SETTINGS, sampleRate });
  // The encoder reuses its output buffer, so the frames are copied before finalize().
  const frames = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([frames, encoder.finalize()]);
}
