import { and, eq, gt, not, notExists, sql } from "drizzle-orm";
import pLimit, { type LimitFunction } from "p-limit";
import { mediaLimits, uploadAllowance, uploadAllowanceUsed } from "@/domain/media";
import { DAY } from "@/domain/time";
import { type Db, only } from "@/server/db/database";
import { deliveredMedia } from "@/server/db/schema/bookings";
import { media } from "@/server/db/schema/media";
import { conflict } from "@/server/http/refusals";

/** Delivered files don't count: a surfer has paid for those, and each booking has its own limit. */
export async function requireAllowance(db: Db, ownerId: string, now: number) {
  const { bytes } = only(
    await db
      .select({ bytes: sql`coalesce(sum(${media.bytes}), 0)`.mapWith(Number) })
      .from(media)
      .where(
        and(
          eq(media.ownerId, ownerId),
          gt(media.createdAt, now - uploadAllowance.days * DAY),
          not(media.purged),
          notExists(db.select().from(deliveredMedia).where(eq(deliveredMedia.mediaId, media.id))),
        ),
      ),
  );
  if (bytes >= uploadAllowance.bytes) throw conflict("limit_reached", uploadAllowanceUsed);
}

const AT_ONCE = Math.floor(uploadAllowance.bytes / mediaLimits.videoBytes);
const underWay = new Map<string, { limit: LimitFunction; uploads: number }>();

/** Files on their way in take space too, so no more than an allowance of them arrive together. */
export async function inUploadTurn<Result>(ownerId: string, upload: () => Promise<Result>) {
  const theirs = underWay.get(ownerId) ?? { limit: pLimit(AT_ONCE), uploads: 0 };
  underWay.set(ownerId, theirs);
  theirs.uploads += 1;
  try {
    return await theirs.limit(upload);
  } finally {
    theirs.uploads -= 1;
    if (theirs.uploads === 0) underWay.delete(ownerId);
  }
}
