import { SECOND_MS } from "@spoorlight/common/durations";
import { createStore, type StoreApi } from "zustand/vanilla";
import { FIX_WAIT_SECONDS, isGoodFix } from "@/shared/domain/location/fixes";
import type { GpsFix } from "@/shared/interfaces/services/location";
import type { LocationStore } from "./location.store";

export interface FixWait {
  /** At 0 the best fix is offered. The countdown runs only while location is allowed. */
  secondsLeft: number;
  bestFix: GpsFix | null;
}

export interface FixRequestState {
  wait: FixWait | null;
  /** Resolves to a good fix, to a poorer one that the user accepts, or to null on cancel. */
  requestFix(): Promise<GpsFix | null>;
  acceptBestFix(): void;
  cancelRequest(): void;
}

export function createFixRequestStore(location: LocationStore): StoreApi<FixRequestState> {
  return createStore<FixRequestState>()((set) => {
    let finishRequest: ((fix: GpsFix | null) => void) | null = null;

    function waitForFix(resolve: (fix: GpsFix | null) => void): void {
      let secondsLeft = FIX_WAIT_SECONDS;

      function updateWait(): void {
        const bestFix = location.getState().getBestFix();
        if (bestFix && isGoodFix(bestFix)) finishRequest?.(bestFix);
        else set({ wait: { secondsLeft, bestFix } });
      }

      const releaseWatch = location.getState().acquireWatch();
      const unsubscribe = location.subscribe(updateWait);
      const timer = setInterval(() => {
        if (location.getState().access === "granted") secondsLeft = Math.max(0, secondsLeft - 1);
        updateWait();
      }, SECOND_MS);

      finishRequest = (fix) => {
        finishRequest = null;
        clearInterval(timer);
        unsubscribe();
        releaseWatch();
        set({ wait: null });
        resolve(fix);
      };
      updateWait();
    }

    return {
      wait: null,
      async requestFix() {
        finishRequest?.(null);
        return location.getState().getGoodFix() ?? new Promise(waitForFix);
      },
      acceptBestFix() {
        const bestFix = location.getState().getBestFix();
        if (bestFix) finishRequest?.(bestFix);
      },
      cancelRequest: () => finishRequest?.(null),
    };
  });
}
