import {
  createContext,
  createPath,
  fillCircle,
  fillSoftCircle,
  formatHsl,
  repeatAction,
  strokeLine,
  type Context,
  type Hsl,
  type Point,
  type Random,
} from "./drawing";

const LEAF_LENGTH = 104;
const SPRITE_WIDTH = 144;
const SPRITE_HEIGHT = 96;
const OUTLINE_POINT_COUNT = 72;

interface LeafSpecies {
  halfWidth: number;
  /** Above 1, the widest part is nearer the tip. */
  skew: number;
  lobeCount: number;
  lobeDepth: number;
  veinCount: number;
}

const SPECIES: Record<string, LeafSpecies> = {
  oak: { halfWidth: 33, skew: 1.35, lobeCount: 4.6, lobeDepth: 0.5, veinCount: 5 },
  beech: { halfWidth: 29, skew: 0.85, lobeCount: 9, lobeDepth: 0.06, veinCount: 9 },
  birch: { halfWidth: 35, skew: 0.62, lobeCount: 18, lobeDepth: 0.1, veinCount: 6 },
  chestnut: { halfWidth: 19, skew: 0.95, lobeCount: 12, lobeDepth: 0.15, veinCount: 12 },
};

function createOutline(random: Random, species: LeafSpecies): Path2D {
  function createEdge(side: number): Point[] {
    const lobePhase = random.getNumber(0, 0.8);
    const curl = random.getNumber(0.65, 1);
    return Array.from({ length: OUTLINE_POINT_COUNT + 1 }, (_, index) => {
      const fraction = index / OUTLINE_POINT_COUNT;
      const envelope = Math.sin(Math.PI * fraction ** species.skew) ** 0.85;
      const lobe = Math.abs(Math.sin(Math.PI * species.lobeCount * fraction + lobePhase));
      const halfWidth = species.halfWidth * curl * envelope * (1 - species.lobeDepth * (1 - lobe));
      return { x: fraction * LEAF_LENGTH, y: side * halfWidth * random.getNumber(0.96, 1.04) };
    });
  }
  return createPath([...createEdge(1), ...createEdge(-1).reverse()]);
}

function drawVeins(
  context: Context,
  random: Random,
  species: LeafSpecies,
  [hue, saturation, lightness]: Hsl,
): void {
  const veinColor = formatHsl([hue + 4, saturation, lightness + 16], 0.6);
  for (let index = 0; index < species.veinCount; index++) {
    for (const side of [-1, 1]) {
      const x = ((index + random.getNumber(0, 0.4)) / species.veinCount) * 0.9 * LEAF_LENGTH;
      const vein = [
        { x, y: 0 },
        { x: x + 10, y: side * 16 },
        { x: x + 26, y: side * 35 },
      ];
      const furrow = vein.map((point) => ({ x: point.x + 2, y: point.y }));
      strokeLine(context, furrow, 3, formatHsl([hue, saturation, 8], random.getNumber(0.06, 0.2)));
      strokeLine(context, vein, 0.8, veinColor);
    }
  }
  strokeLine(
    context,
    [
      { x: 0, y: 0 },
      { x: LEAF_LENGTH, y: 0 },
    ],
    1.6,
    veinColor,
  );
}

function drawDecay(context: Context, random: Random, [hue, saturation, lightness]: Hsl): void {
  const getPoint = (): Point => ({
    x: random.getNumber(0, LEAF_LENGTH),
    y: random.getNumber(-34, 34),
  });
  repeatAction(26, () => {
    const shift = random.getNumber(-1, 0.8);
    const stain: Hsl = [hue + 5 * shift, saturation, lightness * (1 + 0.5 * shift)];
    fillSoftCircle(context, getPoint(), random.getNumber(5, 28), stain, 0.55);
  });
  repeatAction(random.getNumber(20, 140), () => {
    const speckColor = formatHsl([32, 30, 10], random.getNumber(0.1, 0.5));
    fillCircle(context, getPoint(), random.getNumber(0.3, 1.3), speckColor);
  });
}

/** Shades the two halves of a leaf that has dried into a fold along its midrib. */
function drawFold(context: Context, random: Random, { halfWidth }: LeafSpecies): void {
  const gradient = context.createLinearGradient(0, -halfWidth, 0, halfWidth);
  gradient.addColorStop(0, "rgb(0 0 0 / 0.3)");
  gradient.addColorStop(0.42, `rgb(255 245 225 / ${random.getNumber(0.02, 0.12)})`);
  gradient.addColorStop(0.52, `rgb(0 0 0 / ${random.getNumber(0.1, 0.4)})`);
  gradient.addColorStop(1, "rgb(0 0 0 / 0)");
  context.fillStyle = gradient;
  context.fillRect(0, -halfWidth, LEAF_LENGTH, 2 * halfWidth);
}

/** A fallen leaf of a random species, with its contact shadow. */
export function createLeafSprite(random: Random, color: Hsl): HTMLCanvasElement {
  const context = createContext(SPRITE_WIDTH, SPRITE_HEIGHT);
  const species = random.pickItem(Object.values(SPECIES));
  const outline = createOutline(random, species);
  context.translate((SPRITE_WIDTH - LEAF_LENGTH) / 2, SPRITE_HEIGHT / 2);

  context.save();
  Object.assign(context, { shadowColor: "rgb(8 6 2 / 0.95)", shadowBlur: 10, shadowOffsetY: 2 });
  context.fillStyle = formatHsl(color);
  context.fill(outline);
  const stem = [
    { x: 2, y: 0 },
    { x: -8, y: 0.5 },
    { x: -17, y: random.getNumber(-4, 4) },
  ];
  strokeLine(context, stem, 1.8, formatHsl(color));
  context.restore();

  context.clip(outline);
  drawDecay(context, random, color);
  drawFold(context, random, species);
  drawVeins(context, random, species, color);
  context.strokeStyle = formatHsl([color[0], color[1], color[2] + 14], 0.5);
  context.stroke(outline);
  return context.canvas;
}
