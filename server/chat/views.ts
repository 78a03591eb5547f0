import { and, eq, sql } from "drizzle-orm";
import { closureOf } from "@/domain/chat";
import type { Party } from "@/domain/lifecycle/state";
import { iso } from "@/domain/time";
import type { Message, Thread } from "@/domain/wire/chat";
import { hasBlocked } from "@/server/auth/blocks";
import { toPerson } from "@/server/auth/people";
import type { Context } from "@/server/context";
import type { Db } from "@/server/db/database";
import { bookings } from "@/server/db/schema/bookings";
import { type MessageRow, messages, threads } from "@/server/db/schema/chat";
import { media } from "@/server/db/schema/media";
import { users } from "@/server/db/schema/users";
import { vendors } from "@/server/db/schema/vendors";
import { type Showable, signedView } from "@/server/media/links";
import { OTHER } from "./sides";

export const pictureColumns = {
  id: media.id,
  kind: media.kind,
  placeholder: media.placeholder,
  width: media.width,
  height: media.height,
  durationMs: media.durationMs,
};

export function toMessage(ctx: Context, row: MessageRow, picture: Showable | null): Message {
  const image = picture && signedView(ctx, picture);
  return {
    id: row.id,
    threadId: row.threadId,
    seq: row.seq,
    senderId: row.senderId,
    body: row.body,
    imageUrl: image && image.url,
    image,
    erased: row.erased,
    sentAt: iso(row.sentAt),
    readAt: row.readAt === null ? null : iso(row.readAt),
  };
}

/** Needs `users` joined as the other side, and `vendors`. */
export const standingOf = (side: Party) => ({
  peerDeleted: sql<boolean>`${users.deletedAt} is not null`,
  youBlocked: hasBlocked(threads[`${side}Id`], users.id),
  blocked: hasBlocked(users.id, threads[`${side}Id`]),
  reachable: sql<boolean>`(${vendors.visible} or exists (select from ${bookings}
    where ${bookings.surferId} = ${threads.surferId} and ${bookings.vendorId} = ${threads.vendorId}))`,
});

/** Threads with all that one side sees of them. */
export const selectThreads = (db: Db, side: Party) =>
  db
    .select({
      thread: threads,
      peer: { id: users.id, displayName: users.displayName, avatarMediaId: users.avatarMediaId },
      vendorVisible: vendors.visible,
      ...standingOf(side),
      last: messages,
      picture: pictureColumns,
    })
    .from(threads)
    .innerJoin(users, eq(users.id, threads[`${OTHER[side]}Id`]))
    .innerJoin(vendors, eq(vendors.id, threads.vendorId))
    .leftJoin(messages, and(eq(messages.threadId, threads.id), eq(messages.seq, threads.lastSeq)))
    .leftJoin(media, eq(media.id, messages.mediaId));

type SeenThread = Awaited<ReturnType<typeof selectThreads>>[number];

export function toThread(ctx: Context, side: Party, seen: SeenThread): Thread {
  const { thread, last } = seen;
  return {
    id: thread.id,
    surferId: thread.surferId,
    vendorId: thread.vendorId,
    peer: toPerson(seen.peer),
    lastMessage: last && toMessage(ctx, last, seen.picture),
    lastMessageAt: iso(thread.lastMessageAt),
    unreadCount: thread[`${side}Unread`],
    readSeq: thread[`${side}ReadSeq`],
    peerReadSeq: thread[`${OTHER[side]}ReadSeq`],
    closed: closureOf(seen),
    vendorVisible: seen.vendorVisible,
  };
}
