import { rename } from "node:fs/promises";
import path from "node:path";
import { and, eq, isNull, lte, sql } from "drizzle-orm";
import { HOUR, MINUTE } from "@/domain/time";
import type { Context } from "@/server/context";
import type { Db } from "@/server/db/database";
import { media, type MediaRow } from "@/server/db/schema/media";
import type { DueWork } from "@/server/jobs/runner";
import { describeError } from "@/server/log";
import { bytesIn, itemFolder, removePath, withScratch } from "./folders";
import { fileNames } from "./layout";
import { CONVERSION_TIMEOUT_MS, convertToH264 } from "./processing";

const MAX_ATTEMPTS = 3;
const LEASE_MS = CONVERSION_TIMEOUT_MS + MINUTE;
const RETRY_MS = 5 * MINUTE;
const AT_ONCE = 0;

const change = (db: Db, id: string, changes: Partial<MediaRow>) =>
  db.update(media).set(changes).where(eq(media.id, id));

export const queueConversion = (db: Db, id: string) => change(db, id, { convertAt: AT_ONCE });

/** Takes the next due video under a lease. If this server dies, another takes over at its end. */
async function claim({ db, clock }: Context): Promise<MediaRow | undefined> {
  const due = db
    .select({ id: media.id })
    .from(media)
    .where(and(lte(media.convertAt, clock.now()), isNull(media.removedAt)))
    .orderBy(media.convertAt, media.createdAt)
    .limit(1)
    .for("no key update", { skipLocked: true });
  const [video] = await db
    .update(media)
    .set({ convertAt: clock.now() + LEASE_MS, convertAttempts: sql`${media.convertAttempts} + 1` })
    .where(eq(media.id, sql`(${due})`))
    .returning();
  return video;
}

/** Does what is due for a video, and says what should change in its row. */
async function advance(ctx: Context, video: MediaRow, signal: AbortSignal) {
  const { settings, clock, log } = ctx;
  const folder = itemFolder(settings.dataDir, video.id);
  const source = path.join(folder, fileNames.unconverted);
  if (!video.unconverted) {
    await removePath(source);
    return { convertAt: null, bytes: await bytesIn(folder) };
  }
  if (video.convertAttempts > MAX_ATTEMPTS) {
    log.error({ mediaId: video.id }, "gave up converting a video; it is served as it came");
    return { convertAt: null };
  }
  try {
    await withScratch(settings.dataDir, async (scratch) => {
      const converted = path.join(scratch, fileNames.video);
      await convertToH264(source, converted, signal);
      await rename(converted, path.join(folder, fileNames.video));
    });
    // The source stays for an hour more, for anyone who is watching it.
    return { unconverted: false, convertAt: clock.now() + HOUR, bytes: await bytesIn(folder) };
  } catch (error) {
    if (signal.aborted) return { convertAt: AT_ONCE, convertAttempts: video.convertAttempts - 1 };
    const cause = error instanceof Error ? error.cause : undefined;
    log.warn({ mediaId: video.id, cause, ...describeError(error) }, "a video failed to convert");
    return { convertAt: clock.now() + RETRY_MS };
  }
}

export const videoConversions: DueWork = {
  name: "video conversions",
  everyMs: 2000,
  async run(ctx, stopping) {
    const video = await claim(ctx);
    if (!video) return 0;
    await change(ctx.db, video.id, await advance(ctx, video, stopping));
    return 1;
  },
};
