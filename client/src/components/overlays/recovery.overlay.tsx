import Compass from "lucide-react-native/icons/compass";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { LinkRow } from "@/components/ui/link-row";
import { Sheet } from "@/components/ui/sheet";
import { TileGroup } from "@/components/ui/tiles";
import { ShotTimeStepper } from "@/components/widgets/recovery/shot-time-stepper";
import { useWait } from "@/components/widgets/recovery/use-wait";
import { WaitRisks } from "@/components/widgets/recovery/wait-risks";
import { useTrailSummary } from "@/components/widgets/trails/use-trail-summary";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useTrailPoints } from "@/shared/hooks/use-records";
import type { RecoveryTrail } from "@/shared/interfaces/trail";
import { useApp } from "@/shared/providers/app.provider";
import { markFound, pauseRecovery } from "@/shared/stores/actions/recovery.actions";

export function RecoveryOverlay({ trail }: { trail: RecoveryTrail }): ReactNode {
  const app = useApp();
  const { openSheet, closeSheet } = app.stores.sheet.getState();
  const { formatBearing } = useFormatter();
  const { id: trailId, recovery } = trail;
  const summary = useTrailSummary(useTrailPoints(trailId));
  const wait = useWait(recovery);

  return (
    <Sheet
      title={trail.name}
      subtitle={summary}
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-2">
          <Button
            label="Stop for now"
            tone="secondary"
            onPress={() => pauseRecovery(app, trailId)}
            className="flex-1"
          />
          <Button label="Found it" onPress={() => markFound(app, trailId)} className="flex-1" />
        </View>
      }
    >
      <ShotTimeStepper shotWaypointId={recovery.shotWaypointId} shotAt={recovery.shotAt} />
      <TileGroup>
        <LinkRow
          icon={Compass}
          title="The way it ran"
          detail={
            recovery.flightBearingDeg === null
              ? "Not set"
              : formatBearing(recovery.flightBearingDeg)
          }
          onPress={() => openSheet({ name: "flight", trailId })}
        />
        <LinkRow
          icon={Timer}
          title="The wait"
          detail={wait?.text ?? "Not set"}
          onPress={() => openSheet({ name: "wait", trailId })}
        />
      </TileGroup>
      <WaitRisks recovery={recovery} />
    </Sheet>
  );
}
