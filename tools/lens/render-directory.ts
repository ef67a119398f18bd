import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import type { LensSettings } from "@/shared/interfaces/lens-settings";
import { loadNodeLens } from "./load-node-lens";
import { RGBA_CHANNEL_COUNT, type RgbaImage } from "./rgba-image";

const JPEG_EXTENSION = /\.jpe?g$/i;

export interface RenderOptions {
  inputDirectory: string;
  outputDirectory: string;
  settings: LensSettings;
}

export interface RenderResult {
  outputPaths: string[];
  /** One message for each input file that was not rendered. */
  errors: string[];
}

async function listJpegNames(directory: string): Promise<string[]> {
  const names = await readdir(directory).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`IN_DIR "${directory}" is not a readable directory (${error.code}).`);
  });
  const jpegNames = names.filter((name) => JPEG_EXTENSION.test(name)).sort();
  if (jpegNames.length === 0) throw new Error(`IN_DIR "${directory}" contains no .jpg file.`);
  return jpegNames;
}

export async function readImage(filePath: string): Promise<RgbaImage> {
  const { data, info } = await sharp(filePath)
    .autoOrient()
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data };
}

async function writePng(filePath: string, { width, height, data }: RgbaImage): Promise<void> {
  await sharp(data, { raw: { width, height, channels: RGBA_CHANNEL_COUNT } })
    .removeAlpha()
    .toFile(filePath);
}

/** Writes NAME.png for each NAME.jpg. A file that fails does not stop the others. */
export async function renderDirectory(options: RenderOptions): Promise<RenderResult> {
  const { inputDirectory, outputDirectory, settings } = options;
  const names = await listJpegNames(inputDirectory);
  await mkdir(outputDirectory, { recursive: true }).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`OUT_DIR "${outputDirectory}" cannot be created (${error.code}).`);
  });
  const lens = await loadNodeLens();

  const result: RenderResult = { outputPaths: [], errors: [] };
  for (const name of names) {
    const outputPath = path.join(outputDirectory, name.replace(JPEG_EXTENSION, ".png"));
    try {
      if (result.outputPaths.includes(outputPath)) {
        throw new Error(`another input was already written to "${outputPath}"`);
      }
      const image = await readImage(path.join(inputDirectory, name));
      await writePng(outputPath, lens.filterImage(image, settings));
      result.outputPaths.push(outputPath);
    } catch (error) {
      result.errors.push(`Cannot render "${name}": ${(error as Error).message}`);
    }
  }
  return result;
}
