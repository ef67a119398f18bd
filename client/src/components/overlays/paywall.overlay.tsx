import { useEffect, type ReactNode } from "react";
import { Image, Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import appIcon from "@/assets/icon.png";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { FreeChoice } from "@/components/widgets/paywall/free-choice";
import { PlanOffer } from "@/components/widgets/paywall/plan-offer";
import { PremiumFeatures } from "@/components/widgets/paywall/premium-features";
import { useRestore } from "@/shared/api/hooks/use-billing";
import { FREE_WAYPOINT_LIMIT } from "@/shared/domain/subscription/entitlement";
import { useBackButton } from "@/shared/hooks/use-back-button";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import { useApp } from "@/shared/providers/app.provider";
import type { PaywallReason } from "@/shared/stores/prompt.store";

const EMBLEM_STYLE = { width: 104, height: 104 };
const MIN_HEIGHT_FOR_EMBLEM = 760;
const LIMIT_MESSAGE = `All ${FREE_WAYPOINT_LIMIT} free waypoints are in use. Deleting one frees a slot.`;

const REASON_MESSAGES: Record<PaywallReason, string> = {
  waypoint_limit: LIMIT_MESSAGE,
  trail_limit: LIMIT_MESSAGE,
  short_trail_limit: LIMIT_MESSAGE,
  import: `This file would pass the ${FREE_WAYPOINT_LIMIT} free waypoints. Deleting one frees a slot.`,
  lens: "The other presets and the sliders are part of Premium.",
  calls: "This call is part of the Premium library.",
  settings: "Everything in Spoorlight, with no account.",
};

export function PaywallOverlay({ reason }: { reason: PaywallReason }): ReactNode {
  const { services, stores } = useApp();
  const { submitAnswer } = stores.paywall.getState();
  const insets = useSafeAreaInsets();
  const isPremium = useIsPremium();
  const restore = useRestore();
  const isOnTrail = reason === "trail_limit" || reason === "short_trail_limit";
  const hasRoomForEmblem = useWindowDimensions().height >= MIN_HEIGHT_FOR_EMBLEM && !isOnTrail;
  useBackButton(() => submitAnswer(null));
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (isPremium) submitAnswer("unlocked");
  }, [isPremium, submitAnswer]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Premium"
      className="absolute inset-0 bg-ground"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-2 px-4">
        <View className="grow items-center justify-center gap-1 px-2 py-4">
          {hasRoomForEmblem && <Image source={appIcon} aria-hidden style={EMBLEM_STYLE} />}
          <Text role="heading" variant="title" className="text-center">
            Spoorlight{" "}
            <Text variant="title" className="text-accent">
              Premium
            </Text>
          </Text>
          <Text variant="quiet" className="text-center">
            {REASON_MESSAGES[reason]}
          </Text>
        </View>
        {isOnTrail && <FreeChoice canReplaceDot={reason === "trail_limit"} />}
        <PremiumFeatures />
        {services.billing ? (
          <PlanOffer billing={services.billing} tone={isOnTrail ? "secondary" : "primary"} />
        ) : (
          <Notice text="Plans aren’t available in this build." />
        )}
      </ScrollView>
      {restore.data && <Notice text={restore.data} className="mx-4 mt-2" />}
      <View className="flex-row px-4 pb-1">
        {services.billing && (
          <Button
            label="Restore"
            tone="plain"
            isBusy={restore.isPending}
            onPress={restore.mutate}
            className="flex-1"
          />
        )}
        <Button label="Close" tone="plain" onPress={() => submitAnswer(null)} className="flex-1" />
      </View>
    </View>
  );
}
