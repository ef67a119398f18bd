import { HOME } from "../../../../test/test-services";
import { createScatter, createWalk } from "../../../../test/walks";
import { getPathLengthM } from "../geo/geodesy";
import { advanceSearchCursor, MAX_SEGMENT_POSITIONS } from "./search-path";

function recordSegments(positions) {
  const segments = new Map();
  let cursor = null;
  positions.forEach((position, index) => {
    cursor = advanceSearchCursor(
      cursor,
      { accuracyM: 8, timestampMs: index * 1000, ...position },
      "trail",
    );
    if (cursor) segments.set(cursor.segment.id, cursor.segment.positions);
  });
  return [...segments.values()];
}

test("a stretch of poor fixes stays a gap", () => {
  const fixes = createWalk(HOME, 90, 90, 1).map((position, index) =>
    index >= 30 && index < 60 ? { ...position, accuracyM: 45 } : position,
  );
  const segments = recordSegments(fixes);
  expect(segments).toHaveLength(2);
  expect(getPathLengthM([segments[0].at(-1), segments[1][0]])).toBeGreaterThan(30);
});

test("a GPS jump is not shaded", () => {
  const segments = recordSegments([HOME, ...createWalk(HOME, 0, 1, 300), HOME]);
  expect(segments.map(getPathLengthM)).toEqual([0, 0, 0]);
});

test("ten minutes of standing in scatter adds few positions", () => {
  expect(recordSegments(Array(600).fill(HOME).map(createScatter())).flat().length).toBeLessThan(15);
});

test("a four-hour walk is stored as bounded segments that join end to start", () => {
  const segments = recordSegments(createWalk(HOME, 90, 14_400, 0.5));
  expect(Math.max(...segments.map((positions) => positions.length))).toBe(MAX_SEGMENT_POSITIONS);
  expect(segments.slice(1).map((positions) => positions[0])).toEqual(
    segments.slice(0, -1).map((positions) => positions.at(-1)),
  );
});
