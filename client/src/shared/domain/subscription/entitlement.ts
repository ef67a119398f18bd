import { DAY_MS } from "@spoorlight/common/durations";
import type { Entitlement } from "@/shared/interfaces/services/billing";

export const FREE_WAYPOINT_LIMIT = 10;
export const GRACE_PERIOD_MS = 3 * DAY_MS;

export type SubscriptionStatus = "free" | "trial" | "active" | "grace" | "lapsed";

export function getSubscriptionStatus(
  entitlement: Entitlement | null,
  nowMs: number,
): SubscriptionStatus {
  if (!entitlement?.premium) return entitlement?.expiresAt ? "lapsed" : "free";
  const expiresAtMs = entitlement.expiresAt ? Date.parse(entitlement.expiresAt) : Infinity;
  if (nowMs <= expiresAtMs) return entitlement.inTrial ? "trial" : "active";
  return nowMs <= expiresAtMs + GRACE_PERIOD_MS ? "grace" : "lapsed";
}

export function hasPremium(entitlement: Entitlement | null, nowMs: number): boolean {
  const status = getSubscriptionStatus(entitlement, nowMs);
  return status !== "free" && status !== "lapsed";
}

/** The free limit's one rule. A change that doesn't raise the count is always allowed. */
export function exceedsFreeLimit(currentCount: number, addedCount: number): boolean {
  return addedCount > 0 && currentCount + addedCount > FREE_WAYPOINT_LIMIT;
}
