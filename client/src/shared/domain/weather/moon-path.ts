interface MoonShape {
  /** 0 is new, 0.5 is full. */
  phase: number;
  illuminatedFraction: number;
}

/** SVG path of the lit part of a disc at the origin. It is mirrored south of the equator. */
export function getMoonPath(moon: MoonShape, lat: number, radius: number): string {
  const isWaxing = moon.phase < 0.5;
  const isLitOnRight = lat >= 0 ? isWaxing : !isWaxing;
  const isGibbous = moon.illuminatedFraction > 0.5;
  const terminatorRadius = (Math.abs(2 * moon.illuminatedFraction - 1) * radius).toFixed(2);
  const limb = `A${radius} ${radius} 0 0 ${isLitOnRight ? 1 : 0} 0 ${radius}`;
  const terminator = `A${terminatorRadius} ${radius} 0 0 ${isLitOnRight === isGibbous ? 1 : 0} 0 ${-radius}`;
  return `M0 ${-radius}${limb}${terminator}Z`;
}
