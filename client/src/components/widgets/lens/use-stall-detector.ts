import { useCallback, useEffect, useRef, useState } from "react";

const CHECK_INTERVAL_MS = 500;
/** Counted in checks, not time, so that a blocked JavaScript thread isn't taken for a stall. */
const MAX_SILENT_CHECKS = { starting: 20, running: 3 };

/** Reports a stall when `handleFrame` stops being called while `isExpectingFrames`. */
export function useStallDetector(isExpectingFrames: boolean): {
  feed: "starting" | "live" | "stalled";
  handleFrame(): void;
} {
  const [feed, setFeed] = useState<"starting" | "live" | "stalled">("starting");
  const remainingChecks = useRef(0);

  useEffect(() => {
    if (!isExpectingFrames) return;
    remainingChecks.current = MAX_SILENT_CHECKS.starting;
    const timer = setInterval(() => {
      remainingChecks.current -= 1;
      if (remainingChecks.current < 0) setFeed("stalled");
    }, CHECK_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setFeed("starting");
    };
  }, [isExpectingFrames]);

  const handleFrame = useCallback(() => {
    remainingChecks.current = MAX_SILENT_CHECKS.running;
    setFeed("live");
  }, []);

  return { feed, handleFrame };
}
