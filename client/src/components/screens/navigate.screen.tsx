import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Readout } from "@/components/ui/readout";
import { StackScreen } from "@/components/ui/screen";
import { StatTile, TileGroup } from "@/components/ui/tiles";
import { CompassNotice } from "@/components/widgets/navigate/compass-notice";
import {
  ACCESS_MESSAGES,
  LocationAccessButton,
} from "@/components/widgets/navigate/location-access";
import { NavigationDial } from "@/components/widgets/navigate/navigation-dial";
import type { RootStackParams } from "@/routers/routes";
import { joinDetails } from "@/shared/domain/format/text";
import { formatDateTime } from "@/shared/domain/format/time";
import { getWaypointTitle, KIND_LABELS } from "@/shared/domain/waypoints/kinds";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import { useCourse } from "@/shared/hooks/use-course";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useTrail, useWaypoint } from "@/shared/hooks/use-records";
import {
  useCompassWatch,
  useLocationWatch,
  useWakeLock,
} from "@/shared/hooks/use-screen-resources";

const NO_FIX_MESSAGE = "No GPS fix. The arrow returns with it; open sky helps.";

export function NavigateScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, "Navigate">): ReactNode {
  const nowMs = useMinute();
  const { formatDistance, formatBearing, formatAccuracy } = useFormatter();
  const access = useAppStore("location", (state) => state.access);
  const waypoint = useWaypoint("waypointId" in route.params ? route.params.waypointId : null);
  const trail = useTrail("foundTrailId" in route.params ? route.params.foundTrailId : null);
  const course = useCourse(waypoint ?? trail?.recovery?.found ?? undefined);
  useLocationWatch();
  useCompassWatch();
  useWakeLock();

  return (
    <StackScreen
      title={waypoint ? getWaypointTitle(waypoint) : "The animal"}
      subtitle={
        waypoint
          ? joinDetails(KIND_LABELS[waypoint.kind], formatDateTime(waypoint.createdAt, nowMs))
          : trail?.name
      }
      footer={
        <>
          <LocationAccessButton />
          <Button label="Done" tone="secondary" onPress={navigation.goBack} />
        </>
      }
    >
      <View className="flex-1 gap-3 px-4 pt-2">
        <NavigationDial course={course} />
        {course ? (
          <>
            <View className="items-center">
              <Readout variant="hero" figure={formatDistance(course.distanceM)} />
            </View>
            {!course.hasArrived && (
              <CompassNotice unavailableText="North is at the top of the dial." />
            )}
            <TileGroup className="flex-row">
              <StatTile
                value={course.hasArrived ? "–" : formatBearing(course.bearingDeg)}
                label="true bearing"
              />
              <StatTile value={formatAccuracy(course.accuracyM)} label="GPS accuracy" />
            </TileGroup>
          </>
        ) : (
          <Notice text={access === "granted" ? NO_FIX_MESSAGE : ACCESS_MESSAGES[access].title} />
        )}
      </View>
    </StackScreen>
  );
}
