import { formatDate } from "@/shared/domain/format/time";
import { exceedsFreeLimit } from "@/shared/domain/subscription/entitlement";
import type { Billing, PlanId } from "@/shared/interfaces/services/billing";
import type { AppContext } from "../app-context";
import type { PaywallAnswer, PaywallReason } from "../prompt.store";

export function openPaywall(app: AppContext, reason: PaywallReason): Promise<PaywallAnswer | null> {
  return app.stores.paywall.getState().requestAnswer(reason);
}

export function canAddWaypoints(app: AppContext, addedCount: number): boolean {
  const currentCount = app.stores.records.getState().waypoints.length;
  return app.isPremium() || !exceedsFreeLimit(currentCount, addedCount);
}

/** An unreachable store leaves the cached entitlement as it is. */
export async function refreshEntitlement({ services, stores }: AppContext): Promise<void> {
  const cachedBefore = stores.subscription.getState().entitlement;
  const entitlement = await services.billing?.getEntitlement().catch(() => null);
  // A purchase that completed meanwhile is newer than this reply.
  const isSuperseded = stores.subscription.getState().entitlement !== cachedBefore;
  if (entitlement && !isSuperseded) stores.subscription.setState({ entitlement });
}

/** Resolves to false when the user cancels, and rejects when the purchase fails. */
export async function purchasePlan(
  app: AppContext,
  billing: Billing,
  planId: PlanId,
): Promise<boolean> {
  const entitlement = await billing.purchase(planId);
  if (entitlement) app.stores.subscription.setState({ entitlement });
  return app.isPremium();
}

export interface RestoreResult {
  isRestored: boolean;
  message: string;
}

export async function restorePurchases(app: AppContext): Promise<RestoreResult> {
  const { billing } = app.services;
  if (!billing) return { isRestored: false, message: "Plans aren’t available in this build." };
  const entitlement = await billing.restore().catch(() => null);
  if (!entitlement) {
    return { isRestored: false, message: "Couldn’t reach the store. Nothing has changed." };
  }

  app.stores.subscription.setState({ entitlement });
  if (app.isPremium()) {
    return { isRestored: true, message: `Restored your ${entitlement.plan} plan.` };
  }
  const message = entitlement.expiresAt
    ? `Your plan ended on ${formatDate(entitlement.expiresAt)}.`
    : "This store account has no plan to restore.";
  return { isRestored: false, message };
}
