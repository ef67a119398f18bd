import type { Skia, SkRuntimeEffect } from "@shopify/react-native-skia";
import { ANALYSIS_PASSES, COMPOSITE_PASS, type AnalysisPass, type LensPass } from "./passes";
import { COMMON_SKSL } from "./shaders/common.sksl";

/** Native Skia on a phone; the same API over CanvasKit in a browser and in Node. */
export type SkiaApi = typeof Skia;

export type CompiledPass<Pass extends LensPass = LensPass> = Omit<Pass, "sksl"> & {
  effect: SkRuntimeEffect;
};

export interface LensProgram {
  analysisPasses: CompiledPass<AnalysisPass>[];
  compositePass: CompiledPass;
}

function compilePass<Pass extends LensPass>(
  skia: SkiaApi,
  { sksl, ...pass }: Pass,
): CompiledPass<Pass> {
  const effect = skia.RuntimeEffect.Make(COMMON_SKSL + sksl);
  if (!effect) throw new Error(`The SkSL of lens pass "${pass.name}" failed to compile.`);
  return { ...pass, effect };
}

/** Compiles every pass. One program serves all frames, resolutions and settings. */
export function compileLens(skia: SkiaApi): LensProgram {
  return {
    analysisPasses: ANALYSIS_PASSES.map((pass) => compilePass(skia, pass)),
    compositePass: compilePass(skia, COMPOSITE_PASS),
  };
}
