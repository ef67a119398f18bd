import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import {
  FOUND_STYLE,
  KIND_STYLES,
  type MarkerStyle,
} from "@/components/widgets/waypoints/kind-styles";
import { colors } from "@/shared/theme";

const ASSET_DIRECTORY = path.join(__dirname, "../../client/src/assets");
const PIXELS_PER_POINT = 3;
const PIN_OUTLINE = "M20 49C14 42 2 34 2 20a18 18 0 0 1 36 0c0 14-12 22-18 29z";
const HOOF_HALF = "M-5-31C-15-23-25-8-25 6c0 7 4.5 11 10.5 11S-3.5 13-3.5 6c0-12 1.5-25-1.5-37z";

function createSvg(width: number, height: number, scale: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

function drawPin(style: MarkerStyle): string {
  const content = `<g stroke="${colors.ground}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
    <path d="${PIN_OUTLINE}" fill="${style.color}"/>
    <path d="${style.path}" fill="none" transform="translate(8.6 8.4) scale(.95)"/></g>`;
  return createSvg(40, 50, PIXELS_PER_POINT, content);
}

function drawHeadingBeam(): string {
  const content = `<radialGradient id="beam" gradientUnits="userSpaceOnUse" cx="40" cy="40" r="40">
      <stop offset=".2" stop-color="${colors.position}"/>
      <stop offset="1" stop-color="${colors.position}" stop-opacity="0"/>
    </radialGradient><path d="M40 40 20 5.4a40 40 0 0 1 40 0z" fill="url(#beam)"/>`;
  return createSvg(80, 80, PIXELS_PER_POINT, content);
}

/** A deer's hoofprint, centred on a 128 × 128 canvas. */
function drawHoofprint(scale: number): string {
  const half = `<path d="${HOOF_HALF}"/><ellipse cx="-14" cy="27" rx="3.8" ry="5"/>`;
  return `<g fill="${colors.accent}" transform="translate(64 64) scale(${scale})">${half}<g transform="scale(-1 1)">${half}</g></g>`;
}

function drawAppIcon(): string {
  const content = `<radialGradient id="light">
      <stop offset="0" stop-color="${colors["accent-fill"]}"/>
      <stop offset="1" stop-color="${colors.ground}"/>
    </radialGradient><rect width="128" height="128" fill="url(#light)"/>${drawHoofprint(1.25)}`;
  return createSvg(128, 128, 8, content);
}

async function renderIcons(): Promise<void> {
  const pins = Object.entries({ ...KIND_STYLES, found: FOUND_STYLE });
  const drawings = {
    ...Object.fromEntries(pins.map(([name, style]) => [`map/${name}`, drawPin(style)])),
    "map/heading": drawHeadingBeam(),
    icon: drawAppIcon(),
    // Inside the safe zone of Android's adaptive icon and splash screen.
    emblem: createSvg(128, 128, 8, drawHoofprint(0.85)),
  };
  await mkdir(path.join(ASSET_DIRECTORY, "map"), { recursive: true });
  for (const [name, svg] of Object.entries(drawings)) {
    await sharp(Buffer.from(svg)).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
  }
}

void renderIcons();
