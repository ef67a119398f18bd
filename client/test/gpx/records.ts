const CREATED_AT = "2026-11-07T22:10:00.000Z";

export function createWaypoint(id, overrides = {}) {
  return {
    id,
    kind: "stand",
    lat: 45.123456,
    lon: -93.456789,
    accuracyM: 8,
    altitudeM: 281.5,
    createdAt: CREATED_AT,
    updatedAt: "2026-11-08T07:00:00.000Z",
    note: "",
    trailId: null,
    goodWinds: [],
    ...overrides,
  };
}

export function createTrail(id, status = "found") {
  return {
    id,
    name: "Ridge buck",
    createdAt: CREATED_AT,
    color: "#FF4D4F",
    recovery: {
      status,
      shotWaypointId: "shot",
      shotAt: CREATED_AT,
      flightBearingDeg: 40,
      wait: { sign: "dark", minutes: 240 },
      found: { lat: 45.126, lon: -93.452, accuracyM: 5, foundAt: CREATED_AT },
    },
  };
}

/** A stand, and a trail whose two points are listed newest first. */
export const RECORDS = {
  waypoints: [
    createWaypoint("stand", { note: "Oak flat\nWalk in from the east", goodWinds: ["N", "NW"] }),
    createWaypoint("last", {
      kind: "last_blood",
      lat: 45.125,
      trailId: "trail",
      createdAt: "2026-11-07T22:40:00.000Z",
    }),
    createWaypoint("first", { kind: "first_blood", lat: 45.124, trailId: "trail" }),
  ],
  trails: [createTrail("trail")],
  searchSegments: [
    {
      id: "segment",
      trailId: "trail",
      startedAt: CREATED_AT,
      positions: [
        { lat: 45.1241, lon: -93.4561 },
        { lat: 45.1242, lon: -93.4562 },
      ],
    },
  ],
};

export const NO_RECORDS = { waypoints: [], trails: [], searchSegments: [] };
