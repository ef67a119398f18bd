import CameraOff from "lucide-react-native/icons/camera-off";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import type { LensFailure } from "@/shared/interfaces/services/camera";

export type LensProblemKind = LensFailure | "stalled";

const MESSAGES: Record<LensProblemKind, { title: string; message: string }> = {
  no_camera: {
    title: "No camera found",
    message: "The lens needs a rear camera. You can still mark blood.",
  },
  camera_error: { title: "The camera stopped", message: "Another app may be using it." },
  shader_error: {
    title: "The filter failed",
    message: "The plain preview and torch may still work.",
  },
  stalled: {
    title: "No live picture",
    message: "It froze or is all black. In the dark, try the torch.",
  },
};

interface LensProblemProps {
  kind: LensProblemKind;
  onRetry(): void;
  onUsePlainPreview?(): void;
}

export function LensProblem({ kind, onRetry, onUsePlainPreview }: LensProblemProps): ReactNode {
  return (
    <EmptyState icon={CameraOff} className="px-0 pb-0" {...MESSAGES[kind]}>
      {onUsePlainPreview && kind !== "no_camera" && (
        <Button label="Use plain preview" tone="secondary" onPress={onUsePlainPreview} />
      )}
      <Button label="Try again" tone="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
