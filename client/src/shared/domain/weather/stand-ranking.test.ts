import { HOUR_MS, MINUTE_MS } from "@spoorlight/common/durations";
import { HOME, START_MS } from "../../../../test/test-services";
import { createHours, createSnapshot } from "../../../../test/weather";
import { formatTime } from "../format/time";
import { getDestination } from "../geo/geodesy";
import { describeOutlook, findNextSit, rankStands } from "./stand-ranking";
import { findShootingPeriod } from "./sun-events";

const SUNSET_MS = Date.parse("2026-11-14T22:39:00Z");
const PERIOD = { startMs: START_MS, endMs: START_MS + 4 * HOUR_MS };
const SNAPSHOTS = [
  createSnapshot({
    hourly: createHours([315, 225, 225, 225].map((windDirDeg) => ({ windDirDeg }))),
  }),
];

const getMinutesFromSunset = (timeMs) => (timeMs - SUNSET_MS) / MINUTE_MS;

test("stands are ranked by their good hours", () => {
  const stands = [[], ["E"], ["NW"], ["SW"], ["SW", "NW"]].map((goodWinds) => ({
    ...HOME,
    goodWinds,
  }));
  const shiftTime = formatTime(START_MS + HOUR_MS);
  expect(rankStands(stands, SNAPSHOTS, PERIOD).map(describeOutlook)).toEqual([
    "Good wind all sit",
    `Good wind from ${shiftTime}`,
    `Good wind until ${shiftTime}`,
    "Wrong wind",
    "Tap to set its good winds",
  ]);
});

test.each([
  [14_900, 4],
  [15_100, 0],
])("a stand %d m from the forecast gets %d rated hours", (distanceM, expectedCount) => {
  const stand = { ...getDestination(HOME, distanceM, 0), goodWinds: ["SW"] };
  expect(rankStands([stand], SNAPSHOTS, PERIOD)[0].hours).toHaveLength(expectedCount);
});

test("in the afternoon, the next sit is two hours either side of sunset", () => {
  const { startMs, endMs } = findNextSit(HOME, START_MS);
  expect([startMs, endMs].map(getMinutesFromSunset)).toEqual([
    expect.closeTo(-120, -0.5),
    expect.closeTo(120, -0.5),
  ]);
});

test("shooting hours end at the hunter's offset from sunset", () => {
  const { endMs } = findShootingPeriod(
    HOME,
    { minutesBeforeSunrise: 30, minutesAfterSunset: 20 },
    START_MS,
  );
  expect(getMinutesFromSunset(endMs)).toBeCloseTo(20, -0.5);
});

test("polar night has no shooting period", () => {
  const offsets = { minutesBeforeSunrise: 0, minutesAfterSunset: 0 };
  expect(findShootingPeriod({ lat: 80, lon: 15 }, offsets, START_MS)).toBeUndefined();
});
