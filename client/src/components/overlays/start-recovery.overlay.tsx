import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Sheet } from "@/components/ui/sheet";
import { ShotTimeStepper } from "@/components/widgets/recovery/shot-time-stepper";
import { KindIcon } from "@/components/widgets/waypoints/kind-icon";
import { formatCount } from "@/shared/domain/format/numbers";
import { FREE_WAYPOINT_LIMIT } from "@/shared/domain/subscription/entitlement";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { startRecovery } from "@/shared/stores/actions/recovery.actions";

/** First blood and one more point: from then on the trail has a dot to give up. */
const SLOTS_FOR_ENDLESS_TRAIL = 2;

export function StartRecoveryOverlay({ waypoint: shot }: { waypoint: Waypoint }): ReactNode {
  const app = useApp();
  const isPremium = useIsPremium();
  const freeSlotCount = useAppStore("records", ({ waypoints }) =>
    Math.max(0, FREE_WAYPOINT_LIMIT - waypoints.length),
  );
  const advice =
    freeSlotCount >= SLOTS_FOR_ENDLESS_TRAIL
      ? "After that, new blood can take an old dot’s slot."
      : "Delete an old waypoint or two before you start.";

  return (
    <Sheet
      title="Shot saved"
      subtitle="Track it from here, step by step"
      leading={<KindIcon kind="shot" size={32} />}
      onClose={app.stores.sheet.getState().closeSheet}
      footer={<Button label="Start recovery" onPress={() => startRecovery(app, shot)} />}
    >
      <ShotTimeStepper shotWaypointId={shot.id} shotAt={shot.createdAt} />
      {!isPremium && (
        <Notice
          icon={MapPin}
          color="accent"
          text={`${formatCount(freeSlotCount, "free slot")} left. ${advice}`}
        />
      )}
    </Sheet>
  );
}
