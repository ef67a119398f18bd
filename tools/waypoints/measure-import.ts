// Measures how the time to read a GPX file and plan its import grows with the waypoint count.
import { planImport } from "@/shared/domain/gpx/plan-import";
import { readWaypointFile } from "@/shared/domain/gpx/read-waypoint-file";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { getMedian } from "../../bench/server/median";

const SMALL_COUNT = 1000;
const LARGE_COUNT = 10_000;
const MAX_TIME_RATIO = 12;
const ROUND_COUNT = 9;

function createFile(waypointCount: number, namePrefix: string): Uint8Array {
  const elements = Array.from(
    { length: waypointCount },
    (_, index) => `<wpt lat="${45 + index / 1e5}" lon="-93.25"><ele>280</ele>
      <time>2026-11-07T06:30:00Z</time><name>${namePrefix} ${index}</name>
      <desc>Walk in from the east gate</desc><sym>Tree Stand</sym></wpt>`,
  );
  return new TextEncoder().encode(`<gpx version="1.1">${elements.join("\n")}</gpx>`);
}

function importWaypoints(bytes: Uint8Array, waypoints: Waypoint[]): Waypoint[] {
  const existing = { waypoints, trails: [] };
  const file = readWaypointFile(bytes);
  return planImport(file, { existing, fallbackKind: "stand", now: new Date() }).records.waypoints;
}

/** Returns a function that times one import into an equal number of stored waypoints. */
function createMeasurement(waypointCount: number): () => number {
  const storedWaypoints = importWaypoints(createFile(waypointCount, "Stored"), []);
  const bytes = createFile(waypointCount, "New");
  return () => {
    const startMs = performance.now();
    importWaypoints(bytes, storedWaypoints);
    return performance.now() - startMs;
  };
}

const measureSmall = createMeasurement(SMALL_COUNT);
const measureLarge = createMeasurement(LARGE_COUNT);
// Alternating the sizes exposes both to the same background load.
const rounds = Array.from({ length: ROUND_COUNT }, () => ({
  smallMs: measureSmall(),
  largeMs: measureLarge(),
}));

const smallMs = getMedian(rounds.map((round) => round.smallMs));
const largeMs = getMedian(rounds.map((round) => round.largeMs));
const ratio = largeMs / smallMs;
console.log(`${SMALL_COUNT} waypoints: ${smallMs.toFixed(0)} ms`);
console.log(`${LARGE_COUNT} waypoints: ${largeMs.toFixed(0)} ms`);
console.log(`Ratio: ${ratio.toFixed(1)} (maximum ${MAX_TIME_RATIO})`);
process.exitCode = ratio <= MAX_TIME_RATIO ? 0 : 1;
