import CircleCheck from "lucide-react-native/icons/circle-check";
import Satellite from "lucide-react-native/icons/satellite";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Arrow } from "@/components/ui/arrow";
import { Dial } from "@/components/ui/dial";
import { Text } from "@/components/ui/text";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { Course } from "@/shared/hooks/use-course";
import { useLayoutSize } from "@/shared/hooks/use-layout-size";
import { colors } from "@/shared/theme";

const MAX_DIAL_SIZE = 320;

export function NavigationDial({ course }: { course: Course | null }): ReactNode {
  const heading = useAppStore("compass", (state) => state.heading);
  const [{ width, height }, handleLayout] = useLayoutSize();
  const size = Math.min(width, height, MAX_DIAL_SIZE);
  const headingDeg = heading?.degrees ?? 0;

  function renderCenter(): ReactNode {
    if (!course) return <Satellite size={size / 4} color={colors.quiet} />;
    if (course.hasArrived) {
      return (
        <View className="items-center gap-2">
          <CircleCheck size={size / 4} color={colors.good} />
          <Text variant="button">You’re there</Text>
        </View>
      );
    }
    return (
      <Arrow
        testID="navigate-arrow"
        degrees={course.bearingDeg - headingDeg}
        size={size * 0.56}
        color={heading?.isReliable ? colors.accent : colors.quiet}
        isHollow={!heading?.isReliable}
      />
    );
  }

  return (
    <View className="flex-1 items-center justify-center" onLayout={handleLayout}>
      {size > 0 && (
        <Dial size={size} northDeg={-headingDeg}>
          {renderCenter()}
        </Dial>
      )}
    </View>
  );
}
