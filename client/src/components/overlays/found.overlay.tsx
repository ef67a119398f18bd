import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { StatTile, Tile, TileGroup } from "@/components/ui/tiles";
import { TrailSketch } from "@/components/widgets/trails/trail-sketch";
import { useStartNavigation } from "@/routers/use-routes";
import { formatDuration } from "@/shared/domain/format/time";
import { getDistanceM, getPathLengthM } from "@/shared/domain/geo/geodesy";
import { compareByCreatedAt } from "@/shared/domain/trails/trail-points";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useTrailPoints, useWaypoint, useWaypointsOfKind } from "@/shared/hooks/use-records";
import type { RecoveryTrail } from "@/shared/interfaces/trail";
import { useApp } from "@/shared/providers/app.provider";
import { reopenRecovery } from "@/shared/stores/actions/recovery.actions";

export function FoundOverlay({ trail }: { trail: RecoveryTrail }): ReactNode {
  const app = useApp();
  const startNavigation = useStartNavigation();
  const { formatDistance } = useFormatter();
  const { found, shotAt, shotWaypointId } = trail.recovery;
  const points = useTrailPoints(trail.id);
  const shot = useWaypoint(shotWaypointId);
  const latestVehicle = [...useWaypointsOfKind("vehicle")].sort(compareByCreatedAt).at(-1);
  if (!found) return null;

  return (
    <Sheet
      title="Recovered"
      subtitle={trail.name}
      onClose={app.stores.sheet.getState().closeSheet}
      footer={
        <>
          <Button
            label="Navigate to the animal"
            tone={latestVehicle ? "secondary" : "primary"}
            onPress={() => startNavigation({ foundTrailId: trail.id })}
          />
          {latestVehicle && (
            <Button
              label="Navigate to my vehicle"
              onPress={() => startNavigation({ waypointId: latestVehicle.id })}
            />
          )}
        </>
      }
    >
      <TileGroup className="flex-row">
        <Tile className="justify-center px-3">
          <TrailSketch trail={trail} points={points} size={116} />
        </Tile>
        <View className="flex-1 gap-1">
          <StatTile
            value={formatDistance(getPathLengthM([...points, found])).text}
            label="tracked from first blood"
          />
          <StatTile
            value={formatDuration(Date.parse(found.foundAt) - Date.parse(shotAt))}
            label="after the shot"
          />
          {shot && (
            <StatTile
              value={formatDistance(getDistanceM(shot, found)).text}
              label="straight from the shot"
            />
          )}
        </View>
      </TileGroup>
      {!latestVehicle && (
        <Text variant="detail" className="text-center">
          You have no vehicle waypoint to walk back to.
        </Text>
      )}
      <Button
        label="Not found after all"
        tone="plain"
        onPress={() => reopenRecovery(app, trail.id)}
        className="-my-2"
      />
    </Sheet>
  );
}
