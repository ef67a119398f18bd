import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from "react";
import { useStore, type StoreApi } from "zustand";
import { createHeartbeat } from "@/shared/domain/lens/heartbeat";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import type { LensViewProps } from "@/shared/interfaces/services/camera";
import type { CanvasKitLens } from "../../../tools/lens/canvaskit-lens";
import type { CameraSimulation } from "./camera-simulation";
import { startFrameLoop } from "./frame-loop";
import { FRAME_HEIGHT, FRAME_WIDTH, type FrameSource } from "./frame-source";
import { useCanvasKitLens } from "./use-canvaskit-lens";
import { useFrameSource } from "./use-frame-source";

const FILL_STYLE: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};

interface BrowserLensViewProps extends LensViewProps {
  store: StoreApi<CameraSimulation>;
}

function filterCanvas(
  context: CanvasRenderingContext2D,
  lens: CanvasKitLens,
  settings: LensSettings,
): void {
  const pixels = context.getImageData(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  const frame = {
    width: FRAME_WIDTH,
    height: FRAME_HEIGHT,
    data: new Uint8Array(pixels.data.buffer),
  };
  pixels.data.set(lens.filterImage(frame, settings).data);
  context.putImageData(pixels, 0, 0);
}

export function BrowserLensView(props: BrowserLensViewProps): ReactElement {
  const { store, isActive, mode, watchSettings, onReady, onFrame, onFailure } = props;
  const simulation = useStore(store);
  const { hasTorch, isDrifting, fault } = simulation;
  const isTorchOn = props.isTorchOn && hasTorch && isActive;
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const settingsRef = useRef<LensSettings>(null);

  function reportShaderError(error: unknown): void {
    console.error(error);
    if (mode !== "plain") onFailure("shader_error");
  }

  const frameSource = useFrameSource(simulation, isActive, onFailure);
  const lens = useCanvasKitLens(reportShaderError);
  const reportReady = useEffectEvent(onReady);
  const reportFrame = useEffectEvent(() => {
    if (mode !== "plain") onFrame();
  });

  const drawFrame = useEffectEvent((source: FrameSource): boolean => {
    const context = canvasRef.current?.getContext("2d", { willReadFrequently: true });
    if (!context || (fault === "stall" && mode !== "plain")) return false;
    const conditions = { isTorchOn, isDrifting };
    if (mode !== "filtered") return source.drawFrame(context, conditions);

    if (fault === "shader") {
      onFailure("shader_error");
      return false;
    }
    if (!lens || !settingsRef.current || !source.drawFrame(context, conditions)) return false;
    try {
      filterCanvas(context, lens, settingsRef.current);
      return true;
    } catch (error) {
      reportShaderError(error);
      return false;
    }
  });

  useEffect(() => watchSettings((settings) => (settingsRef.current = settings)), [watchSettings]);

  useEffect(() => {
    if (frameSource) reportReady({ hasTorch });
  }, [frameSource, hasTorch]);

  useEffect(() => {
    if (!frameSource) return;
    const sendHeartbeat = createHeartbeat(() => reportFrame());
    return startFrameLoop(() => {
      if (drawFrame(frameSource)) sendHeartbeat();
    });
  }, [frameSource]);

  return (
    <div
      data-testid="lens-preview"
      data-torch={isTorchOn}
      data-active={isActive}
      style={FILL_STYLE}
    >
      <canvas ref={canvasRef} width={FRAME_WIDTH} height={FRAME_HEIGHT} style={FILL_STYLE} />
    </div>
  );
}
