import type { Score, Voice } from "../synthesis/score";

const WOOD_DUCK_RECORDING = "Recording: Jonathon Jongsma, xeno-canto XC63109";

const QUACK: Voice = {
  envelope: { 0: 0, 6: 0.6, 25: 1, 70: 0.75, 94: 0.4, 100: 0 },
  rasp: { 0: 0.4, 20: 0.14, 75: 0.16, 100: 0.45 },
  subharmonic: 0.1,
  breath: 0.35,
  formants: [
    [460, 220, -10],
    [980, 350, -7],
    [1500, 400, -5],
    [1970, 500, 0],
    [2600, 500, -10],
    [3500, 900, -17],
    [5900, 2400, -14],
  ],
  formantRatio: { 0: 0.85, 20: 1, 75: 1, 100: 0.9 },
};

export const DUCK_SCORES: Score[] = [
  {
    call: {
      id: "duck-mallard-greeting",
      title: "Mallard greeting",
      species: "duck",
      callType: "Contact",
      premium: false,
      cadenceNote:
        "A long, loud quack, then three or more that each get shorter, lower and softer. A hen is calling other ducks to her. Heard on the water all through autumn and winter.",
    },
    source: "Recording: Jonathon Jongsma, xeno-canto XC62258.",
    recorded: { pitchHz: 220, noteSec: 0.28, intervalSec: 0.41, phraseSec: 1.44 },
    repeatStartsSec: [2.5],
    parts: [
      {
        voice: { ...QUACK, pitchHz: { 0: 165, 16: 220, 35: 245, 70: 248, 100: 225 } },
        notes: [[0, 0.42]],
      },
      {
        voice: { ...QUACK, pitchHz: { 0: 170, 16: 225, 65: 217, 100: 190 } },
        notes: [[0.52, 0.32, 0.75]],
      },
      {
        voice: { ...QUACK, pitchHz: { 0: 165, 20: 196, 65: 194, 100: 160 } },
        notes: [[0.93, 0.26, 0.6]],
      },
      { voice: { ...QUACK, pitchHz: { 0: 150, 40: 176, 100: 160 } }, notes: [[1.3, 0.15, 0.42]] },
    ],
  },
  {
    call: {
      id: "duck-wood-duck-squeal",
      title: "Wood duck squeal",
      species: "duck",
      callType: "Alarm",
      premium: true,
      cadenceNote:
        "A loud, drawn-out oo-eek that jumps up and holds for over half a second. Hens give it as they flush or fly through timber. Often the first duck heard at dawn.",
    },
    source: `${WOOD_DUCK_RECORDING}, the squeal at 5 s.`,
    recorded: { pitchHz: 1750, noteSec: 0.68 },
    repeatStartsSec: [1.3, 2.75],
    parts: [
      {
        voice: {
          pitchHz: {
            0: 1250,
            8: 1800,
            14: 1650,
            22: 1850,
            38: 1690,
            60: 1730,
            92: 1790,
            100: 1400,
          },
          envelope: { 0: 0, 4: 0.6, 14: 0.45, 28: 1, 42: 0.65, 80: 1, 94: 0.45, 100: 0 },
          rasp: { 0: 0.7, 16: 0.5, 24: 0.09, 90: 0.06, 100: 0.4 },
          subharmonic: { 0: 0.6, 20: 0.3, 55: 0.1, 100: 0.1 },
          breath: 0.08,
          formants: [
            [950, 400, -14],
            [1760, 800, -9],
            [3500, 1000, 0],
            [6400, 2500, -29],
          ],
        },
        notes: [[0, 0.71]],
      },
    ],
  },
  {
    call: {
      id: "duck-wood-duck-whistle",
      title: "Wood duck whistle",
      species: "duck",
      callType: "Contact",
      premium: true,
      cadenceNote:
        "A thin, quick zeeet that slides steeply upward. Drakes use it to keep in touch on the water. It doesn't carry far, so the birds are close. Heard from autumn to spring.",
    },
    source: `${WOOD_DUCK_RECORDING}, the whistle at 4.7 s.`,
    recorded: { pitchHz: 4450, noteSec: 0.27 },
    repeatStartsSec: [0.9, 2.2, 2.9],
    parts: [
      {
        voice: {
          pitchHz: { 0: 3200, 20: 3530, 40: 4070, 60: 5040, 80: 6140, 100: 7260 },
          envelope: { 0: 0, 8: 0.3, 45: 1, 65: 0.4, 90: 0.5, 100: 0 },
          rolloffDb: 18,
          rasp: 0.12,
          breath: 0.05,
          formants: [[4800, 6000, 0]],
        },
        notes: [[0, 0.29]],
      },
    ],
  },
];
