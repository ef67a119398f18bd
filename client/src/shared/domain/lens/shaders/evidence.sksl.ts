/**
 * The three cues of a cell. Sampling at the cell's corner averages 2 x 2 cells at no extra cost;
 * the adjustments pass samples the opposite corner, which cancels the half-cell shift.
 */
export const CUES_SKSL = `
uniform shader logColor;
uniform shader surround;
uniform shader frameFilter;

const float HUE_WEIGHT = 5.0;
const float LIGHT_WEIGHT = 1.4;
const float SHADE_WEIGHT = 4.0;
// Below about this chroma a cell is gray, and its hue is noise.
const float GRAY_CHROMA = 0.05;
// Blood is slightly darker than its surround: neither a highlight nor a gap between leaves.
const float BLOOD_SHADE = -0.2;

half4 main(float2 position) {
  float3 color = decode(logColor.eval(position + 0.5), LOG_COLOR_MIN, LOG_COLOR_MAX);
  float3 ground = decode(surround.eval(position + 0.5), LOG_COLOR_MIN, LOG_COLOR_MAX);
  float3 matchedFilter = decode(frameFilter.eval(position), FILTER_MIN, FILTER_MAX);

  float contrast = dot(matchedFilter, color - ground);

  float redHue = max(color.x, 0) / (abs(color.x) + abs(color.y) + GRAY_CHROMA);
  float shadeError = color.z - ground.z - BLOOD_SHADE;
  float plausibility =
    HUE_WEIGHT * redHue + LIGHT_WEIGHT * ground.z - SHADE_WEIGHT * shadeError * shadeError;

  // Blood absorbs green and blue equally, which brown, orange and pink do not.
  float purity = color.x - abs(color.y);

  return encode(float3(contrast, plausibility, purity), CUES_MIN, CUES_MAX);
}
`;

/** The mean absolute contrast of a block of 4 x 4 cells. */
export const CLUTTER_SKSL = `
uniform shader cues;

half4 main(float2 position) {
  float clutter = 0;
  for (int y = -1; y <= 1; y += 2) {
    for (int x = -1; x <= 1; x += 2) {
      clutter += 0.25 * abs(decode(cues.eval(position + float2(x, y)), CUES_MIN, CUES_MAX).x);
    }
  }
  return encode(float3(0, 0, clutter), SCORES_MIN, SCORES_MAX);
}
`;

/** Contrast counts for less where the ground nearby is cluttered. */
export const GET_EVIDENCE_SKSL = `
const float MIN_CLUTTER = 0.4;

float getEvidence(float3 cellCues, float localClutter) {
  return cellCues.x / (MIN_CLUTTER + localClutter) + cellCues.y;
}
`;

/** The highest evidence and purity in a block of 4 x 4 cells. */
export const BLOCK_PEAKS_SKSL = `
uniform shader cues;
uniform shader clutter;
${GET_EVIDENCE_SKSL}

half4 main(float2 position) {
  float localClutter = decode(clutter.eval(position), SCORES_MIN, SCORES_MAX).z;
  float2 peak = SCORES_MIN.xy;
  for (int y = -1; y <= 1; y += 2) {
    for (int x = -1; x <= 1; x += 2) {
      float3 cellCues = decode(cues.eval(position + float2(x, y)), CUES_MIN, CUES_MAX);
      peak = max(peak, float2(getEvidence(cellCues, localClutter), cellCues.z));
    }
  }
  return encode(float3(peak, localClutter), SCORES_MIN, SCORES_MAX);
}
`;
