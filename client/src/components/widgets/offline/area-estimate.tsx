import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { formatBytes, formatCount, formatNumber } from "@/shared/domain/format/numbers";
import { MAX_TILES_PER_AREA } from "@/shared/domain/offline/tile-count";
import { useAppStore } from "@/shared/hooks/use-app-store";
import type { OfflineAreaRequest } from "@/shared/interfaces/offline-area";

interface AreaEstimateProps {
  request: Omit<OfflineAreaRequest, "name">;
  onLowerZoom(maxZoom: number): void;
  /** The button that goes on. It shows only while the area is within the limit. */
  children: ReactNode;
}

export function AreaEstimate({ request, onLowerZoom, children }: AreaEstimateProps): ReactNode {
  const estimateArea = useAppStore("offlineAreas", (state) => state.estimateArea);
  const { tileCount, bytes, isWithinLimit, highestFittingZoom } = estimateArea(request);
  const remedy = highestFittingZoom === null ? "Shrink the area." : "Shrink it or lower the zoom.";

  return (
    <>
      <View testID="area-estimate" aria-live="polite" className="items-center">
        <Text variant="label" className="text-center">
          {`${formatCount(tileCount, "tile")} · about ${formatBytes(bytes)}`}
        </Text>
        <Text variant="detail" className={`text-center ${isWithinLimit ? "" : "text-warning"}`}>
          {isWithinLimit
            ? `Zoom ${request.minZoom} to ${request.maxZoom}`
            : `Over ${formatNumber(MAX_TILES_PER_AREA)} tiles. ${remedy}`}
        </Text>
      </View>
      {isWithinLimit ? (
        children
      ) : (
        <Button
          label={highestFittingZoom === null ? "Too large" : `Lower zoom to ${highestFittingZoom}`}
          isDisabled={highestFittingZoom === null}
          onPress={() => highestFittingZoom !== null && onLowerZoom(highestFittingZoom)}
        />
      )}
    </>
  );
}
