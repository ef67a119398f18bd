import { HOUR_MS } from "@spoorlight/common/durations";
import { START_MS } from "../../../../test/test-services";
import { createHours, createSnapshot } from "../../../../test/weather";
import { getCurrentWeather, getUpcomingHours } from "./forecast";
import { getMoonPath } from "./moon-path";

const hourly = createHours(
  Array.from({ length: 48 }, (_, index) => ({ tempC: index, pressureHpa: 1020 - index })),
);
const snapshot = createSnapshot({ tempC: -3, hourly });

test("last night's snapshot gives 12 hours from the present hour", () => {
  expect(getUpcomingHours(snapshot, START_MS + 9.5 * HOUR_MS)).toEqual(hourly.slice(9, 21));
});

test("for 60 minutes the fetched conditions are shown", () => {
  expect(getCurrentWeather(snapshot, START_MS + HOUR_MS).tempC).toBe(-3);
});

test("after 60 minutes the present hour's forecast and its own trend are shown", () => {
  expect(getCurrentWeather(snapshot, START_MS + 9.5 * HOUR_MS)).toMatchObject({
    tempC: 9,
    pressureTrend: "falling",
  });
});

test("a waxing crescent is lit on the right in the northern hemisphere", () => {
  expect(getMoonPath({ phase: 0.17, illuminatedFraction: 0.25 }, 44, 50)).toBe(
    "M0 -50A50 50 0 0 1 0 50A25.00 50 0 0 0 0 -50Z",
  );
});

test("a waxing moon in the south looks like a waning one in the north", () => {
  expect(getMoonPath({ phase: 0.17, illuminatedFraction: 0.25 }, -44, 50)).toBe(
    getMoonPath({ phase: 0.83, illuminatedFraction: 0.25 }, 44, 50),
  );
});
