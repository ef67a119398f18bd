import { hasPremium } from "@/shared/domain/subscription/entitlement";
import { useAppStore } from "./use-app-store";
import { useClockSelector } from "./use-clock";

export function useIsPremium(): boolean {
  const entitlement = useAppStore("subscription", (state) => state.entitlement);
  return useClockSelector((nowMs) => hasPremium(entitlement, nowMs));
}
