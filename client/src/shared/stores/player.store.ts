import type { CallReference } from "@spoorlight/common/call-reference";
import { SECOND_MS } from "@spoorlight/common/durations";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { AudioPlayer, AudioService, PlaybackStatus } from "@/shared/interfaces/services/audio";

const LOAD_TIMEOUT_MS = 10 * SECOND_MS;
/** Play from this close to the end starts over. */
const END_MARGIN_SEC = 0.2;

export interface PlayerState {
  call: CallReference | null;
  status: "paused" | "loading" | "playing" | "failed";
  positionSec: number;
  isLooping: boolean;
  /** Opens the player paused, or closes it. Makes no sound and no request. */
  selectCall(call: CallReference | null): void;
  play(): Promise<void>;
  pause(): void;
  seekTo(positionSec: number): void;
  toggleLooping(): void;
}

export function createPlayerStore(
  audio: AudioService,
  resolveUri: (call: CallReference) => Promise<string>,
): StoreApi<PlayerState> {
  return createStore<PlayerState>()((set, get) => {
    let player: AudioPlayer | null = null;
    /** Rises with every release, so that a player that is still being created is discarded. */
    let generation = 0;
    let loadTimer: ReturnType<typeof setTimeout> | undefined;

    function releasePlayer(): void {
      generation += 1;
      player?.release();
      player = null;
    }

    function setStatus(status: PlayerState["status"]): void {
      if (status === get().status) return;
      clearTimeout(loadTimer);
      if (status === "loading") loadTimer = setTimeout(() => setStatus("failed"), LOAD_TIMEOUT_MS);
      // expo-audio resumes a paused player by itself when the app returns to the foreground.
      if (status === "paused" || status === "failed") releasePlayer();
      set({ status });
    }

    function handleStatus(playback: PlaybackStatus): void {
      const { status, isLooping, pause, seekTo } = get();
      if (playback.hasFailed) return setStatus("failed");

      if (playback.hasFinished) {
        if (isLooping) return;
        pause();
        return seekTo(0);
      }
      if (playback.isPlaying) {
        set({ positionSec: playback.positionSec });
        return setStatus("playing");
      }
      if (playback.isBuffering) return setStatus("loading");
      // The system paused it, as for a phone call.
      if (status === "playing" && !isLooping) pause();
    }

    async function createPlayer(call: CallReference): Promise<void> {
      const ownGeneration = generation;
      const isCurrent = (): boolean => generation === ownGeneration;
      try {
        const created = await audio.createPlayer(await resolveUri(call), (playback) => {
          if (isCurrent()) handleStatus(playback);
        });
        if (!isCurrent()) return created.release();
        player = created;
        player.setLooping(get().isLooping);
        if (get().positionSec > 0) player.seekTo(get().positionSec);
        player.play();
      } catch {
        if (isCurrent()) setStatus("failed");
      }
    }

    return {
      call: null,
      status: "paused",
      positionSec: 0,
      isLooping: false,
      selectCall(call) {
        setStatus("paused");
        set({ call, positionSec: 0 });
      },
      async play() {
        const { call, status, positionSec } = get();
        if (!call || status === "loading" || status === "playing") return;
        if (positionSec >= call.durationSec - END_MARGIN_SEC) set({ positionSec: 0 });
        setStatus("loading");
        await createPlayer(call);
      },
      pause: () => setStatus("paused"),
      seekTo(positionSec) {
        player?.seekTo(positionSec);
        set({ positionSec });
      },
      toggleLooping() {
        set({ isLooping: !get().isLooping });
        player?.setLooping(get().isLooping);
      },
    };
  });
}
