import type { CallReference } from "@spoorlight/common/call-reference";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DragBar } from "@/components/ui/drag-bar";
import { Text } from "@/components/ui/text";
import { formatClipTime } from "@/shared/domain/calls/library";
import { useAppStore } from "@/shared/hooks/use-app-store";

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 56;

export function WaveformScrubber({ call }: { call: CallReference }): ReactNode {
  const positionSec = useAppStore("player", (state) => state.positionSec);
  const seekTo = useAppStore("player", (state) => state.seekTo);
  const fraction = Math.min(1, positionSec / call.durationSec);
  const playedBarCount = Math.round(fraction * call.waveform.length);

  return (
    <View>
      <DragBar
        label="Position"
        valueText={formatClipTime(positionSec)}
        fraction={fraction}
        onChange={(nextFraction) => seekTo(nextFraction * call.durationSec)}
      >
        {call.waveform.map((level, index) => (
          <View
            key={index}
            className={`w-[3px] shrink rounded-full ${index < playedBarCount ? "bg-accent" : "bg-quiet/60"}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT) }}
          />
        ))}
      </DragBar>
      <View className="flex-row justify-between">
        <Text variant="caption">{formatClipTime(positionSec)}</Text>
        <Text variant="caption">{formatClipTime(call.durationSec)}</Text>
      </View>
    </View>
  );
}
