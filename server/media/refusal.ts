import { brokenMediaLimit, mediaRefusals } from "@/domain/media";
import type { MediaMeasures, MediaRefusal } from "@/domain/media";

/** The file is at fault, not the server. */
export class MediaRefused extends Error {
  constructor(
    readonly refusal: MediaRefusal,
    options?: ErrorOptions,
  ) {
    super(mediaRefusals[refusal], options);
  }
}

export function enforceMediaLimits(measures: MediaMeasures): void {
  const refusal = brokenMediaLimit(measures);
  if (refusal) throw new MediaRefused(refusal);
}
