import {
  createContext,
  fillCircle,
  fillSoftCircle,
  formatHsl,
  movePoint,
  repeatAction,
  strokeLine,
  type Context,
  type Point,
  type Random,
} from "./drawing";

const TWIG_SPRITE_SIZE = 300;
const TWIG_SEGMENT_LENGTH = 20;
const MOSS_RADIUS = 90;

function drawBranch(
  context: Context,
  random: Random,
  start: Point,
  heading: number,
  segmentCount: number,
): void {
  const width = 0.55 * segmentCount;
  const points = [start];
  let end = start;
  for (let remaining = segmentCount; remaining > 0; remaining--) {
    end = movePoint(end, heading + random.getNumber(-0.22, 0.22), TWIG_SEGMENT_LENGTH);
    points.push(end);
    if (remaining > 4 && random.getNumber(0, 1) < 0.25) {
      drawBranch(
        context,
        random,
        end,
        heading + random.pickItem([-0.6, 0.6]),
        Math.floor(remaining / 2),
      );
    }
  }

  context.save();
  Object.assign(context, { shadowColor: "black", shadowBlur: 6, shadowOffsetY: 3 });
  strokeLine(context, points, width, formatHsl([32, 22, 17]));
  context.restore();
  const ridge = points.map(({ x, y }) => ({ x, y: y - 0.2 * width }));
  strokeLine(context, ridge, 0.45 * width, formatHsl([34, 17, 32]));
  context.setLineDash(Array.from({ length: 9 }, () => random.getNumber(1, 7)));
  strokeLine(context, ridge, 0.3 * width, formatHsl([40, 14, 52], 0.55));
  context.setLineDash([]);
}

export function createTwigSprite(random: Random): HTMLCanvasElement {
  const context = createContext(TWIG_SPRITE_SIZE, TWIG_SPRITE_SIZE);
  const segmentCount = Math.round(random.getNumber(5, 13));
  drawBranch(context, random, { x: 15, y: TWIG_SPRITE_SIZE / 2 }, 0, segmentCount);
  return context.canvas;
}

/** Cushions of moss on a patch of gritty soil. */
export function createMossSprite(random: Random): HTMLCanvasElement {
  const context = createContext(2 * MOSS_RADIUS, 2 * MOSS_RADIUS);
  const center = { x: MOSS_RADIUS, y: MOSS_RADIUS };
  const getPointNear = (point: Point, radius: number): Point =>
    movePoint(point, random.getAngle(), radius * random.getNumber(0, 1) ** 0.6);

  repeatAction(3, () => fillSoftCircle(context, center, MOSS_RADIUS, [34, 28, 11], 1));
  repeatAction(1100, () => {
    const gritColor = formatHsl([36, 20, random.getNumber(6, 30)], 0.7);
    fillCircle(context, getPointNear(center, 70), random.getNumber(0.4, 1.6), gritColor);
  });
  repeatAction(11, () => {
    const cushion = getPointNear(center, 48);
    const hue = random.getNumber(62, 88);
    repeatAction(260, () => {
      const base = getPointNear(cushion, 20);
      const shoot = [base, movePoint(base, random.getAngle(), random.getNumber(1.5, 4))];
      strokeLine(context, shoot, 1, formatHsl([hue, 42, random.getNumber(11, 36)]));
    });
  });
  return context.canvas;
}
