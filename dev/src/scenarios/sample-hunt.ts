import { DAY_MS, HOUR_MS, MINUTE_MS } from "@spoorlight/common/durations";
import type { Records } from "@/shared/domain/records/records";
import { createTrail } from "@/shared/domain/trails/trails";
import type { Recovery } from "@/shared/interfaces/trail";
import { createBloodPoints, createSampleWaypoint, getOffsetPosition } from "./sample-records";

type Offset = [eastM: number, northM: number];

function createRecovery(
  name: string,
  shotAtMs: number,
  [shotOffset, ...bloodOffsets]: [Offset, ...Offset[]],
  fields: Pick<Recovery, "status" | "found">,
): Records {
  const shot = createSampleWaypoint("shot", getOffsetPosition(...shotOffset), shotAtMs);
  const recovery = {
    shotWaypointId: shot.id,
    shotAt: shot.createdAt,
    flightBearingDeg: null,
    wait: null,
    ...fields,
  };
  const trail = { ...createTrail([], shotAtMs), name, recovery };
  const positions = bloodOffsets.map((offset) => getOffsetPosition(...offset));
  return { trails: [trail], waypoints: [shot, ...createBloodPoints(trail, positions)] };
}

/** Three stands, a truck, last week's recovery and one that is running now. */
export function createSampleHunt(nowMs: number): Records {
  const scoutedAtMs = nowMs - 40 * DAY_MS;
  const lastWeekMs = nowMs - 7 * DAY_MS;
  const foundAt = new Date(lastWeekMs + 70 * MINUTE_MS).toISOString();

  const finished = createRecovery(
    "Ridge doe",
    lastWeekMs,
    [
      [-330, -210],
      [-300, -235],
      [-268, -240],
      [-240, -275],
      [-246, -312],
    ],
    { status: "found", found: { ...getOffsetPosition(-222, -338), accuracyM: 6, foundAt } },
  );
  const running = createRecovery(
    "Evening buck",
    nowMs - 52 * MINUTE_MS,
    [
      [-46, 66],
      [-58, 34],
      [-65, 17],
      [-60, 1],
      [-53, -11],
      [-47, -24],
      [-27, -28],
    ],
    { status: "tracking", found: null },
  );

  return {
    trails: [...finished.trails, ...running.trails],
    waypoints: [
      createSampleWaypoint("stand", getOffsetPosition(-12, 62), scoutedAtMs, {
        note: "Creek ladder\nWalk in along the creek. The second rung squeaks.",
        goodWinds: ["N", "W", "NW"],
      }),
      createSampleWaypoint("stand", getOffsetPosition(-340, -190), scoutedAtMs, {
        note: "Oak ridge",
        goodWinds: ["S", "SW"],
      }),
      createSampleWaypoint("stand", getOffsetPosition(380, 120), scoutedAtMs, {
        note: "Field corner blind",
        goodWinds: ["NE", "E"],
      }),
      createSampleWaypoint("game_crossing", getOffsetPosition(-8, -66), scoutedAtMs, {
        note: "Fence gap",
      }),
      ...finished.waypoints,
      createSampleWaypoint("vehicle", getOffsetPosition(-275, 306), nowMs - 4 * HOUR_MS, {
        note: "Truck",
      }),
      ...running.waypoints,
    ],
  };
}
