import { CONDITIONS, createHours } from "../../../../test/weather";
import { formatTime } from "../format/time";
import { describeNextShift, describeWind, getScentCone } from "./wind";

const createDirections = (directions) =>
  createHours(directions.map((windDirDeg) => ({ windDirDeg })));

test("the words say where the wind comes from, and the cone where it goes", () => {
  expect([describeWind(CONDITIONS), getScentCone(CONDITIONS).bearingDeg]).toEqual([
    "Wind from NW",
    135,
  ]);
});

test("a shift of exactly 45° that holds for two hours is reported", () => {
  const hours = createDirections([315, 300, 270, 270]);
  expect(describeNextShift(CONDITIONS, hours)).toBe(
    `Swings to W around ${formatTime(hours[2].time)}`,
  );
});

test.each([
  ["a shift of 44°", [315, 271, 271, 271]],
  ["a shift that lasts one hour", [315, 225, 315, 315]],
  ["wind that flips from side to side", [315, 225, 45, 225]],
  ["missing directions", [315, null, null, 315]],
])("%s is no real shift", (_name, directions) => {
  expect(describeNextShift(CONDITIONS, createDirections(directions))).toBe("No real shift ahead");
});

test("a small change across north is no shift", () => {
  const hours = createDirections([350, 10, 10]);
  expect(describeNextShift(hours[0], hours)).toBe("No real shift ahead");
});

test("calm air has no cone", () => {
  expect(getScentCone({ ...CONDITIONS, windSpeedKph: 1 })).toBeNull();
});

test.each([
  ["light", { windSpeedKph: 4, windGustKph: 6 }],
  ["gusty", { windGustKph: 40 }],
])("the cone is wider in %s air", (_name, fields) => {
  expect(getScentCone({ ...CONDITIONS, ...fields }).halfAngleDeg).toBeGreaterThan(
    getScentCone(CONDITIONS).halfAngleDeg,
  );
});
