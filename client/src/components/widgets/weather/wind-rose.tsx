import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Text } from "@/components/ui/text";
import { toRadians } from "@/shared/domain/geo/angles";
import { COMPASS_POINTS } from "@/shared/interfaces/geo";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { toggleGoodWind } from "@/shared/stores/actions/waypoint.actions";
import { colors, TOUCH_TARGET_SIZE } from "@/shared/theme";

const RADIUS = 92;
const SIZE = 2 * RADIUS + TOUCH_TARGET_SIZE;

export function WindRose({ stand }: { stand: Waypoint }): ReactNode {
  const app = useApp();

  return (
    <View
      className="mt-1 items-center justify-center self-center"
      style={{ width: SIZE, height: SIZE }}
    >
      <Text variant="detail" className="text-center">
        {"Good winds\ncome from"}
      </Text>
      {COMPASS_POINTS.map((point, index) => {
        const isGood = stand.goodWinds.includes(point);
        const angle = toRadians(index * 45);
        return (
          <Pressable
            key={point}
            role="checkbox"
            aria-label={`Good wind from ${point}`}
            aria-checked={isGood}
            onPress={() => void toggleGoodWind(app, stand.id, point)}
            className={`absolute h-16 w-16 items-center justify-center rounded-full active:opacity-70 ${isGood ? "bg-good" : "bg-line"}`}
            style={{ left: RADIUS * (1 + Math.sin(angle)), top: RADIUS * (1 - Math.cos(angle)) }}
          >
            <Text variant="button" className={`text-detail ${isGood ? "text-ground" : ""}`}>
              {point}
            </Text>
            {isGood && <Check size={16} color={colors.ground} />}
          </Pressable>
        );
      })}
    </View>
  );
}
