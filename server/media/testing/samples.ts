import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Rotation, VideoCodec } from "mediabunny";
import sharp from "sharp";

/** Loaded on use: the codecs are large, and Playwright's require() cannot load them. */
async function videoLibrary() {
  (await import("@mediabunny/server")).registerMediabunnyServer({ hardwareContext: null });
  return import("mediabunny");
}

/** Written into samples as their location, to be searched for in what is served. */
export const LOCATION_MARK = "+32.8567-117.2567/";

/** Red on the left and blue on the right, as stored. `orientation` is the EXIF one. */
export function samplePhoto({ width = 600, height = 400, orientation = 1 } = {}): Promise<Buffer> {
  return sharp({ create: { width: width / 2, height, channels: 3, background: "red" } })
    .extend({ right: width / 2, background: "blue" })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "32/1 51/1 24/1", GPSMapDatum: LOCATION_MARK },
    })
    .jpeg()
    .toBuffer();
}

/** 96 × 64 of sRGB (200, 80, 40), stored in Display P3 with a location, as an iPhone would. */
export const sampleHeic = () => readFile(path.join(__dirname, "display-p3.heic"));

/** As a cinema camera records: 10-bit 4:2:2 H.264, with PCM sound in packets of uneven length. */
export const sampleCameraClip = () => readFile(path.join(__dirname, "pcm-422.mov"));

interface ClipOptions {
  seconds?: number;
  codec?: VideoCodec;
  container?: "mp4" | "mov" | "webm";
  rotation?: Rotation;
  sound?: boolean;
  indexFirst?: boolean;
}

/** A 128 × 72 clip at two frames a second, red on the left and blue on the right. */
export async function sampleClip(options: ClipOptions = {}): Promise<Buffer> {
  const { seconds = 2, codec = "avc", container = "mp4", rotation = 0, sound = false } = options;
  const bunny = await videoLibrary();
  const fastStart = options.indexFirst ? "in-memory" : false;
  const format = {
    mp4: new bunny.Mp4OutputFormat({ fastStart }),
    mov: new bunny.MovOutputFormat({ fastStart }),
    webm: new bunny.WebMOutputFormat(),
  }[container];
  const output = new bunny.Output({ format, target: new bunny.BufferTarget() });
  const quality = new bunny.Quality({ bitrate: 96_000 });
  const video = new bunny.VideoSampleSource({ codec, quality });
  const audio = new bunny.AudioSampleSource({
    codec: container === "webm" ? "opus" : "aac",
    quality,
  });
  output.addVideoTrack(video, { rotation, frameRate: 2 });
  if (sound) output.addAudioTrack(audio);
  output.setMetadataTags({ comment: LOCATION_MARK, raw: { "©xyz": LOCATION_MARK } });
  await output.start();

  const size = { codedWidth: 128, codedHeight: 72 };
  const pixels = await sharp(await samplePhoto({ width: 128, height: 72 }))
    .ensureAlpha()
    .raw()
    .toBuffer();
  for (let timestamp = 0; timestamp < seconds; timestamp += 0.5) {
    const frame = new bunny.VideoSample(pixels, {
      format: "RGBA",
      ...size,
      timestamp,
      duration: 0.5,
    });
    await video.add(frame);
    frame.close();
    if (!sound) continue;
    const data = new Float32Array(24_000).map((_, index) => Math.sin(index / 20) / 10);
    const tone = new bunny.AudioSample({
      data,
      format: "f32",
      numberOfChannels: 1,
      sampleRate: 48_000,
      timestamp,
    });
    await audio.add(tone);
    tone.close();
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}

export async function describeClip(bytes: Buffer) {
  const bunny = await videoLibrary();
  const input = new bunny.Input({
    source: new bunny.BufferSource(bytes),
    formats: bunny.ALL_FORMATS,
  });
  const video = (await input.getPrimaryVideoTrack())!;
  return {
    format: (await input.getFormat()).name,
    video: await video.getCodec(),
    audio: (await (await input.getPrimaryAudioTrack())?.getCodec()) ?? null,
    width: await video.getDisplayWidth(),
    height: await video.getDisplayHeight(),
    seconds: Math.round(await input.computeDuration()),
    indexFirst: bytes.indexOf("moov") < bytes.indexOf("mdat"),
  };
}

/** The colour at a point given as fractions of the picture's width and height. */
export async function colourAt(picture: Buffer, x: number, y: number): Promise<number[]> {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const start = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3;
  return [...data.subarray(start, start + 3)];
}
