import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";
import { getListTileClasses } from "./tiles";

interface TileListProps<Item> {
  items: readonly Item[];
  renderItem(item: Item, className: string): ReactElement;
  emptyState: ReactNode;
}

const CONTENT_STYLE = { paddingHorizontal: 16, paddingVertical: 8 };

/** A virtualised tile group. */
export function TileList<Item extends { id: string }>({
  items,
  renderItem,
  emptyState,
}: TileListProps<Item>): ReactNode {
  if (items.length === 0) return emptyState;
  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => renderItem(item, getListTileClasses(index, items.length))}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
    />
  );
}
