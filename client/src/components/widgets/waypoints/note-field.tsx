import type { ReactNode } from "react";
import { TextField } from "@/components/ui/text-field";
import { MAX_NOTE_LENGTH } from "@/shared/interfaces/waypoint";

export function NoteField(props: { value: string; onChange(note: string): void }): ReactNode {
  return (
    <TextField
      label="Note"
      placeholder="Add a note"
      maxLength={MAX_NOTE_LENGTH}
      isMultiline
      isInSheet
      {...props}
    />
  );
}
