import { UNIFORMS_SKSL } from "../uniforms";

/** Frame-wide statistics are gathered on this many tiles along each side of the frame. */
export const TILES_PER_SIDE = 8;

/**
 * The start of every lens shader. Positions are in cells of the analysis grid, whatever the
 * resolution of the frame or of the pass. Passes exchange opaque 8-bit images, so each quantity is
 * encoded within a range.
 */
export const COMMON_SKSL = `
${UNIFORMS_SKSL}
const int TILES_PER_SIDE = ${TILES_PER_SIDE};
const float TILE_COUNT = float(TILES_PER_SIDE * TILES_PER_SIDE);
const float3 LUMA_WEIGHTS = float3(0.3, 0.6, 0.1);
// Keeps sensor noise in near-black pixels from becoming large ratios.
const float BLACK_OFFSET = 0.18;

// Log color: (log R - log G, log G - log B, log luma).
const float3 LOG_COLOR_MIN = float3(-0.75, -0.75, -1.75);
const float3 LOG_COLOR_MAX = float3(1.25, 1.25, 0.25);

// Matched filter: one coefficient for each component of log color.
const float3 FILTER_MIN = float3(-20, -100, -30);
const float3 FILTER_MAX = float3(140, 60, 30);

// Cues: (contrast, plausibility, purity).
const float3 CUES_MIN = float3(-8, -6, -0.75);
const float3 CUES_MAX = float3(24, 5, 1.25);

// Scores: (evidence, purity, clutter).
const float3 SCORES_MIN = float3(-2, -0.75, 0);
const float3 SCORES_MAX = float3(10, 1.25, 4);

half4 encode(float3 value, float3 low, float3 high) {
  return half4(saturate((value - low) / (high - low)), 1);
}

float3 decode(half4 pixel, float3 low, float3 high) {
  return mix(low, high, float3(pixel.rgb));
}

float2 getTileCenter(int column, int row) {
  return (float2(column, row) + 0.5) * gridSize / float(TILES_PER_SIDE);
}

// The offset from a tile's center of one of its sampleCount x sampleCount samples.
float2 getTileSampleOffset(int column, int row, int sampleCount) {
  return ((float2(column, row) + 0.5) / float(sampleCount) - 0.5) * gridSize / float(TILES_PER_SIDE);
}
`;

/** Declares one input, and the mean of four samples of it at `offset` and its quarter turns. */
export const GET_AVERAGE_SKSL = `
uniform shader source;

half4 getAverage(float2 position, float2 offset) {
  float2 perpendicular = float2(-offset.y, offset.x);
  return 0.25 * (
    source.eval(position + offset) + source.eval(position + perpendicular) +
    source.eval(position - offset) + source.eval(position - perpendicular));
}
`;

export function createBlurSksl(offsetX: number, offsetY: number): string {
  return `
${GET_AVERAGE_SKSL}

half4 main(float2 position) {
  return getAverage(position, float2(${offsetX}, ${offsetY}));
}
`;
}
