import path from "node:path";

import sharp from "sharp";

import { fileNames } from "./layout";
import { within, writePreviews } from "./previews";
import { enforceMediaLimits } from "./refusal";
import type { Processed } from "./tasks";

const MAX_JPEG_EDGE = 65_000;

// Each file is read once, and a cached one would stay open.
sharp.cache(false);

export async function processPhoto(
  file: string,
  folder: string,
  isHeic: boolean,
): Promise<Processed> {
  const header = await sharp(file, { limitInputPixels: false }).metadata();
  enforceMediaLimits({ kind: "photo", pixels: header.width * header.height });

  const source = isHeic ? await (await import("./heic")).heicToJpeg(file, header.icc) : file;
  // sharp writes sRGB and drops all metadata, location included, unless told otherwise.
  const upright = sharp(source, { autoOrient: true, failOn: "error" }).flatten({
    background: "white",
  });
  const { width, height } = await within(upright.clone(), MAX_JPEG_EDGE)
    .jpeg({ quality: 93, chromaSubsampling: "4:4:4", optimiseCoding: false })
    .toFile(path.join(folder, fileNames.full));
  const placeholder = await writePreviews(upright, folder);
  return { kind: "photo", width, height, durationMs: null, placeholder, needsConversion: false };
}
