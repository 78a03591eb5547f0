import { and, eq, isNull, sql } from "drizzle-orm";
import type { Tx } from "@/server/context";
import { media, type MediaRow } from "@/server/db/schema/media";
import { badField, notFound } from "@/server/http/refusals";

const USES = {
  avatar: { counter: "publicUses", photoOnly: true },
  portfolio: { counter: "publicUses", photoOnly: false },
  message: { counter: "privateUses", photoOnly: true },
  delivery: { counter: "privateUses", photoOnly: false },
} as const;
type Use = keyof typeof USES;

/** Puts the owner's own upload to use, which keeps it from being swept. */
export async function attachMedia(
  tx: Tx,
  id: string,
  ownerId: string,
  use: Use,
): Promise<MediaRow> {
  const { counter, photoOnly } = USES[use];
  const [file] = await tx.db
    .update(media)
    .set({ [counter]: sql`${media[counter]} + 1` })
    .where(and(eq(media.id, id), eq(media.ownerId, ownerId), isNull(media.removedAt)))
    .returning();
  if (!file) throw notFound("upload");
  if (photoOnly && file.kind !== "photo") throw badField("mediaId", "Choose a photo, not a video.");
  return file;
}

/** Ends one use of each file. A file with no use left stops being served at once. */
export async function detachMedia(tx: Tx, ids: string[], use: Use) {
  const { counter } = USES[use];
  for (const id of ids) {
    await tx.db
      .update(media)
      .set({
        [counter]: sql`${media[counter]} - 1`,
        removedAt: sql`case when ${media.publicUses} + ${media.privateUses} <= 1
          then ${sql.param(tx.now, media.removedAt)} else ${media.removedAt} end`,
      })
      .where(eq(media.id, id));
  }
}

export const isUnused = sql`${media.publicUses} + ${media.privateUses} = 0 and ${media.removedAt} is null`;

/** Stops serving whatever this person uploaded and never attached. */
export async function removeUnusedUploads(tx: Tx, ownerId: string) {
  await tx.db
    .update(media)
    .set({ removedAt: tx.now })
    .where(and(eq(media.ownerId, ownerId), isUnused));
}
