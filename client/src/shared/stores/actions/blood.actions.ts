import { findById, type Records } from "@/shared/domain/records/records";
import { findReplaceableDot, getTrailPoints } from "@/shared/domain/trails/trail-points";
import { planAddWaypoint } from "@/shared/domain/waypoints/add-waypoint";
import { KIND_LABELS } from "@/shared/domain/waypoints/kinds";
import { getNextBloodKind } from "@/shared/domain/waypoints/likely-kind";
import type { RecordChange } from "@/shared/interfaces/field-records";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import type { AppContext } from "../app-context";
import { followUser } from "./map.actions";
import { commitRecords } from "./records.actions";
import { canAddWaypoints, openPaywall } from "./subscription.actions";
import { findTrailToExtend, getActiveTrail } from "./trail.actions";

interface BloodMark {
  waypoint: Waypoint;
  replacedDot: Waypoint | undefined;
  hasStartedTrail: boolean;
}

function planUndo(records: Records, mark: BloodMark): RecordChange {
  const trail = findById(records.trails, mark.waypoint.trailId);
  const isOnlyPoint = getTrailPoints(records.waypoints, trail?.id).every(
    (point) => point.id === mark.waypoint.id,
  );
  return {
    deletedWaypointIds: [mark.waypoint.id],
    deletedTrailIds: trail && mark.hasStartedTrail && isOnlyPoint ? [trail.id] : [],
    waypoints: trail && mark.replacedDot ? [mark.replacedDot] : [],
  };
}

/** Blood on the Map and Mark here on the Lens: one blood point on the active trail, or a new one. */
export async function markBlood(app: AppContext): Promise<void> {
  const { stores, services } = app;
  const capturedFix = stores.location.getState().getGoodFix();
  let replacedDot: Waypoint | undefined;
  if (!canAddWaypoints(app, 1)) {
    const dotTrail = capturedFix ? findTrailToExtend(app, capturedFix) : getActiveTrail(app);
    const dot = findReplaceableDot(
      getTrailPoints(stores.records.getState().waypoints, dotTrail?.id),
    );
    const answer = await openPaywall(app, dot ? "trail_limit" : "short_trail_limit");
    if (!answer) return;
    if (answer === "replace_dot") replacedDot = dot;
  }

  const position = capturedFix ?? (await stores.fixRequest.getState().requestFix());
  if (!position) return;
  const trail = replacedDot ? getActiveTrail(app) : findTrailToExtend(app, position);
  const change = await commitRecords(app, (records) => {
    const kind = getNextBloodKind(records.waypoints, trail);
    return {
      ...planAddWaypoint(records, { kind, note: "", position, trail }, services.clock.now()),
      deletedWaypointIds: replacedDot ? [replacedDot.id] : [],
    };
  });
  if (!change) return;

  const [waypoint] = change.waypoints;
  const mark = { waypoint, replacedDot, hasStartedTrail: !trail };
  services.system.playHaptic("success");
  followUser(app);
  if (!trail) stores.preferences.setState({ activeTrailId: waypoint.trailId });
  stores.toast.getState().showSuccess(`${KIND_LABELS[waypoint.kind]} marked`, {
    label: "Undo",
    onPress: () => void commitRecords(app, (records) => planUndo(records, mark)),
  });
}
