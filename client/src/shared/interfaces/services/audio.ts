export interface PlaybackStatus {
  positionSec: number;
  /** False while paused, loading or buffering. */
  isPlaying: boolean;
  isBuffering: boolean;
  hasFinished: boolean;
  hasFailed: boolean;
}

export interface AudioPlayer {
  play(): void;
  seekTo(positionSec: number): void;
  setLooping(isLooping: boolean): void;
  /** Stops the sound for good. */
  release(): void;
}

export interface AudioService {
  /** The player starts paused, and plays through the speaker even in silent mode. */
  createPlayer(uri: string, onStatus: (status: PlaybackStatus) => void): Promise<AudioPlayer>;
}
