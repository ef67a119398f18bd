export type Unsubscribe = () => void;

export interface Clock {
  /** Wall-clock time in milliseconds since the epoch. It can jump in either direction. */
  now(): number;
}

export interface NetworkService {
  /** Calls `listener` with the current value, then on every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type HapticKind = "success" | "error";

export interface SystemService {
  appVersion: string;
  watchForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): Unsubscribe;
  copyText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}
