import type { CallReference } from "@spoorlight/common/call-reference";
import { isCallLocked } from "@/shared/domain/calls/library";
import type { AppContext } from "../app-context";
import { confirmLoss } from "./dialog.actions";
import { openPaywall } from "./subscription.actions";

export async function openCall(app: AppContext, call: CallReference): Promise<void> {
  if (isCallLocked(call, app.isPremium())) {
    app.stores.player.getState().pause();
    if (!(await openPaywall(app, "calls"))) return;
  }
  app.stores.player.getState().selectCall(call);
}

async function confirmAudioNotice({ stores }: AppContext): Promise<boolean> {
  if (stores.preferences.getState().hasSeenAudioNotice) return true;
  const answer = await stores.dialog.getState().requestAnswer({
    title: "This plays out loud",
    message:
      "Calls play through the speaker, even on silent. Playing calls to game is illegal in some places, so check your rules.",
    choices: [{ id: "play", label: "Play out loud", tone: "primary" }],
    dismissLabel: "Stay quiet",
  });
  if (answer) stores.preferences.setState({ hasSeenAudioNotice: true });
  return answer !== null;
}

export async function playSelectedCall(app: AppContext): Promise<void> {
  const { call, play } = app.stores.player.getState();
  if (!call) return;
  // Premium can lapse while the player is open.
  if (isCallLocked(call, app.isPremium())) await openPaywall(app, "calls");
  else if (await confirmAudioNotice(app)) await play();
}

export async function downloadCall({ stores }: AppContext, call: CallReference): Promise<void> {
  const outcome = await stores.callDownloads.getState().downloadCall(call);
  if (outcome === "failed") {
    stores.toast.getState().showError("Download failed. Check your signal and free space.");
  }
}

export async function removeDownload(app: AppContext, call: CallReference): Promise<void> {
  const isConfirmed = await confirmLoss(app, {
    title: "Remove download?",
    message: `“${call.title}” will need a signal to play.`,
    confirmLabel: "Remove",
  });
  if (!isConfirmed) return;
  await app.stores.callDownloads
    .getState()
    .removeCall(call.id)
    .catch(() => app.stores.toast.getState().showError("Couldn’t remove the download."));
}
