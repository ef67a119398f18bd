import { FRAME_HEIGHT, FRAME_WIDTH, type FrameSource } from "./frame-source";

/** Scales `image` to cover the frame, and crops what is left over. */
function drawCover(
  context: CanvasRenderingContext2D,
  image: CanvasImageSource,
  width: number,
  height: number,
): void {
  const scale = Math.max(FRAME_WIDTH / width, FRAME_HEIGHT / height);
  const x = (FRAME_WIDTH - scale * width) / 2;
  const y = (FRAME_HEIGHT - scale * height) / 2;
  context.fillRect(0, 0, FRAME_WIDTH, FRAME_HEIGHT);
  context.drawImage(image, x, y, scale * width, scale * height);
}

export async function openPhoto(url: string): Promise<FrameSource> {
  const image = Object.assign(new Image(), { src: url });
  await image.decode();
  return {
    drawFrame(context) {
      drawCover(context, image, image.naturalWidth, image.naturalHeight);
      return true;
    },
  };
}

export async function openVideo(
  input: { src: string } | { srcObject: MediaStream },
): Promise<FrameSource> {
  const video = document.createElement("video");
  Object.assign(video, { muted: true, loop: true, playsInline: true }, input);
  await video.play();
  let hasNewFrame = true;
  return {
    drawFrame(context) {
      if (!hasNewFrame) return false;
      hasNewFrame = false;
      video.requestVideoFrameCallback(() => (hasNewFrame = true));
      drawCover(context, video, video.videoWidth, video.videoHeight);
      return true;
    },
    close: () => video.pause(),
  };
}

export async function openWebcam(): Promise<FrameSource> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: "environment", height: FRAME_HEIGHT },
  });
  const stopTracks = (): void => stream.getTracks().forEach((track) => track.stop());
  try {
    return { ...(await openVideo({ srcObject: stream })), close: stopTracks };
  } catch (error) {
    stopTracks();
    throw error;
  }
}
