import type { CallReference } from "@spoorlight/common/call-reference";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Repeat from "lucide-react-native/icons/repeat";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import { useEffect, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/round-button";
import { Text } from "@/components/ui/text";
import { findCachedCall } from "@/shared/domain/calls/library";
import { joinDetails } from "@/shared/domain/format/text";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsScreenActive, useWakeLock } from "@/shared/hooks/use-screen-resources";
import { useApp } from "@/shared/providers/app.provider";
import { playSelectedCall } from "@/shared/stores/actions/call.actions";
import { WaveformScrubber } from "./waveform-scrubber";

const BUTTON_LABELS = { paused: "Play", loading: "Loading…", playing: "Pause", failed: "Retry" };

export function CallPlayer({ call }: { call: CallReference }): ReactNode {
  const app = useApp();
  const { selectCall, pause, toggleLooping } = app.stores.player.getState();
  const status = useAppStore("player", (state) => state.status);
  const isLooping = useAppStore("player", (state) => state.isLooping);
  const isOnline = useAppStore("deviceStatus", (state) => state.isOnline);
  const cached = useAppStore("callDownloads", (state) =>
    findCachedCall(state.cachedCalls, call.id),
  );
  const isScreenActive = useIsScreenActive();
  // Leaving the tab or the app stops the sound, and so does a lapse, which unmounts the player.
  useEffect(() => (isScreenActive ? pause : undefined), [isScreenActive, pause]);

  const isSounding = status === "playing" || status === "loading";
  useWakeLock(isSounding);
  const isAvailable = isOnline || cached !== undefined;

  return (
    <View
      testID="call-player"
      className="max-h-[68%] gap-2 rounded-t-card border-t border-line bg-sheet px-4 pb-3"
    >
      <View className="-mb-2 -mr-3 flex-row items-center pl-1 pt-1">
        <View className="flex-1 py-2">
          <Text variant="button" className="text-label">
            {call.title}
          </Text>
          <Text variant="caption" className="text-accent">
            {joinDetails(
              call.synthesized && "Synthesised cadence guide",
              call.credit && `Recording: ${call.credit.author}, ${call.credit.license}`,
            )}
          </Text>
        </View>
        <RoundButton label="Close player" tone="plain" icon={X} onPress={() => selectCall(null)} />
      </View>
      <ScrollView tabIndex={0} className="shrink grow-0" contentContainerClassName="gap-2">
        {!isAvailable && (
          <Notice icon={WifiOff} text="Not downloaded. It needs a signal to play." />
        )}
        {isAvailable && status === "failed" && (
          <Notice color="danger" text="Couldn’t play this call." />
        )}
        <Text variant="detail" className="px-1">
          {call.cadenceNote}
        </Text>
      </ScrollView>
      <WaveformScrubber call={call} />
      <View className="flex-row gap-2">
        <RoundButton label="Loop" icon={Repeat} isOn={isLooping} onPress={toggleLooping} />
        <Button
          label={BUTTON_LABELS[status]}
          icon={isSounding ? Pause : Play}
          isDisabled={!isAvailable && !isSounding}
          onPress={isSounding ? pause : () => playSelectedCall(app)}
          className="flex-1"
        />
      </View>
    </View>
  );
}
