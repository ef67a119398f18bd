import { getMoon } from "./moon";

const SYNODIC_MONTH_MINUTES = 29.53 * 24 * 60;

// Instants from the US Naval Observatory.
const QUARTERS = [
  { time: "2026-11-01T20:28Z", phase: 0.75, name: "Last quarter" },
  { time: "2026-11-09T07:02Z", phase: 0, name: "New moon" },
  { time: "2026-11-17T11:48Z", phase: 0.25, name: "First quarter" },
  { time: "2026-11-24T14:53Z", phase: 0.5, name: "Full moon" },
  { time: "2030-12-01T22:57Z", phase: 0.25, name: "First quarter" },
  { time: "2030-12-09T22:40Z", phase: 0.5, name: "Full moon" },
  { time: "2030-12-18T00:01Z", phase: 0.75, name: "Last quarter" },
  { time: "2030-12-24T17:32Z", phase: 0, name: "New moon" },
  { time: "2030-12-31T13:36Z", phase: 0.25, name: "First quarter" },
];

describe("getMoon", () => {
  test.each(QUARTERS)("reaches phase $phase within 3 minutes of $time", ({ time, phase }) => {
    const difference = Math.abs(getMoon(new Date(time)).phase - phase);

    expect(Math.min(difference, 1 - difference) * SYNODIC_MONTH_MINUTES).toBeLessThan(3);
  });

  test.each([
    ...QUARTERS,
    { time: "2026-11-05", name: "Waning crescent" },
    { time: "2026-11-13", name: "Waxing crescent" },
    { time: "2026-11-21", name: "Waxing gibbous" },
    { time: "2026-11-26", name: "Waning gibbous" },
  ])("returns the name $name at $time", ({ time, name }) => {
    expect(getMoon(new Date(time)).name).toBe(name);
  });

  test.each(QUARTERS)("returns the illuminated fraction for $name at $time", ({ time, phase }) => {
    const expectedFraction = 1 - Math.abs(1 - 2 * phase);

    expect(getMoon(new Date(time)).illuminatedFraction).toBeCloseTo(expectedFraction, 2);
  });
});
