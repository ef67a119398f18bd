import { createTestApp, emitFix, flushPromises } from "../../../test/test-app";

let app;
const getLocation = () => app.stores.location.getState();
const getFixRequest = () => app.stores.fixRequest.getState();
const getCompass = () => app.stores.compass.getState();

async function advanceSeconds(secondCount) {
  for (let second = 0; second < secondCount; second += 1) {
    app.device.nowMs += 1000;
    await jest.advanceTimersByTimeAsync(1000);
  }
}

beforeEach(async () => {
  app = await createTestApp();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe("the GPS watch", () => {
  let releaseWatch;
  beforeEach(async () => {
    releaseWatch = getLocation().acquireWatch();
    await flushPromises();
  });

  test("is shared by its consumers", async () => {
    getLocation().acquireWatch();
    releaseWatch();
    await flushPromises();
    expect(app.device.position.listeners.size).toBe(1);
  });

  test("stops with its last consumer", async () => {
    releaseWatch();
    await flushPromises();
    expect(app.device.position.listeners.size).toBe(0);
  });

  test("stops in the background", async () => {
    app.stores.deviceStatus.setState({ isForeground: false });
    await flushPromises();
    expect(app.device.position.listeners.size).toBe(0);
  });

  test.each([null, 0, -1])("ignores a reading with accuracy %s", (accuracyM) => {
    emitFix(app, { accuracyM });
    expect(getLocation().getBestFix()).toBeNull();
  });

  test("ignores a cached reading that is older than 10 s", () => {
    emitFix(app, { timestampMs: app.device.nowMs - 10_001 });
    expect(getLocation().getBestFix()).toBeNull();
  });

  test("uses live readings although the phone's clock is an hour behind GPS time", async () => {
    emitFix(app, { timestampMs: app.device.nowMs + 3_600_000 });
    await advanceSeconds(1);
    emitFix(app, { timestampMs: app.device.nowMs + 3_600_000 });
    expect(getLocation().getGoodFix()).toMatchObject({ accuracyM: 8 });
  });

  test("reports a permission that is withdrawn mid-use", async () => {
    emitFix(app);
    app.device.access = "denied";
    await advanceSeconds(11);
    expect(getLocation()).toMatchObject({ access: "denied", fix: null });
  });
});

describe("a fix request", () => {
  let pendingFix;
  beforeEach(async () => {
    pendingFix = getFixRequest().requestFix();
    await flushPromises();
  });

  test("ends with the first fix of 30 m or better", async () => {
    emitFix(app, { accuracyM: 30.1 });
    emitFix(app, { accuracyM: 30 });
    expect(await pendingFix).toMatchObject({ accuracyM: 30 });
  });

  test("offers the best fix of the last 10 s after 15 s", async () => {
    emitFix(app, { accuracyM: 35 });
    await advanceSeconds(14);
    emitFix(app, { accuracyM: 48 });
    emitFix(app, { accuracyM: 90 });
    expect(getFixRequest().wait.secondsLeft).toBe(1);
    await advanceSeconds(1);
    expect(getFixRequest().wait).toMatchObject({ secondsLeft: 0, bestFix: { accuracyM: 48 } });
  });

  test("resolves to null when cancelled", async () => {
    getFixRequest().cancelRequest();
    expect(await pendingFix).toBeNull();
  });
});

describe("the compass", () => {
  beforeEach(async () => {
    getLocation().acquireWatch();
    getCompass().acquireWatch();
    await flushPromises();
    emitFix(app);
  });

  test("normalises a negative true heading", () => {
    app.device.heading.emit({ trueHeadingDeg: -5, accuracyGrade: 3 });
    expect(getCompass().heading).toEqual({ degrees: 355, isReliable: true });
  });

  test("uses the raw sensors while the platform has no true heading", () => {
    app.device.heading.emit({ trueHeadingDeg: null, accuracyGrade: 3 });
    app.device.motion.emit({ up: { x: 0, y: 0, z: 1 }, magneticField: { x: -18, y: 0, z: -50 } });
    expect(getCompass().heading.degrees).toBeCloseTo(88.6, 0);
  });

  test("stops the raw sensors once the platform has a true heading", async () => {
    app.device.heading.emit({ trueHeadingDeg: 10, accuracyGrade: 3 });
    await flushPromises();
    expect(app.device.motion.listeners.size).toBe(0);
  });

  test("drops its heading when the platform loses it", () => {
    app.device.heading.emit({ trueHeadingDeg: 10, accuracyGrade: 3 });
    app.device.heading.emit({ trueHeadingDeg: null, accuracyGrade: 0 });
    expect(getCompass().heading).toBeNull();
  });

  test("is unavailable after 3 s without a reading", async () => {
    await advanceSeconds(3);
    expect(getCompass().isUnavailable).toBe(true);
  });
});
