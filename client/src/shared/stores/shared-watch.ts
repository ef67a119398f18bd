import { createTaskQueue } from "@/shared/domain/task-queue";
import type { Unsubscribe } from "@/shared/interfaces/services/system";

export interface SharedWatch {
  /** Registers a consumer until the returned function is called. */
  acquire(): Unsubscribe;
  /** Starts or stops the watch after `isAllowed` may have changed. Retries a failed start. */
  reconcileState(): void;
  /** Drops a watch that has reported an error, so that the next `reconcileState` starts another. */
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

  function stopWatch(): void {
    unsubscribe?.();
    unsubscribe = null;
  }

  function reconcileState(): void {
    void enqueue(async () => {
      if (consumerCount === 0 || !isAllowed()) stopWatch();
      else unsubscribe ??= await start().catch(() => null);
    });
  }

  return {
    acquire() {
      consumerCount += 1;
      reconcileState();
      return () => {
        consumerCount -= 1;
        reconcileState();
      };
    },
    reconcileState,
    invalidate: () => void enqueue(async () => stopWatch()),
  };
}
