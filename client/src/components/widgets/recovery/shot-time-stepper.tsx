import { MINUTE_MS } from "@spoorlight/common/durations";
import type { ReactNode } from "react";
import { Stepper } from "@/components/ui/stepper";
import { formatTime } from "@/shared/domain/format/time";
import { useApp } from "@/shared/providers/app.provider";
import { shiftShotTime } from "@/shared/stores/actions/recovery.actions";

const STEP_MS = 5 * MINUTE_MS;

interface ShotTimeStepperProps {
  shotWaypointId: string;
  shotAt: string;
}

export function ShotTimeStepper({ shotWaypointId, shotAt }: ShotTimeStepperProps): ReactNode {
  const app = useApp();
  return (
    <Stepper
      label="time of the shot"
      valueText={formatTime(shotAt)}
      decreaseLabel="Shot 5 minutes earlier"
      increaseLabel="Shot 5 minutes later"
      onStep={(direction) => shiftShotTime(app, shotWaypointId, direction * STEP_MS)}
    />
  );
}
