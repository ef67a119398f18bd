import type { PressureTrend } from "@spoorlight/common/weather-snapshot";
import ArrowDownRight from "lucide-react-native/icons/arrow-down-right";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import type { ReactNode } from "react";
import type { IconProps } from "@/components/ui/glyph";

const TREND_ICONS = { rising: ArrowUpRight, steady: ArrowRight, falling: ArrowDownRight };

export function TrendIcon({
  trend,
  ...props
}: IconProps & { trend: PressureTrend | null }): ReactNode {
  if (!trend) return null;
  const Icon = TREND_ICONS[trend];
  return <Icon {...props} />;
}
