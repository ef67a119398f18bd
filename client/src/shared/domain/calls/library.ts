import type { CallReference, Species } from "@spoorlight/common/call-reference";
import type { CachedCall } from "@/shared/interfaces/cached-call";

export const SPECIES_LABELS: Record<Species, string> = {
  whitetail: "Whitetail",
  elk: "Elk",
  turkey: "Turkey",
  duck: "Duck",
  predator: "Predator",
  coyote: "Coyote",
  waterfowl: "Waterfowl",
  other: "Other",
};

export function isCallLocked(call: CallReference, isPremium: boolean): boolean {
  return call.premium && !isPremium;
}

/** Each version has its own file, so the old one plays until the new one is whole. */
export function getClipFileName({ id, version, format }: CallReference): string {
  return `${id}.v${version}.${format}`;
}

export function findCachedCall(
  cachedCalls: readonly CachedCall[],
  callId: string,
): CachedCall | undefined {
  return cachedCalls.find((cached) => cached.callId === callId);
}

/**
 * The calls to list. A downloaded call is described by the entry of its file, so the waveform
 * matches the sound, and it stays listed after the catalog drops it.
 */
export function listCalls(
  catalog: readonly CallReference[],
  cachedCalls: readonly CachedCall[],
): CallReference[] {
  const callsById = new Map(catalog.map((call) => [call.id, call]));
  for (const { reference } of cachedCalls) {
    const current = callsById.get(reference.id) ?? reference;
    const isOutdated = current.version !== reference.version;
    callsById.set(reference.id, isOutdated ? { ...reference, premium: current.premium } : current);
  }
  return [...callsById.values()];
}

export function formatClipTime(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, "0")}`;
}
