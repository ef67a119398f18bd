import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import type { AudioService } from "@/shared/interfaces/services/audio";

const STATUS_INTERVAL_MS = 80;

export const audioService: AudioService = {
  async createPlayer(uri, onStatus) {
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldRouteThroughEarpiece: false,
      shouldPlayInBackground: false,
    });
    const player = createAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS });
    const subscription = player.addListener("playbackStatusUpdate", (status) =>
      onStatus({
        positionSec: status.currentTime,
        isPlaying: status.playing && !status.isBuffering,
        isBuffering: status.isBuffering,
        hasFinished: status.didJustFinish,
        hasFailed: Boolean(status.error),
      }),
    );

    return {
      play: () => player.play(),
      seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0),
      setLooping(isLooping) {
        player.loop = isLooping;
      },
      release() {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
      },
    };
  },
};
