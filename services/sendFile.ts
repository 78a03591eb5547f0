import { File, UploadType } from "expo-file-system";
import type { PickedFile } from "./pickMedia";

export interface SendOptions {
  headers: Record<string, string>;
  /** Called with the share that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
}

/** Streams a file from disk as the multipart field `file`. Rejects only when no reply came. */
export async function sendFile(
  url: string,
  file: PickedFile,
  { headers, onProgress, signal }: SendOptions,
): Promise<{ status: number; body: string }> {
  return new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: "file",
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      totalBytes > 0 && onProgress?.(bytesSent / totalBytes),
  });
}
