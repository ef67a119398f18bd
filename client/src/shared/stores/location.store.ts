import { SECOND_MS } from "@spoorlight/common/durations";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  isFreshFix,
  isGoodFix,
  selectBestFix,
  toFix,
  type ReceivedReading,
} from "@/shared/domain/location/fixes";
import type {
  GpsFix,
  LocationAccess,
  LocationReading,
} from "@/shared/interfaces/services/location";
import type { Services } from "@/shared/interfaces/services/services";
import type { Unsubscribe } from "@/shared/interfaces/services/system";
import type { DeviceStatusStore } from "./device-status.store";
import { createSharedWatch } from "./shared-watch";

export interface LocationState {
  access: LocationAccess;
  /** The newest fix, or null once it is older than 10 s. */
  fix: GpsFix | null;
  /** The newest fix of any age. Never used to place a waypoint. */
  lastFix: GpsFix | null;
  getBestFix(): GpsFix | null;
  getGoodFix(): GpsFix | null;
  refreshAccess(): Promise<void>;
  requestAccess(): Promise<void>;
  acquireWatch(): Unsubscribe;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(
  { location, clock }: Pick<Services, "location" | "clock">,
  deviceStatus: DeviceStatusStore,
): LocationStore {
  return createStore<LocationState>()((set, get) => {
    let previousReading: ReceivedReading | null = null;
    let recentFixes: GpsFix[] = [];
    const isForeground = (): boolean => deviceStatus.getState().isForeground;

    function handleReading(reading: LocationReading): void {
      const received = { reading, receivedAtMs: clock.now() };
      const fix = toFix(received, previousReading);
      previousReading = received;
      if (!fix || !isFreshFix(fix, clock.now())) return;
      recentFixes = [...recentFixes.filter((recent) => isFreshFix(recent, clock.now())), fix];
      set({ fix, lastFix: fix });
    }

    const positionWatch = createSharedWatch(
      () => location.watchPosition(handleReading, () => positionWatch.invalidate()),
      () => isForeground() && get().access === "granted",
    );

    function setAccess(access: LocationAccess): void {
      if (access !== get().access) set({ access });
      positionWatch.reconcileState();
    }

    // No platform event reports a silent watch, a revoked permission or GPS switched off.
    function checkFix(): void {
      const { fix } = get();
      if (fix && isFreshFix(fix, clock.now())) return;
      if (fix) set({ fix: null });
      void get().refreshAccess();
    }

    const watchdog = createSharedWatch(async () => {
      checkFix();
      const timer = setInterval(checkFix, SECOND_MS);
      return () => clearInterval(timer);
    }, isForeground);

    deviceStatus.subscribe(() => {
      positionWatch.reconcileState();
      watchdog.reconcileState();
    });

    return {
      access: "requestable",
      fix: null,
      lastFix: null,
      getBestFix: () => selectBestFix(recentFixes, clock.now()),
      getGoodFix() {
        const bestFix = get().getBestFix();
        return bestFix && isGoodFix(bestFix) ? bestFix : null;
      },
      refreshAccess: () => location.getAccess().then(setAccess, () => setAccess("disabled")),
      requestAccess: () => location.requestAccess().then(setAccess, () => setAccess("denied")),
      acquireWatch() {
        const releases = [positionWatch.acquire(), watchdog.acquire()];
        return () => releases.forEach((release) => release());
      },
    };
  });
}
