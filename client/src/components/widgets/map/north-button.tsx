import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { Arrow } from "@/components/ui/arrow";
import { pillStyles } from "@/components/ui/button";
import { normalizeDegrees } from "@/shared/domain/geo/angles";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { colors } from "@/shared/theme";

/** Shows where north is while the map is rotated. */
export function NorthButton({ onPress }: { onPress(): void }): ReactNode {
  const bearingDeg = useAppStore("mapView", ({ camera }) =>
    normalizeDegrees(Math.round(camera.bearingDeg)),
  );
  if (bearingDeg === 0) return null;

  return (
    <Pressable
      role="button"
      aria-label="Turn north up"
      onPress={onPress}
      className={`${pillStyles({ tone: "frosted" })} w-16`}
    >
      <Arrow degrees={-bearingDeg} size={28} color={colors.primary} />
    </Pressable>
  );
}
