import { getMoon } from "@spoorlight/common/moon";
import type { ReactNode } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { Text } from "@/components/ui/text";
import { Tile } from "@/components/ui/tiles";
import { getMoonPath } from "@/shared/domain/weather/moon-path";
import { useMinute } from "@/shared/hooks/use-clock";
import { colors } from "@/shared/theme";

export function MoonTile({ lat }: { lat: number }): ReactNode {
  const moon = getMoon(new Date(useMinute()));

  return (
    <Tile className="flex-1 items-center justify-between gap-2 px-4">
      <Text variant="detail">{`Moon · ${Math.round(moon.illuminatedFraction * 100)}% lit`}</Text>
      <Svg width={56} height={56} viewBox="-50 -50 100 100" aria-hidden>
        <Circle r={49} fill={colors.line} stroke={colors.track} strokeWidth={2} />
        <Path d={getMoonPath(moon, lat, 50)} fill={colors.moon} />
      </Svg>
      <Text variant="tag" className="text-center">
        {moon.name}
      </Text>
    </Tile>
  );
}
