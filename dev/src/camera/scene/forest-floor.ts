import { drawBloodTrail } from "./blood-trail";
import { createMossSprite, createTwigSprite } from "./debris-sprites";
import {
  createContext,
  createRandom,
  fillSoftCircle,
  formatHsl,
  repeatAction,
  type Context,
  type Hsl,
  type Random,
} from "./drawing";
import { createLeafSprite } from "./leaf-sprite";

const FLOOR_WIDTH = 540;
const FLOOR_HEIGHT = 1920;
const SEED = 0.37;
const SOIL_COLOR: Hsl = [34, 30, 9];
const ROTTED_LEAF_COLORS: Hsl[] = [
  [30, 28, 19],
  [34, 22, 26],
  [28, 34, 24],
];
const FALLEN_LEAF_COLORS: Hsl[] = [
  [32, 38, 42],
  [28, 40, 32],
  [36, 30, 52],
  [30, 24, 36],
  [25, 46, 34],
  [34, 20, 45],
  [31, 36, 27],
];
const FRESH_LEAF_COLORS: Hsl[] = [
  [42, 58, 47],
  [28, 62, 42],
  [22, 52, 36],
  [56, 34, 38],
];
const SHADE_RADIUS = 170;

/** Sprites that cross the top or bottom edge are drawn at both, so the floor tiles vertically. */
function scatterSprites(
  context: Context,
  random: Random,
  sprites: HTMLCanvasElement[],
  count: number,
): void {
  repeatAction(count, () => {
    const sprite = random.pickItem(sprites);
    const x = random.getNumber(0, FLOOR_WIDTH);
    const y = random.getNumber(0, FLOOR_HEIGHT);
    const angle = random.getAngle();
    const scale = random.getNumber(0.5, 1);
    const tilt = random.getNumber(0.75, 1.1);
    for (const offset of [-FLOOR_HEIGHT, 0, FLOOR_HEIGHT]) {
      context.translate(x, y + offset);
      context.rotate(angle);
      context.scale(scale, scale * tilt);
      context.drawImage(sprite, -sprite.width / 2, -sprite.height / 2);
      context.resetTransform();
    }
  });
}

function createCanopyShadeSprite(): HTMLCanvasElement {
  const context = createContext(2 * SHADE_RADIUS, 2 * SHADE_RADIUS);
  fillSoftCircle(context, { x: SHADE_RADIUS, y: SHADE_RADIUS }, SHADE_RADIUS, [170, 20, 3], 0.4);
  return context.canvas;
}

function applyCameraTone(context: Context): void {
  context.filter = "brightness(1.3) contrast(1.12)";
  context.drawImage(context.canvas, 0, 0);
}

/** Leaf litter with a blood trail, seen from above. Every call draws the same floor. */
export function createForestFloor(): HTMLCanvasElement {
  const random = createRandom(SEED);
  const context = createContext(FLOOR_WIDTH, FLOOR_HEIGHT);
  const createLeaves = (colors: Hsl[]): HTMLCanvasElement[] =>
    colors.flatMap((color) => Array.from({ length: 5 }, () => createLeafSprite(random, color)));
  const fallenLeaves = createLeaves(FALLEN_LEAF_COLORS);
  const twigs = Array.from({ length: 8 }, () => createTwigSprite(random));
  const mosses = Array.from({ length: 3 }, () => createMossSprite(random));

  context.fillStyle = formatHsl(SOIL_COLOR);
  context.fillRect(0, 0, FLOOR_WIDTH, FLOOR_HEIGHT);
  scatterSprites(context, random, createLeaves(ROTTED_LEAF_COLORS), 800);
  scatterSprites(context, random, fallenLeaves, 520);
  scatterSprites(context, random, mosses, 20);
  scatterSprites(context, random, twigs, 50);
  scatterSprites(context, random, fallenLeaves, 170);
  scatterSprites(context, random, createLeaves(FRESH_LEAF_COLORS), 70);
  drawBloodTrail(context, random);
  scatterSprites(context, random, twigs, 14);
  scatterSprites(context, random, [createCanopyShadeSprite()], 24);
  applyCameraTone(context);
  return context.canvas;
}
