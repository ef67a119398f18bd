import type { CallDetails } from "../catalog/catalog-writer";

/** A constant, or breakpoints keyed by integer percent of the note: `{ 0: 400, 100: 650 }`. */
export type Contour = number | { 0: number; 100: number; [percent: number]: number };

export type Formant = [frequencyHz: number, bandwidthHz: number, gainDb: number];

export interface Voice {
  /** Fundamental frequency. Omitted for pure noise. */
  pitchHz?: Contour;
  /** Amplitude, from 0 to 1. */
  envelope: Contour;
  /** Attenuation of the harmonics in dB per octave: 0 is a pulse train, 18 is almost a sine. */
  rolloffDb?: number;
  /** Jitter and shimmer (random period and amplitude of each cycle), from 0 to 1. */
  rasp?: Contour;
  /** Attenuation of every second cycle, from 0 to 1. It adds partials at half the pitch. */
  subharmonic?: Contour;
  /** RMS of the noise relative to that of the harmonics. */
  breath: Contour;
  /** `depth` is a fraction of the pitch. */
  vibrato?: { rateHz: number; depth: Contour };
  formants: Formant[];
  /** Factor on all formant frequencies. It rises as the mouth opens. */
  formantRatio?: Contour;
}

/** `transposeRatio` scales the pitch and the formants. It and `gain` default to 1. */
export type Note = [startSec: number, durationSec: number, gain?: number, transposeRatio?: number];

export interface Part {
  voice: Voice;
  notes: Note[];
}

/** Measurements of one phrase. docs/calls.md defines the method. */
export interface Figures {
  pitchHz: number;
  /** Spectral center, used in place of `pitchHz` for noise and for overlapping voices. */
  rmsFrequencyHz: number;
  noteSec: number;
  /** Time from the start of one note to the start of the next. */
  intervalSec: number;
  phraseSec: number;
  noteCount: number;
}

export interface Score {
  call: CallDetails;
  /** Citation of the recording or description that the score follows. */
  source: string;
  /** Figures measured on the recording in `source`. */
  recorded?: Partial<Figures>;
  /** Ranges stated by the description in `source`. */
  published?: { [Name in keyof Figures]?: [min: number, max: number] };
  /** Model estimates, which no source confirms. */
  estimated?: Partial<Figures>;
  /** The parts of one phrase. They may overlap. */
  parts: Part[];
  /** Start times of further renditions of the phrase. */
  repeatStartsSec?: number[];
}
