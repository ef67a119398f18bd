import { crc32 } from "node:zlib";
import { randomLcg } from "d3-random";
import { convertDbToGain, mixInto, type MonoAudio } from "../audio/signal";
import { countSamples, SAMPLE_RATE, type Random } from "./contour";
import { renderNote } from "./render-note";
import type { Score } from "./score";

const LEAD_IN_SEC = 0.2;
const REVERB_SEC = 0.45;
const REVERB_DECAY_DB = -30;
const REFLECTION_COUNT = 120;
const REFLECTION_GAIN = 0.02;

/** Adds sparse, decaying reflections, like those from trees. */
function addReverb(samples: Float32Array, random: Random): Float32Array {
  const output = samples.slice();
  for (let index = 0; index < REFLECTION_COUNT; index++) {
    const progress = (index + random()) / REFLECTION_COUNT;
    const polarity = random() < 0.5 ? -1 : 1;
    const gain = polarity * REFLECTION_GAIN * convertDbToGain(REVERB_DECAY_DB * progress);
    mixInto(output, samples, gain, countSamples(progress * REVERB_SEC));
  }
  return output;
}

/** The call's id is the seed, so a score always renders the same samples. */
export function renderScore({ call, parts, repeatStartsSec = [] }: Score): MonoAudio {
  const random = randomLcg(crc32(call.id));
  const renderedNotes = [0, ...repeatStartsSec].flatMap((phraseStartSec) =>
    parts.flatMap(({ voice, notes }) =>
      notes.map((note) => {
        const [startSec] = note;
        const offset = countSamples(LEAD_IN_SEC + phraseStartSec + startSec);
        return { offset, samples: renderNote(voice, note, random) };
      }),
    ),
  );

  const endOffset = Math.max(
    ...renderedNotes.map(({ offset, samples }) => offset + samples.length),
  );
  const mix = new Float32Array(endOffset + countSamples(REVERB_SEC));
  for (const { offset, samples } of renderedNotes) mixInto(mix, samples, 1, offset);
  return { samples: addReverb(mix, random), sampleRate: SAMPLE_RATE };
}
