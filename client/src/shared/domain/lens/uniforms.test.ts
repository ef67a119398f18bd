import { LENS_SLIDER_RANGES, type LensSlider } from "@/shared/interfaces/lens-settings";
import type { RgbaImage } from "../../../../../tools/lens/rgba-image";
import { sum } from "../math";
import { getLuma, getMeanLuma, getPixelAt, getPixels } from "./test/pixels";
import { applyLens, loadLens } from "./test/real-lens";
import { createScene, createTrailScene, FRESH_DROP, type Spot } from "./test/scenes";

const STEP_COUNT = 5;

/** The total by which R exceeds twice G, which brown and orange never do. */
function getRedIntensity(image: RgbaImage) {
  return sum(getPixels(image).map(([red, green]) => Math.max(0, red - 2 * green)));
}

beforeAll(loadLens);

it.each<[LensSlider, (image: RgbaImage) => number]>([
  ["redBoost", getRedIntensity],
  ["darkGain", getMeanLuma],
  ["brightness", getMeanLuma],
])("%s increases its effect by over 3%% in each fifth of its range", (slider, measureEffect) => {
  const { min, max } = LENS_SLIDER_RANGES[slider];
  const scene = createTrailScene({ light: [0.6, 0.6, 0.6] });
  const effects = Array.from({ length: STEP_COUNT + 1 }, (_, step) =>
    measureEffect(applyLens(scene, { [slider]: min + ((max - min) * step) / STEP_COUNT })),
  );
  const ratios = effects.slice(1).map((effect, index) => effect / effects[index]!);
  expect(Math.min(...ratios)).toBeGreaterThan(1.03);
});

it("darkGain leaves a bright pixel almost unchanged", () => {
  const stone: Spot = { ...FRESH_DROP, radius: 20, color: [235, 235, 235] };
  const scene = createScene({ spots: [stone] });
  const getStoneLuma = (darkGain: number) =>
    getLuma(getPixelAt(applyLens(scene, { darkGain }), stone));
  expect(getStoneLuma(2) - getStoneLuma(0)).toBeLessThan(3);
});
