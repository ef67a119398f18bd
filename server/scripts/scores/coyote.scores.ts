import { createNoteSeries } from "../synthesis/note-series";
import type { Score, Voice } from "../synthesis/score";

const MOJAVE_RECORDING =
  "Recording: National Park Service, nps.gov/subjects/sound/sounds-coyotes.htm";

const HOWL: Voice = {
  pitchHz: { 0: 600, 10: 760, 18: 900, 24: 1160, 45: 1120, 75: 1040, 94: 980, 100: 760 },
  envelope: { 0: 0, 4: 0.55, 25: 1, 80: 0.75, 96: 0.4, 100: 0 },
  rolloffDb: 8,
  rasp: { 0: 0.4, 22: 0.1, 90: 0.1, 100: 0.3 },
  breath: 0.05,
  vibrato: { rateHz: 7, depth: { 0: 0, 50: 0.005, 100: 0.025 } },
  formants: [
    [1000, 1100, 0],
    [2150, 800, -4],
  ],
};

const YIP: Voice = {
  ...HOWL,
  pitchHz: { 0: 580, 30: 660, 38: 1200, 58: 1420, 80: 1480, 90: 1300, 100: 800 },
  envelope: { 0: 0, 8: 0.5, 32: 0.55, 50: 1, 82: 0.9, 100: 0 },
  rasp: { 0: 0.2, 35: 0.45, 50: 0.15, 100: 0.35 },
  formants: [
    [700, 500, -4],
    [1400, 900, 0],
    [2700, 900, -12],
  ],
};

export const COYOTE_SCORES: Score[] = [
  {
    call: {
      id: "coyote-lone-howl",
      title: "Lone howl",
      species: "coyote",
      callType: "Contact",
      premium: false,
      cadenceNote:
        "One high note that breaks upward, holds for a second or two and falls off, then a wait for an answer. A coyote is asking who else is about. Heard from dusk to dawn.",
    },
    source: `${MOJAVE_RECORDING}, one voice traced in the chorus.`,
    recorded: { pitchHz: 1080, noteSec: 1.7 },
    repeatStartsSec: [3.2],
    parts: [{ voice: HOWL, notes: [[0, 1.8]] }],
  },
  {
    call: {
      id: "coyote-yips",
      title: "Yips",
      species: "coyote",
      callType: "Excited",
      premium: true,
      cadenceNote:
        "Short notes that flip from low to high, about two a second. An excited coyote is greeting its family or answering a howl. Heard at night, often as a chorus starts.",
    },
    source:
      "Recording: Rybkovich, 'Pack of coyotes howling', Wikimedia Commons, the loudest voice.",
    recorded: { pitchHz: 1350, noteSec: 0.38, intervalSec: 0.55 },
    parts: [
      {
        voice: YIP,
        notes: [
          [0, 0.3, 0.7, 0.97],
          [0.45, 0.4, 0.9, 1.02],
          [0.98, 0.4, 0.85, 1.05],
          [1.52, 0.5, 1, 0.97],
          [2.16, 0.3, 1, 0.96],
        ],
      },
    ],
  },
  {
    call: {
      id: "coyote-group-yip-howl",
      title: "Group yip-howl",
      species: "coyote",
      callType: "Territorial",
      premium: true,
      cadenceNote:
        "Long howls with rising yips piled on top, so that two or three animals sound like a dozen. A family is claiming its ground. Heard after dark all year, and neighbours often reply.",
    },
    source: `${MOJAVE_RECORDING}.`,
    recorded: { rmsFrequencyHz: 1580 },
    estimated: { phraseSec: 7.5 },
    parts: [
      {
        voice: HOWL,
        notes: [
          [0, 1.8],
          [1.2, 1.6, 0.9, 1.5],
          [2.3, 2, 0.8, 0.95],
          [3.2, 0.8, 0.8, 1.6],
          [4.2, 1.7, 0.9, 1.4],
          [5.7, 1.8, 0.8],
        ],
      },
      {
        voice: YIP,
        notes: createNoteSeries({
          startSec: 1.1,
          count: 10,
          intervalSec: 0.55,
          durationSec: 0.38,
          irregularity: 0.8,
        }),
      },
      {
        voice: { ...YIP, pitchHz: { 0: 640, 45: 980, 80: 1500, 100: 1300 } },
        notes: createNoteSeries({
          startSec: 1.9,
          count: 15,
          intervalSec: 0.27,
          durationSec: 0.19,
          irregularity: 1,
        }),
      },
    ],
  },
];
