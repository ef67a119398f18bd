import fc from "fast-check";
import { createFormatter } from "./formatter";
import { formatCountdown, formatDuration } from "./time";

const metric = createFormatter("metric", "decimal");
const imperial = createFormatter("imperial", "dms");

test.each([
  ["formatDistance", 120, "120 m", "131 yd"],
  ["formatDistance", 999.6, "1.00 km", "0.62 mi"],
  ["formatDistance", 32_187, "32.2 km", "20.0 mi"],
  ["formatAltitude", 312, "312 m", "1024 ft"],
  ["formatWindSpeed", 16.1, "16 km/h", "10 mph"],
  ["formatTemperature", -0.2, "0°C", "32°F"],
  ["formatTemperature", null, "–°C", "–°F"],
  ["formatPressure", 1016, "1016 hPa", "30.00 inHg"],
])("%s(%s) is %s or %s", (method, value, expectedMetric, expectedImperial) => {
  expect([metric[method](value).text, imperial[method](value).text]).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

test("accuracy stays in metres in imperial units", () => {
  expect(imperial.formatAccuracy(8.2)).toBe("±8 m");
});

test("an accuracy of 0 reads as placed on the map", () => {
  expect(metric.formatAccuracy(0)).toBe("Placed on map");
});

test("a bearing that rounds to 360° reads 0°", () => {
  expect(metric.formatBearing(359.7)).toBe("0° N");
});

test("seconds that round to 60 carry into minutes and degrees", () => {
  expect(imperial.formatPosition({ lat: 44.999999, lon: -91.516666 })).toBe(
    `45°00'00.0"N 91°31'00.0"W`,
  );
});

test("DMS never shows 60 just below any whole minute", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5400 }),
      fc.double({ min: 0, max: 1e-4, noNaN: true }),
      (minutes, offset) => {
        const degrees = minutes / 60 - offset;
        expect(imperial.formatPosition({ lat: degrees, lon: -degrees })).not.toMatch(/°60|'60/);
      },
    ),
  );
});

test.each([
  [59_000, "0 min"],
  [6_120_000, "1 h 42 min"],
  [14_400_000, "4 h"],
  [-5000, "0 min"],
])("a duration of %d ms is %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test("a countdown rounds up", () => {
  expect(formatCountdown(1000)).toBe("1 min");
});
