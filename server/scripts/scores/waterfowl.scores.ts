import { createNoteSeries } from "../synthesis/note-series";
import type { Score } from "../synthesis/score";

const CRANE_PULSE_TIMING = { intervalSec: 0.051, durationSec: 0.038, irregularity: 0.2 };

export const WATERFOWL_SCORES: Score[] = [
  {
    call: {
      id: "waterfowl-canada-goose-honk",
      title: "Canada goose honk",
      species: "waterfowl",
      callType: "Contact",
      premium: false,
      cadenceNote:
        "A low growl that snaps into a high note: her-onk, singly or in pairs. Geese honk to greet each other and keep the flock together. Heard all year, on the ground and in flight.",
    },
    source: "Recording: National Park Service, nps.gov/subjects/sound/sounds-canada-geese.htm.",
    recorded: { rmsFrequencyHz: 1800, phraseSec: 2.65 },
    parts: [
      {
        // The low register, before the break.
        voice: {
          pitchHz: { 0: 135, 50: 152, 100: 158 },
          envelope: { 0: 0, 10: 0.2, 70: 0.4, 90: 0.85, 100: 0.3 },
          rasp: { 0: 0.12, 70: 0.12, 100: 0.8 },
          breath: 0.3,
          formants: [
            [780, 350, -2],
            [1330, 500, 0],
            [2100, 600, -10],
            [4200, 1500, -17],
          ],
        },
        notes: [
          [0, 0.19],
          [0.3, 0.18],
          [1.13, 0.2],
          [2.04, 0.16],
          [2.32, 0.23],
        ],
      },
      {
        voice: {
          pitchHz: { 0: 620, 15: 715, 50: 715, 72: 680, 100: 570 },
          envelope: { 0: 0, 10: 1, 40: 0.9, 80: 0.5, 100: 0 },
          rasp: { 0: 0.7, 25: 0.08, 100: 0.15 },
          subharmonic: { 0: 0.6, 30: 0.05, 100: 0.05 },
          breath: 0.15,
          formants: [
            [720, 400, -3],
            [1450, 600, 0],
            [2200, 600, -7],
            [3600, 900, -9],
            [4400, 900, -12],
          ],
        },
        notes: [
          [0.17, 0.11, 0.85],
          [0.46, 0.1, 1, 1.08],
          [1.31, 0.11, 0.9],
          [2.18, 0.1, 1, 1.09],
          [2.53, 0.12, 0.85],
        ],
      },
    ],
  },
  {
    call: {
      id: "waterfowl-canada-goose-cluck",
      title: "Canada goose cluck",
      species: "waterfowl",
      callType: "Excited",
      premium: true,
      cadenceNote:
        "Clipped honks without the growl, two or three a second, traded between birds. The pace rises with the flock's excitement. Heard as geese land, feed or get ready to leave.",
    },
    source: "Recording: U.S. Fish and Wildlife Service, 'Geese Honking (loud)', Wikimedia Commons.",
    recorded: { pitchHz: 400, noteSec: 0.17, intervalSec: 0.32 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 340, 20: 390, 55: 412, 85: 385, 100: 335 },
          envelope: { 0: 0, 12: 0.7, 40: 1, 85: 0.85, 100: 0 },
          rasp: { 0: 0.6, 22: 0.12, 80: 0.12, 100: 0.5 },
          subharmonic: 0.1,
          breath: 0.2,
          formants: [
            [780, 220, -4],
            [1250, 300, -2],
            [1600, 300, 0],
            [2050, 400, -10],
            [2520, 400, -9],
            [3800, 1200, -24],
          ],
        },
        notes: [
          [0, 0.17, 0.7],
          [0.22, 0.16, 0.6, 1.15],
          [0.52, 0.18, 0.65],
          [0.84, 0.18, 0.6, 1.03],
          [1.32, 0.19, 1, 1.04],
          [1.64, 0.18, 0.7, 0.96],
        ],
      },
    ],
  },
  {
    call: {
      id: "waterfowl-sandhill-crane-rattle",
      title: "Sandhill crane rattle",
      species: "waterfowl",
      callType: "Flight",
      premium: true,
      cadenceNote:
        "A short, low note that opens into a rolling wooden rattle: gar-r-r-oo. It keeps a flock together and carries for miles. Heard on migration, often before the birds are in sight.",
    },
    source: "Recording: National Park Service, Yellowstone Sound Library, 'Sandhill Crane'.",
    recorded: { pitchHz: 907, intervalSec: 0.05, phraseSec: 1 },
    repeatStartsSec: [1.5],
    parts: [
      {
        voice: {
          pitchHz: { 0: 550, 75: 590, 100: 555 },
          envelope: { 0: 0, 15: 0.55, 75: 1, 100: 0 },
          rasp: 0.12,
          breath: 0.15,
          formants: [
            [600, 400, 0],
            [1170, 400, -10],
            [1770, 500, -7],
            [3300, 2000, -18],
          ],
        },
        notes: [
          [0, 0.13, 0.3],
          [0.68, 0.12, 0.3],
        ],
      },
      {
        voice: {
          pitchHz: { 0: 900, 30: 950, 70: 860, 100: 700 },
          envelope: { 0: 0, 25: 1, 55: 0.75, 100: 0 },
          rasp: 0.35,
          breath: 0.25,
          formants: [
            [870, 400, 0],
            [1850, 500, -13],
            [2800, 700, -25],
            [4000, 1200, -29],
          ],
        },
        notes: [
          ...createNoteSeries({ startSec: 0.135, count: 10, ...CRANE_PULSE_TIMING }),
          ...createNoteSeries({ startSec: 0.81, count: 4, ...CRANE_PULSE_TIMING }),
        ],
      },
    ],
  },
];
