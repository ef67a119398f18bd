import { PitchDetector } from "pitchy";
import { convertDbToGain, measureRms, type MonoAudio } from "../audio/signal";
import type { Figures } from "../synthesis/score";

const LEVEL_FRAME_SEC = 0.003;
const NOTE_THRESHOLD_DB = -20;
const PITCH_FRAME_LENGTH = 2048;
const PITCH_HOP_LENGTH = 1024;
// The default of 0.9 reports raspy notes an octave too low.
const PITCH_PEAK_THRESHOLD = 0.8;
const MIN_PITCH_CLARITY = 0.6;

interface Span {
  startSec: number;
  endSec: number;
}

function getMedian(values: number[]) {
  const sorted = values.toSorted((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** Returns the frames whose RMS is within NOTE_THRESHOLD_DB of the loudest frame. */
function findLoudFrames({ samples, sampleRate }: MonoAudio, length: number, hopLength: number) {
  const frames = [];
  for (let start = 0; start + length <= samples.length; start += hopLength) {
    const frame = samples.subarray(start, start + length);
    frames.push({ samples: frame, level: measureRms(frame), startSec: start / sampleRate });
  }
  const maxLevel = Math.max(...frames.map(({ level }) => level));
  return frames.filter(({ level }) => level > maxLevel * convertDbToGain(NOTE_THRESHOLD_DB));
}

function findNotes(audio: MonoAudio, minGapSec: number) {
  const frameLength = Math.round(LEVEL_FRAME_SEC * audio.sampleRate);
  const notes: Span[] = [];
  for (const { startSec } of findLoudFrames(audio, frameLength, frameLength)) {
    const endSec = startSec + LEVEL_FRAME_SEC;
    const lastNote = notes.at(-1);
    if (lastNote && startSec - lastNote.endSec < minGapSec) lastNote.endSec = endSec;
    else notes.push({ startSec, endSec });
  }
  return notes;
}

function measurePitch(audio: MonoAudio) {
  const detector = PitchDetector.forFloat32Array(PITCH_FRAME_LENGTH);
  detector.clarityThreshold = PITCH_PEAK_THRESHOLD;
  // Autocorrelation needs two periods in a frame.
  const minPitchHz = (2 * audio.sampleRate) / PITCH_FRAME_LENGTH;
  const pitches = findLoudFrames(audio, PITCH_FRAME_LENGTH, PITCH_HOP_LENGTH)
    .map(({ samples }) => detector.findPitch(samples, audio.sampleRate))
    .filter(([pitchHz, clarity]) => pitchHz >= minPitchHz && clarity >= MIN_PITCH_CLARITY)
    .map(([pitchHz]) => pitchHz);
  return getMedian(pitches);
}

/** Differencing scales a sine of frequency f by 2 sin(πf / sampleRate). This solves for f. */
function measureRmsFrequency({ samples, sampleRate }: MonoAudio) {
  const differences = samples.subarray(1).map((sample, index) => sample - samples[index]!);
  return (sampleRate / Math.PI) * Math.asin(measureRms(differences) / measureRms(samples) / 2);
}

/** A dip shorter than `minGapSec`, such as one between the pulses of a grunt, does not end a note. */
export function measureFigures(audio: MonoAudio, minGapSec: number): Figures {
  const notes = findNotes(audio, minGapSec);
  const intervals = notes.slice(1).map((note, index) => note.startSec - notes[index]!.startSec);
  return {
    pitchHz: measurePitch(audio),
    rmsFrequencyHz: measureRmsFrequency(audio),
    noteSec: getMedian(notes.map(({ startSec, endSec }) => endSec - startSec)),
    intervalSec: getMedian(intervals),
    phraseSec: notes.at(-1)!.endSec - notes[0]!.startSec,
    noteCount: notes.length,
  };
}
