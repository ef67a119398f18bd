import { HOUR_MS } from "./durations";
import { getPressureTrend } from "./pressure-trend";

/** The first value is at Unix time 0. */
function createHourly(...pressuresHpa) {
  return pressuresHpa.map((pressureHpa, index) => ({
    time: new Date(index * HOUR_MS).toISOString(),
    pressureHpa,
  }));
}

describe("getPressureTrend", () => {
  test.each([
    [1018, 1016, "falling"],
    [1016, 1017.1, "rising"],
    [1016, 1014.9, "falling"],
    [1016, 1017, "steady"],
    [1016, 1015, "steady"],
    [1023.4, 1024.4, "steady"],
    [1024.4, 1023.4, "steady"],
  ])("%d hPa followed by %d hPa is %s", (earlierHpa, currentHpa, expected) => {
    expect(getPressureTrend(createHourly(earlierHpa), currentHpa, 3 * HOUR_MS)).toBe(expected);
  });

  test.each([
    [1014.9, "falling"],
    [1015, "steady"],
    [1017, "steady"],
    [1017.1, "rising"],
  ])("compares %d hPa with the interpolated 1016 hPa as %s", (currentHpa, expected) => {
    expect(getPressureTrend(createHourly(1010, 1018), currentHpa, 3.75 * HOUR_MS)).toBe(expected);
  });

  test("ignores null neighbors when the earlier time is on the hour", () => {
    expect(getPressureTrend(createHourly(null, 1018, null), 1016, 4 * HOUR_MS)).toBe("falling");
  });

  test.each([
    ["the current value is null", createHourly(1018, 1018), null, 3.5],
    ["the preceding hour is null", createHourly(null, 1018), 1016, 3.5],
    ["the following hour is null", createHourly(1018, null), 1016, 3.5],
    ["the series starts too late", createHourly(1018, 1018), 1016, 2.5],
    ["the series ends too early", createHourly(1018, 1018), 1016, 4.5],
  ])("is null when %s", (_description, hourly, currentHpa, hours) => {
    expect(getPressureTrend(hourly, currentHpa, hours * HOUR_MS)).toBeNull();
  });
});
