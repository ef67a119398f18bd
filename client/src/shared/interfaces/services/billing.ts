import { z } from "zod";

export type PlanId = "weekly" | "yearly";

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(["weekly", "yearly", "none"]),
  inTrial: z.boolean(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  checkedAt: z.iso.datetime({ offset: true }),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export interface Plan {
  id: PlanId;
  /** Localised by the store, such as "$39.99". */
  priceText: string;
  /** Such as "7 days free". Null when the account has no trial left. */
  trialText: string | null;
}

/** Every method rejects when the store can't be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Resolves to null when the user cancels. */
  purchase(plan: PlanId): Promise<Entitlement | null>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
