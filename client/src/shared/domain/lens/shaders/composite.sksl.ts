import { declareAveragedInput } from "./common.sksl";

/** The only pass at the frame's resolution, and the only one that reads the settings. */
export const COMPOSITE_SKSL = `
${declareAveragedInput("frame")}
uniform shader marks;
uniform shader surround;

uniform float redBoost;
uniform float darkGain;
uniform float brightness;
uniform float markYellowness;
uniform float groundSaturation;
uniform float denoiseRadius;
uniform float localContrast;

// The marks pass blurs the weights. This gain saturates them again, so a speck grows into a dot.
const float MARK_GAIN = 3;
const float NEAR_MISS_GAIN = 0.15;
const float RED_SATURATION_GAIN = 0.25;
const float3 MARK_MULTIPLIER = float3(2, 0.12, 0.12);
// Added to R, so that a drop in deep shade still gets a bright mark.
const float3 MARK_OFFSET = float3(0.7, 0, 0);
const float YELLOW_GREEN_RATIO = 0.92;
const float GAMMA_PER_DARK_GAIN = 0.5;
const float MAX_BRIGHTNESS_SHIFT = 0.25;

float applyLocalContrast(float luma, float2 position) {
  float groundLuma = exp(decode(surround.eval(position), LOG_COLOR_MIN, LOG_COLOR_MAX).z) - BLACK_OFFSET;
  float detail = localContrast * (luma - groundLuma);
  // Approaches black and white without clipping.
  float headroom = detail > 0 ? 1 - luma : luma;
  return luma + detail * headroom / (headroom + abs(detail) + 0.001);
}

// A gamma curve whose share falls from all at black to none at white.
float applyDarkGain(float luma) {
  return mix(pow(luma, 1 / (1 + GAMMA_PER_DARK_GAIN * darkGain)), luma, luma);
}

float3 applyMark(float3 color, float weight) {
  float3 mark = saturate(color * MARK_MULTIPLIER + MARK_OFFSET);
  // A faint yellow would blend a dark drop into tan leaves, so a faint mark stays red.
  mark.g = mix(mark.g, YELLOW_GREEN_RATIO * mark.r, markYellowness * smoothstep(0.2, 0.6, weight));
  return mix(color, mark, weight);
}

half4 main(float2 position) {
  float3 color;
  if (denoiseRadius > 0) {
    color = getAverage(position, denoiseRadius).rgb;
  } else {
    color = frame.eval(position).rgb;
  }
  float3 weights = marks.eval(position).rgb;

  float luma = saturate(dot(color, LUMA_WEIGHTS));
  float3 chroma = color - luma;
  if (localContrast > 0) {
    luma = applyLocalContrast(luma, position);
  }
  // Red boost mutes the ground and saturates every red, so that a missed drop is not hidden.
  float saturation = 1 + redBoost * mix(groundSaturation - 1, RED_SATURATION_GAIN, weights.z);
  color = applyDarkGain(luma) + saturation * chroma;

  float weight = saturate(redBoost * (MARK_GAIN * weights.x + NEAR_MISS_GAIN * weights.y));
  if (weight > 0) {
    color = applyMark(color, weight);
  }
  return half4(saturate(color + MAX_BRIGHTNESS_SHIFT * brightness), 1);
}
`;
