import { searchSegmentRepository } from "@/shared/db/search-segment.repository";
import { createGpxFileName } from "@/shared/domain/gpx/gpx-file-name";
import { planImport } from "@/shared/domain/gpx/plan-import";
import {
  assertImportSize,
  readWaypointFile,
  WaypointFileError,
  type WaypointFile,
} from "@/shared/domain/gpx/read-waypoint-file";
import { writeGpx } from "@/shared/domain/gpx/write-gpx";
import type { FieldRecords } from "@/shared/interfaces/field-records";
import type { Trail } from "@/shared/interfaces/trail";
import type { WaypointKind } from "@/shared/interfaces/waypoint";
import type { AppContext } from "../app-context";
import { showMessage } from "./dialog.actions";
import { commitRecords } from "./records.actions";

async function collectRecords(app: AppContext, trail: Trail | undefined): Promise<FieldRecords> {
  const { waypoints, trails } = app.stores.records.getState();
  const searchSegments = await app.database.read(searchSegmentRepository.list);
  if (!trail) return { waypoints, trails, searchSegments };
  return {
    waypoints: waypoints.filter(
      ({ id, trailId }) => trailId === trail.id || id === trail.recovery?.shotWaypointId,
    ),
    trails: [trail],
    searchSegments: searchSegments.filter(({ trailId }) => trailId === trail.id),
  };
}

/** Saves one trail with its shot or, without `trail`, every record. */
export async function saveGpx(app: AppContext, trail?: Trail): Promise<void> {
  const { showSuccess, showError } = app.stores.toast.getState();
  const fileName = createGpxFileName(
    trail?.name ?? "Spoorlight",
    new Date(app.services.clock.now()),
  );
  try {
    const text = writeGpx(await collectRecords(app, trail));
    if (await app.services.documents.saveFile(fileName, text)) showSuccess("GPX file saved");
  } catch {
    showError("Couldn’t save the file there. Try another folder.");
  }
}

/** Reads a file that the user picks and opens its preview. Adds nothing. */
export async function startImport(app: AppContext): Promise<void> {
  try {
    const picked = await app.services.documents.pickFile();
    if (!picked) return;
    assertImportSize(picked.byteCount);
    const file = readWaypointFile(await picked.readBytes());
    app.stores.sheet.getState().openSheet({ name: "import", fileName: picked.name, file });
  } catch (error) {
    const message =
      error instanceof WaypointFileError
        ? error.message
        : "The file couldn’t be opened. Copy it to this phone and try again.";
    await showMessage(app, "Can’t import this file", message);
  }
}

export async function commitImport(
  app: AppContext,
  file: WaypointFile,
  fallbackKind: WaypointKind,
): Promise<void> {
  const now = new Date(app.services.clock.now());
  const change = await commitRecords(app, (existing) => {
    const { records, relinkedWaypoints } = planImport(file, { existing, fallbackKind, now });
    return { ...records, waypoints: [...records.waypoints, ...relinkedWaypoints] };
  });
  if (!change) return;
  app.services.system.playHaptic("success");
  app.stores.sheet.getState().closeSheet();
  app.stores.toast.getState().showSuccess("File imported");
}
