import { DAY_MS } from "@spoorlight/common/durations";
import { markBlood } from "@/shared/stores/actions/blood.actions";
import { saveDrop, startDropAtFix } from "@/shared/stores/actions/drop.actions";
import { createAppContext } from "@/shared/stores/app-context";
import { createTestServices, HOME } from "./test-services";

export async function createTestApp(overrides = {}) {
  return restartApp(await createTestServices(overrides));
}

/** A new app on the same database and preferences. */
export async function restartApp({ services, device }) {
  const app = await createAppContext(services);
  await app.stores.records.getState().load();
  return { ...app, device };
}

export function flushPromises() {
  return new Promise(jest.requireActual("timers").setImmediate);
}

export const getWaypoints = (app) => app.stores.records.getState().waypoints;
export const getTrails = (app) => app.stores.records.getState().trails;
export const getSheet = (app) => app.stores.sheet.getState().sheet;
export const getToast = (app) => app.stores.toast.getState().toast;

export function createEntitlement(expiresAtMs, fields = {}) {
  const expiresAt = new Date(expiresAtMs).toISOString();
  return {
    premium: true,
    plan: "yearly",
    inTrial: false,
    expiresAt,
    checkedAt: expiresAt,
    ...fields,
  };
}

export function grantPremium(app) {
  app.stores.subscription.setState({ entitlement: createEntitlement(app.device.nowMs + DAY_MS) });
}

export function emitFix({ device }, reading = {}) {
  device.position.emit({
    ...HOME,
    accuracyM: 8,
    altitudeM: 300,
    timestampMs: device.nowMs,
    ...reading,
  });
}

/** Holds the GPS watch just long enough to deliver one reading. */
export async function provideFix(app, reading = {}) {
  const releaseWatch = app.stores.location.getState().acquireWatch();
  await flushPromises();
  emitFix(app, reading);
  releaseWatch();
}

export async function dropWaypoint(
  app,
  { kind = "stand", note = "", startsNewTrail = false, ...reading } = {},
) {
  await provideFix(app, reading);
  await startDropAtFix(app);
  await saveDrop(app, getSheet(app).draft, { kind, note, startsNewTrail });
  return getWaypoints(app).at(-1);
}

export async function dropWaypoints(app, count, fields = {}) {
  for (let index = 0; index < count; index += 1) await dropWaypoint(app, fields);
}

export async function markBloodAt(app, position) {
  await provideFix(app, position);
  await markBlood(app);
}

/** Waits for `pendingAction` to open the dialog or the Paywall, answers it and returns its request. */
export async function answerPrompt(promptStore, pendingAction, answer) {
  while (!promptStore.getState().request) await flushPromises();
  const { request, submitAnswer } = promptStore.getState();
  submitAnswer(answer);
  await pendingAction;
  return request;
}
