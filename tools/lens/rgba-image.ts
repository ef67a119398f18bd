export const RGBA_CHANNEL_COUNT = 4;

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}
