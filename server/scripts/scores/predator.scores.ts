import type { Score } from "../synthesis/score";

export const PREDATOR_SCORES: Score[] = [
  {
    call: {
      id: "predator-red-fox-bark",
      title: "Red fox bark",
      species: "predator",
      callType: "Contact",
      premium: false,
      cadenceNote:
        "A hoarse, sudden wow that trails off, repeated every two or three seconds. Foxes bark to find each other and to claim ground. Heard at night, most of all in winter.",
    },
    source: "Recording: National Park Service, Yellowstone Sound Library, 'Red Fox'.",
    recorded: { rmsFrequencyHz: 1180, intervalSec: 1.87, phraseSec: 7.3 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 850, 12: 1050, 35: 1250, 58: 1340, 78: 1180, 100: 930 },
          envelope: { 0: 0, 10: 1, 30: 0.75, 55: 0.4, 90: 0.25, 100: 0 },
          rolloffDb: 6,
          rasp: { 0: 0.8, 45: 1, 62: 0.3, 100: 0.2 },
          subharmonic: { 0: 0.3, 45: 0.6, 62: 0.1, 100: 0 },
          breath: { 0: 0.7, 45: 0.9, 62: 0.25, 100: 0.15 },
          formants: [
            [1030, 330, 0],
            [1350, 400, -5],
            [2050, 500, -20],
          ],
        },
        notes: [
          [0, 0.42],
          [1.73, 0.24, 0.5, 0.94],
          [3.6, 0.3, 0.7, 0.97],
          [6.98, 0.38],
        ],
      },
    ],
  },
  {
    call: {
      id: "predator-rabbit-distress",
      title: "Rabbit distress",
      species: "predator",
      callType: "Distress",
      premium: true,
      cadenceNote:
        "Short, quavering screams, one to a breath, that weaken as the string goes on. A rabbit has been caught, and foxes, bobcats and coyotes come for the meal. Heard all year.",
    },
    source: "None: the whole score is an estimate.",
    estimated: { pitchHz: 1400, noteSec: 0.38, intervalSec: 0.58 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 950, 15: 1500, 55: 1480, 85: 1250, 100: 900 },
          envelope: { 0: 0, 8: 0.9, 40: 1, 88: 0.55, 100: 0 },
          rolloffDb: 2,
          rasp: { 0: 0.6, 25: 0.3, 100: 0.7 },
          subharmonic: { 0: 0.1, 50: 0.2, 100: 0.5 },
          breath: 0.25,
          vibrato: { rateHz: 17, depth: { 0: 0.01, 100: 0.07 } },
          formants: [
            [1500, 900, -2],
            [2900, 1100, 0],
            [4500, 1500, -7],
          ],
          formantRatio: { 0: 0.8, 20: 1, 100: 0.92 },
        },
        notes: [
          [0, 0.58],
          [0.76, 0.48, 1, 1.04],
          [1.4, 0.4, 0.9],
          [1.96, 0.32, 0.8, 0.97],
          [2.9, 0.55, 0.95, 1.02],
          [3.62, 0.38, 0.75, 0.97],
          [4.16, 0.3, 0.6, 0.94],
          [4.64, 0.28, 0.45, 0.9],
        ],
      },
    ],
  },
  {
    call: {
      id: "predator-wolf-howl",
      title: "Wolf howl",
      species: "predator",
      callType: "Contact",
      premium: true,
      cadenceNote:
        "One smooth note that rises quickly, then sinks for about four seconds. Lower and steadier than a coyote, with no yips. Wolves howl to find the pack, mostly from dusk to dawn.",
    },
    source: "Recording: National Park Service, nps.gov/subjects/sound/sounds-wolf.htm, first howl.",
    recorded: { pitchHz: 480, phraseSec: 4.2 },
    parts: [
      {
        voice: {
          pitchHz: {
            0: 370,
            8: 650,
            17: 668,
            27: 645,
            34: 555,
            45: 525,
            56: 468,
            75: 396,
            100: 342,
          },
          envelope: { 0: 0, 2: 0.55, 9: 1, 30: 0.62, 85: 0.55, 98: 0.22, 100: 0 },
          rolloffDb: 17,
          rasp: 0.06,
          breath: 0.025,
          formants: [
            [520, 750, 0],
            [1200, 300, -12],
          ],
        },
        notes: [[0, 4.25]],
      },
    ],
  },
];
