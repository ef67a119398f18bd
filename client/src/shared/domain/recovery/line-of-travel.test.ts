import { createScatter, createWalk } from "../../../../test/walks";
import { getShortestTurnDeg } from "../geo/angles";
import { fitLineOfTravel } from "./line-of-travel";

const START = { lat: 44, lon: -91 };
const TRAIL_COUNT = 1000;

function countAccurateFits(createTrail) {
  const addScatter = createScatter();
  return Array.from({ length: TRAIL_COUNT }, (_, index) => index * 0.36).filter((bearingDeg) => {
    const fittedDeg = fitLineOfTravel(createTrail(bearingDeg).map(addScatter));
    return fittedDeg !== null && Math.abs(getShortestTurnDeg(bearingDeg, fittedDeg)) <= 15;
  }).length;
}

test("95% of scattered straight trails are fitted within 15°", () => {
  expect(
    countAccurateFits((bearingDeg) => createWalk(START, bearingDeg, 15, 10)),
  ).toBeGreaterThanOrEqual(950);
});

test("95% of scattered trails are fitted within 15°, 70 m after a right-angle turn", () => {
  const accurateCount = countAccurateFits((bearingDeg) => {
    const approach = createWalk(START, bearingDeg - 90, 10, 10);
    return [...approach, ...createWalk(approach.at(-1), bearingDeg, 7, 10)];
  });
  expect(accurateCount).toBeGreaterThanOrEqual(950);
});

test.each([0, 1, 4])("%d points 10 m apart are too short to tell", (pointCount) => {
  expect(fitLineOfTravel(createWalk(START, 90, pointCount, 10))).toBeNull();
});
