import { getBoundsCorners } from "@/shared/domain/geo/viewport";
import { findById } from "@/shared/domain/records/records";
import type { OfflineArea, OfflineAreaRequest } from "@/shared/interfaces/offline-area";
import type { Unsubscribe } from "@/shared/interfaces/services/system";
import type { AppContext } from "../app-context";
import { confirmLoss, showMessage } from "./dialog.actions";
import { focusMap } from "./map.actions";

const REFUSAL_MESSAGES = {
  too_many_tiles: "Shrink the area or lower the top zoom.",
  low_storage: "The phone is low on storage. Free some space, or pick a smaller area.",
  write_error: "It couldn’t be saved. Free some space on the phone and try again.",
};

/** Resolves to true once the area is queued. */
export async function addArea(app: AppContext, request: OfflineAreaRequest): Promise<boolean> {
  const outcome = await app.stores.offlineAreas
    .getState()
    .addArea(request)
    .catch(() => "write_error" as const);
  if (outcome !== "queued")
    await showMessage(app, "Can’t download this", REFUSAL_MESSAGES[outcome]);
  return outcome === "queued";
}

export async function runAreaCommand(
  { stores }: AppContext,
  command: "cancelArea" | "resumeArea" | "deleteArea",
  areaId: string,
): Promise<void> {
  const runCommand = stores.offlineAreas.getState()[command];
  await runCommand(areaId).catch(() =>
    stores.toast.getState().showError("That didn’t work. Try again."),
  );
}

export async function deleteArea(app: AppContext, area: OfflineArea): Promise<void> {
  const isConfirmed = await confirmLoss(app, {
    title: "Delete area?",
    message: `The map of “${area.name}” will need a signal again. Its waypoints stay.`,
    confirmLabel: "Delete",
  });
  if (isConfirmed) await runAreaCommand(app, "deleteArea", area.id);
}

export function resumeDisconnectedAreas(app: AppContext): void {
  for (const area of app.stores.offlineAreas.getState().areas) {
    if (area.stopReason === "offline") void runAreaCommand(app, "resumeArea", area.id);
  }
}

/** Says how each download ended, on whichever screen is open. */
export function reportDownloadOutcomes({ stores }: AppContext): Unsubscribe {
  const { showSuccess, showError } = stores.toast.getState();
  return stores.offlineAreas.subscribe(({ areas }, previous) => {
    const area = findById(areas, previous.areas.find(({ status }) => status === "downloading")?.id);
    if (area?.status === "ready") showSuccess("Offline area saved");
    if (!area?.stopReason || area.stopReason === "cancelled") return;
    const cause =
      area.stopReason === "low_storage" ? "The phone is low on storage." : "It isn’t complete.";
    showError(`The map download stopped. ${cause}`);
  });
}

export function focusArea(app: AppContext, area: OfflineArea): void {
  app.stores.preferences.setState({ mapType: area.mapType });
  app.stores.mapView.setState({ focusedAreaId: area.id });
  focusMap(app, getBoundsCorners(area));
}
