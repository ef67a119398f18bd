import { createNoteSeries } from "../synthesis/note-series";
import type { Score, Voice } from "../synthesis/score";

const HICKOFF_ARTICLE = "Steve Hickoff, 'Mouth Calling Turkeys'";

const YELP: Voice = {
  pitchHz: { 0: 1050, 12: 1275, 34: 1240, 44: 860, 80: 780, 100: 700 },
  envelope: { 0: 0, 10: 0.55, 35: 0.7, 50: 1, 82: 0.75, 100: 0 },
  rolloffDb: 3,
  rasp: { 0: 0.12, 34: 0.12, 46: 0.4, 100: 0.55 },
  subharmonic: { 0: 0, 36: 0, 50: 0.3, 100: 0.35 },
  breath: { 0: 0.08, 35: 0.08, 50: 0.25, 100: 0.3 },
  formants: [
    [1000, 700, 0],
    [1700, 650, 0],
    [2900, 900, -6],
    [4600, 1500, -18],
  ],
};

const CLUCK: Voice = {
  ...YELP,
  pitchHz: { 0: 750, 20: 1200, 55: 950, 100: 560 },
  envelope: { 0: 0, 10: 1, 45: 0.75, 85: 0.2, 100: 0 },
  rasp: 0.6,
  subharmonic: 0.35,
  breath: 0.35,
};

const GOBBLE: Voice = {
  pitchHz: { 0: 480, 35: 580, 100: 470 },
  envelope: { 0: 0, 30: 1, 65: 0.9, 100: 0 },
  rasp: 0.6,
  subharmonic: 0.2,
  breath: 0.4,
  formants: [
    [560, 220, 0],
    [1030, 350, 0],
    [1800, 600, -6],
    [3000, 700, -2],
    [5300, 1500, -26],
  ],
};

const PURR_TIMING = { intervalSec: 0.036, durationSec: 0.022, irregularity: 0.2 };

