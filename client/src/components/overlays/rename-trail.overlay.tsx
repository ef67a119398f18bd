import { useState, type ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { MAX_TRAIL_NAME_LENGTH, type Trail } from "@/shared/interfaces/trail";
import { useApp } from "@/shared/providers/app.provider";
import { dismissForm } from "@/shared/stores/actions/dialog.actions";
import { renameTrail } from "@/shared/stores/actions/trail.actions";

export function RenameTrailOverlay({ trail }: { trail: Trail }): ReactNode {
  const app = useApp();
  const [name, setName] = useState(trail.name);
  const isBlank = name.trim() === "";
  const isDirty = name !== trail.name;

  return (
    <Sheet
      title="Rename trail"
      isDirty={isDirty}
      onClose={() => dismissForm(app, isDirty)}
      footer={
        <Button
          label="Save"
          isDisabled={isBlank}
          onPress={() => renameTrail(app, trail.id, name)}
        />
      }
    >
      <TextField
        label="Trail name"
        value={name}
        onChange={setName}
        maxLength={MAX_TRAIL_NAME_LENGTH}
        error={isBlank ? "Give the trail a name." : undefined}
        isInSheet
      />
    </Sheet>
  );
}
