import AudioLines from "lucide-react-native/icons/audio-lines";
import MapPin from "lucide-react-native/icons/map-pin";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Wind from "lucide-react-native/icons/wind";
import type { ReactNode } from "react";
import { Text } from "@/components/ui/text";
import { Tile, TileGroup } from "@/components/ui/tiles";
import { colors } from "@/shared/theme";

const FEATURES = [
  { icon: MapPin, color: colors.good, text: "Unlimited waypoints" },
  { icon: SlidersHorizontal, color: colors.danger, text: "The full lens, with sliders" },
  { icon: Wind, color: colors.wind, text: "Weather and scent on the map" },
  { icon: AudioLines, color: colors.violet, text: "The whole call library" },
];

export function PremiumFeatures(): ReactNode {
  return (
    <TileGroup className="grow">
      {FEATURES.map(({ icon: Icon, color, text }) => (
        <Tile key={text} className="grow flex-row items-center gap-3 py-2.5">
          <Icon color={color} />
          <Text variant="label" className="flex-1 text-body">
            {text}
          </Text>
        </Tile>
      ))}
    </TileGroup>
  );
}
