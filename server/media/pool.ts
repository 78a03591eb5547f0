import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

import pLimit from "p-limit";

import { MediaRefused } from "./refusal";
import type { Reply, Task, TaskResults } from "./tasks";

// The worker sits beside this module: as TypeScript in a checkout, and as a bundle in a release.
const extension = path.extname(import.meta.filename);
const workerFile = path.join(import.meta.dirname, `worker${extension}`);
const execArgv = extension === ".ts" ? ["--import", "tsx"] : [];

const IDLE_MS = 15_000;

/** The worker's next message, or null if it ends first. */
function nextMessage<T>(worker: ChildProcess): Promise<T | null> {
  const settled = new AbortController();
  return Promise.race([
    once(worker, "message", settled).then(([message]) => message as T),
    once(worker, "exit", settled).then(() => null),
  ]).finally(() => settled.abort());
}

/** Runs tasks in child processes, which start on demand and end when idle. */
export class WorkerPool {
  private readonly limit;
  private readonly idle = new Map<ChildProcess, AbortController>();

  constructor(
    size: number,
    private readonly timeoutMs: number,
  ) {
    this.limit = pLimit(size);
  }

  run<T extends Task>(task: T, signal?: AbortSignal): Promise<TaskResults[T["name"]]> {
    return this.limit(async () => {
      const worker = this.takeIdle() ?? (await this.start());
      const stop = () => worker.kill("SIGKILL");
      const timer = setTimeout(stop, signal?.aborted ? 0 : this.timeoutMs);
      signal?.addEventListener("abort", stop);
      worker.send(task);
      const reply = await nextMessage<Reply>(worker).finally(() => {
        clearTimeout(timer);
        signal?.removeEventListener("abort", stop);
      });
      if (!reply) throw new MediaRefused("broken_media", { cause: "The decoder crashed or hung" });

      // A decoder that failed part-way may still hold files and memory.
      if ("result" in reply) this.rest(worker);
      else stop();

      if ("fault" in reply) throw new Error(`Media worker: ${reply.fault}`);
      if ("refusal" in reply) throw new MediaRefused(reply.refusal, { cause: reply.detail });
      return reply.result as TaskResults[T["name"]];
    });
  }

  private async start(): Promise<ChildProcess> {
    const worker = fork(workerFile, {
      cwd: import.meta.dirname,
      execArgv,
      // Decoders read strangers' files, so they are not handed the server's secrets.
      env: { PATH: process.env.PATH, NODE_ENV: process.env.NODE_ENV },
      stdio: ["ignore", "ignore", "ignore", "ipc"],
    });
    worker.once("exit", () => this.idle.delete(worker));
    // A message to a worker that has just died must not take the server with it.
    worker.on("error", () => worker.kill("SIGKILL"));
    if (!(await nextMessage(worker))) throw new Error(`${workerFile} failed to start`);
    // A running task's timer keeps the server alive. An idle worker must not.
    worker.unref();
    worker.channel?.unref();
    return worker;
  }

  private takeIdle(): ChildProcess | undefined {
    for (const [worker, resting] of this.idle) {
      resting.abort();
      this.idle.delete(worker);
      return worker;
    }
  }

  private rest(worker: ChildProcess): void {
    const retire = () => {
      this.idle.delete(worker);
      worker.kill("SIGKILL");
    };
    const resting = new AbortController();
    this.idle.set(worker, resting);
    sleep(IDLE_MS, null, { ref: false, signal: resting.signal }).then(retire, () => undefined);
  }
}
