import { readFile } from "node:fs/promises";

import decode from "heic-decode";
import sharp from "sharp";

const ICC_LABEL = Buffer.from("ICC_PROFILE\0\x01\x01", "latin1");
const MAX_SEGMENT_BYTES = 0xffff;

/** sharp can convert from a profile but cannot assign one, so it goes in as a JPEG segment. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const length = 2 + ICC_LABEL.length + profile.length;
  if (length > MAX_SEGMENT_BYTES) return jpeg;
  const marker = Buffer.from([0xff, 0xe2, length >> 8, length & 0xff]);
  return Buffer.concat([jpeg.subarray(0, 2), marker, ICC_LABEL, profile, jpeg.subarray(2)]);
}

/**
 * Decodes a HEIC, which the prebuilt sharp cannot, to an upright and nearly lossless JPEG.
 * The pixels stay in the file's colour space (Display P3 from an iPhone), which `profile` names.
 */
export async function heicToJpeg(file: string, profile: Buffer | undefined): Promise<Buffer> {
  const { width, height, data } = await decode({ buffer: await readFile(file) });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: "white" })
    .jpeg({ quality: 100, chromaSubsampling: "4:4:4", optimiseCoding: false })
    .toBuffer();
  return profile ? withProfile(jpeg, profile) : jpeg;
}
