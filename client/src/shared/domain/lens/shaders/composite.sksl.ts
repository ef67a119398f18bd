import { GET_EVIDENCE_SKSL } from "./evidence.sksl";

/**
 * The adjustments are (mark weight, saturation, surround luma), divided by this scale. Their blur
 * spreads a weight above 1 to the neighboring cells, which grows a speck into a visible dot.
 */
const ADJUSTMENT_SCALE_SKSL = "const float3 ADJUSTMENT_SCALE = float3(8, 2, 1);";

/** Evidence finds drops. Purity fills pools, which are their own surround and have no contrast. */
export const ADJUSTMENTS_SKSL = `
uniform shader cues;
uniform shader thresholds;
uniform shader surround;
${GET_EVIDENCE_SKSL}
${ADJUSTMENT_SCALE_SKSL}

const float WEIGHT_PER_PURITY = 32;
// Evidence that falls short of the threshold by less than the range gets a tint.
const float NEAR_MISS_RANGE = 2.2;
const float NEAR_MISS_WEIGHT = 0.3;
// The frame's purest reds keep their color, so that a drop without a mark is not hidden.
const float2 RED_PURITY_RANGE = float2(-0.25, -0.1);
const float RED_PURITY_PER_BOOST = 0.1;

half4 main(float2 position) {
  float3 cellCues = decode(cues.eval(position - 0.5), CUES_MIN, CUES_MAX);
  float3 threshold = decode(thresholds.eval(position), SCORES_MIN, SCORES_MAX);
  float excessEvidence = getEvidence(cellCues, threshold.z) + evidenceBonus - threshold.x;
  float excessPurity = cellCues.z - threshold.y;

  float weight = max(weightPerEvidence * excessEvidence, WEIGHT_PER_PURITY * excessPurity);
  weight = max(weight, 0) + NEAR_MISS_WEIGHT * saturate(1 + excessEvidence / NEAR_MISS_RANGE);
  float boostedPurity = excessPurity + RED_PURITY_PER_BOOST * redBoost;
  float redness = smoothstep(RED_PURITY_RANGE.x, RED_PURITY_RANGE.y, boostedPurity);
  float saturation = mix(groundSaturation, redSaturation, redness);
  float logLuma = mix(LOG_COLOR_MIN.z, LOG_COLOR_MAX.z, surround.eval(position).z);
  float3 adjustment = float3(weight, saturation, exp(logLuma) - BLACK_OFFSET);
  return half4(saturate(adjustment / ADJUSTMENT_SCALE), 1);
}
`;

/** The only pass at the frame's resolution. */
export const COMPOSITE_SKSL = `
uniform shader frame;
uniform shader adjustments;
${ADJUSTMENT_SCALE_SKSL}

// Glare and deep shadow outside this range of their surround's luma would compete with the marks.
const float2 DETAIL_RANGE = float2(-0.28, 0.27);
// At full weight a mark multiplies R, G and B by these factors, then adds markColor to R and G.
const float3 MARK_MULTIPLIER = float3(1.15, 0.1, 0.1);
// Adding a little light would blend a dark drop into pale leaves, so a faint mark adds none.
const float2 MARK_COLOR_START = float2(0.28, 0.2);

half4 main(float2 position) {
  float3 color = frame.eval(position + denoiseRadius).rgb;
  if (denoiseRadius > 0) {
    color = 0.5 * (color + frame.eval(position - denoiseRadius).rgb);
  }
  float3 adjustment = adjustments.eval(position).rgb * ADJUSTMENT_SCALE;

  float luma = dot(color, LUMA_WEIGHTS);
  float3 chroma = color - luma;
  chroma *= adjustment.y / (1 + chromaDamping * dot(chroma, chroma));
  float detail = detailGain * (luma - adjustment.z);
  detail = mix(detail, clamp(detail, DETAIL_RANGE.x, DETAIL_RANGE.y), outlierDamping);
  luma = saturate(adjustment.z + detail);

  // The gamma curve's share falls from all at black to none at white.
  color = mix(pow(luma, darkExponent), luma, luma) + brightnessShift + chroma;

  float weight = min(adjustment.x * redBoost, maxWeight);
  color *= 1 + weight * (MARK_MULTIPLIER - 1);
  color.rg += markColor * max(weight - MARK_COLOR_START, 0);
  return half4(saturate(color), 1);
}
`;
