import { DAY_MS, HOUR_MS } from "@spoorlight/common/durations";
import {
  answerPrompt,
  createTestApp,
  dropWaypoint,
  dropWaypoints,
  getSheet,
  getTrails,
  getWaypoints,
  grantPremium,
  provideFix,
  restartApp,
} from "../../../../test/test-app";
import { HOME } from "../../../../test/test-services";
import { getTrailPoints } from "../../domain/trails/trail-points";
import { saveDrop, startDropAtFix, startDropAtPosition } from "./drop.actions";
import { deleteTrail } from "./trail.actions";
import { editWaypoint } from "./waypoint.actions";

const FORM = { kind: "stand", note: "", startsNewTrail: false };
const getTrailNotes = (app) =>
  getTrailPoints(getWaypoints(app), getTrails(app)[0].id).map(({ note }) => note);

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function openDraft() {
  await provideFix(app);
  await startDropAtFix(app);
  return getSheet(app).draft;
}

test("the position is the one from when Drop was pressed", async () => {
  const draft = await openDraft();
  await provideFix(app, { lat: 45 });
  await saveDrop(app, draft, FORM);
  expect(getWaypoints(await restartApp(app))).toMatchObject([{ ...HOME, accuracyM: 8 }]);
});

test("saving one draft twice stores one waypoint", async () => {
  const draft = await openDraft();
  await Promise.all([saveDrop(app, draft, FORM), saveDrop(app, draft, FORM)]);
  expect(getWaypoints(app)).toHaveLength(1);
});

test("a note with SQL and emoji is stored as text", async () => {
  const note = `'); DROP TABLE waypoints; -- "🦌"\nsecond line`;
  await dropWaypoint(app, { note });
  expect(getWaypoints(await restartApp(app))).toMatchObject([{ note }]);
});

test("on a full disk nothing is confirmed and the sheet stays open", async () => {
  grantPremium(app);
  await app.services.database.connection.execute("PRAGMA max_page_count = 1");
  while (!app.device.haptics.includes("error")) await dropWaypoint(app, { note: "x".repeat(200) });

  expect(getSheet(app).name).toBe("drop");
  expect(getWaypoints(await restartApp(app))).toHaveLength(app.device.haptics.length - 1);
});

test.each([
  [undefined, "stand"],
  ["shot", "first_blood"],
  ["first_blood", "last_blood"],
])("after %s the likely kind is %s", async (kind, expectedKind) => {
  if (kind) await dropWaypoint(app, { kind });
  expect((await openDraft()).likelyKind).toBe(expectedKind);
});

describe("on a trail", () => {
  beforeEach(async () => {
    await dropWaypoint(app, { kind: "first_blood", note: "first" });
    app.device.nowMs += HOUR_MS;
    await dropWaypoint(app, { kind: "last_blood", note: "second" });
  });

  test("a new point goes last although the clock was set back", async () => {
    app.device.nowMs -= DAY_MS;
    await dropWaypoint(app, { kind: "last_sign", note: "third" });
    expect(getTrailNotes(await restartApp(app))).toEqual(["first", "second", "third"]);
  });

  test("an edit changes neither the position nor the order", async () => {
    const [first] = getWaypoints(app);
    await editWaypoint(app, first.id, () => ({ note: "edited" }));
    expect(getWaypoints(await restartApp(app))[0]).toEqual({
      ...first,
      note: "edited",
      updatedAt: expect.any(String),
    });
    expect(getTrailNotes(app)).toEqual(["edited", "second"]);
  });

  test("a point corrected to a vehicle leaves the trail", async () => {
    await editWaypoint(app, getWaypoints(app)[1].id, () => ({ kind: "vehicle" }));
    expect(getTrailNotes(app)).toEqual(["first"]);
  });

  test("a stand corrected to blood joins the trail", async () => {
    const { id } = await dropWaypoint(app, { kind: "stand", note: "third" });
    await editWaypoint(app, id, () => ({ kind: "last_blood" }));
    expect(getTrailNotes(app)).toEqual(["first", "second", "third"]);
  });

  test("choosing a new trail makes later points join that one", async () => {
    const { trailId } = await dropWaypoint(app, { kind: "first_blood", startsNewTrail: true });
    expect(await dropWaypoint(app, { kind: "last_blood" })).toMatchObject({ trailId });
    expect(getTrailNotes(app)).toEqual(["first", "second"]);
  });

  test.each([
    ["keep_points", [{ trailId: null }, { trailId: null }]],
    ["delete_points", []],
  ])("deleting the trail with %s", async (policy, expectedWaypoints) => {
    await answerPrompt(app.stores.dialog, deleteTrail(app, getTrails(app)[0]), policy);
    const restarted = await restartApp(app);
    expect(restarted.stores.records.getState()).toMatchObject({
      trails: [],
      waypoints: expectedWaypoints,
    });
  });
});

describe("the free limit", () => {
  test("holds for a long press", async () => {
    await dropWaypoints(app, 10);
    expect(await answerPrompt(app.stores.paywall, startDropAtPosition(app, HOME), null)).toBe(
      "waypoint_limit",
    );
    expect(getSheet(app)).toBeNull();
  });

  test("is checked again at the insert, when premium lapsed while typing", async () => {
    grantPremium(app);
    await dropWaypoints(app, 10);
    const draft = await openDraft();
    app.device.nowMs += 5 * DAY_MS;
    await answerPrompt(app.stores.paywall, saveDrop(app, draft, FORM), null);
    expect(getWaypoints(app)).toHaveLength(10);
    expect(getSheet(app).draft).toBe(draft);
  });

  test("leaves every waypoint editable after a lapse", async () => {
    grantPremium(app);
    await dropWaypoints(app, 12);
    app.device.nowMs += 5 * DAY_MS;
    await editWaypoint(app, getWaypoints(app)[11].id, () => ({ note: "edited" }));
    expect(getWaypoints(await restartApp(app))[11].note).toBe("edited");
  });
});
