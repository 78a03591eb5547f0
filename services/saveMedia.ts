import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { downloadName } from "@/domain/media";
import type { MediaView } from "@/domain/wire/media";
import { serverUrl } from "./serverUrl";

const types = {
  photo: { mimeType: "image/jpeg", UTI: "public.jpeg" },
  video: { mimeType: "video/mp4", UTI: "public.mpeg-4" },
};

/** Downloads the full-size file and hands it to the share sheet, which can also save it. */
export async function saveMedia(media: MediaView, signal: AbortSignal): Promise<void> {
  const file = new File(Paths.cache, downloadName(media.mediaId, media.kind));
  await File.downloadFileAsync(serverUrl(media.fullUrl), file, { idempotent: true, signal });
  await shareAsync(file.uri, types[media.kind]);
}
