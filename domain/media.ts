export type MediaKind = "photo" | "video";

const MIB = 1024 * 1024;

export const mediaLimits = {
  photoBytes: 15 * MIB,
  photoPixels: 120_000_000,
  videoBytes: 200 * MIB,
  videoSeconds: 180,
} as const;

export const mediaLimitsHint = `Photos can be up to ${mediaLimits.photoBytes / MIB} MB, and videos up to ${mediaLimits.videoBytes / MIB} MB and ${mediaLimits.videoSeconds / 60} minutes.`;

/** How much of the disk one person's recent uploads may take. */
export const uploadAllowance = { bytes: 10 * 1024 * MIB, days: 30 } as const;

export const uploadAllowanceUsed = `You can upload ${uploadAllowance.bytes / 1024 / MIB} GB of photos and videos in ${uploadAllowance.days} days, apart from those delivered to clients. Try again in a few days.`;

/** Why a file is turned away, in words for the person who sent it. */
export const mediaRefusals = {
  empty_file: "That file is empty.",
  unsupported_media: "Choose a JPEG, PNG, WebP or HEIC photo, or an MP4, MOV or WebM video.",
  unsupported_codec: "That video's encoding isn't supported. Export it as H.264 or HEVC.",
  broken_media: "That file is damaged or incomplete, so it can't be opened.",
  photo_too_large: `Photos can be up to ${mediaLimits.photoBytes / MIB} MB.`,
  too_many_pixels: `Photos can be up to ${mediaLimits.photoPixels / 1e6} megapixels.`,
  video_too_large: `Videos can be up to ${mediaLimits.videoBytes / MIB} MB.`,
  video_too_long: `Videos can be up to ${mediaLimits.videoSeconds / 60} minutes (${mediaLimits.videoSeconds} seconds) long.`,
} as const;

export type MediaRefusal = keyof typeof mediaRefusals;

/** What is known about a file so far. A phone's picker may leave any measure out. */
export interface MediaMeasures {
  kind: MediaKind;
  bytes?: number;
  pixels?: number;
  durationMs?: number;
}

/** The limit that a file breaks, or null. */
export function brokenMediaLimit(measures: MediaMeasures): MediaRefusal | null {
  const { kind, bytes = 1, pixels = 0, durationMs = 0 } = measures;
  if (bytes === 0) return "empty_file";
  if (kind === "photo") {
    if (bytes > mediaLimits.photoBytes) return "photo_too_large";
    return pixels > mediaLimits.photoPixels ? "too_many_pixels" : null;
  }
  if (bytes > mediaLimits.videoBytes) return "video_too_large";
  // Whole seconds: a clip trimmed to 3:00 runs a frame or an audio packet over.
  return Math.round(durationMs / 1000) > mediaLimits.videoSeconds ? "video_too_long" : null;
}

/** What a saved file is called. An upload's own name is never kept. */
export const downloadName = (mediaId: string, kind: MediaKind) =>
  `lineup-${mediaId.slice(0, 8)}.${kind === "video" ? "mp4" : "jpg"}`;
