import { setTimeout as sleep } from "node:timers/promises";
import pLimit from "p-limit";
import type { Context } from "@/server/context";
import { describeError } from "@/server/log";

/**
 * Work that waits in the database until the clock reaches it. `run` does one batch and says how
 * many items it moved on. It must be safe on several servers at once, and after a crash.
 */
export interface DueWork {
  name: string;
  everyMs: number;
  run(ctx: Context, stopping: AbortSignal): Promise<number>;
}

export function createRunner(ctx: Context, works: DueWork[]) {
  const stopping = new AbortController();
  const { signal } = stopping;

  // Each kind has its own lane, so that converting a video never delays a payment.
  const lanes = works.map((work) => {
    const oneAtATime = pLimit(1);
    const drain = () =>
      oneAtATime(async () => {
        let worked = false;
        while (!signal.aborted && (await work.run(ctx, signal)) > 0) worked = true;
        return worked;
      });
    return { work, drain };
  });

  async function poll({ work, drain }: (typeof lanes)[number]) {
    while (!signal.aborted) {
      await drain().catch((error: unknown) => ctx.log.error(describeError(error), work.name));
      await sleep(work.everyMs, undefined, { signal }).catch(() => undefined);
    }
  }

  let polling: Promise<unknown> | undefined;
  return {
    start() {
      polling = Promise.all(lanes.map(poll));
    },
    /** Resolves when nothing is due, including what the work itself made due. */
    async runDue() {
      // A lane that was busy when asked reports nothing, so it takes two quiet rounds to be sure.
      for (let quiet = 0; quiet < 2;) {
        const worked = await Promise.all(lanes.map(({ drain }) => drain()));
        quiet = worked.includes(true) ? 0 : quiet + 1;
      }
    },
    async stop() {
      stopping.abort();
      await polling;
    },
  };
}
export type Runner = ReturnType<typeof createRunner>;
