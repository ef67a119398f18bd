import { SECOND_MS } from "@spoorlight/common/durations";
import { createStore, type StoreApi } from "zustand/vanilla";
import { normalizeDegrees } from "@/shared/domain/geo/angles";
import {
  computeHeading,
  MIN_RELIABLE_ACCURACY_GRADE,
  type Heading,
} from "@/shared/domain/location/heading";
import type { HeadingReading, MotionReading } from "@/shared/interfaces/services/compass";
import type { Services } from "@/shared/interfaces/services/services";
import type { Unsubscribe } from "@/shared/interfaces/services/system";
import type { DeviceStatusStore } from "./device-status.store";
import type { LocationStore } from "./location.store";
import { createSharedWatch } from "./shared-watch";

const START_TIMEOUT_MS = 3 * SECOND_MS;

export interface CompassState {
  heading: Heading | null;
  /** True once the watch has run for 3 s without a heading. */
  isUnavailable: boolean;
  acquireWatch(): Unsubscribe;
}

/** Uses the platform's true heading, and the raw sensors only while the platform has none. */
export function createCompassStore(
  { compass, clock }: Pick<Services, "compass" | "clock">,
  deviceStatus: DeviceStatusStore,
  location: LocationStore,
): StoreApi<CompassState> {
  return createStore<CompassState>()((set) => {
    let hasTrueHeading = false;

    function handleMotion(reading: MotionReading): void {
      const { lastFix } = location.getState();
      if (hasTrueHeading || !lastFix) return;
      const heading = computeHeading(reading, lastFix, new Date(clock.now()));
      if (Number.isFinite(heading.degrees)) set({ heading, isUnavailable: false });
    }

    const motionWatch = createSharedWatch(
      () => compass.watchMotion(handleMotion),
      () => !hasTrueHeading,
    );

    function handleHeading({ trueHeadingDeg, accuracyGrade }: HeadingReading): void {
      if (hasTrueHeading !== (trueHeadingDeg !== null)) {
        hasTrueHeading = trueHeadingDeg !== null;
        set({ heading: null });
        motionWatch.reconcileState();
      }
      if (trueHeadingDeg === null) return;
      const isReliable = accuracyGrade >= MIN_RELIABLE_ACCURACY_GRADE;
      const heading = { degrees: normalizeDegrees(trueHeadingDeg), isReliable };
      set({ heading, isUnavailable: false });
    }

    async function startWatch(): Promise<Unsubscribe> {
      const releaseMotion = motionWatch.acquire();
      const stopHeading = await compass.watchHeading(handleHeading).catch(() => null);
      const timer = setTimeout(
        () => set(({ heading }) => ({ isUnavailable: heading === null })),
        START_TIMEOUT_MS,
      );
      return () => {
        clearTimeout(timer);
        stopHeading?.();
        releaseMotion();
        hasTrueHeading = false;
        set({ heading: null, isUnavailable: false });
      };
    }

    const watch = createSharedWatch(
      startWatch,
      () => deviceStatus.getState().isForeground && location.getState().access === "granted",
    );
    deviceStatus.subscribe(watch.reconcileState);
    location.subscribe((state, previous) => {
      if (state.access !== previous.access) watch.reconcileState();
    });

    return { heading: null, isUnavailable: false, acquireWatch: watch.acquire };
  });
}
