import { useState, type ReactNode } from "react";
import { StackScreen } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { TrailList } from "@/components/widgets/trails/trail-list";
import { WaypointList } from "@/components/widgets/waypoints/waypoint-list";
import { useShowMap } from "@/routers/use-routes";
import { formatNumber } from "@/shared/domain/format/numbers";
import { useAppStore } from "@/shared/hooks/use-app-store";
import { useLocationWatch } from "@/shared/hooks/use-screen-resources";
import type { Trail } from "@/shared/interfaces/trail";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { focusMap } from "@/shared/stores/actions/map.actions";
import { focusTrail } from "@/shared/stores/actions/trail.actions";
import { openWaypoint } from "@/shared/stores/actions/waypoint.actions";

const LISTS = {
  waypoints: { value: "waypoints", label: "Waypoints", order: "nearest first" },
  trails: { value: "trails", label: "Trails", order: "newest first" },
} as const;

export function RecordsScreen(): ReactNode {
  const app = useApp();
  const showMap = useShowMap();
  const [listName, setListName] = useState<keyof typeof LISTS>("waypoints");
  const itemCount = useAppStore("records", (state) => state[listName].length);
  const { label, order } = LISTS[listName];
  useLocationWatch();

  function showWaypoint(waypoint: Waypoint): void {
    focusMap(app, [waypoint]);
    showMap();
    openWaypoint(app, waypoint);
  }

  function showTrail(trail: Trail): void {
    focusTrail(app, trail.id);
    showMap();
  }

  return (
    <StackScreen
      title={label}
      subtitle={itemCount > 0 ? `${formatNumber(itemCount)} saved, ${order}` : undefined}
      footer={
        <SegmentedControl
          label="List"
          options={Object.values(LISTS)}
          value={listName}
          onChange={setListName}
        />
      }
    >
      {listName === "waypoints" ? (
        <WaypointList onSelect={showWaypoint} />
      ) : (
        <TrailList onSelect={showTrail} />
      )}
    </StackScreen>
  );
}
