import { LENS_PRESETS } from "@/shared/interfaces/lens-settings";
import { getLumaContrast, getMarkedArea, getMeanLuma, getPixelAt, isRedMark } from "./test/pixels";
import { applyLens, loadLens } from "./test/real-lens";
import {
  createScene,
  createTrailScene,
  DRIED_DROP,
  FRESH_BLOOD,
  FRESH_DROP,
  LEAF_LITTER,
  SPECK,
  type SceneOptions,
  type Spot,
} from "./test/scenes";

const DUSK: SceneOptions = { light: [0.4, 0.43, 0.5], noise: 14 };
const GROUNDS: Record<string, SceneOptions> = {
  "leaf litter": { palette: LEAF_LITTER },
  "leaf litter at dusk": DUSK,
  "leaf litter under a warm lamp": { light: [1.1, 0.95, 0.7] },
  grass: {
    palette: [
      [70, 110, 40],
      [50, 84, 36],
      [110, 130, 60],
    ],
  },
  snow: {
    palette: [
      [226, 230, 236],
      [200, 208, 222],
    ],
  },
  "red clay": {
    palette: [
      [176, 104, 66],
      [150, 84, 52],
      [120, 70, 46],
    ],
  },
};

beforeAll(loadLens);

describe.each(Object.entries(GROUNDS))("on %s", (_name, ground) => {
  it("marks a fresh drop", () => {
    const output = applyLens(createTrailScene(ground));
    expect(isRedMark(getPixelAt(output, FRESH_DROP))).toBe(true);
  });

  it("marks under 0.05% of a frame without blood", () => {
    const output = applyLens(createScene(ground));
    expect(getMarkedArea(output)).toBeLessThan(0.0005 * output.width * output.height);
  });
});

describe("marks", () => {
  it.each(LENS_PRESETS)("cover a dried drop in the %s preset", (preset) => {
    expect(isRedMark(getPixelAt(applyLens(createTrailScene(), { preset }), DRIED_DROP))).toBe(true);
  });

  it("grow a speck to several times its area", () => {
    const output = applyLens(createScene({ spots: [SPECK] }));
    expect(getMarkedArea(output)).toBeGreaterThan(4 * Math.PI * SPECK.radius ** 2);
  });

  it("fill a pool to its center", () => {
    const pool = { x: 64, y: 64, radius: 36, color: FRESH_BLOOD };
    expect(isRedMark(getPixelAt(applyLens(createScene({ spots: [pool] })), pool))).toBe(true);
  });

  it("cover every drop of a spray that reaches every tile of the frame", () => {
    const spots = Array.from({ length: 64 }, (_, index) => ({
      ...FRESH_DROP,
      x: 15 + 30 * (index % 8),
      y: 15 + 30 * Math.floor(index / 8),
      radius: 2 + (index % 3),
    }));
    const output = applyLens(createScene({ width: 240, height: 240, spots }));
    expect(spots.filter((spot) => !isRedMark(getPixelAt(output, spot)))).toHaveLength(0);
  });

  it.each<[string, Spot["color"]]>([
    ["an orange leaf", [214, 110, 24]],
    ["a shadow", [26, 21, 15]],
    ["a glint", [255, 255, 255]],
  ])("skip %s the size of a drop", (_name, color) => {
    expect(getMarkedArea(applyLens(createScene({ spots: [{ ...FRESH_DROP, color }] })))).toBe(0);
  });

  it.each([0, 128, 255])("are absent from a blank frame at level %i", (level) => {
    const blank = createScene({
      spots: [{ x: 0, y: 0, radius: 999, color: [level, level, level] }],
    });
    expect(getMarkedArea(applyLens(blank))).toBe(0);
  });

  it("are bright yellow when markColor is yellow", () => {
    const [red, green, blue] = getPixelAt(
      applyLens(createTrailScene(), { markColor: "yellow" }),
      FRESH_DROP,
    );
    expect(Math.min(red, green)).toBeGreaterThan(220);
    expect(blue).toBeLessThan(40);
  });
});

describe("the ground", () => {
  it("keeps its light and dark in the blood preset", () => {
    const scene = createScene();
    expect(getLumaContrast(applyLens(scene), 4)).toBeGreaterThan(0.85 * getLumaContrast(scene, 4));
  });

  it("gains local contrast in the high_contrast preset", () => {
    const scene = createScene();
    const output = applyLens(scene, { preset: "high_contrast" });
    expect(getLumaContrast(output, 4)).toBeGreaterThan(1.5 * getLumaContrast(scene, 4));
  });

  it("is brighter at dusk in the low_light preset", () => {
    const scene = createScene(DUSK);
    const output = applyLens(scene, { preset: "low_light" });
    expect(getMeanLuma(output)).toBeGreaterThan(1.4 * getMeanLuma(scene));
  });
});

describe("frame size", () => {
  it("does not change the marked area", () => {
    const low = getMarkedArea(applyLens(createTrailScene({ width: 360, height: 360 })));
    const high = getMarkedArea(applyLens(createTrailScene({ width: 540, height: 540 })));
    expect(high / low).toBeCloseTo(1, 1);
  });

  it.each([
    [1, 1],
    [3, 50],
    [61, 7],
    [243, 241],
  ])("can be %i x %i: sliders at zero return the frame unchanged", (width, height) => {
    const scene = createTrailScene({ width, height });
    const output = applyLens(scene, { redBoost: 0, darkGain: 0, brightness: 0 });
    const changedValues = output.data.filter(
      (value, index) => Math.abs(value - scene.data[index]!) > 1,
    );
    expect(changedValues).toHaveLength(0);
  });
});
