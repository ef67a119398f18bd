import { ellipsizeText } from "@/shared/domain/format/text";
import { findById } from "@/shared/domain/records/records";
import { getWaypointTitle, isTrailKind } from "@/shared/domain/waypoints/kinds";
import { COMPASS_POINTS, type CompassPoint } from "@/shared/interfaces/geo";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import type { AppContext } from "../app-context";
import { confirmLoss } from "./dialog.actions";
import { commitRecords } from "./records.actions";
import { findTrailToExtend } from "./trail.actions";

const MAX_STACKED_CHOICES = 4;
const MAX_CHOICE_LENGTH = 20;

/** Position and time are left out: an edit never moves a point or reorders a trail. */
type WaypointEdit = Partial<Pick<Waypoint, "kind" | "note" | "goodWinds">>;

/** The trail that `waypoint` would have joined had it been saved with this kind. */
function findTrailId(app: AppContext, waypoint: Waypoint): string | null {
  const trail = isTrailKind(waypoint.kind) ? findTrailToExtend(app, waypoint) : undefined;
  return trail && trail.createdAt <= waypoint.createdAt ? trail.id : null;
}

export async function editWaypoint(
  app: AppContext,
  waypointId: string,
  getEdit: (waypoint: Waypoint) => WaypointEdit,
): Promise<boolean> {
  const updatedAt = new Date(app.services.clock.now()).toISOString();
  const change = await commitRecords(app, (records) => {
    const waypoint = findById(records.waypoints, waypointId);
    if (!waypoint) return {};
    const edited = { ...waypoint, ...getEdit(waypoint), updatedAt };
    const changesMembership = isTrailKind(edited.kind) !== isTrailKind(waypoint.kind);
    return {
      waypoints: [changesMembership ? { ...edited, trailId: findTrailId(app, edited) } : edited],
    };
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

/** Opens the only one of `waypoints`, or asks which when pins hide each other. */
export async function openStackedWaypoints(app: AppContext, waypoints: Waypoint[]): Promise<void> {
  const waypointId =
    waypoints.length > 1
      ? await app.stores.dialog.getState().requestAnswer({
          title: "Which one?",
          message: `${waypoints.length} pins are close together.`,
          choices: waypoints.slice(0, MAX_STACKED_CHOICES).map((waypoint) => ({
            id: waypoint.id,
            label: ellipsizeText(getWaypointTitle(waypoint), MAX_CHOICE_LENGTH),
            tone: "secondary",
          })),
          dismissLabel: "Cancel",
        })
      : waypoints[0]?.id;
  const waypoint = findById(waypoints, waypointId);
  if (waypoint) openWaypoint(app, waypoint);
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
