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

/** Changes nothing when the user cancels, and rejects when the purchase fails. */
export async function purchasePlan(
  app: AppContext,
  billing: Billing,
  planId: PlanId,
): Promise<void> {
  const entitlement = await billing.purchase(planId);
  if (entitlement) app.stores.subscription.setState({ entitlement });
}

/** Resolves to a message that says what the store found. */
export async function restorePurchases(app: AppContext): Promise<string> {
  const { billing } = app.services;
  if (!billing) return "Plans aren’t available in this build.";
  const entitlement = await billing.restore().catch(() => null);
  if (!entitlement) return "Couldn’t reach the store. Nothing has changed.";

  app.stores.subscription.setState({ entitlement });
  if (app.isPremium()) return `Restored your ${entitlement.plan} plan.`;
  return entitlement.expiresAt
    ? `Your plan ended on ${formatDate(entitlement.expiresAt)}.`
    : "This store account has no plan to restore.";
}
