import type { ReactNode } from "react";
import { View } from "react-native";
import { StatTile } from "@/components/ui/tiles";
import { useCourse } from "@/shared/hooks/use-course";
import { useFormatter } from "@/shared/hooks/use-formatter";
import type { Position } from "@/shared/interfaces/geo";

export function CourseTiles({ target }: { target: Position }): ReactNode {
  const course = useCourse(target);
  const { formatDistance, formatBearing } = useFormatter();

  return (
    <View className="flex-row gap-1">
      {course ? (
        <>
          <StatTile value={formatDistance(course.distanceM).text} label="from you" />
          <StatTile
            value={course.hasArrived ? "Here" : formatBearing(course.bearingDeg)}
            label={course.hasArrived ? "within GPS accuracy" : "true bearing"}
          />
        </>
      ) : (
        <StatTile value="No GPS fix" label="Distance and bearing need one" />
      )}
    </View>
  );
}
