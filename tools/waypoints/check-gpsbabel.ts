// Asserts that GPSBabel, which must be on the PATH, reads the waypoints and the trail of an export.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import type { FeatureCollection } from "geojson";
import { toCoordinates } from "@/shared/domain/geo/geodesy";
import { writeGpx } from "@/shared/domain/gpx/write-gpx";
import { getWaypointTitle, isTrailKind } from "@/shared/domain/waypoints/kinds";
import type { Trail } from "@/shared/interfaces/trail";
import { WAYPOINT_KINDS, type Waypoint } from "@/shared/interfaces/waypoint";

const TIMESTAMP = "2026-11-07T22:00:00.000Z";
const SPECIAL_TEXT = `Forêt & <"ridge"> ]]> 🦌`;

const trail: Trail = {
  id: "trail",
  name: SPECIAL_TEXT,
  createdAt: TIMESTAMP,
  color: "#FF4D4F",
  recovery: null,
};
const waypoints = WAYPOINT_KINDS.map((kind, index): Waypoint => ({
  id: kind,
  kind,
  lat: 45 + index / 8,
  lon: -93 - index / 8,
  accuracyM: 8,
  altitudeM: null,
  createdAt: `2026-11-07T22:0${index}:00.000Z`,
  updatedAt: TIMESTAMP,
  note: `${SPECIAL_TEXT} ${index}\nSecond line`,
  trailId: isTrailKind(kind) ? trail.id : null,
  goodWinds: [],
}));

const output = execFileSync(
  "gpsbabel",
  ["-w", "-t", "-i", "gpx", "-f", "-", "-o", "geojson", "-F", "-"],
  {
    input: writeGpx({ waypoints, trails: [trail], searchSegments: [] }),
    encoding: "utf8",
  },
);
const { features } = JSON.parse(output) as FeatureCollection;

assert.deepEqual(
  features.map(({ geometry, properties }) => ({ ...geometry, ...properties })),
  [
    ...waypoints.map((waypoint) => ({
      type: "Point",
      coordinates: toCoordinates(waypoint),
      name: getWaypointTitle(waypoint),
      description: waypoint.note,
    })),
    {
      type: "LineString",
      coordinates: waypoints.filter(({ trailId }) => trailId).map(toCoordinates),
      name: trail.name,
    },
  ],
);
console.log(`GPSBabel read all ${waypoints.length} waypoints and the trail.`);
