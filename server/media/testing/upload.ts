import { samplePhoto } from "./samples";

export function uploadForm(bytes: Buffer, name = "wave.jpg", type = "image/jpeg") {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(bytes)], { type }), name);
  return form;
}

/** Uploads a file as this user, a small photo by default, and gives its MediaView. */
export const upload = async (user, bytes?: Buffer) =>
  user.post("/media", uploadForm(bytes ?? (await samplePhoto())));
