import sharp from "sharp";
import type { MapType } from "@/shared/interfaces/services/map";
import type { Extent } from "./grid";
import type { Landscape } from "./landscape";
import { paintFields } from "./paint-fields";
import { paintTrees } from "./paint-trees";
import { resampleGrid } from "./resample";
import { blendPixel, type Color, createImage, type RgbImage } from "./rgb-image";

const RELIEF_RESOLUTION = 128;
const SATELLITE_RESOLUTION = 512;

const RELIEF_STYLES = {
  standard: { color: [27, 30, 31] as Color, contrast: 1.1 },
  terrain: { color: [52, 52, 42] as Color, contrast: 0.8 },
};

function paintReliefImage(
  landscape: Landscape,
  extent: Extent,
  { color, contrast }: { color: Color; contrast: number },
): RgbImage {
  const image = createImage(RELIEF_RESOLUTION);
  resampleGrid(landscape.hillshade, extent, image.size).forEach((hillshade, index) => {
    blendPixel(image, index, color, 1 + hillshade * contrast, 1);
  });
  return image;
}

function paintSatelliteImage(landscape: Landscape, extent: Extent): RgbImage {
  const image = createImage(SATELLITE_RESOLUTION);
  paintFields(image, landscape, extent);
  paintTrees(image, landscape, extent);
  return image;
}

/** Encodes the ground of `extent` as a JPEG: aerial imagery, or shaded relief. */
export function renderImageTile(
  landscape: Landscape,
  mapType: MapType,
  extent: Extent,
): Promise<Buffer> {
  const isSatellite = mapType === "satellite";
  const { pixels, size } = isSatellite
    ? paintSatelliteImage(landscape, extent)
    : paintReliefImage(landscape, extent, RELIEF_STYLES[mapType]);
  // Relief is a dark, smooth gradient, which shows JPEG blocks at a lower quality.
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } })
    .jpeg({ quality: isSatellite ? 72 : 98 })
    .toBuffer();
}
