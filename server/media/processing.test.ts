import { randomBytes } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { WorkerPool } from "./pool";
import { convertToH264, processFile } from "./processing";
import {
  colourAt,
  describeClip,
  LOCATION_MARK,
  sampleCameraClip,
  sampleClip,
  sampleHeic,
  samplePhoto,
} from "./testing/samples";

let root: string;
beforeAll(async () => {
  root = await mkdtemp(path.join(tmpdir(), "lineup-media-"));
});
afterAll(() => rm(root, { recursive: true, force: true }));

async function stage(bytes: Buffer) {
  const folder = await mkdtemp(path.join(root, "item-"));
  await writeFile(`${folder}.upload`, bytes);
  return { file: `${folder}.upload`, folder };
}

async function run(bytes: Buffer) {
  const { file, folder } = await stage(bytes);
  const result = await processFile(file, folder);
  const read = (name: string) => readFile(path.join(folder, name));
  const files = await Promise.all((await readdir(folder)).map(read));
  return { result, folder, read, files };
}

const near = (colour: number[]) => colour.map((channel) => expect.closeTo(channel, -1));
const blank = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: "#0000" } });

describe("photos", () => {
  test("a sideways photo comes out upright and without its location, at every size", async () => {
    const photo = await samplePhoto({ orientation: 6 });
    expect(photo.includes(LOCATION_MARK)).toBe(true);
    const { result, files } = await run(photo);

    expect(result).toMatchObject({ kind: "photo", width: 400, height: 600, durationMs: null });
    expect(files).toHaveLength(3);
    for (const file of files) {
      expect(await colourAt(file, 0.9, 0.1)).toEqual(near([255, 0, 0]));
      expect(await colourAt(file, 0.1, 0.9)).toEqual(near([0, 0, 255]));
      expect((await sharp(file).metadata()).exif).toBeUndefined();
    }
  });

  test("a Display P3 HEIC becomes an sRGB JPEG", async () => {
    const { result, files } = await run(await sampleHeic());
    expect(result).toMatchObject({ width: 96, height: 64 });
    for (const file of files) {
      expect(await sharp(file).metadata()).toMatchObject({ format: "jpeg", hasProfile: false });
      expect(await colourAt(file, 0.5, 0.5)).toEqual(near([200, 80, 40]));
    }
  });

  test("the thumbnail of pure noise is at most 40 kB, and the full size is kept", async () => {
    const raw = { width: 2200, height: 2200, channels: 1 } as const;
    const noise = sharp(randomBytes(720 * 720 * 3), {
      raw: { width: 720, height: 720, channels: 3 },
    }).resize(raw.width, raw.height, { kernel: "nearest" });
    const { read } = await run(await noise.jpeg().toBuffer());
    expect((await read("thumb.jpg")).length).toBeLessThanOrEqual(40_000);
    expect((await sharp(await read("display.jpg")).metadata()).width).toBe(2048);
    expect((await sharp(await read("full.jpg")).metadata()).width).toBe(2200);
  });

  test.each([
    ["a transparent PNG", () => blank(40, 30).png()],
    ["a WebP", () => blank(40, 30).webp()],
    ["a single pixel", () => blank(1, 1).png()],
    ["a thin strip", () => blank(9000, 2).png()],
    ["16-bit greys", () => blank(40, 30).toColourspace("grey16").png()],
    [
      "a CMYK JPEG",
      () => blank(40, 30).flatten({ background: "white" }).toColourspace("cmyk").jpeg(),
    ],
  ])("%s is accepted", async (_, make) => {
    const { result, read } = await run(await make().toBuffer());
    expect(result.placeholder).toMatch(/^[\w+/]+=*$/);
    expect(await colourAt(await read("full.jpg"), 0, 0)).toEqual(near([255, 255, 255]));
  });
});

describe("videos", () => {
  test("an upright phone clip gets a poster and a fast start, and loses its location", async () => {
    const clip = await sampleClip({ container: "mov", rotation: 90, sound: true });
    expect(clip.includes(LOCATION_MARK)).toBe(true);
    const { result, read } = await run(clip);

    expect(result).toMatchObject({ kind: "video", width: 72, height: 128, needsConversion: false });
    const served = await read("video.mp4");
    expect(served.includes(LOCATION_MARK)).toBe(false);
    expect(await describeClip(served)).toEqual({
      format: "MP4",
      video: "avc",
      audio: "aac",
      width: 72,
      height: 128,
      seconds: 2,
      indexFirst: true,
    });
    const [red = 0, , blue = 0] = await colourAt(await read("display.jpg"), 0.9, 0.1);
    expect(red - blue).toBeGreaterThan(200);
  });

  test.each([
    ["HEVC", () => sampleClip({ codec: "hevc", container: "mov", sound: true })],
    ["VP9", () => sampleClip({ codec: "vp9", container: "webm", sound: true })],
    ["VP8", () => sampleClip({ codec: "vp8", container: "webm", sound: true })],
    ["10-bit H.264 with PCM sound", sampleCameraClip],
  ])("%s is converted to plain H.264 with AAC", async (_, make) => {
    const { result, folder, read } = await run(await make());
    expect(result.needsConversion).toBe(true);
    expect((await read("unconverted.mp4")).includes(LOCATION_MARK)).toBe(false);

    await convertToH264(path.join(folder, "unconverted.mp4"), path.join(folder, "video.mp4"));
    expect(await describeClip(await read("video.mp4"))).toMatchObject({
      video: "avc",
      audio: "aac",
      seconds: 2,
      indexFirst: true,
    });
  });
});

const cut = (bytes: Buffer, share: number) => bytes.subarray(0, Math.floor(bytes.length * share));

test.each([
  ["an SVG", "unsupported_media", async () => Buffer.from('<svg width="9" height="9"></svg>')],
  ["a GIF", "unsupported_media", () => blank(9, 9).gif().toBuffer()],
  ["half a JPEG", "broken_media", async () => cut(await samplePhoto(), 0.7)],
  ["half a HEIC", "broken_media", async () => cut(await sampleHeic(), 0.5)],
  ["a clip without its index", "broken_media", async () => cut(await sampleClip(), 0.5)],
  [
    "a clip without its end",
    "broken_media",
    async () => cut(await sampleClip({ seconds: 10, sound: true, indexFirst: true }), 0.6),
  ],
  [
    "121 megapixels",
    "too_many_pixels",
    () => blank(11_000, 11_000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])("%s is refused as %s", async (_, refusal, make) => {
  await expect(run(await make())).rejects.toMatchObject({ refusal });
});

test("a decoder that outlasts its time is stopped, and the queue moves on", async () => {
  const pool = new WorkerPool(1, 0);
  const task = {
    name: "process",
    container: "video",
    ...(await stage(await sampleClip())),
  } as const;
  const outcomes = await Promise.allSettled([pool.run(task), pool.run(task)]);
  expect(outcomes).toMatchObject(
    Array(2).fill({ reason: { cause: "The decoder crashed or hung" } }),
  );
});
