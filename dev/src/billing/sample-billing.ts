import { DAY_MS } from "@spoorlight/common/durations";
import type { Billing, Entitlement, PlanId } from "@/shared/interfaces/services/billing";
import type { Clock } from "@/shared/interfaces/services/system";
import { storeAccount } from "./store-account";

const SAMPLE_PLANS = {
  weekly: { priceText: "$2.99", periodDays: 7, trialDays: 3 },
  yearly: { priceText: "$29.99", periodDays: 365, trialDays: 7 },
};

export function createSampleBilling(clock: Clock, isReachable: () => boolean): Billing {
  function assertReachable(): void {
    if (!isReachable()) throw new Error("The sample store is unreachable");
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertReachable();
    const { subscription, isOnDevice } = storeAccount.getState();
    const checkedAt = new Date(clock.now()).toISOString();
    if (!subscription || !isOnDevice) {
      return { premium: false, plan: "none", inTrial: false, expiresAt: null, checkedAt };
    }
    const { plan, inTrial, expiresAtMs } = subscription;
    const expiresAt = new Date(expiresAtMs).toISOString();
    return { premium: expiresAtMs > clock.now(), plan, inTrial, expiresAt, checkedAt };
  }

  const hasTrialLeft = (): boolean => storeAccount.getState().subscription === null;

  return {
    getEntitlement,
    async getPlans() {
      assertReachable();
      return Object.entries(SAMPLE_PLANS).map(([id, { priceText, trialDays }]) => ({
        id: id as PlanId,
        priceText,
        trialText: hasTrialLeft() ? `${trialDays} days free` : null,
      }));
    },
    async purchase(plan) {
      assertReachable();
      const { nextPurchase } = storeAccount.getState();
      if (nextPurchase === "fails") throw new Error(`Sample purchase of plan ${plan} failed`);
      if (nextPurchase === "cancelled") return null;
      const inTrial = hasTrialLeft();
      const { trialDays, periodDays } = SAMPLE_PLANS[plan];
      const expiresAtMs = clock.now() + (inTrial ? trialDays : periodDays) * DAY_MS;
      storeAccount.setState({ subscription: { plan, inTrial, expiresAtMs }, isOnDevice: true });
      return getEntitlement();
    },
    async restore() {
      assertReachable();
      storeAccount.setState({ isOnDevice: true });
      return getEntitlement();
    },
  };
}
