import { and, between, eq, sql } from "drizzle-orm";
import type { MessageRead } from "@/domain/wire/chat";
import type { Tx } from "@/server/context";
import { messages, threads } from "@/server/db/schema/chat";
import { isCollapsible, notifications } from "@/server/db/schema/notifications";
import { notFound } from "@/server/http/refusals";
import { lockThread } from "./sides";

async function clearNotification(tx: Tx, userId: string, threadId: string) {
  await tx.db
    .update(notifications)
    .set({ read: true, mailAt: null })
    .where(and(eq(notifications.userId, userId), eq(notifications.refId, threadId), isCollapsible));
  tx.changed([userId], "notifications");
}

/** Marks the other side's messages read, up to this one. A reader's mark never moves back. */
export async function markRead(tx: Tx, readerId: string, { threadId, messageId }: MessageRead) {
  const { thread, side, peerId } = await lockThread(tx, threadId, readerId);
  const inThread = eq(messages.threadId, threadId);
  const [upTo] = await tx.db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(inThread, eq(messages.id, messageId)));
  if (!upTo) throw notFound("message");

  const { seq } = upTo;
  const readSeq = thread[`${side}ReadSeq`];
  if (seq <= readSeq) return { seq, peerId, moved: false };

  const read = await tx.db
    .update(messages)
    .set({ readAt: tx.now })
    .where(and(inThread, between(messages.seq, readSeq + 1, seq), eq(messages.senderId, peerId)))
    .returning({ one: sql`1` });
  const unread = thread[`${side}Unread`] - read.length;
  await tx.db
    .update(threads)
    .set({ [`${side}ReadSeq`]: seq, [`${side}Unread`]: unread })
    .where(eq(threads.id, threadId));
  if (unread === 0 && read.length > 0) await clearNotification(tx, readerId, threadId);
  return { seq, peerId, moved: true };
}
