import { formatCount } from "@/shared/domain/format/numbers";
import { findById } from "@/shared/domain/records/records";
import { getTrailPoints } from "@/shared/domain/trails/trail-points";
import {
  canExtendTrail,
  findActiveTrail,
  pauseOtherRecovery,
  planDeleteTrail,
  type TrailPointsPolicy,
} from "@/shared/domain/trails/trails";
import type { Position } from "@/shared/interfaces/geo";
import type { Trail } from "@/shared/interfaces/trail";
import type { AppContext } from "../app-context";
import type { DialogChoice } from "../prompt.store";
import { focusMap } from "./map.actions";
import { commitRecords } from "./records.actions";

export function getActiveTrail({ stores }: AppContext): Trail | undefined {
  const { trails } = stores.records.getState();
  return findActiveTrail(trails, stores.preferences.getState().activeTrailId);
}

/** The active trail, unless a point at `position` now would belong to another animal. */
export function findTrailToExtend(app: AppContext, position: Position): Trail | undefined {
  const trail = getActiveTrail(app);
  const { waypoints } = app.stores.records.getState();
  return trail && canExtendTrail(trail, waypoints, position, app.services.clock.now())
    ? trail
    : undefined;
}

export function focusTrail(app: AppContext, trailId: string): void {
  const { waypoints, trails } = app.stores.records.getState();
  const recovery = findById(trails, trailId)?.recovery;
  const ends = [findById(waypoints, recovery?.shotWaypointId), recovery?.found];
  app.stores.mapView.setState({ focusedTrailId: trailId });
  focusMap(app, [...getTrailPoints(waypoints, trailId), ...ends.flatMap((end) => end ?? [])]);
}

/** Makes new blood and sign join this trail, and resumes its recovery if that was paused. */
export async function activateTrail(app: AppContext, trailId: string): Promise<boolean> {
  const change = await commitRecords(app, ({ trails }) => {
    const trail = findById(trails, trailId);
    const resumed: Trail[] =
      trail?.recovery?.status === "paused"
        ? [{ ...trail, recovery: { ...trail.recovery, status: "tracking" } }]
        : [];
    return { trails: [...resumed, ...pauseOtherRecovery(trails, trailId)] };
  });
  if (change) app.stores.preferences.setState({ activeTrailId: trailId });
  return change !== null;
}

export async function renameTrail(app: AppContext, trailId: string, name: string): Promise<void> {
  const change = await commitRecords(app, ({ trails }) => {
    const trail = findById(trails, trailId);
    return { trails: trail ? [{ ...trail, name: name.trim() }] : [] };
  });
  if (change) app.stores.sheet.getState().closeSheet();
}

export async function deleteTrail(app: AppContext, trail: Trail): Promise<void> {
  const { stores } = app;
  const pointCount = getTrailPoints(stores.records.getState().waypoints, trail.id).length;
  const choices: (DialogChoice & { id: TrailPointsPolicy })[] =
    pointCount === 0
      ? [{ id: "delete_points", label: "Delete", tone: "danger" }]
      : [
          { id: "keep_points", label: "Keep its points", tone: "secondary" },
          { id: "delete_points", label: "Delete points too", tone: "danger" },
        ];
  const answer = await stores.dialog.getState().requestAnswer({
    title: "Delete trail?",
    message: `“${trail.name}” has ${formatCount(pointCount, "point")}. Deleting can’t be undone.`,
    choices,
    dismissLabel: "Cancel",
  });
  const policy = findById(choices, answer)?.id;
  if (!policy) return;
  if (!(await commitRecords(app, (records) => planDeleteTrail(records, trail.id, policy)))) return;
  stores.sheet.getState().closeSheet();
  stores.toast.getState().showSuccess("Trail deleted");
}
