/** Groups digits from 10,000 up, so that 1016 hPa stays plain. Never returns "-0". */
export function formatNumber(amount: number, fractionDigits = 0): string {
  const rounded = Number(amount.toFixed(fractionDigits));
  return Math.abs(rounded) < 10_000
    ? rounded.toFixed(fractionDigits)
    : rounded.toLocaleString("en-US");
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : `${noun}s`}`;
}

export function formatBytes(bytes: number): string {
  if (bytes < 1e6) return `${formatNumber(bytes / 1e3)} KB`;
  if (bytes < 1e9) return `${formatNumber(bytes / 1e6, bytes < 1e7 ? 1 : 0)} MB`;
  return `${formatNumber(bytes / 1e9, 1)} GB`;
}
