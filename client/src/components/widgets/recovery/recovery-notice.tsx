import Radar from "lucide-react-native/icons/radar";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { Notice } from "@/components/ui/notice";
import { getCompassPoint } from "@/shared/domain/geo/angles";
import { useTrailPoints } from "@/shared/hooks/use-records";
import type { RecoveryTrail } from "@/shared/interfaces/trail";
import { useLostBlood } from "./use-lost-blood";
import { useWait } from "./use-wait";

/** The lost-blood hint or, failing that, the wait's countdown. */
export function RecoveryNotice({ trail }: { trail: RecoveryTrail }): ReactNode {
  const lostBlood = useLostBlood();
  const wait = useWait(trail.recovery);
  const lastPoint = useTrailPoints(trail.id).at(-1);

  if (lostBlood) {
    const text =
      lostBlood.travelBearingDeg === null
        ? "No direction yet. Circle out."
        : `It was heading ${getCompassPoint(lostBlood.travelBearingDeg)}`;
    return <Notice icon={Radar} color="accent" text={text} className="max-w-full self-start" />;
  }
  if (!wait) return null;
  const hasTrackedSinceWait = lastPoint && Date.parse(lastPoint.createdAt) > wait.endMs;
  if (hasTrackedSinceWait) return null;
  return <Notice icon={Timer} color="accent" text={wait.text} className="max-w-full self-start" />;
}
