import type { AppContext } from "../app-context";

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
}

/** Asks before something is deleted or discarded. */
export async function confirmLoss(
  app: AppContext,
  { title, message, confirmLabel, dismissLabel = "Cancel" }: Confirmation,
): Promise<boolean> {
  const answer = await app.stores.dialog.getState().requestAnswer({
    title,
    message,
    choices: [{ id: "confirm", label: confirmLabel, tone: "danger" }],
    dismissLabel,
  });
  return answer !== null;
}

export async function showMessage(app: AppContext, title: string, message: string): Promise<void> {
  await app.stores.dialog
    .getState()
    .requestAnswer({ title, message, choices: [], dismissLabel: "OK" });
}

/** Closes the open sheet, after asking when it holds unsaved input. */
export async function dismissForm(app: AppContext, isDirty: boolean): Promise<void> {
  const canClose =
    !isDirty ||
    (await confirmLoss(app, {
      title: "Discard changes?",
      message: "What you entered hasn’t been saved.",
      confirmLabel: "Discard",
      dismissLabel: "Keep editing",
    }));
  if (canClose) app.stores.sheet.getState().closeSheet();
}
