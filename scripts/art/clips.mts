// An ES module, because @mediabunny/server cannot be loaded with require().
import { registerMediabunnyServer } from "@mediabunny/server";
import {
  FilePathTarget,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from "mediabunny";
import sharp from "sharp";

registerMediabunnyServer({ hardwareContext: null });

const SECONDS = 3;
const FRAME_RATE = 24;
const PIXELS = 544;
const BITRATE = 300_000;

/** Writes an H.264 clip from a function that draws the SVG of each moment. */
export async function writeClip(file: string, draw: (pixels: number, seconds: number) => Buffer) {
  const output = new Output({ format: new Mp4OutputFormat(), target: new FilePathTarget(file) });
  const video = new VideoSampleSource({
    codec: "avc",
    quality: new Quality({ bitrate: BITRATE }),
    keyFrameInterval: SECONDS,
  });
  output.addVideoTrack(video, { frameRate: FRAME_RATE });
  await output.start();
  for (let index = 0; index < SECONDS * FRAME_RATE; index++) {
    const timestamp = index / FRAME_RATE;
    const rgba = await sharp(draw(PIXELS, timestamp)).ensureAlpha().raw().toBuffer();
    const frame = new VideoSample(rgba, {
      format: "RGBA",
      codedWidth: PIXELS,
      codedHeight: PIXELS,
      timestamp,
      duration: 1 / FRAME_RATE,
    });
    await video.add(frame);
    frame.close();
  }
  await output.finalize();
}
