// An ES module, because @mediabunny/server cannot be loaded with require().
import path from "node:path";

import {
  AvFrameAudioSampleResource,
  registerMediabunnyServer,
  toAvFrame,
} from "@mediabunny/server";
import {
  AudioSample,
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  Logging,
  LogLevel,
  MATROSKA,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  VideoSampleSink,
  WEBM,
  type ConversionVideoOptions,
  type InputVideoTrack,
} from "mediabunny";
import { Frame } from "node-av";
import sharp from "sharp";

import { fileNames } from "./layout";
import { writePreviews } from "./previews";
import { enforceMediaLimits, MediaRefused } from "./refusal";
import type { Processed } from "./tasks";

registerMediabunnyServer({ hardwareContext: null });
Logging.level = LogLevel.Silent;

// H.264 in its 8-bit 4:2:0 profiles: Baseline, Main and High.
const PLAYS_EVERYWHERE = /^avc[13]\.(42|4d|64)/i;
const MAX_CONVERTED_EDGE = 3840;
const POSTER_SECONDS = 1;

async function reading<T>(file: string, work: (track: InputVideoTrack) => Promise<T>): Promise<T> {
  const input = new Input({
    source: new FilePathSource(file),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new MediaRefused("broken_media");
    if (!(await track.canDecode())) throw new MediaRefused("unsupported_codec");
    return await work(track);
  } finally {
    input.dispose();
  }
}

async function secondsOf({ input }: InputVideoTrack): Promise<number> {
  const end = await input.computeDuration();
  // A file that was cut short still declares the whole clip's length.
  const declared = (await input.getDurationFromMetadata()) ?? end;
  if (end < declared - Math.max(1, declared / 20)) throw new MediaRefused("broken_media");
  return end - Math.max(0, await input.getFirstTimestamp());
}

/**
 * Left to itself, the encoder copies raw sound into a buffer sized for the first sample, and a longer
 * one (as in a camera's PCM track) overruns it. A sample that brings its own frame is not copied.
 */
async function inOwnFrame(sample: AudioSample): Promise<AudioSample> {
  const frame = new Frame();
  frame.alloc();
  await toAvFrame(sample, frame);
  return new AudioSample(new AvFrameAudioSampleResource(frame));
}

/** Writes the picture and sound alone, with the index first so that playback starts at once. */
async function writeMp4(track: InputVideoTrack, file: string, video: ConversionVideoOptions) {
  const conversion = await Conversion.init({
    input: track.input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: "reserve" }),
      target: new FilePathTarget(file),
    }),
    tracks: "primary",
    tags: {},
    video,
    audio: async (sound) =>
      (await sound.getCodec()) === "aac" ? {} : { codec: "aac", process: inOwnFrame },
  });
  if (!conversion.utilizedTracks.includes(track)) throw new MediaRefused("unsupported_codec");
  await conversion.execute();
}

async function grabPoster(track: InputVideoTrack, seconds: number) {
  const at = Math.max(0, await track.getFirstTimestamp()) + Math.min(POSTER_SECONDS, seconds / 2);
  const frame = await new VideoSampleSink(track).getSample(at);
  if (!frame) throw new MediaRefused("broken_media");
  // An empty transform applies the frame's rotation and pixel shape.
  const upright = await frame.transform({});
  const { codedWidth: width, codedHeight: height } = upright;
  const pixels = Buffer.alloc(upright.allocationSize({ format: "RGBA" }));
  await upright.copyTo(pixels, { format: "RGBA" });
  upright.close();
  frame.close();
  return sharp(pixels, { raw: { width, height, channels: 4 } }).removeAlpha();
}

export function processVideo(file: string, folder: string): Promise<Processed> {
  return reading(file, async (track) => {
    const seconds = await secondsOf(track);
    const durationMs = Math.round(seconds * 1000);
    enforceMediaLimits({ kind: "video", durationMs });
    const placeholder = await writePreviews(await grabPoster(track, seconds), folder);

    const needsConversion = !PLAYS_EVERYWHERE.test((await track.getCodecParameterString()) ?? "");
    const copy = path.join(folder, needsConversion ? fileNames.unconverted : fileNames.video);
    await writeMp4(track, copy, {});

    const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
    return { kind: "video", width, height, durationMs, placeholder, needsConversion };
  });
}

export function convertVideo(file: string, target: string): Promise<void> {
  return reading(file, async (track) => {
    const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
    const scale = Math.min(1, MAX_CONVERTED_EDGE / Math.max(width, height));
    await writeMp4(track, target, {
      codec: "avc",
      // Naming a width also rounds both sides to the even numbers that H.264 needs.
      width: Math.round(width * scale),
      quality: new Quality({ quality: "high", preferBitrate: true }),
      keyFrameInterval: 2,
    });
  });
}
