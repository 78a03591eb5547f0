import { createHmac, timingSafeEqual } from "node:crypto";
import { DAY } from "@/domain/time";
import type { MediaView } from "@/domain/wire/media";
import type { Context } from "@/server/context";
import type { MediaRow } from "@/server/db/schema/media";
import { fileNames, VIDEO_DOWNLOAD } from "./layout";

export type Showable = Pick<
  MediaRow,
  "id" | "kind" | "placeholder" | "width" | "height" | "durationMs"
>;

export const publicThumbUrl = (id: string) => `/media/${id}/${fileNames.thumb}`;

function toView(
  { id, kind, placeholder, width, height, durationMs }: Showable,
  query: string,
): MediaView {
  const link = (file: string) => `/media/${id}/${file}${query}`;
  const isVideo = kind === "video";
  return {
    mediaId: id,
    kind,
    url: link(isVideo ? fileNames.video : fileNames.display),
    thumbUrl: link(fileNames.thumb),
    fullUrl: link(isVideo ? VIDEO_DOWNLOAD : fileNames.full),
    posterUrl: isVideo ? link(fileNames.display) : undefined,
    placeholder,
    width,
    height,
    durationMs,
  };
}

const sign = (secret: string, id: string, expires: number | string, delivery?: string) =>
  createHmac("sha256", secret)
    .update(`${delivery ? `delivery:${delivery}` : "media"}:${id}:${expires}`)
    .digest("base64url");

/** For avatars and portfolio items. */
export const publicView = (file: Showable) => toView(file, "");

/**
 * For everything else. Its links last a day. Those of a delivery end when it is withdrawn, even if
 * the file lives on in another booking.
 */
export function signedView(
  { secret, clock }: Context,
  file: Showable,
  delivery?: string,
): MediaView {
  const expires = clock.now() + DAY;
  const terms = `${delivery ? `delivery=${delivery}&` : ""}expires=${expires}`;
  return toView(file, `?${terms}&signature=${sign(secret, file.id, expires, delivery)}`);
}

/** How many milliseconds a signed link has left: 0 if it has expired or is not ours. */
export function timeLeft(
  { secret, clock }: Context,
  id: string,
  { expires = "", signature = "", delivery }: Partial<Record<string, string>>,
): number {
  const [given, right] = [Buffer.from(signature), Buffer.from(sign(secret, id, expires, delivery))];
  const genuine = given.length === right.length && timingSafeEqual(given, right);
  return genuine ? Math.max(0, Number(expires) - clock.now()) : 0;
}

/** The media id in one of our links, absolute or relative, expired or not. It proves no right. */
export const mediaIdIn = (link: string) =>
  /^(?:https?:\/\/[^/]+)?\/media\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\//.exec(link)?.[1];
