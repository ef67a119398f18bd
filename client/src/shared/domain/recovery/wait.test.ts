import { HOUR_MS } from "@spoorlight/common/durations";
import { START_MS } from "../../../../test/test-services";
import { createHours } from "../../../../test/weather";
import { findWaitRisks } from "./wait";

const HOURLY = createHours([{}, {}, { precipitationMm: 1.2, tempC: 14 }]);

test("rain and warmth during the wait are reported", () => {
  expect(findWaitRisks(HOURLY, START_MS, START_MS + 4 * HOUR_MS)).toEqual({
    rainAtMs: START_MS + 2 * HOUR_MS,
    warmTempC: 14,
  });
});

test("rain and warmth after the wait are not reported", () => {
  expect(findWaitRisks(HOURLY, START_MS, START_MS + 2 * HOUR_MS)).toEqual({
    rainAtMs: null,
    warmTempC: null,
  });
});
