import type { Note, Score, Voice } from "../synthesis/score";

// A bull sounds this low fundamental and a high whistle at the same time.
const ROAR: Voice = {
  pitchHz: { 0: 130, 25: 150, 60: 168, 90: 175, 100: 120 },
  envelope: { 0: 0, 10: 0.8, 50: 1, 92: 0.9, 100: 0 },
  rolloffDb: 6,
  rasp: 0.4,
  breath: 0.3,
  formants: [
    [190, 160, 0],
    [700, 300, -6],
    [1150, 350, -3],
    [1550, 400, 4],
  ],
};

const CHUCKLE_NOTES: Note[] = [
  [0, 0.24, 0.9, 1.05],
  [0.36, 0.22, 1, 1.03],
  [0.69, 0.21],
  [1.01, 0.2, 0.95, 0.98],
  [1.33, 0.2, 0.8, 0.95],
  [1.68, 0.2, 0.6, 0.9],
];

export const ELK_SCORES: Score[] = [
  {
    call: {
      id: "elk-bugle",
      title: "Bugle",
      species: "elk",
      callType: "Rut",
      premium: false,
      cadenceNote:
        "A low growl climbs in steps to a high whistle, holds for about two seconds and drops away. A bull is advertising to cows and warning rivals. Heard at dawn and dusk in the autumn rut.",
    },
    source: "Recording: National Park Service, nps.gov/subjects/sound/sounds-elk.htm, first bugle.",
    recorded: { pitchHz: 1870, phraseSec: 2.9 },
    parts: [
      {
        voice: {
          pitchHz: {
            0: 700,
            6: 1050,
            20: 1200,
            22: 1400,
            30: 1520,
            35: 1900,
            60: 1930,
            94: 1840,
            100: 700,
          },
          envelope: { 0: 0, 3: 0.3, 30: 0.4, 48: 0.75, 82: 0.6, 85: 1, 95: 0.8, 100: 0 },
          rolloffDb: 20,
          rasp: { 0: 0.1, 26: 0.1, 32: 0.16, 80: 0.12, 84: 0.05, 100: 0.3 },
          breath: 0.03,
          vibrato: { rateHz: 60, depth: { 0: 0, 27: 0, 35: 0.035, 81: 0.035, 84: 0, 100: 0 } },
          formants: [[1500, 2400, 0]],
        },
        notes: [[0.05, 2.9]],
      },
      { voice: ROAR, notes: [[0, 3, 0.2]] },
    ],
  },
  {
    call: {
      id: "elk-chuckle",
      title: "Chuckle",
      species: "elk",
      callType: "Rut",
      premium: true,
      cadenceNote:
        "A run of hollow grunts, about three a second, each with a squeal on top: ee-uh, ee-uh. A bull gives it alone or after a bugle, often to gather his cows in the rut.",
    },
    source:
      "Andy Martin, field notes to 'Roosevelt Elk' on SoundCloud: short, loud grunts in series.",
    estimated: { rmsFrequencyHz: 1000, noteSec: 0.19, intervalSec: 0.33 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 800, 18: 1250, 40: 1100, 65: 520, 100: 380 },
          envelope: { 0: 0, 12: 1, 40: 0.8, 70: 0.15, 100: 0 },
          rolloffDb: 12,
          rasp: 0.35,
          breath: 0.2,
          formants: [[1200, 1500, 0]],
        },
        notes: CHUCKLE_NOTES,
      },
      {
        voice: {
          ...ROAR,
          pitchHz: { 0: 175, 50: 160, 100: 105 },
          envelope: { 0: 0, 30: 0.3, 55: 1, 85: 0.6, 100: 0 },
          breath: 0.45,
        },
        notes: CHUCKLE_NOTES,
      },
    ],
  },
  {
    call: {
      id: "elk-cow-mew",
      title: "Cow mew",
      species: "elk",
      callType: "Contact",
      premium: true,
      cadenceNote:
        "A nasal eee-ow of about half a second that starts high and slides down. Cows and calves trade it to keep the herd together. Heard all year from relaxed elk.",
    },
    source: "biologyinsights.com/do-cow-elk-bugle-the-sounds-female-elk-make: high, soft, whiny.",
    estimated: { pitchHz: 1150, noteSec: 0.52, intervalSec: 1.4 },
    parts: [
      {
        voice: {
          pitchHz: { 0: 900, 10: 1250, 25: 1340, 48: 1200, 70: 820, 88: 600, 100: 480 },
          envelope: { 0: 0, 10: 0.7, 35: 1, 85: 0.55, 100: 0 },
          rolloffDb: 6,
          rasp: { 0: 0.15, 50: 0.08, 100: 0.3 },
          subharmonic: { 0: 0, 65: 0, 100: 0.3 },
          breath: 0.07,
          formants: [
            [1100, 1100, 0],
            [2400, 1100, -2],
            [3800, 1200, -12],
          ],
          formantRatio: { 0: 1, 40: 1.08, 100: 0.75 },
        },
        notes: [
          [0, 0.56],
          [1.45, 0.44, 0.75, 1.08],
          [2.75, 0.68, 1, 0.96],
        ],
      },
    ],
  },
  {
    call: {
      id: "elk-bark",
      title: "Bark",
      species: "elk",
      callType: "Alarm",
      premium: true,
      cadenceNote:
        "One sharp, hoarse bark, then a long wait. The elk has noticed something it can't identify, and the whole herd is now alert. Heard at any time of year.",
    },
    source: "T. R. Michels, 'Elk Vocalizations and Communicative Sounds': one sharp, loud note.",
    estimated: { rmsFrequencyHz: 1400, noteSec: 0.22 },
    repeatStartsSec: [2.1, 4.5],
    parts: [
      {
        voice: {
          pitchHz: { 0: 520, 18: 880, 50: 720, 100: 330 },
          envelope: { 0: 0, 7: 1, 40: 0.85, 85: 0.25, 100: 0 },
          rolloffDb: 4,
          rasp: 0.9,
          subharmonic: 0.5,
          breath: 0.6,
          formants: [
            [380, 250, -6],
            [900, 450, 0],
            [1550, 500, -1],
            [2500, 800, -11],
          ],
          formantRatio: { 0: 0.9, 20: 1.06, 100: 0.82 },
        },
        notes: [[0, 0.25]],
      },
    ],
  },
  {
    call: {
      id: "elk-bellow",
      title: "Bellow",
      species: "elk",
      callType: "Challenge",
      premium: true,
      cadenceNote:
        "A lower, rougher bugle: one clear note breaks upward into a hoarse scream and ends in a growl. It often means that a rival is close. Heard in the rut.",
    },
    source:
      "Recording: U.S. Fish and Wildlife Service, 'Elk Bellowing In Forest 2', SoundBible 246.",
    recorded: { rmsFrequencyHz: 1580, phraseSec: 2.4 },
    parts: [
      {
        voice: {
          pitchHz: {
            0: 400,
            4: 578,
            21: 597,
            23: 886,
            42: 925,
            50: 860,
            68: 860,
            81: 770,
            85: 675,
            100: 520,
          },
          envelope: {
            0: 0,
            4: 0.35,
            18: 0.7,
            24: 0.5,
            35: 1,
            52: 0.6,
            78: 0.55,
            85: 0.9,
            96: 0.5,
            100: 0,
          },
          rasp: { 0: 0.5, 5: 0.05, 21: 0.05, 25: 0.13, 55: 0.22, 84: 0.12, 89: 1, 100: 1 },
          subharmonic: { 0: 0, 21: 0, 25: 0.45, 100: 0.55 },
          breath: { 0: 0.3, 5: 0.06, 21: 0.06, 26: 0.18, 84: 0.22, 100: 0.8 },
          formants: [
            [760, 550, 0],
            [1800, 700, -3],
            [2400, 600, -5],
            [3200, 900, -18],
          ],
        },
        notes: [[0, 2.45]],
      },
    ],
  },
];
