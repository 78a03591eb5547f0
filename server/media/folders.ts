import { mkdir, mkdtemp, readdir, rm, stat } from "node:fs/promises";
import path from "node:path";

/** Items are spread over 256 folders, so that none grows too large to list. */
export const itemFolder = (dataDir: string, id: string) =>
  path.resolve(dataDir, "media", id.slice(0, 2), id);

/** Work in progress. It is on the items' disk, so finished work moves into place in one step. */
export const scratchRoot = (dataDir: string) => path.resolve(dataDir, "media", "scratch");

export const removePath = (target: string) =>
  rm(target, { recursive: true, force: true, maxRetries: 3 });

export async function bytesIn(folder: string) {
  const names = await readdir(folder);
  const files = await Promise.all(names.map((name) => stat(path.join(folder, name))));
  return files.reduce((bytes, { size }) => bytes + size, 0);
}

/** Lends an empty folder, and removes it however the work ends. */
export async function withScratch<Result>(
  dataDir: string,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(scratchRoot(dataDir), { recursive: true });
  const folder = await mkdtemp(scratchRoot(dataDir) + path.sep);
  try {
    return await work(folder);
  } finally {
    await removePath(folder);
  }
}
