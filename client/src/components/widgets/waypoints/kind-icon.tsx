import type { ReactNode } from "react";
import { Glyph, type IconProps } from "@/components/ui/glyph";
import type { WaypointKind } from "@/shared/interfaces/waypoint";
import { KIND_STYLES } from "./kind-styles";

export function KindIcon({
  kind,
  size = 28,
  color,
}: IconProps & { kind: WaypointKind }): ReactNode {
  const style = KIND_STYLES[kind];
  return <Glyph path={style.path} size={size} color={color ?? style.color} />;
}
