import type { AudioService } from "@/shared/interfaces/services/audio";
import { assertSignal } from "../simulator/simulator";

const STATUS_INTERVAL_MS = 80;

export const browserAudio: AudioService = {
  async createPlayer(uri, onStatus) {
    if (!uri.startsWith("blob:")) assertSignal();
    // In the document, so that browser tests can read its real position.
    const element = document.body.appendChild(new Audio(uri));
    const timer = setInterval(() => {
      const isBuffering = element.readyState < HTMLMediaElement.HAVE_FUTURE_DATA;
      onStatus({
        positionSec: element.currentTime,
        isPlaying: !element.paused && !isBuffering,
        isBuffering,
        hasFinished: element.ended,
        hasFailed: element.error !== null,
      });
    }, STATUS_INTERVAL_MS);

    return {
      // A load failure also sets element.error, which the status reports.
      play: () => void element.play().catch(() => undefined),
      seekTo(positionSec) {
        element.currentTime = positionSec;
      },
      setLooping(isLooping) {
        element.loop = isLooping;
      },
      release() {
        clearInterval(timer);
        element.pause();
        element.remove();
        URL.revokeObjectURL(uri);
      },
    };
  },
};
