import fc from "fast-check";
import { isTrailKind } from "@/shared/domain/waypoints/kinds";
import { COMPASS_POINTS } from "@/shared/interfaces/geo";
import { MAX_TRAIL_NAME_LENGTH, RECOVERY_STATUSES, WAIT_SIGNS } from "@/shared/interfaces/trail";
import { MAX_NOTE_LENGTH, WAYPOINT_KINDS } from "@/shared/interfaces/waypoint";

const MARKUP_FRAGMENTS = [
  "&amp;",
  "]]>",
  "<![CDATA[",
  "<!--",
  "</gpx>",
  "<b>",
  "name=a\nnotes=b\nid=",
];
const SPECIAL_CHARACTERS = [
  ..."<>&\"'\\ \t\n\r\0\v\u0085\u00A0\u2028\uFEFF\uFFFD\uFFFF\uDC00\uD800é鹿🦌",
];

function createText(maxLength) {
  const unit = fc.oneof(
    fc.constantFrom(...MARKUP_FRAGMENTS, ...SPECIAL_CHARACTERS),
    fc.string({ maxLength: 8 }),
    fc.string({ unit: "binary", maxLength: 2 }),
  );
  return fc.string({ unit, size: "medium" }).map((text) => text.slice(0, maxLength));
}

/** Adding 0 converts -0, which JSON does not preserve, to 0. */
const createNumber = (min, max) => fc.double({ min, max, noNaN: true }).map((value) => value + 0);

const id = fc.uuid();
const timestamp = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2100-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const positionFields = { lat: createNumber(-90, 90), lon: createNumber(-180, 180) };
const accuracyM = createNumber(0, 5000);

const recovery = fc.record({
  status: fc.constantFrom(...RECOVERY_STATUSES),
  shotWaypointId: id,
  shotAt: timestamp,
  flightBearingDeg: fc.option(createNumber(0, 360)),
  wait: fc.option(fc.record({ sign: fc.constantFrom(...WAIT_SIGNS), minutes: fc.nat(1440) })),
  found: fc.option(fc.record({ ...positionFields, accuracyM, foundAt: timestamp })),
});

const trail = fc.record({
  id,
  name: createText(MAX_TRAIL_NAME_LENGTH),
  createdAt: timestamp,
  color: fc.stringMatching(/^#[0-9A-F]{6}$/),
  recovery: fc.option(recovery),
});

function createWaypoint(trailIds) {
  return fc
    .record({
      ...positionFields,
      id,
      kind: fc.constantFrom(...WAYPOINT_KINDS),
      accuracyM,
      altitudeM: fc.option(createNumber(-500, 12_000)),
      createdAt: timestamp,
      updatedAt: timestamp,
      note: createText(MAX_NOTE_LENGTH),
      trailId: fc.constantFrom(null, ...trailIds),
      goodWinds: fc.shuffledSubarray([...COMPASS_POINTS]),
    })
    .map((waypoint) => (isTrailKind(waypoint.kind) ? waypoint : { ...waypoint, trailId: null }));
}

function createSegment(trailIds) {
  const positions = fc.array(fc.record(positionFields), { minLength: 1 });
  return fc.record({ id, trailId: fc.constantFrom(...trailIds), startedAt: timestamp, positions });
}

const createList = (record) =>
  fc.uniqueArray(record, { selector: (value) => value.id, maxLength: 4 });

/** Records that the app can hold: valid references, and at most one running recovery. */
export const fieldRecordsArbitrary = createList(trail)
  .filter((trails) => trails.filter((value) => value.recovery?.status === "tracking").length <= 1)
  .chain((trails) => {
    const trailIds = trails.map((value) => value.id);
    return fc.record({
      trails: fc.constant(trails),
      waypoints: createList(createWaypoint(trailIds)),
      searchSegments: trails.length > 0 ? createList(createSegment(trailIds)) : fc.constant([]),
    });
  })
  .filter(({ trails, waypoints }) => trails.length + waypoints.length > 0);
