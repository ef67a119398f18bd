import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "@/components/ui/badge";
import { LinkRow } from "@/components/ui/link-row";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { Tile, TileGroup } from "@/components/ui/tiles";
import { useRestore } from "@/shared/api/hooks/use-billing";
import { formatDate } from "@/shared/domain/format/time";
import {
  FREE_WAYPOINT_LIMIT,
  getSubscriptionStatus,
  GRACE_PERIOD_MS,
  type SubscriptionStatus,
} from "@/shared/domain/subscription/entitlement";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useClockSelector } from "@/shared/hooks/use-clock";
import { useIsPremium } from "@/shared/hooks/use-is-premium";
import type { Entitlement } from "@/shared/interfaces/services/billing";
import { useApp } from "@/shared/providers/app.provider";
import { openPaywall } from "@/shared/stores/actions/subscription.actions";
import type { ColorName } from "@/shared/theme";

const STATUS_BADGES: Partial<Record<SubscriptionStatus, { label: string; color: ColorName }>> = {
  trial: { label: "Trial", color: "wind" },
  active: { label: "Active", color: "good" },
  grace: { label: "Grace", color: "warning" },
  lapsed: { label: "Lapsed", color: "quiet" },
};

function describeStatus(
  status: SubscriptionStatus,
  entitlement: Entitlement | null,
): string | null {
  if (!entitlement?.expiresAt) return null;
  const expiry = formatDate(entitlement.expiresAt);
  const graceEnd = formatDate(Date.parse(entitlement.expiresAt) + GRACE_PERIOD_MS);
  const descriptions: Record<SubscriptionStatus, string | null> = {
    free: null,
    trial: `Your free trial ends on ${expiry}.`,
    active: `Your ${entitlement.plan} plan is paid until ${expiry}.`,
    grace: `Your plan was due on ${expiry}. Connect by ${graceEnd} to keep Premium.`,
    lapsed: `Premium ended on ${expiry}. Every waypoint is still yours.`,
  };
  return descriptions[status];
}

function FreeWaypointMeter(): ReactNode {
  const waypointCount = useAppStore("records", (state) => state.waypoints.length);
  return (
    <View className="gap-2 pt-1">
      <ProgressBar
        label="Free waypoints used"
        fraction={Math.min(1, waypointCount / FREE_WAYPOINT_LIMIT)}
      />
      <Text variant="detail">{`${waypointCount}/${FREE_WAYPOINT_LIMIT} free waypoints used`}</Text>
    </View>
  );
}

export function SubscriptionSection(): ReactNode {
  const app = useApp();
  const restore = useRestore();
  const isPremium = useIsPremium();
  const entitlement = useAppStore("subscription", (state) => state.entitlement);
  const status = useClockSelector((nowMs) => getSubscriptionStatus(entitlement, nowMs));
  const badge = STATUS_BADGES[status];
  const description = describeStatus(status, entitlement);

  return (
    <TileGroup>
      <Tile className="gap-1">
        <View className="flex-row items-center justify-between">
          <Text variant="figure">{isPremium ? "Premium" : "Free"}</Text>
          {badge && <Badge {...badge} />}
        </View>
        {description && <Text variant="detail">{description}</Text>}
        {!isPremium && <FreeWaypointMeter />}
      </Tile>
      {!isPremium && (
        <LinkRow icon={Sparkles} title="See Premium" onPress={() => openPaywall(app, "settings")} />
      )}
      <LinkRow
        icon={RefreshCw}
        title="Restore"
        detail={restore.isPending ? "Asking the store…" : restore.data}
        onPress={() => restore.mutate()}
      />
    </TileGroup>
  );
}
