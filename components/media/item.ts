import type { MediaView } from "@/domain/wire/media";

export type MediaItem = MediaView & { caption?: string | null };

/** What a screen reader says, as in "Video 2 of 9: Dawn at Black's". */
export function itemLabel(item: MediaItem, index: number, count: number): string {
  const place = `${item.kind === "video" ? "Video" : "Photo"} ${index + 1} of ${count}`;
  return item.caption ? `${place}: ${item.caption}` : place;
}
