import type { CallReference } from "@spoorlight/common/call-reference";

export interface CachedCall {
  callId: string;
  /** A file name, not a path: iOS moves the app's container on every update. */
  localFile: string;
  bytes: number;
  /** The catalog entry that the file was downloaded for. */
  reference: CallReference;
}
