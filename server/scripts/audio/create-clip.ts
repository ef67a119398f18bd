import { decodeAudio, encodeMp3 } from "./codec";
import { normalizeLoudness } from "./loudness";
import { fadeEdges, getDurationSec, measureRms, type MonoAudio } from "./signal";

const FADE_SEC = 0.01;
const WAVEFORM_LENGTH = 64;
const WAVEFORM_MAX_LEVEL = 100;
// An exponent below 1 keeps quiet notes visible. A decibel scale would also fill the gaps.
const WAVEFORM_EXPONENT = 0.75;

export interface Clip {
  mp3: Buffer;
  durationSec: number;
  waveform: number[];
}

function measureWaveform(samples: Float32Array): number[] {
  const sliceLength = samples.length / WAVEFORM_LENGTH;
  const levels = Array.from({ length: WAVEFORM_LENGTH }, (_, index) =>
    measureRms(samples.subarray(index * sliceLength, (index + 1) * sliceLength)),
  );
  const maxLevel = Math.max(...levels);
  return levels.map((level) =>
    Math.round(WAVEFORM_MAX_LEVEL * (level / maxLevel) ** WAVEFORM_EXPONENT),
  );
}

/** Measures the decoded MP3, so that duration and waveform include the encoder's padding. */
export async function createClip(audio: MonoAudio): Promise<Clip> {
  const samples = fadeEdges(audio.samples, FADE_SEC * audio.sampleRate);
  const mp3 = await encodeMp3(normalizeLoudness({ ...audio, samples }));
  const decoded = await decodeAudio(mp3);
  return {
    mp3,
    durationSec: Number(getDurationSec(decoded).toFixed(2)),
    waveform: measureWaveform(decoded.samples),
  };
}
