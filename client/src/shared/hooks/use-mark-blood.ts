import { useRef } from "react";
import { useApp } from "@/shared/providers/app.provider";
import { markBlood } from "@/shared/stores/actions/blood.actions";

const DOUBLE_TAP_WINDOW_MS = 600;

/** A press handler that ignores the second tap of a double tap. */
export function useMarkBlood(): () => Promise<void> {
  const app = useApp();
  const isBusy = useRef(false);

  return async () => {
    if (isBusy.current) return;
    isBusy.current = true;
    const doubleTapWindow = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_WINDOW_MS));
    await Promise.all([markBlood(app), doubleTapWindow]).finally(() => {
      isBusy.current = false;
    });
  };
}
