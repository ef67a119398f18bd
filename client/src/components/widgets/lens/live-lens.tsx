import Camera from "lucide-react-native/icons/camera";
import Eye from "lucide-react-native/icons/eye";
import Flashlight from "lucide-react-native/icons/flashlight";
import FlashlightOff from "lucide-react-native/icons/flashlight-off";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { RoundButton } from "@/components/ui/round-button";
import { TrailBar } from "@/components/widgets/recovery/trail-bar";
import { useMarkBlood } from "@/shared/hooks/use-mark-blood";
import { useActiveTrail } from "@/shared/hooks/use-records";
import {
  useCompassWatch,
  useIsScreenActive,
  useLocationWatch,
  useWakeLock,
} from "@/shared/hooks/use-screen-resources";
import type { CameraCapabilities, LensFailure } from "@/shared/interfaces/services/camera";
import { useApp } from "@/shared/providers/app.provider";
import { FilterPanel } from "./filter-panel";
import { FilterTools } from "./filter-tools";
import { LensNotice } from "./lens-notice";
import { LensProblem } from "./lens-problem";
import { useStallDetector } from "./use-stall-detector";
import { useWatchLensSettings } from "./use-watch-lens-settings";

interface LiveLensProps {
  isPlain: boolean;
  /** Remounts the camera, with or without the filter. */
  onRestart(isPlain: boolean): void;
}

export function LiveLens({ isPlain, onRestart }: LiveLensProps): ReactNode {
  const { services, stores } = useApp();
  const insets = useSafeAreaInsets();
  const isActive = useIsScreenActive();
  const activeTrail = useActiveTrail();
  const watchSettings = useWatchLensSettings();
  const markBlood = useMarkBlood();
  const { feed, handleFrame } = useStallDetector(isActive && !isPlain);
  const [{ hasTorch }, setCapabilities] = useState<CameraCapabilities>({ hasTorch: true });
  const [failure, setFailure] = useState<LensFailure | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTrueColor, setIsTrueColor] = useState(false);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  useLocationWatch();
  useCompassWatch(activeTrail !== undefined);
  useWakeLock();
  // The torch must not come back on by itself when the hunter returns.
  useEffect(() => (isActive ? () => setIsTorchOn(false) : undefined), [isActive]);

  const problem = failure ?? (feed === "stalled" ? "stalled" : null);
  const isFilterRunning = !isPlain && !problem;
  const showsPanel = isPanelOpen && isFilterRunning;
  const filterMode = isTrueColor ? "true_color" : "filtered";

  function toggleTorch(): void {
    if (hasTorch) setIsTorchOn(!isTorchOn);
    else stores.toast.getState().showError("This camera has no torch. Use a white light.");
  }

  function renderStatus(): ReactNode {
    if (isPlain) return <Notice icon={Eye} text="Plain preview: blood isn’t marked" />;
    if (feed === "starting")
      return <Notice icon={Camera} color="quiet" text="Starting the camera…" />;
    return isTrueColor && <Notice icon={Eye} text="True colour: blood isn’t marked" />;
  }

  return (
    <View className="flex-1 bg-ground">
      <View className="absolute inset-0">
        <services.camera.LensView
          isActive={isActive}
          isTorchOn={isTorchOn}
          mode={isPlain ? "plain" : filterMode}
          watchSettings={watchSettings}
          onReady={setCapabilities}
          onFrame={handleFrame}
          onFailure={setFailure}
        />
      </View>
      {/* Covers the last frame, which would pass for a live picture. */}
      {(problem || (feed === "starting" && !isPlain)) && (
        <View className="absolute inset-0 bg-ground" />
      )}

      <View className="flex-1 gap-2 p-3" style={{ paddingTop: insets.top + 12 }}>
        {activeTrail && <TrailBar trail={activeTrail} />}
        {problem ? (
          <LensProblem
            kind={problem}
            onRetry={() => onRestart(false)}
            onUsePlainPreview={isPlain ? undefined : () => onRestart(true)}
          />
        ) : (
          <View className="flex-1 items-center">{renderStatus()}</View>
        )}
        {isFilterRunning && !isPanelOpen && <LensNotice />}
        {showsPanel && <FilterTools />}
        {showsPanel && <FilterPanel />}
        {isPlain && !problem && (
          <Button label="Try the filter again" tone="frosted" onPress={() => onRestart(false)} />
        )}
        <View className="flex-row gap-1.5">
          <RoundButton
            label="Torch"
            tone="frosted"
            icon={hasTorch ? Flashlight : FlashlightOff}
            isOn={isTorchOn && hasTorch}
            onPress={toggleTorch}
          />
          {isFilterRunning && (
            <>
              <RoundButton
                label="True colour"
                tone="frosted"
                icon={Eye}
                isOn={isTrueColor}
                onPress={() => setIsTrueColor(!isTrueColor)}
              />
              <RoundButton
                label="Filters"
                tone="frosted"
                icon={SlidersHorizontal}
                isOn={isPanelOpen}
                onPress={() => setIsPanelOpen(!isPanelOpen)}
              />
            </>
          )}
          <Button label="Mark here" onPress={markBlood} className="h-16 flex-1 px-1 py-0" />
        </View>
      </View>
    </View>
  );
}
