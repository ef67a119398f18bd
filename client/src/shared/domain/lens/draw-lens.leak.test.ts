import { LENS_PRESETS } from "@/shared/interfaces/lens-settings";
import { applyLens, loadLens } from "./test/real-lens";
import { createScene } from "./test/scenes";

const FRAME_COUNT = 500;
const FRAMES_PER_PRESET = 10;

interface NativeObject {
  isDeleted(): boolean;
}

/** Records each native object that a CanvasKit function or method returns from now on. */
function trackNativeObjects(): NativeObject[] {
  const canvasKit = CanvasKit as Record<string, any>;
  const objects: NativeObject[] = [];
  function trackResult(result: any) {
    // A surface owns its canvas.
    if (result?.isDeleted && !(result instanceof canvasKit.Canvas)) objects.push(result);
    return result;
  }
  const handler: ProxyHandler<any> = {
    apply: (target, receiver, args) => trackResult(Reflect.apply(target, receiver, args)),
    construct: (target, args) => trackResult(Reflect.construct(target, args)),
  };
  const prototypes = ["Image", "Surface", "RuntimeEffect", "Paint"].map(
    (name) => canvasKit[name].prototype,
  );
  for (const owner of [...prototypes, canvasKit]) {
    for (const name of Object.keys(owner).filter((key) => /^(make|copy$|Paint$)/i.test(key))) {
      owner[name] = new Proxy(owner[name], handler);
    }
  }
  return objects;
}

beforeAll(loadLens);

it("leaks no Skia object in 500 frames and 50 preset changes", () => {
  const scene = createScene({ width: 16, height: 16 });
  applyLens(scene, { preset: "high_contrast" });
  const objects = trackNativeObjects();

  for (let index = 0; index < FRAME_COUNT; index++) {
    const presetIndex = Math.floor(index / FRAMES_PER_PRESET) % LENS_PRESETS.length;
    applyLens(scene, { preset: LENS_PRESETS[presetIndex] });
  }

  expect(objects.length).toBeGreaterThan(FRAME_COUNT);
  expect(objects.filter((object) => !object.isDeleted()).length).toBe(0);
});
