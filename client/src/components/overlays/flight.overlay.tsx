import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Arrow } from "@/components/ui/arrow";
import { Button } from "@/components/ui/button";
import { Dial } from "@/components/ui/dial";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { CompassNotice } from "@/components/widgets/navigate/compass-notice";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { RecoveryTrail } from "@/shared/interfaces/trail";
import { useApp } from "@/shared/providers/app.provider";
import { updateRecovery } from "@/shared/stores/actions/recovery.actions";
import { colors } from "@/shared/theme";

export function FlightOverlay({ trail }: { trail: RecoveryTrail }): ReactNode {
  const app = useApp();
  const { openSheet, closeSheet } = app.stores.sheet.getState();
  const { formatBearing } = useFormatter();
  const heading = useAppStore("compass", (state) => state.heading);
  const hasLocation = useAppStore("location", (state) => state.access === "granted");
  useEffect(() => app.stores.compass.getState().acquireWatch(), [app]);

  function continueFlow(): void {
    if (trail.recovery.wait) closeSheet();
    else openSheet({ name: "wait", trailId: trail.id });
  }

  async function saveBearing(flightBearingDeg: number): Promise<void> {
    if (await updateRecovery(app, trail.id, { flightBearingDeg })) continueFlow();
  }

  return (
    <Sheet
      title="Which way?"
      subtitle="Point the phone the way it ran"
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-2">
          <Button label="Skip" tone="secondary" onPress={continueFlow} className="flex-1" />
          <Button
            label="That way"
            isDisabled={!heading}
            onPress={() => heading && saveBearing(heading.degrees)}
            className="flex-[2]"
          />
        </View>
      }
    >
      <View className="items-center gap-2">
        <Dial size={180} northDeg={-(heading?.degrees ?? 0)}>
          <Arrow degrees={0} size={84} color={colors.accent} isHollow={!heading?.isReliable} />
        </Dial>
        <Text variant="figure">{heading ? formatBearing(heading.degrees) : "–"}</Text>
      </View>
      {!hasLocation && <Notice text="The compass needs location. Skip this step." />}
      <CompassNotice unavailableText="Skip this step." />
    </Sheet>
  );
}
