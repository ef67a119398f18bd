import type { PlanId } from "@/shared/interfaces/services/billing";
import { createSimulatorStore } from "../simulator/create-simulator-store";

export interface StoreSubscription {
  plan: PlanId;
  inTrial: boolean;
  expiresAtMs: number;
}

export interface StoreAccount {
  subscription: StoreSubscription | null;
  /** False after a reinstall, until Restore. */
  isOnDevice: boolean;
  nextPurchase: "succeeds" | "cancelled" | "fails";
}

export const storeAccount = createSimulatorStore<StoreAccount>("account", {
  subscription: null,
  isOnDevice: true,
  nextPurchase: "succeeds",
});
