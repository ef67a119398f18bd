import { findById } from "@/shared/domain/records/records";
import { getWaypointTitle } from "@/shared/domain/waypoints/kinds";
import { COMPASS_POINTS, type CompassPoint } from "@/shared/interfaces/geo";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import type { AppContext } from "../app-context";
import { confirmLoss } from "./dialog.actions";
import { commitRecords } from "./records.actions";

/** Position, trail and time are left out: an edit never moves a point or reorders a trail. */
type WaypointEdit = Partial<Pick<Waypoint, "kind" | "note" | "goodWinds">>;

export async function editWaypoint(
  app: AppContext,
  waypointId: string,
  getEdit: (waypoint: Waypoint) => WaypointEdit,
): Promise<boolean> {
  const updatedAt = new Date(app.services.clock.now()).toISOString();
  const change = await commitRecords(app, (records) => {
    const waypoint = findById(records.waypoints, waypointId);
    return { waypoints: waypoint ? [{ ...waypoint, ...getEdit(waypoint), updatedAt }] : [] };
  });
  return change !== null;
}

export async function toggleGoodWind(
  app: AppContext,
  standId: string,
  toggled: CompassPoint,
): Promise<void> {
  await editWaypoint(app, standId, ({ goodWinds }) => ({
    goodWinds: COMPASS_POINTS.filter((point) =>
      point === toggled ? !goodWinds.includes(point) : goodWinds.includes(point),
    ),
  }));
}

export function openWaypoint({ stores }: AppContext, waypoint: Waypoint): void {
  if (waypoint.kind === "stand") stores.mapView.setState({ scentStandId: waypoint.id });
  stores.sheet.getState().openSheet({ name: "waypoint", waypointId: waypoint.id });
}

export async function deleteWaypoint(app: AppContext, waypoint: Waypoint): Promise<void> {
  const isConfirmed = await confirmLoss(app, {
    title: "Delete waypoint?",
    message: `“${getWaypointTitle(waypoint)}” will be gone for good.`,
    confirmLabel: "Delete",
  });
  if (!isConfirmed) return;
  if (!(await commitRecords(app, () => ({ deletedWaypointIds: [waypoint.id] })))) return;
  app.stores.sheet.getState().closeSheet();
  app.stores.toast.getState().showSuccess("Waypoint deleted");
}
