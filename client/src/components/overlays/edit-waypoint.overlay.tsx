import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { KindPicker } from "@/components/widgets/waypoints/kind-picker";
import { NoteField } from "@/components/widgets/waypoints/note-field";
import { isTrailKind } from "@/shared/domain/waypoints/kinds";
import type { Waypoint } from "@/shared/interfaces/waypoint";
import { useApp } from "@/shared/providers/app.provider";
import { dismissForm } from "@/shared/stores/actions/dialog.actions";
import { editWaypoint } from "@/shared/stores/actions/waypoint.actions";

export function EditWaypointOverlay({ waypoint }: { waypoint: Waypoint }): ReactNode {
  const app = useApp();
  const [kind, setKind] = useState(waypoint.kind);
  const [note, setNote] = useState(waypoint.note);
  const isDirty = kind !== waypoint.kind || note !== waypoint.note;

  async function saveEdit(): Promise<void> {
    if (await editWaypoint(app, waypoint.id, () => ({ kind, note: note.trim() }))) {
      app.stores.sheet.getState().openSheet({ name: "waypoint", waypointId: waypoint.id });
    }
  }

  return (
    <Sheet
      title="Edit waypoint"
      subtitle={
        waypoint.trailId && !isTrailKind(kind)
          ? "This takes it off its trail"
          : "It stays where it is"
      }
      isDirty={isDirty}
      onClose={() => dismissForm(app, isDirty)}
      footer={<Button label="Save" onPress={saveEdit} />}
    >
      <KindPicker value={kind} onChange={setKind} />
      <NoteField value={note} onChange={setNote} />
    </Sheet>
  );
}
