import { applyFilter } from "./filter";
import { applyGain, convertDbToGain, measurePeak, measureRms, type MonoAudio } from "./signal";

// The EBU R 128 level. At a higher one, sharp calls such as clucks would reach the peak limit.
export const TARGET_LUFS = -23;
const PEAK_LIMIT_DBFS = -2;

// These constants are from ITU-R BS.1770.
const K_WEIGHTING_SHELF = {
  getFrequencyHz: () => 1681.97,
  q: 0.7072,
  lowGain: 1,
  bandGain: convertDbToGain(2),
  highGain: convertDbToGain(4),
};
const K_WEIGHTING_HIGH_PASS = { getFrequencyHz: () => 38.14, q: 0.5003, highGain: 1 };
const BLOCK_SEC = 0.4;
const HOP_SEC = 0.1;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;
const CALIBRATION_DB = -0.691;

function getMeanLufs(blockPowers: number[]): number {
  const meanPower = blockPowers.reduce((mean, power) => mean + power / blockPowers.length, 0);
  return CALIBRATION_DB + 10 * Math.log10(meanPower);
}

/** Returns the gated integrated loudness in LUFS, or -Infinity for silence. */
export function measureLoudness(audio: MonoAudio): number {
  const { samples } = applyFilter(applyFilter(audio, K_WEIGHTING_SHELF), K_WEIGHTING_HIGH_PASS);
  const blockLength = Math.round(BLOCK_SEC * audio.sampleRate);
  const hopLength = Math.round(HOP_SEC * audio.sampleRate);

  const blockPowers: number[] = [];
  for (let start = 0; start + blockLength <= samples.length; start += hopLength) {
    const power = measureRms(samples.subarray(start, start + blockLength)) ** 2;
    if (getMeanLufs([power]) > ABSOLUTE_GATE_LUFS) blockPowers.push(power);
  }
  const relativeGateLufs = getMeanLufs(blockPowers) + RELATIVE_GATE_LU;
  return getMeanLufs(blockPowers.filter((power) => getMeanLufs([power]) > relativeGateLufs));
}

/** Scales `audio` to TARGET_LUFS, or as close to it as PEAK_LIMIT_DBFS allows. */
export function normalizeLoudness(audio: MonoAudio): MonoAudio {
  const loudnessLufs = measureLoudness(audio);
  if (!Number.isFinite(loudnessLufs)) {
    throw new Error(`The audio is silent (below ${ABSOLUTE_GATE_LUFS} LUFS).`);
  }
  const loudnessGain = convertDbToGain(TARGET_LUFS - loudnessLufs);
  const maxGain = convertDbToGain(PEAK_LIMIT_DBFS) / measurePeak(audio.samples);
  return { ...audio, samples: applyGain(audio.samples, Math.min(loudnessGain, maxGain)) };
}
