import { useShallow } from "zustand/react/shallow";
import type { PickOptions } from "@/services/pickMedia";
import { enqueueUploads, useUploads, type Attach } from "@/stores/uploads";
import { chooseMedia } from "./mediaPicker";

/**
 * Uploads for one destination, named by `queue`. Each file is passed to `attach` once the server
 * has it, even if the screen has been left by then. `UploadList` shows the same queue.
 */
export function useUploadQueue(queue: string, attach: Attach) {
  return {
    queue,
    /** Files on their way, which count against any limit. */
    pending: useUploads(
      ({ all }) => all.filter((each) => each.queue === queue && each.status !== "failed").length,
    ),
    choose: async (options?: PickOptions) =>
      enqueueUploads(queue, await chooseMedia(options), attach),
  };
}

export const useQueuedUploads = (queue: string) =>
  useUploads(useShallow(({ all }) => all.filter((upload) => upload.queue === queue)));
