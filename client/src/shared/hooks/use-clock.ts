import { MINUTE_MS, SECOND_MS } from "@spoorlight/common/durations";
import { useSyncExternalStore } from "react";
import type { Unsubscribe } from "@/shared/interfaces/services/system";
import { useApp } from "@/shared/providers/app.provider";

function subscribeToTicks(onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, SECOND_MS);
  return () => clearInterval(timer);
}

/** Re-renders only when the primitive that `selector` derives from the time changes. */
export function useClockSelector<Value extends string | number | boolean>(
  selector: (nowMs: number) => Value,
): Value {
  const { clock } = useApp().services;
  return useSyncExternalStore(subscribeToTicks, () => selector(clock.now()));
}

/** The start of the present minute. */
export function useMinute(): number {
  return useClockSelector((nowMs) => nowMs - (nowMs % MINUTE_MS));
}
