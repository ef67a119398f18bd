import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Sheet } from "@/components/ui/sheet";
import { KindPicker } from "@/components/widgets/waypoints/kind-picker";
import { NoteField } from "@/components/widgets/waypoints/note-field";
import { isTrailKind } from "@/shared/domain/waypoints/kinds";
import { useFormatter } from "@/shared/hooks/use-formatter";
import { useActiveTrail } from "@/shared/hooks/use-records";
import { useApp } from "@/shared/providers/app.provider";
import { dismissForm } from "@/shared/stores/actions/dialog.actions";
import { saveDrop } from "@/shared/stores/actions/drop.actions";
import { findTrailToExtend } from "@/shared/stores/actions/trail.actions";
import type { DropDraft } from "@/shared/stores/sheet.store";

const NEW_TRAIL_OPTION = { value: "new", label: "New trail" } as const;

export function DropOverlay({ draft }: { draft: DropDraft }): ReactNode {
  const app = useApp();
  const activeTrail = useActiveTrail();
  const [kind, setKind] = useState(draft.likelyKind);
  const [note, setNote] = useState("");
  const [trailChoice, setTrailChoice] = useState(() =>
    findTrailToExtend(app, draft.position) ? "current" : "new",
  );
  const { accuracyM } = draft.position;
  const accuracy = useFormatter().formatAccuracy(accuracyM);
  const isDirty = note.trim() !== "";

  return (
    <Sheet
      title="Drop a waypoint"
      subtitle={accuracyM > 0 ? `GPS fix ${accuracy}` : accuracy}
      isDirty={isDirty}
      onClose={() => dismissForm(app, isDirty)}
      footer={
        <Button
          label="Save"
          onPress={() =>
            saveDrop(app, draft, { kind, note, startsNewTrail: trailChoice === "new" })
          }
        />
      }
    >
      <KindPicker value={kind} onChange={setKind} />
      {isTrailKind(kind) && (
        <SegmentedControl
          label="Trail"
          options={
            activeTrail
              ? [{ value: "current", label: activeTrail.name }, NEW_TRAIL_OPTION]
              : [NEW_TRAIL_OPTION]
          }
          value={trailChoice}
          onChange={setTrailChoice}
        />
      )}
      <NoteField value={note} onChange={setNote} />
    </Sheet>
  );
}
