import { and, eq, inArray, isNotNull, or } from "drizzle-orm";
import type { Tx } from "@/server/context";
import { messages, threads } from "@/server/db/schema/chat";
import { blocks } from "@/server/db/schema/users";
import { detachMedia } from "@/server/media/attach";

/**
 * Erases the text and pictures that a person sent, and the blocks that name them. Call it before
 * changing their user or media rows: a send under way holds its thread, and then needs those.
 */
export async function eraseChats(tx: Tx, userId: string) {
  const isTheirs = or(eq(threads.surferId, userId), eq(threads.vendorId, userId));
  const pairs = await tx.db
    .select({ surferId: threads.surferId, vendorId: threads.vendorId })
    .from(threads)
    .where(isTheirs)
    .orderBy(threads.id)
    .for("no key update");

  const isSent = and(
    inArray(messages.threadId, tx.db.select({ id: threads.id }).from(threads).where(isTheirs)),
    eq(messages.senderId, userId),
  );
  const pictures = await tx.db
    .select({ mediaId: messages.mediaId })
    .from(messages)
    .where(and(isSent, isNotNull(messages.mediaId)));
  await tx.db.update(messages).set({ body: "", mediaId: null, erased: true }).where(isSent);
  await detachMedia(
    tx,
    pictures.flatMap(({ mediaId }) => mediaId ?? []),
    "message",
  );

  await tx.db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  const peers = pairs.map(({ surferId, vendorId }) => (surferId === userId ? vendorId : surferId));
  tx.changed(peers, "threads", "blocks");
}
