import { writeFile } from "node:fs/promises";
import path from "node:path";

import sharp, { type Sharp } from "sharp";
import { rgbaToThumbHash } from "thumbhash";

import { fileNames } from "./layout";

const DISPLAY_EDGE = 2048;
export const MAX_THUMB_BYTES = 40_000;

// Tried in turn until one fits. The last fits even pure noise.
const thumbSteps = [
  { edge: 720, quality: 84 },
  { edge: 720, quality: 68 },
  { edge: 640, quality: 58 },
  { edge: 540, quality: 48 },
  { edge: 420, quality: 42 },
  { edge: 240, quality: 36 },
];

export const within = (image: Sharp, edge: number) =>
  image.resize(edge, edge, { fit: "inside", withoutEnlargement: true });

async function encodeThumb(image: Sharp): Promise<Buffer> {
  for (const { edge, quality } of thumbSteps) {
    const thumb = await within(image.clone(), edge).jpeg({ quality, mozjpeg: true }).toBuffer();
    if (thumb.length <= MAX_THUMB_BYTES) return thumb;
  }
  throw new Error("No thumbnail step is small enough");
}

async function encodePlaceholder(image: Sharp): Promise<string> {
  const { data, info } = await within(image.clone(), 48)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString("base64");
}

/** Writes the display picture and the thumbnail of an upright image, and returns its thumbhash. */
export async function writePreviews(image: Sharp, folder: string): Promise<string> {
  const { data, info } = await within(image.clone(), DISPLAY_EDGE)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const reduced = sharp(data, {
    raw: { width: info.width, height: info.height, channels: info.channels },
  });
  await reduced.clone().jpeg({ quality: 84 }).toFile(path.join(folder, fileNames.display));
  await writeFile(path.join(folder, fileNames.thumb), await encodeThumb(reduced));
  return encodePlaceholder(reduced);
}
