import { execFileSync } from "node:child_process";
import { SUN_REFERENCES } from "../test/sun-references";
import { getSunTimes } from "./sun";

const TOLERANCE_MS = 90_000;
const LONGYEARBYEN = { lat: 78.21667, lon: 15.63333 };
const MCMURDO = { lat: -77.85, lon: 166.66667 };
const FAIRBANKS = { lat: 64.84, lon: -147.72 };
const TROMSO = { lat: 69.65, lon: 18.96 };

function computeEvents(clockTime) {
  const script = require.resolve("../test/print-sun-events.ts");
  return JSON.parse(
    execFileSync(process.execPath, ["--import", "tsx", script, clockTime]).toString(),
  );
}

function isWithinTolerance({ actual, expectedMs }) {
  if (expectedMs === null) return actual === null;
  return Math.abs(Date.parse(actual) - expectedMs) <= TOLERANCE_MS;
}

describe("getSunTimesForDay", () => {
  test.each(["00:05", "23:55"])(
    "is within 90 s of every Naval Observatory figure when called at %s local time",
    (clockTime) => {
      const events = computeEvents(clockTime);
      const results = SUN_REFERENCES.map((reference, index) => ({
        ...reference,
        actual: events[index],
      }));

      expect(results).toHaveLength(104);
      expect(results.filter((result) => !isWithinTolerance(result))).toEqual([]);
    },
  );
});

describe("getSunTimes", () => {
  test.each([
    ["day", LONGYEARBYEN, "2020-06-21T12:00+02:00"],
    ["night", LONGYEARBYEN, "2020-12-21T12:00+01:00"],
    ["day", MCMURDO, "2020-12-21T12:00+13:00"],
    ["night", MCMURDO, "2020-06-21T12:00+12:00"],
  ])("reports polar %s at %j on %s", (polar, position, localNoon) => {
    expect(getSunTimes(position, new Date(localNoon))).toMatchObject({
      polar,
      sunrise: null,
      sunset: null,
    });
  });

  test("keeps first and last light in a polar night that has twilight", () => {
    expect(getSunTimes(TROMSO, new Date("2026-12-21T12:00+01:00"))).toMatchObject({
      polar: "night",
      firstLight: expect.any(Date),
      lastLight: expect.any(Date),
    });
  });

  test("does not report a day without twilight as polar", () => {
    expect(getSunTimes(FAIRBANKS, new Date("2026-06-21T12:00-08:00"))).toMatchObject({
      polar: null,
      firstLight: null,
      lastLight: null,
    });
  });

  test("returns the sunset that follows the sunrise when it is after midnight", () => {
    const { sunset } = getSunTimes(FAIRBANKS, new Date("2026-06-21T12:00-08:00"));

    expect(sunset.getTime()).toBeGreaterThan(Date.parse("2026-06-22T00:00-08:00"));
  });
});
