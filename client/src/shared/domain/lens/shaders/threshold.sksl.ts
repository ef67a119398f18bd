export const TILE_PEAKS_SKSL = `
uniform shader blockPeaks;

const int SAMPLE_COUNT = 10;

half4 main(float2 tileCenter) {
  half4 peak = half4(0);
  for (int row = 0; row < SAMPLE_COUNT; row++) {
    for (int column = 0; column < SAMPLE_COUNT; column++) {
      peak = max(peak, blockPeaks.eval(tileCenter + getTileSampleOffset(column, row, SAMPLE_COUNT)));
    }
  }
  return peak;
}
`;

/** How blood-like this ground gets without blood: a quantile of the tiles' peaks, by bisection. */
export const GROUND_PEAK_SKSL = `
uniform shader tilePeaks;

const float QUANTILE = 0.6;
const int BISECTION_COUNT = 8;

half4 main(float2 position) {
  float2 estimate = float2(0.5);
  float stepSize = 0.25;
  for (int iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    float2 countBelow = float2(0);
    for (int row = 0; row < TILES_PER_SIDE; row++) {
      for (int column = 0; column < TILES_PER_SIDE; column++) {
        countBelow += step(float2(tilePeaks.eval(getTileCenter(column, row)).xy), estimate);
      }
    }
    estimate += stepSize * sign(QUANTILE * TILE_COUNT - countBelow);
    stepSize *= 0.5;
  }
  return half4(estimate, 0, 1);
}
`;

/** The evidence and purity that a cell must exceed. Look-alikes nearby raise the first. */
export const THRESHOLDS_SKSL = `
uniform shader blockPeaks;
uniform shader groundPeak;

const float EVIDENCE_MARGIN = 1.45;
const float PURITY_MARGIN = 0.2;
// A higher ground peak means that most tiles hold blood, which must not raise its own threshold.
const float MAX_GROUND_EVIDENCE = 5.5;
const int NEIGHBOR_COUNT = 8;
const float NEIGHBOR_DISTANCE = 12;
const float NEIGHBOR_WEIGHT = 0.32;
// Limits how much one real drop can suppress the next.
const float MAX_NEIGHBOR_EXCESS = 1.3;

half4 main(float2 position) {
  half4 neighborPeak = half4(0);
  for (int index = 0; index < NEIGHBOR_COUNT; index++) {
    float angle = radians(360.0 * float(index) / float(NEIGHBOR_COUNT));
    float2 offset = NEIGHBOR_DISTANCE * float2(cos(angle), sin(angle));
    neighborPeak = max(neighborPeak, blockPeaks.eval(position + offset));
  }
  float3 ground = decode(groundPeak.eval(position), SCORES_MIN, SCORES_MAX);
  float groundEvidence = min(ground.x, MAX_GROUND_EVIDENCE);
  float neighborEvidence = decode(neighborPeak, SCORES_MIN, SCORES_MAX).x;
  float neighborExcess = min(neighborEvidence - groundEvidence, MAX_NEIGHBOR_EXCESS);

  float3 thresholds = float3(
    groundEvidence + EVIDENCE_MARGIN + NEIGHBOR_WEIGHT * neighborExcess,
    ground.y + PURITY_MARGIN,
    decode(blockPeaks.eval(position), SCORES_MIN, SCORES_MAX).z);
  return encode(thresholds, SCORES_MIN, SCORES_MAX);
}
`;
