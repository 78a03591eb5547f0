import { createHmac } from "node:crypto";
import { DAY } from "@/domain/time";
import type { MediaView } from "@/domain/wire/media";
import type { Context } from "@/server/context";
import type { MediaRow } from "@/server/db/schema/media";

export type Showable = Pick<
  MediaRow,
  "id" | "kind" | "placeholder" | "width" | "height" | "durationMs"
>;

export const publicThumbUrl = (id: string) => `/media/${id}/thumb.jpg`;

function toView(
  { id, kind, placeholder, width, height, durationMs }: Showable,
  query: string,
): MediaView {
  const link = (file: string) => `/media/${id}/${file}${query}`;
  return {
    mediaId: id,
    kind,
    url: link(kind === "video" ? "video.mp4" : "display.jpg"),
    thumbUrl: link("thumb.jpg"),
    fullUrl: link(kind === "video" ? "video.mp4" : "full.jpg"),
    placeholder,
    width,
    height,
    durationMs,
  };
}

/** For avatars and portfolio items. */
export const publicView = (file: Showable) => toView(file, "");

/** For everything else. Its links last a day. */
export function signedView({ secret, clock }: Context, file: Showable): MediaView {
  const expires = clock.now() + DAY;
  const signature = createHmac("sha256", secret)
    .update(`media:${file.id}:${expires}`)
    .digest("base64url");
  return toView(file, `?expires=${expires}&signature=${signature}`);
}
