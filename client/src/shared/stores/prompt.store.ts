import { createStore, type StoreApi } from "zustand/vanilla";

/** A question that an overlay puts to the user while an action awaits the answer. */
export interface PromptState<Request, Answer> {
  request: Request | null;
  /** Resolves to null when the overlay is dismissed or replaced. */
  requestAnswer(request: Request): Promise<Answer | null>;
  submitAnswer(answer: Answer | null): void;
}

export function createPromptStore<Request, Answer>(): StoreApi<PromptState<Request, Answer>> {
  let resolvePending: ((answer: Answer | null) => void) | undefined;

  return createStore<PromptState<Request, Answer>>()((set) => ({
    request: null,
    requestAnswer(request) {
      resolvePending?.(null);
      return new Promise((resolve) => {
        resolvePending = resolve;
        set({ request });
      });
    },
    submitAnswer(answer) {
      resolvePending?.(answer);
      set({ request: null });
    },
  }));
}

/** Marking blood at the limit is "trail_limit", or "short_trail_limit" with no dot to give up. */
export type PaywallReason =
  "waypoint_limit" | "trail_limit" | "short_trail_limit" | "import" | "lens" | "calls" | "settings";
export type PaywallAnswer = "unlocked" | "replace_dot";

export interface DialogChoice {
  id: string;
  label: string;
  tone: "primary" | "secondary" | "danger";
}

/** The answer is the id of a choice. */
export interface DialogRequest {
  title: string;
  message: string;
  choices: DialogChoice[];
  dismissLabel: string;
}
