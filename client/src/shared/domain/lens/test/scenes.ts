import { randomLcg } from "d3-random";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import { RGBA_CHANNEL_COUNT, type RgbaImage } from "../../../../../../tools/lens/rgba-image";
import { PRESET_SLIDER_VALUES } from "../presets";

export type Rgb = [red: number, green: number, blue: number];

/** Positions and sizes are in scene units. A scene is 240 units high at any resolution. */
export interface Spot {
  x: number;
  y: number;
  radius: number;
  color: Rgb;
}

export interface SceneOptions {
  width?: number;
  height?: number;
  palette?: Rgb[];
  spots?: Spot[];
  /** A multiplier for each channel. */
  light?: Rgb;
  /** The peak-to-peak sensor noise in 8-bit levels. */
  noise?: number;
}

const SCENE_HEIGHT = 240;
const PATCH_SIZE = 7;
const PATCHES_PER_ROW = 101;

export const FRESH_BLOOD: Rgb = [110, 25, 27];
export const DRIED_BLOOD: Rgb = [71, 44, 39];
export const LEAF_LITTER: Rgb[] = [
  [150, 112, 70],
  [112, 80, 50],
  [176, 146, 100],
  [74, 58, 40],
  [188, 112, 40],
];

export const FRESH_DROP: Spot = { x: 24, y: 28, radius: 4, color: FRESH_BLOOD };
export const DRIED_DROP: Spot = { x: 60, y: 64, radius: 4, color: DRIED_BLOOD };
export const SPECK: Spot = { x: 100, y: 96, radius: 1, color: FRESH_BLOOD };

/** Scenes under 240 pixels high are cropped rather than scaled. */
export function getPixelsPerUnit(height: number): number {
  return Math.max(1, height / SCENE_HEIGHT);
}

/** A seeded mosaic of ground patches with round spots on it. */
export function createScene(options: SceneOptions = {}): RgbaImage {
  const { width = 128, height = 128, palette = LEAF_LITTER, spots = [] } = options;
  const { light = [1, 1, 1], noise = 4 } = options;
  const random = randomLcg(0.42);
  const patches = Array.from({ length: PATCHES_PER_ROW ** 2 }, () => {
    const shade = 0.8 + 0.3 * random();
    return palette[Math.floor(random() * palette.length)]!.map((value) => value * shade);
  });

  const data = new Uint8ClampedArray(width * height * RGBA_CHANNEL_COUNT).fill(255);
  for (let index = 0; index < width * height; index++) {
    const x = ((index % width) + 0.5) / getPixelsPerUnit(height);
    const y = (Math.floor(index / width) + 0.5) / getPixelsPerUnit(height);
    const spot = spots.find((s) => (s.x - x) ** 2 + (s.y - y) ** 2 <= s.radius ** 2);
    const patchIndex = Math.floor(y / PATCH_SIZE) * PATCHES_PER_ROW + Math.floor(x / PATCH_SIZE);
    (spot?.color ?? patches[patchIndex]!).forEach((value, channel) => {
      data[index * RGBA_CHANNEL_COUNT + channel] =
        value * light[channel]! + noise * (random() - 0.5);
    });
  }
  return { width, height, data: new Uint8Array(data.buffer) };
}

export function createTrailScene(options: SceneOptions = {}): RgbaImage {
  return createScene({ spots: [FRESH_DROP, DRIED_DROP, SPECK], ...options });
}

export function createSettings(overrides: Partial<LensSettings> = {}): LensSettings {
  const preset = overrides.preset ?? "blood";
  return { preset, markColor: "red", ...PRESET_SLIDER_VALUES[preset], ...overrides };
}
