import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { StatTile, TileGroup } from "@/components/ui/tiles";
import {
  ACCESS_MESSAGES,
  LocationAccessButton,
} from "@/components/widgets/navigate/location-access";
import { GOOD_ACCURACY_M } from "@/shared/domain/location/fixes";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useApp } from "@/shared/providers/app.provider";
import type { FixWait } from "@/shared/stores/fix-request.store";

export function FixOverlay({ secondsLeft, bestFix }: FixWait): ReactNode {
  const { acceptBestFix, cancelRequest } = useApp().stores.fixRequest.getState();
  const access = useAppStore("location", (state) => state.access);
  const { formatAccuracy } = useFormatter();

  if (access !== "granted") {
    const { title, message } = ACCESS_MESSAGES[access];
    return (
      <Sheet title={title} onClose={cancelRequest} footer={<LocationAccessButton />}>
        <Text variant="quiet" className="px-2 text-center">
          {`${message} You can still long-press the map to place a waypoint.`}
        </Text>
      </Sheet>
    );
  }

  const isWaiting = secondsLeft > 0;
  const accuracy = bestFix ? formatAccuracy(bestFix.accuracyM) : "No fix";
  return (
    <Sheet
      title={isWaiting ? "Waiting for GPS" : "No good fix yet"}
      subtitle={`It needs ${formatAccuracy(GOOD_ACCURACY_M)} or better`}
      onClose={cancelRequest}
      footer={
        <>
          {!isWaiting && bestFix && (
            <Button label={`Use best fix (${accuracy})`} onPress={acceptBestFix} />
          )}
          <Button label="Cancel" tone="secondary" onPress={cancelRequest} />
        </>
      }
    >
      <TileGroup className="flex-row">
        <StatTile value={accuracy} label="accuracy now" />
        {isWaiting && <StatTile value={`${secondsLeft} s`} label="left" />}
      </TileGroup>
      {!isWaiting && (
        <Text variant="quiet" className="px-2 text-center">
          Still trying. Open sky helps, or long-press the map instead.
        </Text>
      )}
    </Sheet>
  );
}
