import {
  createPath,
  fillCircle,
  movePoint,
  repeatAction,
  type Context,
  type Point,
  type Random,
} from "./drawing";

const OUTLINE_POINT_COUNT = 28;
const TRAIL_AMPLITUDE = 70;
const TRAIL_BEND_COUNT = 2;
const GLINT_MIN_RADIUS = 4;

/** Arterial, venous (twice as likely) and drying blood. */
const BLOOD_COLORS = [
  "rgb(90 26 25 / 0.88)",
  "rgb(70 28 25 / 0.92)",
  "rgb(70 28 25 / 0.92)",
  "rgb(66 34 30 / 0.94)",
];

function drawDrop(
  context: Context,
  random: Random,
  center: Point,
  radius: number,
  color: string,
): void {
  const stretchPhase = random.getAngle();
  const outline = Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const stretch = 1 + 0.2 * Math.sin(2 * angle + stretchPhase) + 0.08 * Math.sin(3 * angle);
    return movePoint(center, angle, radius * stretch * random.getNumber(0.88, 1.12));
  });
  context.fillStyle = color;
  context.fill(createPath(outline));
  if (radius > GLINT_MIN_RADIUS) {
    fillCircle(
      context,
      movePoint(center, -2, 0.4 * radius),
      0.14 * radius,
      "rgb(255 245 240 / 0.5)",
    );
  }
}

/** Draws drops and their spatter along a winding line from the top of `context` to the bottom. */
export function drawBloodTrail(context: Context, random: Random): void {
  const { width, height } = context.canvas;
  for (let y = 40; y < height - 30; y += random.getNumber(45, 105)) {
    const bend = TRAIL_AMPLITUDE * Math.sin((2 * Math.PI * TRAIL_BEND_COUNT * y) / height);
    const center = { x: width / 2 + bend + random.getNumber(-28, 28), y };
    const color = random.pickItem(BLOOD_COLORS);
    drawDrop(context, random, center, random.getNumber(3, 8), color);
    repeatAction(random.pickItem([0, 1, 2, 3]), () => {
      const spatter = movePoint(center, random.getAngle(), random.getNumber(12, 28));
      drawDrop(context, random, spatter, random.getNumber(1.4, 2.8), color);
    });
  }
}
