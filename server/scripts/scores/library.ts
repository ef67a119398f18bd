import type { Score } from "../synthesis/score";
import { COYOTE_SCORES } from "./coyote.scores";
import { DUCK_SCORES } from "./duck.scores";
import { ELK_SCORES } from "./elk.scores";
import { OTHER_SCORES } from "./other.scores";
import { PREDATOR_SCORES } from "./predator.scores";
import { TURKEY_SCORES } from "./turkey.scores";
import { WATERFOWL_SCORES } from "./waterfowl.scores";
import { WHITETAIL_SCORES } from "./whitetail.scores";

export const SCORES: Score[] = [
  ...WHITETAIL_SCORES,
  ...ELK_SCORES,
  ...TURKEY_SCORES,
  ...DUCK_SCORES,
  ...PREDATOR_SCORES,
  ...COYOTE_SCORES,
  ...WATERFOWL_SCORES,
  ...OTHER_SCORES,
];
