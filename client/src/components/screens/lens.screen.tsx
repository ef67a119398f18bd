import CameraOff from "lucide-react-native/icons/camera-off";
import ScanEye from "lucide-react-native/icons/scan-eye";
import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { LiveLens } from "@/components/widgets/lens/live-lens";
import { useCameraAccess } from "@/components/widgets/lens/use-camera-access";
import { useApp } from "@/shared/providers/app.provider";

export function LensScreen(): ReactNode {
  const { system } = useApp().services;
  const { access, requestAccess } = useCameraAccess();
  const [run, setRun] = useState({ index: 0, isPlain: false });

  if (access === "granted") {
    return (
      <LiveLens
        key={run.index}
        isPlain={run.isPlain}
        onRestart={(isPlain) => setRun({ index: run.index + 1, isPlain })}
      />
    );
  }
  return (
    <Screen title="Lens">
      {access === "requestable" && (
        <EmptyState
          icon={ScanEye}
          title="Make blood stand out"
          message="The lens marks blood in the camera’s live picture. Nothing is saved or sent."
        >
          <Button label="Allow camera" onPress={requestAccess} />
        </EmptyState>
      )}
      {access === "denied" && (
        <EmptyState
          icon={CameraOff}
          title="The camera is blocked"
          message="The lens needs it to show blood. Allow the camera for Spoorlight in the phone’s settings. Nothing is saved or sent."
        >
          <Button label="Open Settings" onPress={system.openSettings} />
        </EmptyState>
      )}
    </Screen>
  );
}
