import { MINUTE_MS } from "@spoorlight/common/durations";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { isSameYear } from "date-fns/isSameYear";

type Instant = Date | number | string;

export function formatTime(instant: Instant): string {
  return format(instant, "HH:mm");
}

export function formatDate(instant: Instant): string {
  return format(instant, "MMM d, yyyy");
}

/** Leaves out the parts of the date that `instant` shares with `nowMs`. */
export function formatDateTime(instant: Instant, nowMs: number): string {
  if (isSameDay(instant, nowMs)) return formatTime(instant);
  return format(instant, isSameYear(instant, nowMs) ? "MMM d, HH:mm" : "MMM d, yyyy, HH:mm");
}

export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Rounds up, so that it never reads "0 min" while time remains. */
export function formatCountdown(remainingMs: number): string {
  return formatDuration(Math.ceil(remainingMs / MINUTE_MS) * MINUTE_MS);
}
