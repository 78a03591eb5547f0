import { z } from "zod";
import { Id } from "./common";

export const MediaView = z.object({
  mediaId: Id,
  kind: z.enum(["photo", "video"]),
  /** The display-size photo, or the video. */
  url: z.string(),
  thumbUrl: z.string(),
  fullUrl: z.string(),
  /** A ThumbHash, in base64. */
  placeholder: z.string(),
  width: z.int(),
  height: z.int(),
  durationMs: z.int().nullable(),
});
export type MediaView = z.infer<typeof MediaView>;
