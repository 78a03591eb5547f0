import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { and, eq, lte, sql } from "drizzle-orm";
import { DAY, HOUR, MINUTE } from "@/domain/time";
import { systemClock } from "@/server/clock";
import { media } from "@/server/db/schema/media";
import type { DueWork } from "@/server/jobs/runner";
import { isUnused } from "./attach";
import { itemFolder, removePath, scratchRoot } from "./folders";

// Long enough for a picture that waits in an offline chat outbox.
const ABANDONED_AFTER = 7 * DAY;
const SCRATCH_LIFE = 6 * HOUR;
const BATCH = 100;

/** Removes what a crash left half-done. File times are real, so the demo's clock has no say. */
async function sweepScratch(root: string) {
  for (const name of await readdir(root).catch(() => [])) {
    const folder = path.join(root, name);
    const info = await stat(folder).catch(() => undefined);
    if (info && info.mtimeMs < systemClock.now() - SCRATCH_LIFE) await removePath(folder);
  }
}

export const mediaSweep: DueWork = {
  name: "media sweep",
  everyMs: 10 * MINUTE,
  async run({ db, clock, settings: { dataDir } }) {
    await sweepScratch(scratchRoot(dataDir));
    await db
      .update(media)
      .set({ removedAt: clock.now() })
      .where(and(isUnused, lte(media.createdAt, clock.now() - ABANDONED_AFTER)));

    const removed = await db
      .select({ id: media.id })
      .from(media)
      .where(sql`${media.removedAt} is not null and not ${media.purged}`)
      .limit(BATCH);
    for (const { id } of removed) {
      await removePath(itemFolder(dataDir, id));
      // A placeholder is a blurred copy of its picture.
      await db
        .update(media)
        .set({ purged: true, convertAt: null, placeholder: "" })
        .where(eq(media.id, id));
    }
    return removed.length;
  },
};
