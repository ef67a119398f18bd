import { DAY_MS, MINUTE_MS } from "@spoorlight/common/durations";
import {
  answerPrompt,
  createTestApp,
  dropWaypoint,
  emitFix,
  flushPromises,
  getToast,
  getTrails,
  getWaypoints,
  markBloodAt,
  restartApp,
} from "../../../../test/test-app";
import { HOME, START_MS } from "../../../../test/test-services";
import { createWalk } from "../../../../test/walks";
import { getWaitEndMs } from "../../domain/recovery/wait";
import { getTrailPoints } from "../../domain/trails/trail-points";
import {
  markFound,
  pauseRecovery,
  reopenRecovery,
  shiftShotTime,
  startRecovery,
  updateRecovery,
} from "./recovery.actions";
import { getActiveTrail } from "./trail.actions";
import { editWaypoint } from "./waypoint.actions";

const POSITIONS = createWalk(HOME, 90, 10, 10);
const getPoints = (app) => getTrailPoints(getWaypoints(app), getTrails(app)[0].id);

let app;
beforeEach(async () => {
  app = await createTestApp();
});

async function pressUndo() {
  getToast(app).action.onPress();
  await flushPromises();
}

describe("without a trail", () => {
  test("Mark here starts one with a last-blood point", async () => {
    await markBloodAt(app, HOME);
    expect(getWaypoints(app)).toMatchObject([
      { kind: "last_blood", trailId: getActiveTrail(app).id },
    ]);
  });

  test.each([
    ["three days later", 3 * DAY_MS, HOME],
    ["50 km away", MINUTE_MS, { lat: 44.6 }],
  ])("Mark here %s starts another", async (_description, elapsedMs, position) => {
    await markBloodAt(app, HOME);
    app.device.nowMs += elapsedMs;
    await markBloodAt(app, position);
    expect(getWaypoints(app).map(({ trailId }) => trailId)).toEqual(
      getTrails(app).map(({ id }) => id),
    );
  });

  test("a recovery that starts late takes over the blood marked since its shot", async () => {
    const shot = await dropWaypoint(app, { kind: "shot" });
    app.device.nowMs += MINUTE_MS;
    await markBloodAt(app, HOME);
    await startRecovery(app, shot);
    expect(getTrails(app)).toMatchObject([{ recovery: { shotWaypointId: shot.id } }]);
    expect(getPoints(app)).toHaveLength(1);
  });

  test("Undo removes the point and the trail that it started", async () => {
    await markBloodAt(app, HOME);
    await pressUndo();
    expect(app.stores.records.getState()).toMatchObject({ waypoints: [], trails: [] });
  });
});

describe("in a recovery", () => {
  let shot;
  let trailId;
  beforeEach(async () => {
    shot = await dropWaypoint(app, { kind: "shot" });
    await startRecovery(app, shot);
    trailId = getActiveTrail(app).id;
  });

  test("starting it again adds no second trail", async () => {
    await startRecovery(app, shot);
    expect(getTrails(app)).toHaveLength(1);
  });

  test("the first blood is first blood, and the shot is no trail point", async () => {
    await markBloodAt(app, POSITIONS[0]);
    await markBloodAt(app, POSITIONS[1]);
    expect(getPoints(app).map(({ kind }) => kind)).toEqual(["first_blood", "last_blood"]);
  });

  test("the countdown runs from the corrected shot time and survives a restart", async () => {
    await updateRecovery(app, trailId, { wait: { sign: "bright", minutes: 30 } });
    await shiftShotTime(app, shot.id, -10 * MINUTE_MS);
    expect(getWaitEndMs(getActiveTrail(await restartApp(app)).recovery)).toBe(
      START_MS + 20 * MINUTE_MS,
    );
  });

  test("the shot time can't be moved into the future", async () => {
    await shiftShotTime(app, shot.id, 10 * MINUTE_MS);
    expect(getWaypoints(app)[0].createdAt).toBe(shot.createdAt);
  });

  test("a later shot time is never earlier after the clock was set back", async () => {
    app.device.nowMs -= 180 * MINUTE_MS;
    await shiftShotTime(app, shot.id, 5 * MINUTE_MS);
    expect(getWaypoints(app)[0].createdAt).toBe(shot.createdAt);
  });

  test("a stopped recovery stays the active trail", async () => {
    app.stores.preferences.reset();
    await pauseRecovery(app, trailId);
    expect(getActiveTrail(app).id).toBe(trailId);
  });

  test("the found spot is kept unless taking it back is confirmed", async () => {
    await markFound(app, trailId);
    await answerPrompt(app.stores.dialog, reopenRecovery(app, trailId), null);
    expect(getTrails(app)[0].recovery.found).toMatchObject(HOME);
  });

  test("it carries on when the preferences are lost", async () => {
    app.services.preferences.entries["spoorlight.preferences"] = "{damaged";
    expect(getActiveTrail(await restartApp(app)).id).toBe(trailId);
  });

  test("a second recovery pauses the first", async () => {
    await startRecovery(app, await dropWaypoint(app, { kind: "shot" }));
    expect(getTrails(app).map(({ recovery }) => recovery.status)).toEqual(["paused", "tracking"]);
  });

  test("the walked ground survives a restart and takes no slot", async () => {
    const stopRecording = app.stores.searchPath.getState().startRecording(trailId);
    await flushPromises();
    POSITIONS.forEach((position) => emitFix(app, position));
    const { openSegment } = app.stores.searchPath.getState();
    stopRecording();
    await flushPromises();

    const restarted = await restartApp(app);
    restarted.stores.searchPath.getState().loadPath(trailId);
    await flushPromises();
    expect(restarted.stores.searchPath.getState().closedSegments).toEqual([openSegment]);
    expect(getWaypoints(restarted)).toEqual([shot]);
  });

  describe("at the free limit", () => {
    beforeEach(async () => {
      for (const position of POSITIONS.slice(0, 9)) await markBloodAt(app, position);
    });

    const replaceDot = () =>
      answerPrompt(app.stores.paywall, markBloodAt(app, POSITIONS[9]), "replace_dot");

    test("new blood takes the slot of the oldest middle dot", async () => {
      expect(await replaceDot()).toBe("trail_limit");
      expect(getPoints(await restartApp(app))).toMatchObject([POSITIONS[0], ...POSITIONS.slice(2)]);
    });

    test("a dot with a note is passed over", async () => {
      await editWaypoint(app, getPoints(app)[1].id, () => ({ note: "Arrow found here" }));
      await replaceDot();
      expect(getPoints(app)).toMatchObject([...POSITIONS.slice(0, 2), ...POSITIONS.slice(3)]);
    });

    test("a sign point is given up when no blood dot is left", async () => {
      for (const { id } of getPoints(app).slice(1))
        await editWaypoint(app, id, () => ({ kind: "last_sign" }));
      await replaceDot();
      expect(getPoints(app)).toMatchObject([POSITIONS[0], ...POSITIONS.slice(2)]);
    });

    test("Undo brings the replaced dot back", async () => {
      const expectedPoints = getPoints(app);
      await replaceDot();
      await pressUndo();
      expect(getPoints(await restartApp(app))).toEqual(expectedPoints);
    });

    test("Found it needs no slot", async () => {
      await markFound(app, trailId);
      expect(getTrails(app)[0].recovery).toMatchObject({ status: "found", found: POSITIONS[8] });
      expect(getWaypoints(app)).toHaveLength(10);
    });
  });
});
