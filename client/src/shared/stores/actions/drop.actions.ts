import { planAddWaypoint } from "@/shared/domain/waypoints/add-waypoint";
import { KIND_LABELS } from "@/shared/domain/waypoints/kinds";
import { getLikelyKind } from "@/shared/domain/waypoints/likely-kind";
import type { Position } from "@/shared/interfaces/geo";
import type { MeasuredPosition, WaypointKind } from "@/shared/interfaces/waypoint";
import type { AppContext } from "../app-context";
import type { DropDraft } from "../sheet.store";
import { followUser } from "./map.actions";
import { commitRecords } from "./records.actions";
import { canAddWaypoints, openPaywall } from "./subscription.actions";
import { getActiveTrail } from "./trail.actions";

export interface DropForm {
  kind: WaypointKind;
  note: string;
  startsNewTrail: boolean;
}

/** Drafts that are being saved or have been, so that a double tap saves one waypoint. */
const submittedDrafts = new WeakSet<DropDraft>();

async function startDrop(app: AppContext, captured: MeasuredPosition | null): Promise<void> {
  const { stores, services } = app;
  const capturedAtMs = services.clock.now();
  if (!canAddWaypoints(app, 1) && !(await openPaywall(app, "waypoint_limit"))) return;
  const position = captured ?? (await stores.fixRequest.getState().requestFix());
  if (!position) return;

  const { waypoints } = stores.records.getState();
  const likelyKind = getLikelyKind(waypoints, getActiveTrail(app), capturedAtMs);
  stores.sheet
    .getState()
    .openSheet({ name: "drop", draft: { position, capturedAtMs, likelyKind } });
}

export function startDropAtFix(app: AppContext): Promise<void> {
  return startDrop(app, app.stores.location.getState().getGoodFix());
}

export function startDropAtPosition(app: AppContext, position: Position): Promise<void> {
  return startDrop(app, { ...position, accuracyM: 0, altitudeM: null });
}

/** On failure the sheet stays open with its input. */
export async function saveDrop(app: AppContext, draft: DropDraft, form: DropForm): Promise<void> {
  if (submittedDrafts.has(draft)) return;
  submittedDrafts.add(draft);
  const { stores, services } = app;
  const change = await commitRecords(app, (records) => {
    const trail = form.startsNewTrail ? undefined : getActiveTrail(app);
    const input = { kind: form.kind, note: form.note, position: draft.position, trail };
    return planAddWaypoint(records, input, draft.capturedAtMs);
  });
  if (!change) {
    submittedDrafts.delete(draft);
    return;
  }

  const [waypoint] = change.waypoints;
  services.system.playHaptic("success");
  const isAtFix = waypoint.accuracyM > 0;
  if (isAtFix) followUser(app);
  if (waypoint.trailId) stores.preferences.setState({ activeTrailId: waypoint.trailId });
  if (waypoint.kind === "shot") {
    stores.sheet.getState().openSheet({ name: "startRecovery", waypointId: waypoint.id });
  } else {
    stores.sheet.getState().closeSheet();
    stores.toast.getState().showSuccess(`${KIND_LABELS[waypoint.kind]} saved`);
  }
}
