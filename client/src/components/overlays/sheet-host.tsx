import type { ReactNode } from "react";
import { isRecoveryTrail } from "@/shared/domain/trails/trails";
import { useTrail, useWaypoint } from "@/shared/hooks/use-records";
import type { SheetRequest } from "@/shared/stores/sheet.store";
import { DropOverlay } from "./drop.overlay";
import { EditWaypointOverlay } from "./edit-waypoint.overlay";
import { FlightOverlay } from "./flight.overlay";
import { FoundOverlay } from "./found.overlay";
import { ImportOverlay } from "./import.overlay";
import { RecoveryOverlay } from "./recovery.overlay";
import { RenameTrailOverlay } from "./rename-trail.overlay";
import { ShootingHoursOverlay } from "./shooting-hours.overlay";
import { StartRecoveryOverlay } from "./start-recovery.overlay";
import { TrailOverlay } from "./trail.overlay";
import { WaitOverlay } from "./wait.overlay";
import { WaypointOverlay } from "./waypoint.overlay";
import { WeatherPlaceOverlay } from "./weather-place.overlay";

/** Renders the open sheet with the live version of the record that it names. */
export function SheetHost({ sheet }: { sheet: SheetRequest }): ReactNode {
  const waypoint = useWaypoint("waypointId" in sheet ? sheet.waypointId : null);
  const trail = useTrail("trailId" in sheet ? sheet.trailId : null);

  switch (sheet.name) {
    case "drop":
      return <DropOverlay draft={sheet.draft} />;
    case "waypoint":
      return waypoint && <WaypointOverlay waypoint={waypoint} />;
    case "editWaypoint":
      return waypoint && <EditWaypointOverlay waypoint={waypoint} />;
    case "startRecovery":
      return waypoint && <StartRecoveryOverlay waypoint={waypoint} />;
    case "trail":
      return trail && <TrailOverlay trail={trail} />;
    case "renameTrail":
      return trail && <RenameTrailOverlay trail={trail} />;
    case "recovery":
      return isRecoveryTrail(trail) && <RecoveryOverlay trail={trail} />;
    case "flight":
      return isRecoveryTrail(trail) && <FlightOverlay trail={trail} />;
    case "wait":
      return isRecoveryTrail(trail) && <WaitOverlay trail={trail} />;
    case "found":
      return isRecoveryTrail(trail) && <FoundOverlay trail={trail} />;
    case "import":
      return <ImportOverlay fileName={sheet.fileName} file={sheet.file} />;
    case "weatherPlace":
      return <WeatherPlaceOverlay />;
    case "shootingHours":
      return <ShootingHoursOverlay />;
  }
}
