import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { mergeClasses } from "./merge-classes";
import { Text } from "./text";

/** Translucent, so that a tile is one step lighter than either the ground or a sheet. */
export const TILE_SURFACE = "bg-primary/[0.07]";
export const FROSTED_SURFACE = "border border-primary/10 bg-sheet/95";

/** Joins tiles with 4 pt seams inside one rounded outline. */
export function TileGroup({ className, ...props }: ViewProps): ReactNode {
  return (
    <View className={mergeClasses("gap-1 overflow-hidden rounded-card", className)} {...props} />
  );
}

export function Tile({ className, ...props }: ViewProps): ReactNode {
  return <View className={mergeClasses(TILE_SURFACE, "px-5 py-4", className)} {...props} />;
}

export function StatTile({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Tile accessible className="flex-1 items-center justify-center px-1 py-3">
      <Text variant="button" className="text-center text-label">
        {value}
      </Text>
      <Text variant="detail" className="text-center">
        {label}
      </Text>
    </Tile>
  );
}

/** The classes that give an item of a virtualised list its part of a tile group's outline. */
export function getListTileClasses(index: number, itemCount: number): string {
  return mergeClasses(
    "overflow-hidden",
    index === 0 ? "rounded-t-card" : "mt-1",
    index === itemCount - 1 && "rounded-b-card",
  );
}
