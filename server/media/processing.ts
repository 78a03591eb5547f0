import { availableParallelism } from "node:os";

import { MINUTE } from "@/domain/time";
import { WorkerPool } from "./pool";
import { enforceMediaLimits } from "./refusal";
import { sniff } from "./sniff";
import type { Processed } from "./tasks";

export const CONVERSION_TIMEOUT_MS = 30 * MINUTE;

// Two pools, so that an upload never waits behind a long conversion.
const uploads = new WorkerPool(Math.min(4, Math.ceil(availableParallelism() / 2)), 2 * MINUTE);
const conversions = new WorkerPool(1, CONVERSION_TIMEOUT_MS);

/** Checks a file and writes what is served of it into `folder`. Throws `MediaRefused`. */
export async function processFile(file: string, folder: string): Promise<Processed> {
  const { container, bytes } = await sniff(file);
  enforceMediaLimits({ kind: container === "video" ? "video" : "photo", bytes });
  return uploads.run({ name: "process", container, file, folder });
}

export async function convertToH264(
  file: string,
  target: string,
  signal?: AbortSignal,
): Promise<void> {
  await conversions.run({ name: "convert", file, target }, signal);
}