export const TURKEY_SCORES: Score[] = [
  {
    call: {
      id: "turkey-yelp",
      title: "Hen yelp",
      species: "turkey",
      callType: "Contact",
      premium: false,
      cadenceNote:
        "Three to five even notes, each breaking from a clear high to a raspy low: kee-yuk. A hen is saying where she is. Heard all year, and the basic call for spring toms.",
    },
    source: `${HICKOFF_ARTICLE}: note count. wildturkeylab.com: yelps share the gobble's band.`,
    published: { noteCount: [3, 5], pitchHz: [700, 1275] },
    estimated: { noteSec: 0.18, intervalSec: 0.3 },
    parts: [
      {
        voice: YELP,
        notes: [
          [0, 0.17, 0.65, 0.97],
          [0.3, 0.19, 0.9],
          [0.6, 0.2, 1, 1.02],
          [0.9, 0.2],
          [1.21, 0.18, 0.75, 0.96],
        ],
      },
    ],
  },
  {
    call: {
      id: "turkey-cluck",
      title: "Cluck",
      species: "turkey",
      callType: "Contact",
      premium: true,
      cadenceNote:
        "One to three short, dry notes with uneven gaps. One bird is asking for another's attention, and it reassures a tom on his way in. Heard all year, at close range.",
    },
    source: `${HICKOFF_ARTICLE}: note count.`,
    published: { noteCount: [1, 3] },
    estimated: { rmsFrequencyHz: 1400, noteSec: 0.06 },
    repeatStartsSec: [2.5],
    parts: [
      {
        voice: CLUCK,
        notes: [
          [0, 0.065, 1, 0.88],
          [0.7, 0.06, 0.75, 0.84],
          [1.1, 0.065, 0.9, 0.9],
        ],
      },
    ],
  },
  {
    call: {
      id: "turkey-purr",
      title: "Purr",
      species: "turkey",
      callType: "Feeding",
      premium: true,
      cadenceNote:
        "A soft, rolling flutter of under a second, repeated at an easy pace. Contented birds purr to keep their spacing as they feed. If you can hear it, they are very close.",
    },
    source: "wildlifedepartment.com/hunting/resources/turkey/sounds: soft and rolling.",
    estimated: { pitchHz: 700, intervalSec: 0.036, phraseSec: 0.75 },
    repeatStartsSec: [1.4, 3],
    parts: [
      {
        voice: {
          pitchHz: { 0: 760, 100: 620 },
          envelope: { 0: 0, 25: 1, 60: 0.5, 100: 0 },
          rolloffDb: 6,
          rasp: 0.35,
          breath: 0.2,
          formants: [
            [750, 450, 0],
            [1450, 600, -2],
            [2800, 900, -14],
          ],
        },
        notes: [
          [0, 0.024, 0.4, 0.93],
          [0.038, 0.024, 0.7, 0.97],
          ...createNoteSeries({ startSec: 0.075, count: 17, ...PURR_TIMING }),
          [0.69, 0.024, 0.7, 0.94],
          [0.73, 0.024, 0.4, 0.9],
        ],
      },
    ],
  },
  {
    call: {
      id: "turkey-cutting",
      title: "Cutting",
      species: "turkey",
      callType: "Excited",
      premium: true,
      cadenceNote:
        "Loud, sharp clucks in fast, broken bursts that never settle into a beat. An excited hen is looking for company or answering a rival. Heard most in spring.",
    },
    source: `${HICKOFF_ARTICLE}: note count.`,
    published: { noteCount: [4, 10] },
    estimated: { rmsFrequencyHz: 1900, noteSec: 0.05, intervalSec: 0.16 },
    parts: [
      {
        voice: { ...CLUCK, pitchHz: { 0: 950, 20: 1500, 55: 1200, 100: 700 }, formantRatio: 1.2 },
        notes: [
          [0, 0.055],
          [0.34, 0.055],
          [0.49, 0.05, 0.8],
          [0.86, 0.055, 1, 1.05],
          [1, 0.05, 0.9],
          [1.14, 0.05, 1, 1.04],
          [1.3, 0.055, 0.8, 0.96],
          [1.66, 0.06],
          [1.82, 0.055, 0.85, 0.95],
        ],
      },
    ],
  },
  {
    call: {
      id: "turkey-gobble",
      title: "Gobble",
      species: "turkey",
      callType: "Mating",
      premium: true,
      cadenceNote:
        "An explosive rattle of about fifteen notes in one second, tumbling away at the end. A tom is calling hens to him. Heard in spring, above all from the roost at first light.",
    },
    source: "Recording: Jonathon Jongsma, xeno-canto XC136045.",
    recorded: { rmsFrequencyHz: 2570, intervalSec: 0.063, phraseSec: 0.94 },
    repeatStartsSec: [2.1],
    parts: [
      {
        // The three accented notes.
        voice: {
          ...GOBBLE,
          pitchHz: { 0: 1050, 40: 1600, 100: 1350 },
          rasp: 0.9,
          formants: [
            [1750, 800, 0],
            [3050, 800, 2],
          ],
        },
        notes: [
          [0, 0.04, 0.7],
          [0.06, 0.065],
          [0.43, 0.095],
        ],
      },
      {
        voice: GOBBLE,
        notes: [
          0.145, 0.207, 0.252, 0.296, 0.372, 0.55, 0.588, 0.664, 0.74, 0.784, 0.848, 0.906,
        ].map((startSec) => [startSec, 0.04, 0.28]),
      },
    ],
  },
  {
    call: {
      id: "turkey-kee-kee-run",
      title: "Kee-kee run",
      species: "turkey",
      callType: "Lost",
      premium: true,
      cadenceNote:
        "Three or four rising whistles that run straight into four or five yelps. A young bird has lost its flock. Heard in autumn, after a flock has been scattered.",
    },
    source: "Lovett Williams, 'A Turkey Calling Primer': 3 or 4 whistles, then 4 or 5 yelps.",
    published: { noteCount: [7, 9] },
    estimated: { rmsFrequencyHz: 2000, phraseSec: 2.2 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 1650, 20: 2050, 80: 2200, 100: 1950 },
          envelope: { 0: 0, 15: 0.6, 75: 0.8, 100: 0 },
          rolloffDb: 12,
          rasp: 0.14,
          breath: 0.06,
          formants: [[2200, 2200, 0]],
        },
        notes: [
          [0, 0.26, 0.8, 0.96],
          [0.38, 0.28],
          [0.78, 0.3, 1, 1.04],
        ],
      },
      {
        voice: YELP,
        notes: [
          [1.2, 0.17, 1, 1.1],
          [1.48, 0.17, 1, 1.08],
          [1.76, 0.17, 0.9, 1.06],
          [2.05, 0.16, 0.7, 1.03],
        ],
      },
    ],
  },
];
