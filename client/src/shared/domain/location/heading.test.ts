import fc from "fast-check";
import { getShortestTurnDeg, toRadians } from "../geo/angles";
import { computeHeading } from "./heading";

const SEATTLE = { lat: 47.6, lon: -122.3 };
const SEATTLE_DECLINATION_DEG = 15;
const DATE = new Date("2026-01-01");

/** Sensor vectors of a phone that faces `magneticDeg` with its top edge raised by `pitchDeg`. */
function simulateSensors(magneticDeg, pitchDeg, { northField = 19, downField = 50 } = {}) {
  const [heading, pitch] = [toRadians(magneticDeg), toRadians(pitchDeg)];
  const forwardField = northField * Math.cos(heading);
  return {
    up: { x: 0, y: Math.sin(pitch), z: Math.cos(pitch) },
    magneticField: {
      x: -northField * Math.sin(heading),
      y: forwardField * Math.cos(pitch) - downField * Math.sin(pitch),
      z: -forwardField * Math.sin(pitch) - downField * Math.cos(pitch),
    },
  };
}

test("the heading is true, not magnetic, at any tilt from flat to upright", () => {
  fc.assert(
    fc.property(fc.nat(359), fc.nat(90), (magneticDeg, pitchDeg) => {
      const { degrees } = computeHeading(simulateSensors(magneticDeg, pitchDeg), SEATTLE, DATE);
      expect(getShortestTurnDeg(magneticDeg, degrees)).toBeCloseTo(SEATTLE_DECLINATION_DEG, 0);
    }),
  );
});

test("a field stronger than Earth's is unreliable", () => {
  expect(computeHeading(simulateSensors(0, 0, { northField: 200 }), SEATTLE, DATE).isReliable).toBe(
    false,
  );
});
