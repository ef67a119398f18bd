import ChevronUp from "lucide-react-native/icons/chevron-up";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Arrow } from "@/components/ui/arrow";
import { Text } from "@/components/ui/text";
import { FROSTED_SURFACE } from "@/components/ui/tiles";
import { useTrailSummary } from "@/components/widgets/trails/use-trail-summary";
import { joinDetails } from "@/shared/domain/format/text";
import { formatDuration } from "@/shared/domain/format/time";
import { getCompassPoint } from "@/shared/domain/geo/angles";
import { findLastBlood } from "@/shared/domain/trails/trail-points";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useClockSelector } from "@/shared/hooks/use-clock";
import { useCourse } from "@/shared/hooks/use-course";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useTrailPoints } from "@/shared/hooks/use-records";
import type { Position } from "@/shared/interfaces/geo";
import type { Trail } from "@/shared/interfaces/trail";
import { colors } from "@/shared/theme";

const NO_BREAK_SPACE = "\u00A0";

/** Without a reliable compass it names the direction instead of pointing. */
function LastBloodCourse({ lastBlood }: { lastBlood: Position }): ReactNode {
  const course = useCourse(lastBlood);
  const headingDeg = useAppStore("compass", ({ heading }) =>
    heading?.isReliable ? Math.round(heading.degrees) : null,
  );
  const { formatDistance } = useFormatter();
  if (!course) return <Text variant="detail">No GPS fix</Text>;

  const namesDirection = headingDeg === null && !course.hasArrived;
  return (
    <View className="flex-row items-center gap-1.5">
      {headingDeg !== null && !course.hasArrived && (
        <Arrow degrees={course.bearingDeg - headingDeg} size={26} color={colors.danger} />
      )}
      <View className="items-end">
        <Text variant="button">{formatDistance(course.distanceM).text}</Text>
        <Text variant="caption">
          {namesDirection ? `blood is ${getCompassPoint(course.bearingDeg)}` : "last blood"}
        </Text>
      </View>
    </View>
  );
}

/** The active trail at a glance. Pressing it opens the trail's or the recovery's actions. */
export function TrailBar({ trail }: { trail: Trail }): ReactNode {
  const openSheet = useAppStore("sheet", (state) => state.openSheet);
  const points = useTrailPoints(trail.id);
  const summary = useTrailSummary(points);
  const lastBlood = findLastBlood(points);
  const shotAt = trail.recovery?.status === "tracking" ? trail.recovery.shotAt : null;
  const elapsed = useClockSelector((nowMs) =>
    shotAt ? formatDuration(nowMs - Date.parse(shotAt)) : "",
  );

  return (
    <Pressable
      role="button"
      testID="trail-bar"
      onPress={() => openSheet({ name: shotAt ? "recovery" : "trail", trailId: trail.id })}
      className={`${FROSTED_SURFACE} min-h-[68px] flex-row items-center gap-2 rounded-card px-5 py-2 active:opacity-80`}
    >
      <View className="flex-1">
        <View className="flex-row items-center gap-1">
          <Text variant="label" numberOfLines={1} className="shrink">
            {trail.name}
          </Text>
          <View>
            <ChevronUp size={18} color={colors.quiet} />
          </View>
        </View>
        <Text variant="detail">
          {joinDetails(summary, elapsed.replaceAll(" ", NO_BREAK_SPACE))}
        </Text>
      </View>
      {lastBlood && <LastBloodCourse lastBlood={lastBlood} />}
    </Pressable>
  );
}
