import { createTaskQueue } from "@/shared/domain/task-queue";
import type { Unsubscribe } from "@/shared/interfaces/services/system";

export interface SharedWatch {
  /** Registers a consumer until the returned function is called. */
  acquire(): Unsubscribe;
  /** Starts or stops the watch after `isAllowed` may have changed. Retries a failed start. */
  reconcile(): void;
  /** Drops a watch that has reported an error, so that the next `reconcile` starts another. */
  invalidate(): void;
}

/** Runs one platform watch for any number of consumers, and none when there is no consumer. */
export function createSharedWatch(
  start: () => Promise<Unsubscribe>,
  isAllowed: () => boolean,
): SharedWatch {
  const enqueue = createTaskQueue();
  let consumerCount = 0;
  let unsubscribe: Unsubscribe | null = null;

  function stop(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  function reconcile(): void {
    void enqueue(async () => {
      if (consumerCount === 0 || !isAllowed()) stop();
      else unsubscribe ??= await start().catch(() => null);
    });
  }

  return {
    acquire() {
      consumerCount += 1;
      reconcile();
      return () => {
        consumerCount -= 1;
        reconcile();
      };
    },
    reconcile,
    invalidate: () => void enqueue(async () => stop()),
  };
}
