import { createNoteSeries } from "../synthesis/note-series";
import type { Score, Voice } from "../synthesis/score";

const GRUNT: Voice = {
  pitchHz: { 0: 62, 25: 92, 65: 86, 100: 58 },
  envelope: { 0: 0, 15: 0.9, 45: 1, 85: 0.7, 100: 0 },
  rolloffDb: 3,
  rasp: 0.3,
  subharmonic: 0.12,
  breath: 0.25,
  formants: [
    [290, 160, 0],
    [780, 220, 1],
    [1330, 300, -3],
    [1900, 400, -8],
    [2900, 800, -17],
  ],
  formantRatio: { 0: 0.9, 35: 1.05, 100: 0.88 },
};

const SNORT: Voice = {
  envelope: { 0: 0, 4: 1, 25: 0.8, 60: 0.45, 90: 0.18, 100: 0 },
  breath: 1,
  formants: [
    [650, 500, -6],
    [1700, 700, -2],
    [2700, 260, 4],
    [4300, 2200, -8],
  ],
  formantRatio: { 0: 0.92, 12: 1.08, 100: 0.82 },
};

const IMPACT_TIMING = { intervalSec: 0.085, durationSec: 0.06, irregularity: 1 };

export const WHITETAIL_SCORES: Score[] = [
  {
    call: {
      id: "whitetail-contact-grunt",
      title: "Contact grunt",
      species: "whitetail",
      callType: "Contact",
      premium: false,
      cadenceNote:
        "One soft, low urp, then a pause before the next. It tells nearby deer where the caller is and carries no threat. Heard all season, at close range.",
    },
    source: "biologyinsights.com/what-does-a-buck-grunt-sound-like: soft, a second or less.",
    published: { noteSec: [0, 1] },
    estimated: { pitchHz: 85, noteSec: 0.36, intervalSec: 1.7 },
    parts: [
      {
        voice: GRUNT,
        notes: [
          [0, 0.38],
          [1.6, 0.32, 0.8, 0.96],
          [3.4, 0.42, 0.95, 1.02],
        ],
      },
    ],
  },
  {
    call: {
      id: "whitetail-tending-grunt",
      title: "Tending grunt",
      species: "whitetail",
      callType: "Rut",
      premium: true,
      cadenceNote:
        "Deep, drawn-out grunts in an uneven string, slowing until they almost tick. A buck is staying close to a doe that is nearly ready to breed. Heard at the peak of the rut.",
    },
    source: "Larry Marchinton, nighthawkpublications.com/journal/377/journal_3.htm: drawn out.",
    estimated: { pitchHz: 68, noteSec: 0.7, phraseSec: 5.3 },
    parts: [
      {
        voice: { ...GRUNT, pitchHz: { 0: 50, 20: 74, 60: 68, 85: 48, 100: 30 }, breath: 0.3 },
        notes: [
          [0, 0.72, 0.9],
          [1.1, 0.42, 0.8, 1.04],
          [1.8, 0.46, 0.85],
          [2.7, 0.9],
          [4.1, 1.25, 1, 0.97],
        ],
      },
    ],
  },
  {
    call: {
      id: "whitetail-doe-bleat",
      title: "Doe bleat",
      species: "whitetail",
      callType: "Contact",
      premium: true,
      cadenceNote:
        "A nasal, wavering meh that swells and sags in under a second, given two or three times. Does use it to find each other, and in the rut it draws bucks.",
    },
    source: "Grand View Outdoors, 'Speaking in Tongues: Advanced Deer Calling': short and low.",
    estimated: { pitchHz: 320, noteSec: 0.75, intervalSec: 1.8 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 260, 18: 340, 50: 330, 85: 295, 100: 230 },
          envelope: { 0: 0, 8: 0.5, 30: 1, 80: 0.7, 100: 0 },
          rolloffDb: 3,
          rasp: { 0: 0.3, 25: 0.1, 75: 0.15, 100: 0.45 },
          subharmonic: { 0: 0, 70: 0.05, 100: 0.4 },
          breath: 0.14,
          vibrato: { rateHz: 11, depth: { 0: 0, 100: 0.035 } },
          formants: [
            [420, 250, -7],
            [1080, 350, 0],
            [1850, 450, -1],
            [2750, 600, -8],
            [4000, 900, -17],
          ],
          formantRatio: { 0: 0.72, 25: 1, 70: 1.03, 100: 0.82 },
        },
        notes: [
          [0, 0.78],
          [1.75, 0.68, 0.85, 0.97],
          [3.6, 0.9, 1, 1.02],
        ],
      },
    ],
  },
  {
    call: {
      id: "whitetail-snort",
      title: "Snort",
      species: "whitetail",
      callType: "Alarm",
      premium: true,
      cadenceNote:
        "A hard blast of air through the nose, repeated every second or two. The deer has noticed danger and is warning the rest. Heard at any time of year, often from downwind.",
    },
    source: "T. R. Michels, 'White-tailed Deer Communicative Vocalizations': repeated, whistling.",
    estimated: { rmsFrequencyHz: 3000, noteSec: 0.4, intervalSec: 1.4 },
    parts: [
      {
        voice: SNORT,
        notes: [
          [0, 0.45],
          [1.5, 0.42, 0.9, 1.04],
          [2.8, 0.5, 1, 0.97],
        ],
      },
    ],
  },
  {
    call: {
      id: "whitetail-snort-wheeze",
      title: "Snort-wheeze",
      species: "whitetail",
      callType: "Challenge",
      premium: true,
      cadenceNote:
        "Two quick puffs, then a long hiss through pinched nostrils: fit-fit-feeeew. It is a buck's strongest threat short of a fight. Heard in the rut when rivals meet.",
    },
    source:
      "Abstract of doi:10.2307/2425899: one to four rapid snorts, then one wheezing exhalation.",
    published: { noteCount: [2, 5] },
    estimated: { rmsFrequencyHz: 4000, phraseSec: 2.1 },
    repeatStartsSec: [3.3],
    parts: [
      {
        voice: SNORT,
        notes: [
          [0, 0.14],
          [0.25, 0.14],
        ],
      },
      {
        voice: {
          envelope: { 0: 0, 3: 0.9, 15: 0.65, 60: 0.6, 92: 0.25, 100: 0 },
          breath: 1,
          formants: [
            [1500, 900, -11],
            [3300, 240, 4],
            [4700, 500, -4],
            [6400, 2500, -14],
          ],
          formantRatio: { 0: 0.88, 20: 1.03, 70: 1, 100: 0.88 },
        },
        notes: [[0.52, 1.65]],
      },
    ],
  },
  {
    call: {
      id: "whitetail-rattling",
      title: "Antler rattling",
      species: "whitetail",
      callType: "Fight",
      premium: true,
      cadenceNote:
        "A crash, then ragged bursts of clacking and grinding, with pauses while the bucks push. Other bucks come to see who is fighting. Heard most just before the peak of the rut.",
    },
    source: "None: the whole score is an estimate.",
    estimated: { rmsFrequencyHz: 2600, phraseSec: 6.6 },
    parts: [
      {
        // Tine impacts.
        voice: {
          envelope: { 0: 1, 10: 1, 28: 0.4, 55: 0.12, 100: 0 },
          breath: 1,
          formants: [
            [780, 130, 0],
            [1450, 160, 2],
            [2350, 220, 0],
            [3600, 380, -4],
            [5400, 1500, -15],
          ],
        },
        notes: [
          ...createNoteSeries({ count: 7, intervalSec: 0.028, durationSec: 0.07, irregularity: 1 }),
          ...createNoteSeries({ startSec: 0.25, count: 18, ...IMPACT_TIMING }),
          ...createNoteSeries({ startSec: 2.5, count: 12, ...IMPACT_TIMING }),
          ...createNoteSeries({ startSec: 4.3, count: 19, ...IMPACT_TIMING }),
          [6.2, 0.06, 0.7, 1.2],
          [6.55, 0.06, 0.6, 0.9],
        ],
      },
      {
        // Friction between the beams, as a slow and irregular pulse train.
        voice: {
          pitchHz: { 0: 70, 30: 38, 60: 85, 100: 32 },
          envelope: { 0: 0, 10: 1, 35: 0.4, 60: 1, 100: 0 },
          rasp: 1,
          breath: 0.5,
          formants: [
            [900, 200, 0],
            [1700, 300, 0],
            [2900, 600, -5],
          ],
        },
        notes: [
          [0.1, 1.6, 0.16],
          [2.5, 1, 0.16, 0.9],
          [4.3, 1.6, 0.16, 1.1],
        ],
      },
    ],
  },
];
