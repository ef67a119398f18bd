import { GET_AVERAGE_SKSL } from "./common.sksl";

/** In log ratios, a shadow or a tint of the light is an offset, which a difference cancels. */
export const LOG_COLOR_SKSL = `
${GET_AVERAGE_SKSL}

half4 main(float2 position) {
  float3 rgb = getAverage(position, float2(0.25 + denoiseRadius)).rgb;
  float3 logRgb = log(rgb + BLACK_OFFSET);
  float3 logColor = float3(logRgb.rg - logRgb.gb, dot(logRgb, LUMA_WEIGHTS));
  return encode(logColor, LOG_COLOR_MIN, LOG_COLOR_MAX);
}
`;

/**
 * The matched filter of one tile: the direction in log color along which blood differs most and
 * this ground varies least, scaled so that the ground's standard deviation along it is 1.
 */
export const TILE_FILTERS_SKSL = `
uniform shader logColor;
uniform shader surround;

// Against its surround, blood is redder, less yellow and darker.
const float3 BLOOD_DIRECTION = float3(1, -0.5, -1.5);
const float NOISE_VARIANCE = 0.00005;
const int SAMPLE_COUNT = 6;

half4 main(float2 tileCenter) {
  float3x3 covariance = float3x3(NOISE_VARIANCE);
  for (int row = 0; row < SAMPLE_COUNT; row++) {
    for (int column = 0; column < SAMPLE_COUNT; column++) {
      float2 position = floor(tileCenter + getTileSampleOffset(column, row, SAMPLE_COUNT) + 0.5);
      float3 difference = decode(logColor.eval(position), LOG_COLOR_MIN, LOG_COLOR_MAX) -
        decode(surround.eval(position), LOG_COLOR_MIN, LOG_COLOR_MAX);
      float3 share = difference / float(SAMPLE_COUNT * SAMPLE_COUNT);
      covariance += float3x3(difference * share.x, difference * share.y, difference * share.z);
    }
  }
  float3 direction = inverse(covariance) * BLOOD_DIRECTION;
  return encode(direction * inversesqrt(dot(direction, BLOOD_DIRECTION)), FILTER_MIN, FILTER_MAX);
}
`;

/** The mean of the tiles' filters, in which the few tiles that hold blood count for little. */
export const FRAME_FILTER_SKSL = `
uniform shader tileFilters;

half4 main(float2 position) {
  float3 total = float3(0);
  for (int row = 0; row < TILES_PER_SIDE; row++) {
    for (int column = 0; column < TILES_PER_SIDE; column++) {
      total += tileFilters.eval(getTileCenter(column, row)).rgb;
    }
  }
  return half4(total / TILE_COUNT, 1);
}
`;
