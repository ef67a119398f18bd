export const CALL = {
  id: "elk-bugle",
  title: "Bugle",
  species: "elk",
  callType: "Bugle",
  durationSec: 4,
  cadenceNote: "Rises, holds and drops.",
  audioPath: "/calls/elk-bugle/audio",
  premium: false,
  version: 1,
  format: "mp3",
  bytes: 1000,
  waveform: [10, 100, 30],
  synthesized: true,
  credit: null,
};

/** Each download writes `byteCount` bytes. A stalled one then waits until it is aborted. */
export function stubClipDownload(
  { services, device },
  { byteCount = CALL.bytes, isStalled = false } = {},
) {
  services.clipFiles.downloadFile = jest.fn(({ fileName, signal }) => {
    device.clipSizes.set(fileName, byteCount);
    return new Promise((resolve, reject) => {
      if (isStalled) signal.addEventListener("abort", reject);
      else resolve(byteCount);
    });
  });
}
