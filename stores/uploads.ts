import { create } from "zustand";
import type { MediaView } from "@/domain/wire/media";
import type { PickedFile } from "@/services/pickMedia";
import { askBeforeUnload } from "@/services/unload";
import { fileProblem, uploadMedia } from "@/services/uploadMedia";
import { ApiError, errorMessage } from "@/utils/errors";
import { onSignOut } from "./session";

/** Puts a finished upload where it belongs, such as in a portfolio. */
export type Attach = (media: MediaView) => Promise<unknown>;

export interface Upload {
  id: number;
  queue: string;
  file: PickedFile;
  status: "waiting" | "sending" | "attaching" | "failed";
  /** The share sent, from 0 to 1. */
  progress: number;
  /** `final` means that the file itself was refused, so trying again is no use. */
  failure?: { message: string; final: boolean };
  /** Set once the server has the file, so that a retry needn't send it again. */
  media?: MediaView;
  attach: Attach;
  abort?: AbortController;
}

/** Unfinished uploads. They live outside any screen, so leaving one doesn't stop them. */
export const useUploads = create<{ all: Upload[] }>(() => ({ all: [] }));

const all = () => useUploads.getState().all;
const find = (id: number) => all().find((upload) => upload.id === id);
const drop = (id: number) => useUploads.setState({ all: all().filter((each) => each.id !== id) });
const update = (id: number, change: Partial<Upload>) =>
  useUploads.setState({
    all: all().map((each) => (each.id === id ? { ...each, ...change } : each)),
  });

async function run({ id, file, media, attach }: Upload): Promise<void> {
  const abort = new AbortController();
  update(id, { status: "sending", abort });
  try {
    media ??= await uploadMedia(file, {
      signal: abort.signal,
      onProgress: (progress) => update(id, { progress }),
    });
    if (abort.signal.aborted) return;
    update(id, { status: "attaching", progress: 1, media });
    await attach(media);
    drop(id);
  } catch (error) {
    const final = error instanceof ApiError && [413, 415].includes(error.status);
    update(id, { status: "failed", failure: { message: errorMessage(error), final } });
  }
}

/** One file at a time in each queue, so that they arrive in the order they were picked. */
function advance(queue: string): void {
  const unfailed = all().filter((each) => each.queue === queue && each.status !== "failed");
  const [next] = unfailed;
  if (next && unfailed.every(({ status }) => status === "waiting")) {
    void run(next).then(() => advance(queue));
  }
}

let lastId = 0;

export function enqueueUploads(queue: string, files: PickedFile[], attach: Attach): void {
  const added = files.map((file): Upload => {
    const message = fileProblem(file);
    const upload = { id: ++lastId, queue, file, attach, progress: 0 };
    return message
      ? { ...upload, status: "failed", failure: { message, final: true } }
      : { ...upload, status: "waiting" };
  });
  useUploads.setState({ all: [...all(), ...added] });
  advance(queue);
}

export function retryUpload(id: number): void {
  const upload = find(id);
  if (upload?.status !== "failed") return;
  update(id, { status: "waiting", progress: 0, failure: undefined });
  advance(upload.queue);
}

/** Stops an upload, or dismisses one that failed. */
export function cancelUpload(id: number): void {
  find(id)?.abort?.abort();
  drop(id);
}

// Closing a browser's tab would end them, so it asks first.
let stopAsking: (() => void) | undefined;
useUploads.subscribe(({ all }) => {
  stopAsking?.();
  stopAsking = all.some(({ status }) => status !== "failed") ? askBeforeUnload() : undefined;
});

onSignOut(() => all().forEach(({ id }) => cancelUpload(id)));
