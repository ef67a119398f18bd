import { DAY_MS } from "@spoorlight/common/durations";
import { createEntitlement, createTestApp, getToast, restartApp } from "../../../../test/test-app";
import { START_MS } from "../../../../test/test-services";
import { getSubscriptionStatus } from "../../domain/subscription/entitlement";
import { purchasePlan, refreshEntitlement, restorePurchases } from "./subscription.actions";

const PAID = createEntitlement(START_MS);
const NO_PLAN = { ...PAID, premium: false, plan: "none", expiresAt: null };
const rejectRequest = () => Promise.reject(new Error("The store is unreachable"));

test.each([
  ["free", NO_PLAN, 0],
  ["trial", { ...PAID, inTrial: true }, -1],
  ["active", PAID, 0],
  ["grace", PAID, 3 * DAY_MS],
  ["lapsed", PAID, 3 * DAY_MS + 1],
  ["lapsed", { ...PAID, premium: false }, 1],
])("the status is %s", (expectedStatus, entitlement, msAfterExpiry) => {
  expect(getSubscriptionStatus(entitlement, START_MS + msAfterExpiry)).toBe(expectedStatus);
});

test("an unreachable store leaves premium in place after a restart", async () => {
  const app = await createTestApp({ billing: { getEntitlement: rejectRequest } });
  app.stores.subscription.setState({ entitlement: PAID });
  app.device.nowMs += 2 * DAY_MS;
  const restarted = await restartApp(app);
  await refreshEntitlement(restarted);
  expect(restarted.isPremium()).toBe(true);
});

test("a slow status reply doesn't undo a purchase", async () => {
  let resolveStatus;
  const billing = {
    getEntitlement: () => new Promise((resolve) => (resolveStatus = resolve)),
    purchase: async () => PAID,
  };
  const app = await createTestApp({ billing });
  const pendingRefresh = refreshEntitlement(app);
  await purchasePlan(app, billing, "yearly");
  resolveStatus(NO_PLAN);
  await pendingRefresh;
  expect(app.isPremium()).toBe(true);
});

test.each([
  [async () => PAID, /Restored your yearly plan/],
  [async () => NO_PLAN, /no plan to restore/],
  [async () => ({ ...PAID, premium: false }), /ended on Nov 1\d, 2026/],
  [rejectRequest, /Couldn’t reach the store/],
])("Restore says what it found (%#)", async (restore, expectedMessage) => {
  const message = await restorePurchases(await createTestApp({ billing: { restore } }));
  expect(message).toMatch(expectedMessage);
});

test("a damaged cached entitlement is reported and grants nothing", async () => {
  const app = await createTestApp();
  app.services.secureStore.entries["spoorlight.entitlement"] =
    '{"version":1,"state":{"entitlement":{"premium":1}}}';
  const restarted = await restartApp(app);
  expect(restarted.isPremium()).toBe(false);
  expect(getToast(restarted).message).toMatch(/Restore it in Settings/);
});
