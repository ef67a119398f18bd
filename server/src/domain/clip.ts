import type { CallReference } from "@spoorlight/common/call-reference";

export function getClipFileName({ id, format }: Pick<CallReference, "id" | "format">): string {
  return `${id}.${format}`;
}

export function getAudioPath(id: string): string {
  return `/calls/${id}/audio`;
}
