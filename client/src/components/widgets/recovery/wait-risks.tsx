import CloudRain from "lucide-react-native/icons/cloud-rain";
import Thermometer from "lucide-react-native/icons/thermometer";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { formatTime } from "@/shared/domain/format/time";
import { findWaitRisks, getWaitEndMs } from "@/shared/domain/recovery/wait";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useMinute } from "@/shared/hooks/use-clock";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useWaypoint } from "@/shared/hooks/use-records";
import { useForecast } from "@/shared/hooks/use-weather";
import type { Recovery } from "@/shared/interfaces/trail";

/** Rain or warmth that the cached forecast shows during the rest of the wait. */
export function WaitRisks({ recovery }: { recovery: Recovery }): ReactNode {
  const nowMs = useMinute();
  const { formatTemperature } = useFormatter();
  const shot = useWaypoint(recovery.shotWaypointId);
  const position = useAppStore("location", ({ lastFix }) => shot ?? lastFix ?? undefined);
  const hourly = useForecast(position)?.snapshot.hourly ?? [];
  const { rainAtMs, warmTempC } = findWaitRisks(hourly, nowMs, getWaitEndMs(recovery) ?? nowMs);

  return (
    <>
      {rainAtMs !== null && (
        <Notice
          icon={CloudRain}
          color="wind"
          text={`Rain from about ${formatTime(rainAtMs)} could wash out the blood.`}
        />
      )}
      {warmTempC !== null && (
        <Notice
          icon={Thermometer}
          text={`Up to ${formatTemperature(warmTempC).text} during the wait. Meat spoils faster.`}
        />
      )}
    </>
  );
}
