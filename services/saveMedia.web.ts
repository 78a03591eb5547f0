import type { MediaView } from "@/domain/wire/media";
import { serverUrl } from "./serverUrl";

/** The server sends the full-size file as an attachment, so following its link downloads it. */
export async function saveMedia(media: MediaView, _signal: AbortSignal): Promise<void> {
  const link = document.createElement("a");
  link.href = serverUrl(media.fullUrl);
  link.download = "";
  link.click();
}
