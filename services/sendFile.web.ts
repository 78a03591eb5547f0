import type { PickedFile } from "./pickMedia";
import type { SendOptions } from "./sendFile";

/** XMLHttpRequest, because `fetch` reports no upload progress. */
export async function sendFile(
  url: string,
  file: PickedFile,
  { headers, onProgress, signal }: SendOptions,
): Promise<{ status: number; body: string }> {
  const form = new FormData();
  form.append("file", file.blob ?? (await (await fetch(file.uri)).blob()), file.name);
  signal?.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open("POST", url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => total > 0 && onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error("The upload was interrupted"));
    signal?.addEventListener("abort", () => request.abort());
    request.send(form);
  });
}
