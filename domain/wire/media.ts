import { z } from "zod";
import { Id } from "./common";

export const MediaView = z.object({
  mediaId: Id,
  kind: z.enum(["photo", "video"]),
  /** The display-size photo, or the video. */
  url: z.string(),
  thumbUrl: z.string(),
  /** The full-size file, sent as a download. */
  fullUrl: z.string(),
  /** A still from a video, at display size. */
  posterUrl: z.string().optional(),
  /** A ThumbHash, in base64. */
  placeholder: z.string(),
  width: z.int(),
  height: z.int(),
  durationMs: z.int().nullable(),
});
export type MediaView = z.infer<typeof MediaView>;
