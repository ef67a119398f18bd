import { useState, type ReactNode } from "react";
import { Pressable } from "react-native";
import { Button, type ButtonTone } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { TILE_SURFACE, TileGroup } from "@/components/ui/tiles";
import { usePlans, usePurchase } from "@/shared/api/hooks/use-billing";
import { findById } from "@/shared/domain/records/records";
import type { Billing, Plan, PlanId } from "@/shared/interfaces/services/billing";

const PLAN_TEXT: Record<PlanId, { name: string; period: string }> = {
  weekly: { name: "Weekly", period: "a week" },
  yearly: { name: "Yearly", period: "a year" },
};

interface PlanTileProps {
  plan: Plan;
  isSelected: boolean;
  onPress(): void;
}

function PlanTile({ plan, isSelected, onPress }: PlanTileProps): ReactNode {
  const surface = isSelected ? "border-accent bg-accent-dim" : `border-transparent ${TILE_SURFACE}`;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`${surface} flex-1 items-center rounded-card border-2 px-2 py-3 active:opacity-70`}
    >
      <Text variant="tag">{PLAN_TEXT[plan.id].name}</Text>
      <Text variant="figure">{plan.priceText}</Text>
      <Text variant="detail" className={`text-center ${plan.trialText ? "text-good" : ""}`}>
        {plan.trialText ?? PLAN_TEXT[plan.id].period}
      </Text>
    </Pressable>
  );
}

export function PlanOffer({ billing, tone }: { billing: Billing; tone: ButtonTone }): ReactNode {
  const plans = usePlans(billing);
  const purchase = usePurchase(billing);
  const [planId, setPlanId] = useState<PlanId>("yearly");
  const selected = plans.data && (findById(plans.data, planId) ?? plans.data[0]);

  if (!plans.data || !selected) {
    return (
      <>
        {!plans.isFetching && <Notice text="Can’t reach the store. Plans need a signal." />}
        <Button
          label={plans.isFetching ? "Loading plans" : "Try again"}
          tone="secondary"
          isBusy={plans.isFetching}
          onPress={plans.refetch}
        />
      </>
    );
  }

  const price = `${selected.priceText} ${PLAN_TEXT[selected.id].period}`;
  return (
    <>
      <TileGroup role="radiogroup" aria-label="Plan" className="flex-row gap-2">
        {plans.data.map((plan) => (
          <PlanTile
            key={plan.id}
            plan={plan}
            isSelected={plan === selected}
            onPress={() => setPlanId(plan.id)}
          />
        ))}
      </TileGroup>
      {purchase.isError && (
        <Notice color="danger" text="The purchase didn’t go through. Try again." />
      )}
      <Button
        label={selected.trialText ? "Start free trial" : "Subscribe"}
        tone={tone}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate(selected.id)}
      />
      <Text variant="caption" className="px-4 text-center">
        {`${selected.trialText ? `${selected.trialText}, then ${price}` : price}. Renews until you cancel in your store account.`}
      </Text>
    </>
  );
}
