// The child process that decodes uploads, so that a slow or crashing decoder cannot stop the API.
import { constants, setPriority } from "node:os";

import { processPhoto } from "./photo";
import type { MediaRefused } from "./refusal";
import type { Processed, Reply, Task } from "./tasks";

const DISK_TROUBLE = /ENOSPC|EACCES|EMFILE|EROFS|no space left|unable to open/i;

/** Decoders throw plain errors, so whatever is not the disk's fault is the file's. */
async function decoding(work: Promise<Processed | null>): Promise<Reply> {
  try {
    return { result: await work };
  } catch (error) {
    const detail = String(error);
    if (DISK_TROUBLE.test(detail)) throw error;
    // Not instanceof: run from source, video.mts gets its own copy of the class.
    return { refusal: (error as Partial<MediaRefused>).refusal ?? "broken_media", detail };
  }
}

async function perform(task: Task): Promise<Reply> {
  if (task.name === "process" && task.container !== "video") {
    return decoding(processPhoto(task.file, task.folder, task.container === "heic"));
  }
  // The video codecs are large, and most uploads are photos.
  const { convertVideo, processVideo } = await import("./video.mjs");
  if (task.name === "process") return decoding(processVideo(task.file, task.folder));
  setPriority(constants.priority.PRIORITY_BELOW_NORMAL);
  return decoding(convertVideo(task.file, task.target).then(() => null));
}

process.on("message", async (task: Task) => {
  process.send?.(await perform(task).catch((error) => ({ fault: String(error) })));
});
// A plain exit would wait for the codecs' threads.
process.on("disconnect", () => process.kill(process.pid, "SIGKILL"));
process.send?.("ready");
