import { createNoteSeries } from "../synthesis/note-series";
import type { Score, Voice } from "../synthesis/score";

const BARRED_OWL_HOOT: Voice = {
  pitchHz: { 0: 340, 18: 540, 45: 620, 75: 630, 88: 560, 100: 340 },
  envelope: { 0: 0, 12: 0.7, 50: 0.8, 85: 1, 100: 0 },
  rolloffDb: 14,
  rasp: 0.12,
  breath: 0.05,
  formants: [
    [540, 500, 0],
    [1900, 450, -6],
  ],
};

export const OTHER_SCORES: Score[] = [
  {
    call: {
      id: "other-barred-owl-hoot",
      title: "Barred owl hoot",
      species: "other",
      callType: "Locator",
      premium: false,
      cadenceNote:
        "Two phrases, the last note sliding down with a shake: who cooks for you, who cooks for you-all. Owls claim ground with it at dusk and dawn, and it makes roosted toms gobble.",
    },
    source: "Recording: Tom Cosburn, The British Library, W1CDR0000351 BD27.",
    recorded: { pitchHz: 547, phraseSec: 2.9 },
    parts: [
      {
        voice: BARRED_OWL_HOOT,
        notes: [
          [0, 0.12, 0.25, 0.85],
          [0.13, 0.32, 0.35],
          [0.54, 0.09, 0.3, 0.87],
          [0.63, 0.19, 0.38, 0.97],
          [1.27, 0.17, 0.45, 0.87],
          [1.46, 0.33, 0.55, 1.03],
          [1.88, 0.09, 0.45, 0.92],
        ],
      },
      {
        voice: {
          ...BARRED_OWL_HOOT,
          pitchHz: {
            0: 520,
            6: 660,
            18: 680,
            30: 630,
            38: 550,
            46: 465,
            65: 390,
            90: 340,
            100: 270,
          },
          envelope: { 0: 0, 4: 0.5, 20: 0.5, 36: 1, 50: 0.6, 75: 0.45, 95: 0.3, 100: 0 },
          rolloffDb: 11,
          vibrato: { rateHz: 15, depth: { 0: 0, 34: 0, 44: 0.07, 100: 0.03 } },
        },
        notes: [[1.97, 1.02]],
      },
    ],
  },
  {
    call: {
      id: "other-crow-caw",
      title: "Crow caw",
      species: "other",
      callType: "Locator",
      premium: true,
      cadenceNote:
        "Harsh, arched caws, about two a second, slowing towards the end. Crows use them to claim ground and rally others. Heard all day, and in spring a tom often gobbles back.",
    },
    source: "Recording: G. McGrane, 'American Crow', Wikimedia Commons.",
    recorded: { rmsFrequencyHz: 1690, noteSec: 0.16, intervalSec: 0.46, phraseSec: 2.6 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 520, 17: 700, 33: 824, 50: 856, 67: 810, 83: 723, 100: 550 },
          envelope: { 0: 0, 12: 0.9, 35: 1, 50: 0.75, 88: 0.9, 100: 0 },
          rasp: { 0: 0.7, 30: 0.25, 70: 0.25, 100: 0.7 },
          subharmonic: 0.15,
          breath: 0.2,
          formants: [
            [800, 400, -19],
            [1550, 650, 0],
            [3400, 700, -22],
            [4300, 1200, -24],
          ],
        },
        notes: [
          [0, 0.17, 0.8],
          [0.37, 0.17, 0.85],
          [0.84, 0.18],
          [1.3, 0.18],
          [1.89, 0.18],
          [2.45, 0.17, 0.75, 0.98],
        ],
      },
    ],
  },
  {
    call: {
      id: "other-great-horned-owl-hoot",
      title: "Great horned owl hoot",
      species: "other",
      callType: "Territorial",
      premium: true,
      cadenceNote:
        "Deep, soft hoots on one pitch, with a stutter near the start: hoo, h'hoo, hooo, hooo. A pair is holding its ground. Heard before dawn and after dusk from late autumn on.",
    },
    source: "Recording: Michael & Katie LaTour, xeno-canto XC450919.",
    recorded: { pitchHz: 315, phraseSec: 2.42 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 260, 12: 308, 28: 324, 80: 312, 100: 282 },
          envelope: { 0: 0, 12: 0.65, 42: 1, 70: 0.6, 92: 0.25, 100: 0 },
          rolloffDb: 18,
          rasp: 0.08,
          breath: 0.04,
          formants: [
            [320, 300, 0],
            [730, 300, -14],
          ],
        },
        notes: [
          [0, 0.14, 0.9, 1.03],
          [0.36, 0.13, 1, 1.02],
          [0.5, 0.28],
          [1.4, 0.42],
          [2.16, 0.29, 0.7],
        ],
      },
    ],
  },
  {
    call: {
      id: "other-red-squirrel-rattle",
      title: "Red squirrel rattle",
      species: "other",
      callType: "Territorial",
      premium: true,
      cadenceNote:
        "A dry, even rattle of over twenty notes a second that runs on for seconds. The squirrel is warning off an intruder, so something may be moving your way. Heard by day, all year.",
    },
    source:
      "Recording: National Park Service, Yellowstone Sound Library, 'Red Squirrel', shortened.",
    recorded: { rmsFrequencyHz: 5860, noteSec: 0.022, intervalSec: 0.044 },
    repeatStartsSec: [2.9],
    parts: [
      {
        voice: {
          pitchHz: { 0: 1300, 50: 1030, 100: 800 },
          envelope: { 0: 0, 40: 1, 60: 0.9, 100: 0 },
          rasp: 0.5,
          breath: 0.6,
          formants: [
            [990, 500, -2],
            [2970, 900, -1],
            [4740, 1200, -7],
            [7280, 1400, 2],
          ],
        },
        notes: createNoteSeries({
          count: 48,
          intervalSec: 0.044,
          durationSec: 0.023,
          irregularity: 0.12,
        }),
      },
    ],
  },
];
