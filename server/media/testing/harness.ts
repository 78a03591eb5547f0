import { readdir } from "node:fs/promises";
import path from "node:path";

/** Fetches a link as it was given, with no sign-in. */
export async function download(server, link: string, init?: RequestInit) {
  const response = await fetch(new URL(link, server.url), init);
  const { status, headers } = response;
  return { status, headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

/** Every file in the media folder, and every scratch folder, even an empty one. */
export async function onDisk(server): Promise<string[]> {
  const root = path.join(server.ctx.settings.dataDir, "media");
  const entries = await readdir(root, { recursive: true }).catch(() => []);
  return entries.filter((entry) => /\.\w+$|^scratch./.test(entry)).sort();
}
