import { z } from "zod";
import { Id } from "./common";
import type { RouteTable } from "./route";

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

export const mediaRoutes = {
  "POST /media": {
    summary: "Upload a photo or a video, private until it is attached to a profile",
    access: "signedIn",
    upload: true,
    response: MediaView,
  },
  "GET /media/:id/:file": {
    summary: "Fetch a file by a link that another route gave, with Range support",
    access: "public",
    params: z.object({ file: z.string() }),
    query: z.object({
      delivery: z.string().optional(),
      expires: z.string().optional(),
      signature: z.string().optional(),
    }),
    response: "application/octet-stream",
  },
} satisfies RouteTable;
