const HEARTBEAT_INTERVAL_MS = 250;

/** Returns a function to call after each drawn frame. It calls `listener` at most 4 times a second. */
export function createHeartbeat(listener: () => void): () => void {
  let lastCallMs = -Infinity;
  return () => {
    const nowMs = performance.now();
    if (nowMs - lastCallMs < HEARTBEAT_INTERVAL_MS) return;
    lastCallMs = nowMs;
    listener();
  };
}
