import { HOME } from "../../../../test/test-services";
import { createWalk } from "../../../../test/walks";
import { getPinWindow, groupPins } from "./pin-groups";
import { searchWaypoints } from "./search";

const WAYPOINTS = createWalk(HOME, 90, 1000, 5).map((position, index) => ({
  ...position,
  id: `id-${index}`,
  kind: "stand",
  note: index === 7 ? "Côte du Chêne" : "",
  trailId: index < 3 ? "active" : null,
}));

function getGroups(zoom) {
  return groupPins(WAYPOINTS, getPinWindow({ center: HOME, zoom, bearingDeg: 0 }), "active");
}

test("zoomed out, every waypoint is counted in one of a few groups", () => {
  expect(getGroups(10).length).toBeLessThan(10);
  expect(getGroups(10).flat()).toHaveLength(1000);
});

test("the active trail's points are never grouped", () => {
  expect(getGroups(10).slice(0, 3)).toEqual(WAYPOINTS.slice(0, 3).map((waypoint) => [waypoint]));
});

test("zoomed in, only nearby waypoints are drawn, one by one", () => {
  const groups = getGroups(18);
  expect(groups).toEqual(WAYPOINTS.slice(0, groups.length).map((waypoint) => [waypoint]));
  expect(groups.length).toBeGreaterThan(20);
  expect(groups.length).toBeLessThan(50);
});

test("search ignores case, accents and word order", () => {
  expect(searchWaypoints(WAYPOINTS, "chene COTE")).toEqual([WAYPOINTS[7]]);
});
