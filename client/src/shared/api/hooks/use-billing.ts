import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { Billing, Plan, PlanId } from "@/shared/interfaces/services/billing";
import { useApp } from "@/shared/providers/app.provider";
import { purchasePlan, restorePurchases } from "@/shared/stores/actions/subscription.actions";

export function usePlans(billing: Billing): UseQueryResult<Plan[]> {
  return useQuery({ queryKey: ["plans"], queryFn: () => billing.getPlans() });
}

export function usePurchase(billing: Billing): UseMutationResult<void, Error, PlanId> {
  const app = useApp();
  return useMutation({ mutationFn: (planId) => purchasePlan(app, billing, planId) });
}

export function useRestore(): UseMutationResult<string, Error, void> {
  const app = useApp();
  return useMutation({ mutationFn: () => restorePurchases(app) });
}
