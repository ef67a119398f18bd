import { randomLcg } from "d3-random";

export type Context = CanvasRenderingContext2D;
export type Hsl = [hue: number, saturation: number, lightness: number];

export interface Point {
  x: number;
  y: number;
}

export interface Random {
  getNumber(min: number, max: number): number;
  getAngle(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const getNext = randomLcg(seed);
  return {
    getNumber: (min, max) => min + (max - min) * getNext(),
    getAngle: () => 2 * Math.PI * getNext(),
    pickItem: (items) => items[Math.floor(getNext() * items.length)]!,
  };
}

/** A CPU-backed canvas, because each frame's pixels are read for the lens. */
export function createContext(width: number, height: number): Context {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  return canvas.getContext("2d", { willReadFrequently: true })!;
}

export function formatHsl([hue, saturation, lightness]: Hsl, alpha = 1): string {
  return `hsl(${hue} ${saturation}% ${lightness}% / ${alpha})`;
}

export function movePoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

export function createPath(points: Point[]): Path2D {
  const path = new Path2D();
  points.forEach(({ x, y }) => path.lineTo(x, y));
  return path;
}

export function strokeLine(context: Context, points: Point[], width: number, color: string): void {
  context.lineWidth = width;
  context.strokeStyle = color;
  context.stroke(createPath(points));
}

export function fillCircle(
  context: Context,
  { x, y }: Point,
  radius: number,
  style: string | CanvasGradient,
): void {
  context.fillStyle = style;
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Fills a circle that fades from `alpha` at its center to transparent at its edge. */
export function fillSoftCircle(
  context: Context,
  center: Point,
  radius: number,
  color: Hsl,
  alpha: number,
): void {
  const gradient = context.createRadialGradient(center.x, center.y, 0, center.x, center.y, radius);
  gradient.addColorStop(0, formatHsl(color, alpha));
  gradient.addColorStop(0.3, formatHsl(color, 0.8 * alpha));
  gradient.addColorStop(0.7, formatHsl(color, 0.2 * alpha));
  gradient.addColorStop(1, formatHsl(color, 0));
  fillCircle(context, center, radius, gradient);
}

export function repeatAction(count: number, action: () => void): void {
  for (let index = 0; index < count; index++) action();
}
