import type { Map as MapLibreMap } from "maplibre-gl";
import type { Position } from "@/shared/interfaces/geo";
import { toPosition } from "./to-position";

const LONG_PRESS_DURATION_MS = 500;
const MOVE_TOLERANCE_PX = 8;

/** Reports a held touch or left mouse button. The listeners go with the map's canvas. */
export function watchLongPress(map: MapLibreMap, listener: (position: Position) => void): void {
  const canvas = map.getCanvas();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let start = { x: 0, y: 0 };
  let hasFired = false;

  const cancelTimer = (): void => clearTimeout(timer);

  canvas.addEventListener("pointerdown", (event) => {
    cancelTimer();
    hasFired = false;
    if (!event.isPrimary || event.button !== 0) return;
    start = { x: event.offsetX, y: event.offsetY };
    const position = toPosition(map.unproject([start.x, start.y]));
    timer = setTimeout(() => {
      hasFired = true;
      listener(position);
    }, LONG_PRESS_DURATION_MS);
  });
  canvas.addEventListener("pointermove", ({ offsetX, offsetY }) => {
    if (Math.hypot(offsetX - start.x, offsetY - start.y) > MOVE_TOLERANCE_PX) cancelTimer();
  });
  for (const type of ["pointerup", "pointercancel", "pointerleave"]) {
    canvas.addEventListener(type, cancelTimer);
  }
  map.on("remove", cancelTimer);

  // The release of a long press must not click a pin, or a sheet that opened under the finger.
  canvas.addEventListener("click", (event) => {
    if (hasFired) event.stopPropagation();
  });
  canvas.addEventListener("touchend", (event) => {
    if (hasFired && event.cancelable) event.preventDefault();
  });
  canvas.addEventListener("contextmenu", (event) => event.preventDefault());
}
