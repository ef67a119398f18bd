import type { AlphaType, ColorType } from "@shopify/react-native-skia";
import { useCallback, useRef, type RefObject } from "react";
import type { SkiaCameraRef } from "react-native-vision-camera-skia";

const RGBA_8888: ColorType.RGBA_8888 = 4;
const PREMULTIPLIED: AlphaType.Premul = 2;

/** The middle row of the picture on screen, as text. Undefined when it can't be read. */
function readMiddleRow(camera: SkiaCameraRef | null): string | undefined {
  const picture = camera?.takeSnapshot();
  if (!picture) return undefined;
  const row = { width: picture.width(), height: 1, colorType: RGBA_8888, alphaType: PREMULTIPLIED };
  const pixels = picture.readPixels(0, Math.floor(picture.height() / 2), row);
  picture.dispose();
  return pixels?.join();
}

/**
 * Passes a heartbeat on only when the picture has changed. VisionCamera only logs a frame that it
 * fails to show, whereas sensor noise changes a live picture in every frame.
 */
export function usePictureHeartbeat(
  onHeartbeat: () => void,
): [RefObject<SkiaCameraRef | null>, () => void] {
  const camera = useRef<SkiaCameraRef>(null);
  const previousRow = useRef<string>(undefined);

  const handleHeartbeat = useCallback(() => {
    const row = readMiddleRow(camera.current);
    if (row === undefined || row !== previousRow.current) onHeartbeat();
    previousRow.current = row;
  }, [onHeartbeat]);

  return [camera, handleHeartbeat];
}
