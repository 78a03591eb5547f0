import { open } from "node:fs/promises";

import { MediaRefused } from "./refusal";

export type Container = "still" | "heic" | "video";

// Matched against a file's first bytes. Only these ever reach a decoder.
const signatures: [RegExp, Container | null][] = [
  [/^\xff\xd8\xff|^\x89PNG\r\n|^RIFF.{4}WEBP/s, "still"],
  [/^.{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/s, "heic"],
  [/^.{4}ftyp(avi[fs]|crx |M4[AB] )/s, null],
  [/^.{4}(ftyp|moov|mdat|wide|free)|^\x1a\x45\xdf\xa3/s, "video"],
];

/** Judges a file by its content: names and declared types are often wrong. */
export async function sniff(file: string): Promise<{ container: Container; bytes: number }> {
  const handle = await open(file);
  try {
    const { size: bytes } = await handle.stat();
    if (bytes === 0) throw new MediaRefused("empty_file");
    const { buffer } = await handle.read(Buffer.alloc(12), 0, 12, 0);
    const head = buffer.toString("latin1");
    const container = signatures.find(([signature]) => signature.test(head))?.[1];
    if (!container) throw new MediaRefused("unsupported_media");
    return { container, bytes };
  } finally {
    await handle.close();
  }
}
