import { mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import sharp from "sharp";
import { getPixelAt, isRedMark } from "@/shared/domain/lens/test/pixels";
import { createSettings, createTrailScene, FRESH_DROP } from "@/shared/domain/lens/test/scenes";
import { readImage, renderDirectory, type RenderOptions } from "./render-directory";

let options: RenderOptions;

function createPhoto() {
  const { width, height, data } = createTrailScene();
  return sharp(data, { raw: { width, height, channels: 4 } });
}

function getInputPath(name: string) {
  return path.join(options.inputDirectory, name);
}

beforeEach(async () => {
  const inputDirectory = await mkdtemp(path.join(tmpdir(), "lens-"));
  const outputDirectory = path.join(inputDirectory, "output");
  options = { inputDirectory, outputDirectory, settings: createSettings() };
});

afterEach(() => rm(options.inputDirectory, { recursive: true }));

it("writes NAME.png with the drop marked", async () => {
  await createPhoto().toFile(getInputPath("trail.jpg"));
  await renderDirectory(options);
  const output = await readImage(path.join(options.outputDirectory, "trail.png"));
  expect(isRedMark(getPixelAt(output, FRESH_DROP))).toBe(true);
});

it("renders a single-channel JPEG", async () => {
  await createPhoto().toColorspace("b-w").toFile(getInputPath("gray.jpg"));
  await renderDirectory(options);
  expect(await readdir(options.outputDirectory)).toEqual(["gray.png"]);
});

it("names a corrupt file and renders the others", async () => {
  await writeFile(getInputPath("corrupt.jpg"), "not an image");
  await createPhoto().toFile(getInputPath("trail.jpg"));
  const { errors } = await renderDirectory(options);
  expect(errors).toEqual([expect.stringContaining('Cannot render "corrupt.jpg"')]);
  expect(await readdir(options.outputDirectory)).toEqual(["trail.png"]);
});

it("rejects an input directory without JPEGs", async () => {
  await expect(renderDirectory(options)).rejects.toThrow("contains no .jpg file");
});

it("rejects an input directory that does not exist", async () => {
  const inputDirectory = getInputPath("missing");
  await expect(renderDirectory({ ...options, inputDirectory })).rejects.toThrow(
    "is not a readable directory (ENOENT)",
  );
});
