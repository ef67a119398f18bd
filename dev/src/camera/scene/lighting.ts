import type { SceneLight } from "../camera-simulation";
import { createContext, createRandom, fillSoftCircle, type Hsl } from "./drawing";

const AMBIENT_COLORS: Record<SceneLight, string> = {
  day: "rgb(244 242 236)",
  dusk: "rgb(104 112 132)",
  torch: "rgb(16 18 24)",
};
const HEADLAMP_COLOR: Hsl = [38, 100, 91];
const PHONE_TORCH_COLOR: Hsl = [210, 100, 99];
const NOISE_LEVEL_COUNT = 14;

/** The light on the ground, as an image to multiply it by. */
export function createLightMap(
  width: number,
  height: number,
  light: SceneLight,
  isTorchOn: boolean,
): HTMLCanvasElement {
  const context = createContext(width, height);
  const center = { x: width / 2, y: 0.45 * height };
  context.fillStyle = AMBIENT_COLORS[light];
  context.fillRect(0, 0, width, height);
  if (light === "torch") fillSoftCircle(context, center, 0.55 * height, HEADLAMP_COLOR, 0.95);
  if (isTorchOn) fillSoftCircle(context, center, 0.75 * height, PHONE_TORCH_COLOR, 1);
  return context.canvas;
}

/** Sensor noise, as an image to add to a frame. */
export function createNoiseImage(width: number, height: number): HTMLCanvasElement {
  const random = createRandom(0.5);
  const context = createContext(width, height);
  const pixels = context.createImageData(width, height);
  for (let index = 0; index < pixels.data.length; index++) {
    const isAlpha = index % 4 === 3;
    pixels.data[index] = isAlpha ? 255 : random.getNumber(0, NOISE_LEVEL_COUNT);
  }
  context.putImageData(pixels, 0, 0);
  return context.canvas;
}
