// `npm run art [NAME…]` draws the sample pictures, portraits and clips: all of them, or those named.
import { copyFile, mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { availableParallelism, tmpdir } from "node:os";
import path from "node:path";

import pLimit from "p-limit";
import sharp from "sharp";

import { deliveredClips, sampleVendors } from "@/server/demo/cast";
import { MANIFEST_FILE, readManifest, SAMPLES_FOLDER } from "@/server/demo/seeding/files";
import { fileNames } from "@/server/media/layout";
import { processFile } from "@/server/media/processing";
import type { Processed } from "@/server/media/tasks";
import { likenesses } from "./likenesses";
import type { Light } from "./palettes";
import { drawPortrait } from "./portraits";
import { drawScene, type Scene } from "./scenes";

const PIXELS = { picture: 1080, portrait: 320, display: 900, thumb: 560 };

/** A portrait is named for its person, and anything else `scene-light` or `scene-light-clip`. */
async function drawOriginal(name: string, file: string) {
  const likeness = likenesses[name];
  if (likeness)
    return sharp(drawPortrait(likeness, name, PIXELS.portrait))
      .png()
      .toFile(file);
  const [scene, light, moving] = name.split("-") as [Scene, Light, string?];
  if (!moving)
    return sharp(drawScene(scene, light, name, PIXELS.picture))
      .png()
      .toFile(file);
  const { writeClip } = await import("./clips.mjs");
  return writeClip(file, (pixels, seconds) => drawScene(scene, light, name, pixels, seconds));
}

/**
 * Runs a drawing through the upload pipeline, then packs its stills tighter than an upload's
 * because they are committed. One no larger than a thumbnail is kept in that size alone.
 */
async function make(name: string, scratch: string): Promise<Processed> {
  const [work, target] = [path.join(scratch, name), path.join(SAMPLES_FOLDER, name)];
  const original = path.join(work, "original");
  await mkdir(work);
  await mkdir(target, { recursive: true });
  await drawOriginal(name, original);
  const processed = await processFile(original, work);

  const isClip = processed.kind === "video";
  const still = sharp(isClip ? path.join(work, fileNames.display) : original);
  const pack = (file: string, edge: number, quality: number) =>
    still
      .clone()
      .resize(edge, edge, { withoutEnlargement: true })
      .jpeg({ quality, mozjpeg: true })
      .toFile(path.join(target, file));
  await pack(fileNames.thumb, PIXELS.thumb, name in likenesses ? 80 : 60);
  if (processed.width > PIXELS.thumb) await pack(fileNames.display, PIXELS.display, 60);
  if (isClip) await copyFile(path.join(work, fileNames.video), path.join(target, fileNames.video));
  console.log(name);
  return processed;
}

async function main(named: string[]) {
  const portfolios = sampleVendors.flatMap(({ portfolio }) => Object.keys(portfolio));
  const names = named.length
    ? named
    : [...Object.keys(likenesses), ...portfolios, ...deliveredClips];
  const kept = named.length ? await readManifest() : {};
  if (!named.length) await rm(SAMPLES_FOLDER, { recursive: true, force: true });

  const scratch = await mkdtemp(path.join(tmpdir(), "lineup-art-"));
  try {
    const made = await pLimit(availableParallelism()).map(names, async (name) => [
      name,
      await make(name, scratch),
    ]);
    await writeFile(
      MANIFEST_FILE,
      `${JSON.stringify({ ...kept, ...Object.fromEntries(made) }, null, 2)}\n`,
    );
  } finally {
    await rm(scratch, { recursive: true });
  }
}

void main(process.argv.slice(2));
