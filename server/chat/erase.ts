import { and, eq, inArray, isNotNull, or, type SQL } from "drizzle-orm";
import type { Tx } from "@/server/context";
import { messages, threads } from "@/server/db/schema/chat";
import { blocks } from "@/server/db/schema/users";
import { detachMedia } from "@/server/media/attach";

/** The messages keep their places, so that a thread's numbering stays whole. */
async function erase(tx: Tx, inThreads: SQL | undefined, which: SQL) {
  const pairs = await tx.db
    .select({ surferId: threads.surferId, vendorId: threads.vendorId })
    .from(threads)
    .where(inThreads)
    .orderBy(threads.id)
    .for("no key update");

  const threadIds = tx.db.select({ id: threads.id }).from(threads).where(inThreads);
  const isErased = and(inArray(messages.threadId, threadIds), which);
  const pictures = await tx.db
    .select({ mediaId: messages.mediaId })
    .from(messages)
    .where(and(isErased, isNotNull(messages.mediaId)));
  await tx.db.update(messages).set({ body: "", mediaId: null, erased: true }).where(isErased);

  const mediaIds = pictures.flatMap(({ mediaId }) => mediaId ?? []);
  await detachMedia(tx, mediaIds, "message");
  tx.changed(pairs.flatMap(Object.values), "threads", "blocks");
}

/** Erases one message's text and picture. */
export function eraseMessage(tx: Tx, messageId: string) {
  const isIt = eq(messages.id, messageId);
  const itsThread = tx.db.select({ id: messages.threadId }).from(messages).where(isIt);
  return erase(tx, inArray(threads.id, itsThread), isIt);
}

/** Erases all that one person sent in a thread. */
export const eraseMessages = (tx: Tx, sent: { threadId: string; senderId: string }) =>
  erase(tx, eq(threads.id, sent.threadId), eq(messages.senderId, sent.senderId));

/**
 * Erases the text and pictures that a person sent, and the blocks that name them. Call it before
 * changing their user or media rows: a send under way holds its thread, and then needs those.
 */
export async function eraseChats(tx: Tx, userId: string) {
  const isTheirs = or(eq(threads.surferId, userId), eq(threads.vendorId, userId));
  await erase(tx, isTheirs, eq(messages.senderId, userId));
  await tx.db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
}
