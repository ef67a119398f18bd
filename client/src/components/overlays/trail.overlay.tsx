import FileDown from "lucide-react-native/icons/file-down";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { LinkRow } from "@/components/ui/link-row";
import { Sheet } from "@/components/ui/sheet";
import { TileGroup } from "@/components/ui/tiles";
import { useTrailSummary } from "@/components/widgets/trails/use-trail-summary";
import { useShowMap } from "@/routers/use-routes";
import { useActiveTrail, useTrailPoints } from "@/shared/hooks/use-records";
import type { Trail } from "@/shared/interfaces/trail";
import { useApp } from "@/shared/providers/app.provider";
import { saveGpx } from "@/shared/stores/actions/gpx.actions";
import { activateTrail, deleteTrail, focusTrail } from "@/shared/stores/actions/trail.actions";

function TrailMainButton({ trail }: { trail: Trail }): ReactNode {
  const app = useApp();
  const { openSheet, closeSheet } = app.stores.sheet.getState();
  const showMap = useShowMap();
  const isActive = useActiveTrail() === trail;
  const status = trail.recovery?.status;

  async function continueTrail(): Promise<void> {
    if (!(await activateTrail(app, trail.id))) return;
    closeSheet();
    focusTrail(app, trail.id);
    showMap();
  }

  function finishTrail(): void {
    app.stores.preferences.setState({ activeTrailId: null });
    closeSheet();
  }

  if (status === "found") {
    return (
      <Button
        label="See the recovery"
        onPress={() => openSheet({ name: "found", trailId: trail.id })}
      />
    );
  }
  if (status === "tracking") {
    return (
      <Button
        label="Open the recovery"
        onPress={() => openSheet({ name: "recovery", trailId: trail.id })}
      />
    );
  }
  return (
    <>
      {isActive && <Button label="Put this trail away" tone="secondary" onPress={finishTrail} />}
      {status === "paused" && <Button label="Resume recovery" onPress={continueTrail} />}
      {!status && !isActive && <Button label="Continue this trail" onPress={continueTrail} />}
    </>
  );
}

export function TrailOverlay({ trail }: { trail: Trail }): ReactNode {
  const app = useApp();
  const { openSheet, closeSheet } = app.stores.sheet.getState();
  const summary = useTrailSummary(useTrailPoints(trail.id));

  return (
    <Sheet
      title={trail.name}
      subtitle={summary}
      onClose={closeSheet}
      footer={<TrailMainButton trail={trail} />}
    >
      <TileGroup>
        <LinkRow
          icon={Pencil}
          title="Rename"
          onPress={() => openSheet({ name: "renameTrail", trailId: trail.id })}
        />
        <LinkRow icon={FileDown} title="Save as GPX" onPress={() => saveGpx(app, trail)} />
        <LinkRow
          icon={Trash}
          iconColor="danger"
          title="Delete trail"
          onPress={() => deleteTrail(app, trail)}
        />
      </TileGroup>
    </Sheet>
  );
}
